import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PillBoxRow } from 'domain/pill-box/pillBox';
import { makeStyles, Text, useTextScale } from 'src/components/ui';
import { numberWords } from 'src/features/medicines/doseWords';

/** The least that a day needs. With enlarged text its name grows too, and the week takes more lines. */
const DAY_WIDTH = { small: 30, caption: 38 };

/** With enlarged text the days do not line up in columns, so each box names its own. */
export function DayHeadings({ days }: { days: string[] }): ReactNode {
    const styles = useStyles();
    if (useTextScale() > 1) return null;
    return (
        <View aria-hidden style={[styles.days, styles.headings]}>
            {days.map((day) => (
                <Text key={day} variant="small" style={[styles.day, styles.even]}>
                    {day}
                </Text>
            ))}
        </View>
    );
}

interface Props {
    row: PillBoxRow;
    days: string[];
    isFilled: boolean;
}

/** Seven little boxes with what goes in. Where the days differ they are named, and so stand out. */
export function WeekOfRow({ row: { amounts, unit }, days, isFilled }: Props): ReactNode {
    const styles = useStyles();
    const textScale = useTextScale();
    const variant = textScale > 1 ? 'caption' : 'small';
    const width = { flexBasis: DAY_WIDTH[variant] * Math.max(1, textScale) };
    const words = new Map(
        [...new Set(amounts)].map((one) => [one, one ? numberWords(one, unit) : '–']),
    );
    const namesDays = textScale > 1 || words.size > 1;
    return (
        <View style={styles.days}>
            {days.map((day, at) => {
                const amount = amounts[at] ?? 0;
                const box = [styles.day, amount > 0 && !isFilled && styles.holds];
                return namesDays ? (
                    <Text key={day} variant={variant} style={[box, width]}>
                        {`${day}\n`}
                        <Text variant="strong">{words.get(amount)}</Text>
                    </Text>
                ) : (
                    <Text key={day} variant="strong" style={[box, styles.even]}>
                        {words.get(amount)}
                    </Text>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    days: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
    headings: { paddingHorizontal: space.sm },
    even: { flexBasis: 0 },
    day: {
        flexGrow: 1,
        paddingVertical: space.xs,
        borderRadius: radius.inner,
        textAlign: 'center',
    },
    holds: { backgroundColor: colors.brandTint },
}));

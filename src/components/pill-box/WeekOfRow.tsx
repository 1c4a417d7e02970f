import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { PillBoxRow } from 'domain/pill-box/pillBox';
import { weekdayOf } from 'domain/time/calendar';
import { makeStyles, Text, useTextScale } from 'src/components/ui';
import { numberWords } from 'src/features/medicines/doseWords';
import { formatWeekday } from 'src/locales/format';

/** The least that a day needs. With enlarged text its name grows too, and the week takes more lines. */
const DAY_WIDTH = { small: 30, caption: 38 };

interface Props {
    row: PillBoxRow;
    dates: string[];
    isFilled: boolean;
}

/** Seven little boxes, each with its day and what goes in. */
export const WeekOfRow = memo(function WeekOfRow({ row, dates, isFilled }: Props): ReactNode {
    const styles = useStyles();
    const textScale = useTextScale();
    const variant = textScale > 1 ? 'caption' : 'small';
    const width = { flexBasis: DAY_WIDTH[variant] * Math.max(1, textScale) };
    return (
        <View style={styles.days}>
            {dates.map((date, day) => {
                const amount = row.amounts[day] ?? 0;
                return (
                    <Text
                        key={date}
                        variant={variant}
                        style={[styles.day, width, amount > 0 && !isFilled && styles.holds]}
                    >
                        {`${formatWeekday(weekdayOf(date), 'short')}\n`}
                        <Text variant="strong">{amount ? numberWords(amount, row.unit) : '–'}</Text>
                    </Text>
                );
            })}
        </View>
    );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
    days: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
    day: {
        flexGrow: 1,
        paddingVertical: space.xs,
        borderRadius: radius.inner,
        textAlign: 'center',
    },
    holds: { backgroundColor: colors.brandTint },
}));

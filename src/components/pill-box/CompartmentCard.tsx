import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Compartment, PillBoxRow } from 'domain/pill-box/pillBox';
import { weekdayOf } from 'domain/time/calendar';
import {
    Card,
    Column,
    Icon,
    type IconName,
    Inline,
    makeStyles,
    Tappable,
    Text,
    useTextScale,
} from 'src/components/ui';
import { medicineTitle, numberWords } from 'src/features/medicines/doseWords';
import { compartmentWords, rowCaution, rowDetail } from 'src/features/pill-box/pillBoxWords';
import type { PillBoxWeek } from 'src/features/pill-box/usePillBox';
import { formatFacts, formatList, formatWeekday } from 'src/locales/format';

const ICONS: Record<Compartment['name'], IconName> = {
    earlyHours: 'cloudy-night-outline',
    morning: 'partly-sunny-outline',
    midday: 'sunny-outline',
    evening: 'moon-outline',
    bedtime: 'bed-outline',
};

/** The least that a day needs. With enlarged text its name grows too, and the week takes more lines. */
const DAY_WIDTH = { small: 30, caption: 38 };

interface Props {
    compartment: Compartment;
    week: PillBoxWeek;
    filled: Set<string>;
    onToggle: (row: PillBoxRow) => void;
}

/** One time of day: each medicine with its seven days, to tick off as a whole. */
export function CompartmentCard({ compartment, week, filled, onToggle }: Props): ReactNode {
    const { t } = useTranslation('pill-box');
    const styles = useStyles();
    const textScale = useTextScale();
    const dayText = textScale > 1 ? 'caption' : 'small';
    const dayWidth = { flexBasis: DAY_WIDTH[dayText] * Math.max(1, textScale) };
    const weekdays = week.dates.map(weekdayOf);
    const shortDays = weekdays.map((day) => formatWeekday(day, 'short'));
    const longDays = weekdays.map((day) => formatWeekday(day));

    const rows = compartment.rows.map((row) => {
        const isFilled = filled.has(row.key);
        const title = medicineTitle(row.name, row.strength);
        const detail = rowDetail(row, compartment);
        const caution = rowCaution(row, compartment, week);
        const numbers = row.amounts.map((amount) =>
            amount ? numberWords(amount, row.unit) : null,
        );
        const spoken = numbers.map((number, day) => `${longDays[day]} ${number ?? t('none')}`);
        return (
            <Tappable
                key={row.key}
                role="checkbox"
                aria-checked={isFilled}
                aria-label={formatFacts(title, detail, formatList(spoken), caution)}
                onPress={() => onToggle(row)}
                style={[styles.row, isFilled && styles.filled]}
            >
                <Inline gap="md" style={styles.words}>
                    <Icon
                        name={isFilled ? 'checkbox' : 'square-outline'}
                        size="large"
                        color={isFilled ? 'success' : 'border'}
                    />
                    <Column grow gap="none">
                        <Text variant="strong">{title}</Text>
                        <Text variant="caption">{detail}</Text>
                        {caution ? (
                            <Text variant="label" color="warning">
                                {caution}
                            </Text>
                        ) : null}
                    </Column>
                </Inline>
                <View style={styles.days}>
                    {numbers.map((number, day) => (
                        <Text
                            key={day}
                            variant={dayText}
                            style={[
                                styles.day,
                                dayWidth,
                                number !== null && !isFilled && styles.holds,
                            ]}
                        >
                            {`${shortDays[day]}\n`}
                            <Text variant="strong">{number ?? '–'}</Text>
                        </Text>
                    ))}
                </View>
            </Tappable>
        );
    });
    const label = compartmentWords(compartment);
    return (
        <Card tab={{ label, icon: ICONS[compartment.name] }}>
            <Column role="group" aria-label={label} gap="sm">
                {rows}
            </Column>
        </Card>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    row: {
        gap: space.sm,
        padding: space.sm,
        borderRadius: radius.control,
        backgroundColor: colors.row,
    },
    filled: { backgroundColor: colors.successTint },
    words: { padding: space.xs },
    days: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
    day: {
        flexGrow: 1,
        paddingVertical: space.xs,
        borderRadius: radius.inner,
        textAlign: 'center',
    },
    holds: { backgroundColor: colors.brandTint },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
} from 'src/components/ui';
import { medicineTitle, numberWords } from 'src/features/medicines/doseWords';
import { compartmentWords, rowCaution, rowDetail } from 'src/features/pill-box/pillBoxWords';
import type { PillBoxWeek } from 'src/features/pill-box/usePillBox';
import { formatFacts, formatList, formatWeekday } from 'src/locales/format';

import { WeekOfRow } from './WeekOfRow';

const ICONS: Record<Compartment['name'], IconName> = {
    earlyHours: 'cloudy-night-outline',
    morning: 'partly-sunny-outline',
    midday: 'sunny-outline',
    evening: 'moon-outline',
    bedtime: 'bed-outline',
};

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
    const longDays = week.dates.map((date) => formatWeekday(weekdayOf(date)));

    const rows = compartment.rows.map((row) => {
        const isFilled = filled.has(row.key);
        const title = medicineTitle(row.name, row.strength);
        const detail = rowDetail(row, compartment);
        const caution = rowCaution(row, compartment, week);
        const spoken = row.amounts.map(
            (amount, day) =>
                `${longDays[day]} ${amount ? numberWords(amount, row.unit) : t('none')}`,
        );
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
                <WeekOfRow row={row} dates={week.dates} isFilled={isFilled} />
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
}));

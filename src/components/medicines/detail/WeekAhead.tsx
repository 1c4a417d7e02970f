import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Regimen } from 'domain/medicines/regimen';
import { dosingOn, slotsOn } from 'domain/medicines/schedule';
import { addDays, datesFrom, weekdayOf } from 'domain/time/calendar';
import { Column, Inline, makeStyles, Text } from 'src/components/ui';
import { amountWords, strengthWords } from 'src/features/medicines/doseWords';
import { formatList, formatRelativeDay, formatWeekday } from 'src/locales/format';

interface Props {
    regimen: Regimen;
    today: string;
}

/** Each of the next seven days with its dose, for a medicine whose amount depends on the day. */
export function WeekAhead({ regimen, today }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const styles = useStyles();

    function doseOn(date: string): string {
        const { unit, strength } = dosingOn(regimen, date);
        const amounts = slotsOn(regimen, date).map(({ amount }) => amountWords({ amount, unit }));
        if (!amounts.length) return t('detail.noDose');
        const amount = formatList([...new Set(amounts)]);
        if (strength === regimen.dosing.strength) return amount;
        return t('schedule.ofStrength', { amount, strength: strengthWords(strength) });
    }
    return (
        <Column gap="none" role="list" aria-label={t('detail.weekAhead')} style={styles.week}>
            {datesFrom(today, addDays(today, 6)).map((date, index) => (
                <Inline
                    wrap
                    key={date}
                    role="listitem"
                    style={[styles.day, !index && styles.today]}
                >
                    <Text variant={index ? 'body' : 'strong'}>
                        {index ? formatWeekday(weekdayOf(date)) : formatRelativeDay(date, today)}
                    </Text>
                    <Text variant="strong">{doseOn(date)}</Text>
                </Inline>
            ))}
        </Column>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    week: { padding: space.xs, borderRadius: radius.control, backgroundColor: colors.row },
    day: {
        justifyContent: 'space-between',
        paddingVertical: space.xs,
        paddingHorizontal: space.sm,
    },
    today: { borderRadius: radius.control - space.xs, backgroundColor: colors.brandTint },
}));

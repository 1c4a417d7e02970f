import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type PlannedDose, plannedDoses } from 'domain/medicines/doses';
import type { MedicinePlan } from 'domain/medicines/plan';
import { addDays, datesFrom, weekdayOf } from 'domain/time/calendar';
import { Column, Inline, makeStyles, Text } from 'src/components/ui';
import { amountWords, strengthWords } from 'src/features/medicines/doseWords';
import { formatList, formatRelativeDay, formatWeekday } from 'src/locales/format';

interface Props {
    plan: MedicinePlan;
    /** The one in the page's title. Any other is named. */
    strength: string;
    today: string;
}

/** Each of the next seven days with its dose, for a medicine whose amount depends on the day. */
export function WeekAhead({ plan, strength, today }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const styles = useStyles();

    const days = datesFrom(today, addDays(today, 6));
    // As the Agenda has them: a change does not alter a dose that has passed today.
    const doses = plannedDoses(plan, today, addDays(today, 6));

    function doseWords(dose: PlannedDose): string {
        const amount = amountWords(dose);
        if (dose.strength === strength) return amount;
        return t('schedule.ofStrength', { amount, strength: strengthWords(dose.strength) });
    }
    function doseOn(date: string): string {
        const own = doses.filter((dose) => dose.date === date && !dose.withdrawnAt);
        return own.length ? formatList([...new Set(own.map(doseWords))]) : t('detail.noDose');
    }
    return (
        <Column gap="none" role="list" aria-label={t('detail.weekAhead')} style={styles.week}>
            {days.map((date, index) => (
                <Inline
                    wrap
                    key={date}
                    role="listitem"
                    style={[styles.day, !index && styles.today, index > 1 && styles.ruled]}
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
        rowGap: 0,
        paddingVertical: space.xs,
        paddingHorizontal: space.sm,
    },
    ruled: { borderTopWidth: 1, borderColor: colors.line },
    today: { borderRadius: radius.control - space.xs, backgroundColor: colors.brandTint },
}));

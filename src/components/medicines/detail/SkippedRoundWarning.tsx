import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { calendarDate } from 'domain/input/fields';
import type { MedicinePlan } from 'domain/medicines/plan';
import { skippedByPause } from 'domain/medicines/skippedRound';
import { Banner } from 'src/components/ui';
import { useNow } from 'src/features/records/useNow';
import { formatDate } from 'src/locales/format';

/** In the pause form: a few days' pause can cost a whole round of a weekly or rarer medicine. */
export function SkippedRoundWarning({ plan }: { plan: MedicinePlan }): ReactNode {
    const { t } = useTranslation('medicines');
    const now = useNow();
    const dates = useWatch<Record<'from' | 'resumeOn', string>>();
    const from = calendarDate.safeParse(dates.from).data;
    const resumeOn = calendarDate.safeParse(dates.resumeOn).data;
    const skipped = from && resumeOn && skippedByPause(plan, { from, resumeOn }, now);
    if (!skipped) return null;

    const days = { day: formatDate(skipped.date, 'day'), next: formatDate(skipped.next) };
    return (
        <Banner tone="warning" {...t('stopOrPause.skipsRound', { returnObjects: true, ...days })} />
    );
}

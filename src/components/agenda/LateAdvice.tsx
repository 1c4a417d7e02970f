import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from 'domain/agenda/day';
import { followingDose, isPartOf } from 'domain/agenda/doseChecks';
import { currentRegimen } from 'domain/medicines/plan';
import { addMonths } from 'domain/time/calendar';
import { Banner } from 'src/components/ui';
import { useOccurrences } from 'src/features/agenda/useOccurrences';
import { formatWhen } from 'src/features/agenda/words';
import { strengthAndDosingWords } from 'src/features/medicines/scheduleWords';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { formatList } from 'src/locales/format';

interface Props {
    doses: Group;
    now: Date;
}

/** For missed doses: whether they are still the right ones, and what they would run into. */
export function LateAdvice({ doses, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const [{ date }] = doses;
    const plans = useMedicinePlans().data;
    const coming = useOccurrences(date, addMonths(date, 1)).data ?? [];

    const changes = doses.map((dose) => {
        const plan = plans?.find(({ medicine }) => medicine.id === dose.taskId);
        const dosing = plan && currentRegimen(plan, now).dosing;
        if (!dosing || isPartOf(dose, dosing)) return null;
        const facts = { name: dose.title, dosing: strengthAndDosingWords(dosing) };
        const words = t('dose.late.changed', { ...facts, returnObjects: true });
        return <Banner key={dose.id} tone="warning" icon="swap-horizontal" {...words} />;
    });

    const namesByNext = new Map<string, string[]>();
    for (const dose of doses) {
        const following = followingDose(dose, coming, now);
        if (!following) continue;
        const when = formatWhen(following.doneAt ?? following.dueAt, following.timeZone, now);
        const next = t(following.doneAt ? 'dose.late.nextTaken' : 'dose.late.next', { when });
        namesByNext.set(next, [...(namesByNext.get(next) ?? []), dose.title]);
    }
    const lines = [...namesByNext].map(([next, names]) =>
        t('dose.late.line', { names: formatList(names), next }),
    );
    const message = [...lines, t('dose.late.advice')].join('\n');
    return (
        <>
            {changes}
            <Banner tone="warning" title={t('dose.late.title')} message={message} />
        </>
    );
}

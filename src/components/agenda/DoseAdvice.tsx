import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { asGroup, type Group } from 'domain/agenda/day';
import { canConfirm, followingDose } from 'domain/agenda/doseChecks';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isDrug, isOpen, statusAt } from 'domain/agenda/status';
import { addMonths } from 'domain/time/calendar';
import { Banner } from 'src/components/ui';
import { useOccurrences } from 'src/features/agenda/useOccurrences';
import { formatWhen, wordedFor } from 'src/features/agenda/words';

interface Props {
    doses: Group;
    now: Date;
}

/** What to know before answering for doses that are not simply due. */
export function DoseAdvice({ doses, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    if (!canConfirm(doses[0], now)) {
        const isAhead = statusAt(doses[0], now) === 'scheduled';
        return <Banner message={t(isAhead ? 'dose.notYet' : 'take.tooLate.message')} />;
    }
    const withdrawn = doses
        .filter((dose) => !isOpen(dose))
        .map((dose) => t('dose.withdrawn', { ...wordedFor([dose]), name: dose.title }));
    const late = asGroup(
        doses.filter((dose) => isDrug(dose) && isOpen(dose) && statusAt(dose, now) === 'missed'),
    );
    return (
        <>
            {withdrawn.length > 0 && <Banner tone="warning" message={withdrawn.join('\n')} />}
            {late && <LateAdvice doses={late} now={now} />}
        </>
    );
}

function LateAdvice({ doses, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const [{ date }] = doses;
    const coming = useOccurrences(date, addMonths(date, 1)).data ?? [];

    function whatFollows(dose: Occurrence): string[] {
        const next = followingDose(dose, coming, now);
        if (!next) return [];
        const when = formatWhen(next.doneAt ?? next.dueAt, next.timeZone, now);
        return [
            t(next.doneAt ? 'dose.late.nextTaken' : 'dose.late.next', { name: dose.title, when }),
        ];
    }

    const lines = [...doses.flatMap(whatFollows), t('dose.late.advice')];
    return <Banner tone="warning" title={t('dose.late.title')} message={lines.join('\n')} />;
}

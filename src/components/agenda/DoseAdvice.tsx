import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from 'domain/agenda/day';
import { canConfirm, isMoreThanPlanned } from 'domain/agenda/doseChecks';
import { callsToday, cautionFor, type DoseContext, recentClash } from 'domain/agenda/doseSafety';
import { isOpen, isUnanswered } from 'domain/agenda/status';
import { CallClinicButton } from 'src/components/help/CallButton';
import { Banner } from 'src/components/ui';
import { wordedFor } from 'src/features/agenda/words';

import { CallTodayBanner } from './safety/CallTodayBanner';
import { CautionBanner } from './safety/CautionBanner';
import { ClashBanner } from './safety/ClashBanner';
import { MissedDoseAdvice } from './safety/MissedDoseAdvice';

interface Props {
    doses: Group;
    context: DoseContext;
}

/** What the patient should know about doses that are not simply due or taken. */
export function DoseAdvice({ doses, context }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { now } = context;
    const unanswered = doses.filter(isUnanswered);
    const inReach = doses.filter((dose) => canConfirm(dose, now));
    if (!inReach.length) {
        const isAhead = new Date(doses[0].dueAt) > now;
        return (
            unanswered.length > 0 && (
                <Banner message={t(isAhead ? 'dose.notYet' : 'take.tooLate.message')} />
            )
        );
    }
    const withdrawn = unanswered
        .filter((dose) => !isOpen(dose))
        .map((dose) => t('dose.withdrawn', { ...wordedFor([dose]), name: dose.title }));
    const clash = recentClash(doses, context);
    const calls = callsToday(context).filter(({ dose }) =>
        doses.some(({ taskId }) => taskId === dose.taskId),
    );
    return (
        <>
            {clash && <ClashBanner pair={clash} />}
            {doses.some(isMoreThanPlanned) && (
                <Banner tone="warning" {...t('amount.more', { returnObjects: true })}>
                    <CallClinicButton />
                </Banner>
            )}
            {withdrawn.length > 0 && <Banner tone="warning" message={withdrawn.join('\n')} />}
            {doses.map((dose) => (
                <CautionBanner
                    key={dose.id}
                    dose={dose}
                    caution={cautionFor(dose, context)}
                    now={now}
                />
            ))}
            <CallTodayBanner calls={calls} />
            <MissedDoseAdvice doses={inReach} context={context} />
        </>
    );
}

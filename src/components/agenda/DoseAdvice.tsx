import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { asGroup, type Group } from 'domain/agenda/day';
import { canConfirm } from 'domain/agenda/doseChecks';
import { isDrug, isOpen, statusAt } from 'domain/agenda/status';
import { Banner } from 'src/components/ui';
import { wordedFor } from 'src/features/agenda/words';

import { LateAdvice } from './LateAdvice';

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

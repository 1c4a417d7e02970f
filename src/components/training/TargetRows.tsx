import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE } from 'domain/time/units';
import { totalOf } from 'domain/training/phases';
import type { TrainingPlan } from 'domain/training/records';
import { Row } from 'src/components/ui';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { useTargets } from 'src/features/training/usePlan';
import { formatDuration } from 'src/locales/format';

interface Props {
    plan: TrainingPlan | null;
}

/** The phases, the zone and where the zone came from. */
export function TargetRows({ plan }: Props): ReactNode {
    const { t } = useTranslation('training');
    const authorName = useAuthorName();
    const { zone, phaseMinutes } = useTargets(plan);
    return (
        <>
            <Row
                icon="timer-outline"
                title={formatDuration(totalOf(phaseMinutes) * MINUTE)}
                detail={t('targets.phases', phaseMinutes)}
            />
            <Row
                icon="heart-outline"
                title={t('targets.zone', { ...zone })}
                detail={t(`targets.origin.${zone.origin}`, {
                    author: plan && authorName(plan.updatedBy),
                })}
            />
        </>
    );
}

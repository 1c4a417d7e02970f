import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE } from 'domain/time/units';
import type { TrainingPlan, Workout } from 'domain/training/planFields';
import { workoutMinutes } from 'domain/training/workouts';
import { Row } from 'src/components/ui';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { phaseWords } from 'src/features/training/planWords';
import { useTargetZone } from 'src/features/training/usePlan';
import { formatDuration } from 'src/locales/format';

interface Props {
    plan: TrainingPlan | null;
    workout?: Workout;
}

/** How long to train, how hard, and who says so. */
export function TargetRows({ plan, workout }: Props): ReactNode {
    const { t } = useTranslation('training');
    const authorName = useAuthorName();
    const zone = useTargetZone(plan);
    const author = plan && authorName(plan.updatedBy);
    return (
        <>
            {workout && (
                <Row
                    icon="timer-outline"
                    title={formatDuration(workoutMinutes(workout) * MINUTE)}
                    detail={phaseWords(workout)}
                />
            )}
            {plan?.stopBpm ? (
                <Row
                    icon="chatbubble-ellipses-outline"
                    title={t('targets.byEffort')}
                    detail={t('targets.stopAt', { bpm: plan.stopBpm, author })}
                />
            ) : (
                <Row
                    icon="heart-outline"
                    title={t('targets.zone', { ...zone })}
                    detail={t(`targets.origin.${zone.origin}`, { author })}
                />
            )}
            {workout?.instructions ? (
                <Row
                    icon="reader-outline"
                    title={t('targets.instructions')}
                    detail={workout.instructions}
                />
            ) : null}
        </>
    );
}

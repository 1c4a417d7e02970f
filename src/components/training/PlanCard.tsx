import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { daysBetween } from 'domain/time/calendar';
import type { Programme, TrainingPlan } from 'domain/training/planFields';
import { datedStages, positionOn } from 'domain/training/programme';
import { workoutOn } from 'domain/training/workouts';
import { Card, Row, Text } from 'src/components/ui';
import { useToday } from 'src/features/records/useToday';
import { positionWords, trainingDayWords, workoutTitle } from 'src/features/training/planWords';
import { formatDate, formatFacts } from 'src/locales/format';

import { ACTIVITY_ICONS } from './activityIcons';
import { PartsBar } from './PartsBar';
import { TargetRows } from './TargetRows';

function ProgrammeProgress({ programme }: { programme: Programme }): ReactNode {
    const { t } = useTranslation('training');
    const today = useToday();
    const position = positionOn(programme, today);
    const parts = datedStages(programme).map(({ first, days }) => ({
        length: days,
        done: daysBetween(first, today) + 1,
    }));
    return (
        <>
            <Text variant="heading">{positionWords(position)}</Text>
            <PartsBar parts={parts} />
            <Text variant="caption">
                {position.state === 'complete'
                    ? t('programme.keepUp')
                    : t('programme.stage', {
                          number: position.stage.index + 1,
                          stages: parts.length,
                      })}
            </Text>
        </>
    );
}

interface Props {
    plan: TrainingPlan | null;
}

/** Where the patient is in their plan, what it asks for now, and what comes next. */
export function PlanCard({ plan }: Props): ReactNode {
    const { t } = useTranslation('training');
    const today = useToday();
    if (!plan) {
        return (
            <Card title={t('targets.plan')}>
                <Row
                    icon="calendar-outline"
                    title={t('targets.noPlan')}
                    detail={t('targets.noPlanDetail')}
                />
                <TargetRows plan={null} />
            </Card>
        );
    }

    const { programme, secondActivity: second } = plan;
    const workout = workoutOn(plan, 'main', today);
    const next = programme && positionOn(programme, today).next;
    const from = (date: string): string =>
        t('programme.from', { date: formatDate(date, 'dayMonth') });
    return (
        <Card tab={{ label: t('targets.plan') }}>
            {programme && <ProgrammeProgress programme={programme} />}
            <Row
                icon="calendar-outline"
                title={t(`activity.${workout.activity}`)}
                detail={trainingDayWords(workout, plan.time)}
            />
            <TargetRows plan={plan} workout={workout} />
            {second && (
                <Row
                    icon={ACTIVITY_ICONS[second.activity]}
                    title={workoutTitle(second)}
                    detail={formatFacts(
                        trainingDayWords(second, second.time),
                        second.startDate && second.startDate > today && from(second.startDate),
                        second.instructions,
                    )}
                />
            )}
            {next && (
                <Row
                    icon="flag-outline"
                    title={t('programme.next', { workout: workoutTitle(next) })}
                    detail={from(next.first)}
                />
            )}
        </Card>
    );
}

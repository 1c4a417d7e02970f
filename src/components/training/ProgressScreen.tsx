import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { plannedWeeklyMinutes } from 'domain/training/progress';
import { Button, Column, Grid, Loaded, Row, Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { usePlan } from 'src/features/training/usePlan';
import { useTrainingWeeks } from 'src/features/training/useSavedSessions';
import { useTraining } from 'src/features/training/useTrainer';

import { PlanCard } from './PlanCard';
import { SessionList } from './SessionList';
import { WeeklyMinutes } from './WeeklyMinutes';

const WEEKS_SHOWN = 12;

function StartButton(): ReactNode {
    const { t } = useTranslation('training');
    const router = useFolderRouter();
    const label = useTraining(({ session }) => t(session ? 'live.return' : 'progress.start'));
    return <Button icon="play" label={label} onPress={() => router.push('/training/start')} />;
}

export function ProgressScreen(): ReactNode {
    const { t } = useTranslation('training');
    const isPatient = useFolder().viewer.role === 'patient';
    const router = useFolderRouter();
    const planQuery = usePlan();
    const weeksQuery = useTrainingWeeks(WEEKS_SHOWN);
    const planButton = (
        <Button
            label={t(planQuery.data ? 'plan.edit' : 'plan.set')}
            onPress={() => router.push('/training/plan')}
        />
    );
    return (
        <Screen
            title={t('title')}
            onBack={isPatient ? () => router.back('/health') : undefined}
            help
            wide
            footer={isPatient ? <StartButton /> : planButton}
        >
            <Loaded query={planQuery}>
                {(plan) => (
                    <Grid gap="lg">
                        <Column>
                            <Loaded query={weeksQuery}>
                                {(weeks) => (
                                    <WeeklyMinutes
                                        weeks={weeks}
                                        planned={plannedWeeklyMinutes(plan)}
                                    />
                                )}
                            </Loaded>
                            <PlanCard plan={plan} />
                            {isPatient && (
                                <Row
                                    icon="bluetooth"
                                    title={t('monitor.title')}
                                    detail={t('monitor.manage')}
                                    onPress={() => router.push('/training/monitor')}
                                />
                            )}
                        </Column>
                        <SessionList />
                    </Grid>
                )}
            </Loaded>
        </Screen>
    );
}

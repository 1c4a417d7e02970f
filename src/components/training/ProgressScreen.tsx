import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingPlan } from 'domain/training/planFields';
import type { TrainingWeek } from 'domain/training/progress';
import { Button, Column, Grid, Loaded, Row, Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { usePlan } from 'src/features/training/usePlan';
import { useTrainingWeeks, WEEKS_SHOWN } from 'src/features/training/useProgress';
import { useTraining } from 'src/features/training/useTrainer';

import { PlanCard } from './PlanCard';
import { SessionList } from './SessionList';
import { StageControls } from './StageControls';
import { ThisWeekCard } from './ThisWeekCard';
import { TrendCard } from './TrendCard';
import { WalkTestsCard } from './WalkTestsCard';

interface Props {
    plan: TrainingPlan | null;
    weeks: TrainingWeek[];
}

function TrainButton(): ReactNode {
    const { t } = useTranslation('training');
    const router = useFolderRouter();
    const label = useTraining(({ session }) => t(session ? 'live.return' : 'progress.start'));
    return <Button icon="play" label={label} onPress={() => router.push('/training/start')} />;
}

function OwnProgress({ plan, weeks }: Props): ReactNode {
    const { t } = useTranslation('training');
    const router = useFolderRouter();
    return (
        <Grid gap="lg">
            <Column>
                <ThisWeekCard week={weeks.at(-1)!} />
                <PlanCard plan={plan} />
                <TrendCard weeks={weeks} />
                <WalkTestsCard />
            </Column>
            <Column>
                <Row
                    icon="add-circle-outline"
                    title={t('add.title')}
                    detail={t('add.detail')}
                    onPress={() => router.push('/training/add')}
                />
                <Row
                    icon="bluetooth"
                    title={t('monitor.title')}
                    detail={t('monitor.manage')}
                    onPress={() => router.push('/training/monitor')}
                />
                <SessionList />
            </Column>
        </Grid>
    );
}

function PatientsProgress({ plan, weeks }: Props): ReactNode {
    return (
        <>
            <Grid gap="lg">
                <Column>
                    <ThisWeekCard week={weeks.at(-1)!} />
                    <PlanCard plan={plan} />
                    <WalkTestsCard />
                </Column>
                <Column>
                    {plan?.programme && <StageControls plan={plan} programme={plan.programme} />}
                    <TrendCard weeks={weeks} />
                </Column>
            </Grid>
            <SessionList />
        </>
    );
}

export function ProgressScreen(): ReactNode {
    const { t } = useTranslation('training');
    const isPatient = useFolder().viewer.role === 'patient';
    const router = useFolderRouter();
    const planQuery = usePlan();
    const weeksQuery = useTrainingWeeks(WEEKS_SHOWN);
    const Progress = isPatient ? OwnProgress : PatientsProgress;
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
            footer={isPatient ? <TrainButton /> : planButton}
        >
            <Loaded query={planQuery}>
                {(plan) => (
                    <Loaded query={weeksQuery}>
                        {(weeks) => <Progress plan={plan} weeks={weeks} />}
                    </Loaded>
                )}
            </Loaded>
        </Screen>
    );
}

import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { conditionOf } from 'domain/training/link';
import { mapPhases } from 'domain/training/phases';
import type { Activity } from 'domain/training/records';
import {
    Button,
    Card,
    goBack,
    Loaded,
    Radios,
    Screen,
    useCommand,
    useDialog,
} from 'src/components/ui';
import { usePlan, useTargets } from 'src/features/training/usePlan';
import { useTrainer, useTraining } from 'src/features/training/useTrainer';
import { useTrainingOptions } from 'src/features/training/useTrainingOptions';

import { MonitorAdvice } from './MonitorAdvice';
import { MonitorRow } from './MonitorRow';
import { TargetRows } from './TargetRows';

export function BeforeScreen(): ReactNode {
    const { t } = useTranslation('training');
    const { taskId, date } = useLocalSearchParams<{ taskId?: string; date?: string }>();
    const { send } = useTrainer();
    const dialog = useDialog();
    const plan = usePlan();
    const { zone, phaseMinutes } = useTargets(plan.data ?? null);
    const condition = useTraining(({ link }) => link && conditionOf(link));
    const { activities } = useTrainingOptions();
    const [chosen, setChosen] = useState<Activity>();
    const activity = chosen ?? plan.data?.activity ?? 'walk';

    const start = useCommand(async () => {
        const feelsWell = await dialog.choose({
            title: t('before.question'),
            message: t('before.hint'),
            choices: [
                { value: true, label: t('before.yes'), kind: 'primary' },
                { value: false, label: t('before.no'), kind: 'secondary' },
            ],
            cancel: null,
        });
        if (feelsWell === false) router.replace('/training/rest');
        if (!feelsWell) return;
        const phaseSeconds = mapPhases((phase) => phaseMinutes[phase] * 60);
        send({
            type: 'start',
            setup: { id: randomUUID(), activity, zone, phaseSeconds, task: { taskId, date } },
        });
    });

    return (
        <Screen
            title={t('title')}
            onBack={() => goBack('/training')}
            help
            // Until the plan has been read, the zone would be a guess.
            footer={
                plan.data !== undefined && (
                    <Button icon="play" label={t('before.start')} onPress={start.run} />
                )
            }
        >
            <Loaded query={plan}>
                {(loaded) => (
                    <Card tab={{ label: t('targets.today') }}>
                        <TargetRows plan={loaded} />
                    </Card>
                )}
            </Loaded>
            <Radios
                compact
                label={t('before.activity')}
                options={activities}
                value={activity}
                onChange={setChosen}
            />
            <MonitorRow />
            <MonitorAdvice about={condition} />
        </Screen>
    );
}

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SESSION_LENGTHS } from 'domain/clinical/training';
import type { RecentSigns } from 'domain/safety/training';
import { conditionOf } from 'domain/training/link';
import { totalOf } from 'domain/training/phases';
import type { TrainingPlan } from 'domain/training/planFields';
import { positionOn } from 'domain/training/programme';
import { Card, goBack, Loaded, Radios, Row, Screen, Text } from 'src/components/ui';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { useToday } from 'src/features/records/useToday';
import { positionWords } from 'src/features/training/planWords';
import { useNextSession } from 'src/features/training/useNextSession';
import { usePlan } from 'src/features/training/usePlan';
import { useRecentSigns } from 'src/features/training/useRecentSigns';
import { useTraining } from 'src/features/training/useTrainer';
import { useTrainingOptions } from 'src/features/training/useTrainingOptions';

import { MonitorAdvice } from './MonitorAdvice';
import { MonitorRow } from './MonitorRow';
import { CautionBanner, StartButton } from './StartButton';
import { TargetRows } from './TargetRows';
import { VibrationsRow } from './VibrationsRow';

const leave = (): void => goBack('/training');

interface Props {
    plan: TrainingPlan | null;
    signs: RecentSigns;
}

function ReadyScreen({ plan, signs }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { taskId, date } = useLocalSearchParams<{ taskId?: string; date?: string }>();
    const today = useToday();
    const { workout, setup, chooseActivity, chooseMinutes } = useNextSession(plan, {
        taskId,
        date,
    });
    const condition = useTraining(({ link }) => link && conditionOf(link));
    const { activities } = useTrainingOptions();
    const readingWords = useReadingWords();
    const pressure = signs.todaysReadings.findLast(({ kind }) => kind === 'bp');
    const position = plan?.programme && positionOn(plan.programme, today);

    return (
        <Screen
            title={t('title')}
            onBack={leave}
            help
            footer={<StartButton setup={setup} signs={signs} />}
        >
            <CautionBanner signs={signs} />
            <Card
                tab={{
                    label:
                        position && position.state !== 'complete'
                            ? positionWords(position)
                            : t('targets.today'),
                }}
            >
                <TargetRows plan={plan} workout={workout} />
            </Card>
            {!plan && (
                <Radios
                    compact
                    label={t('before.length')}
                    hint={t('before.lengthHint')}
                    options={SESSION_LENGTHS.map(totalOf).map((value) => ({
                        value,
                        label: t('before.minutes', { minutes: value }),
                    }))}
                    value={totalOf(workout.phaseMinutes)}
                    onChange={chooseMinutes}
                />
            )}
            <MonitorRow showsRate />
            <MonitorAdvice about={condition} />
            <Radios
                compact
                label={t('before.activity')}
                options={activities}
                value={setup.activity}
                onChange={chooseActivity}
            />
            <Row
                icon="speedometer-outline"
                title={t('pressure.add')}
                detail={
                    pressure
                        ? t('pressure.latest', { reading: readingWords.value(pressure) })
                        : t('pressure.optional')
                }
                onPress={() => router.push('/measurements/bp/new')}
            />
            <VibrationsRow />
            {condition && <Text variant="caption">{t('noEcg')}</Text>}
        </Screen>
    );
}

export function BeforeScreen(): ReactNode {
    const { t } = useTranslation('training');
    const plan = usePlan();
    const signs = useRecentSigns();
    if (plan.data !== undefined && signs.data)
        return <ReadyScreen plan={plan.data} signs={signs.data} />;
    // Until both have been read, the zone would be a guess and a reason to rest could be missed.
    return (
        <Screen title={t('title')} onBack={leave} help>
            <Loaded query={plan}>{() => <Loaded query={signs}>{() => null}</Loaded>}</Loaded>
        </Screen>
    );
}

import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Spinner } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useTrainer, useTraining, useWatchedMonitor } from 'src/features/training/useTrainer';

import { BeforeScreen } from './BeforeScreen';
import { LiveScreen } from './LiveScreen';

/** The session that is under way, or else the way to start one. */
export function TrainingScreen(): ReactNode {
    const { t } = useTranslation('training');
    const { zone: timeZone } = useFolder();
    const trainer = useTrainer();
    const ready = useWatchedMonitor();
    const id = useTraining(({ session }) => session?.id);
    const status = useTraining(({ session }) => session?.status);
    const [leaving, setLeaving] = useState(false);

    async function finish(feltUnwell: boolean): Promise<void> {
        setLeaving(true);
        // Help never waits for the save, nor depends on it.
        if (feltUnwell) router.replace(`/training/unwell/${id}`);
        try {
            await trainer.finish({ timeZone, feltUnwell });
        } catch (error) {
            setLeaving(false);
            throw error;
        }
        if (!feltUnwell) router.replace(`/training/sessions/${id}?finished=1`);
    }

    if (!ready || leaving) {
        return (
            <Screen title={t('title')} help plain>
                <Spinner />
            </Screen>
        );
    }
    return status ? <LiveScreen status={status} onFinish={finish} /> : <BeforeScreen />;
}

import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasOverrun, type LiveSession } from 'domain/training/liveSession';
import { Screen, Spinner } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import type { Ending } from 'src/features/training/trainer';
import { useTrainer, useTraining, useWatchedMonitor } from 'src/features/training/useTrainer';

import { BeforeScreen } from './BeforeScreen';
import { LiveScreen } from './LiveScreen';
import { RealLengthSheet } from './RealLengthSheet';

/** The session that is under way, or else the way to start one. */
export function TrainingScreen(): ReactNode {
    const { t } = useTranslation('training');
    const { zone: timeZone } = useFolder();
    const trainer = useTrainer();
    const ready = useWatchedMonitor();
    const status = useTraining(({ session }) => session?.status);
    const [leaving, setLeaving] = useState(false);
    const [overrun, setOverrun] = useState<LiveSession>();

    async function finish(ending: Ending): Promise<void> {
        const { session } = trainer.state.current();
        if (!session) return;
        const { feltUnwell, realMinutes } = ending;
        if (hasOverrun(session) && !feltUnwell && !realMinutes) return setOverrun(session);

        setOverrun(undefined);
        setLeaving(true);
        // Help never waits for the save, nor depends on it.
        if (feltUnwell) router.replace(`/training/unwell/${session.id}`);
        try {
            await trainer.finish({ ...ending, timeZone });
        } catch (error) {
            setLeaving(false);
            throw error;
        }
        if (!feltUnwell) router.replace(`/training/sessions/${session.id}?finished=1`);
    }

    if (!ready || leaving) {
        return (
            <Screen title={t('title')} help plain>
                <Spinner />
            </Screen>
        );
    }
    if (!status) return <BeforeScreen />;
    return (
        <>
            <LiveScreen status={status} onFinish={finish} />
            {overrun && (
                <RealLengthSheet
                    session={overrun}
                    onSave={(realMinutes) => finish({ feltUnwell: false, realMinutes })}
                    onClose={() => setOverrun(undefined)}
                />
            )}
        </>
    );
}

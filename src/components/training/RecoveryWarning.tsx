import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { currentBpm } from 'domain/training/link';
import { useCommand } from 'src/components/ui';
import { Overlay } from 'src/components/ui/Overlay';
import { useTrainer, useTraining } from 'src/features/training/useTrainer';

import { EpisodePanel } from './EpisodePanel';
import { EpisodeQuestion } from './EpisodeQuestion';

/** An episode in the minute after Stop, over whichever screen the patient has gone on to. */
export function RecoveryWarning(): ReactNode {
    const { t } = useTranslation('training');
    const { send, reportUnwell } = useTrainer();
    const training = useTraining((state) => (state.recovery?.unanswered ? state : null));
    const getHelp = useCommand((sessionId: string) => {
        router.push(`/training/unwell/${sessionId}`);
        return reportUnwell(sessionId);
    });
    if (!training?.recovery?.unanswered) return null;

    const { unanswered, session } = training.recovery;
    return (
        <Overlay
            title={t('recovery.warning')}
            place="centre"
            onClose={() => send({ type: 'feelFine' })}
            footer={<EpisodeQuestion onUnwell={() => getHelp.run(session.id)} />}
        >
            <EpisodePanel kind={unanswered} bpm={currentBpm(training.link)} />
        </Overlay>
    );
}

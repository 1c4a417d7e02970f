import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
    currentPhase,
    elapsedSeconds,
    isFalseStart,
    type LiveSession,
} from 'domain/training/liveSession';
import { Button, useCommand, useDialog } from 'src/components/ui';
import { lengthWords } from 'src/features/training/sessionWords';
import { useTrainer } from 'src/features/training/useTrainer';

interface Props {
    kind: 'primary' | 'secondary';
    onStop: () => void;
}

/** Asks first. It offers the cool-down to someone who has not reached it, or to drop a false start. */
export function StopButton({ kind, onStop }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { state, send, discard } = useTrainer();
    const dialog = useDialog();

    function askAbout(session: LiveSession): Promise<'stop' | 'coolDown' | 'discard' | undefined> {
        const { title, cancel, ...words } = t('live.stopQuestion', { returnObjects: true });
        const stop = { value: 'stop', label: words.stop, kind: 'secondary' } as const;
        if (isFalseStart(session)) {
            return dialog.choose({
                title: t('live.falseStart.title'),
                message: t('live.falseStart.message', {
                    length: lengthWords(elapsedSeconds(session)),
                }),
                choices: [
                    { value: 'discard', label: t('live.falseStart.discard'), kind: 'primary' },
                    stop,
                ],
                cancel,
            });
        }
        // After an episode, more exercise is the wrong advice, however gentle.
        if (currentPhase(session) === 'coolDown' || session.watch.episodes.length) {
            return dialog.choose({
                title,
                cancel,
                message: words.late,
                choices: [{ ...stop, kind: 'primary' }],
            });
        }
        const coolDown = { value: 'coolDown', label: words.coolDown, kind: 'primary' } as const;
        return dialog.choose({ title, cancel, message: words.early, choices: [coolDown, stop] });
    }

    const ask = useCommand(async () => {
        const { session } = state.current();
        const answer = session && (await askAbout(session));
        if (answer === 'stop') onStop();
        if (answer === 'discard') discard();
        if (answer === 'coolDown') {
            send({ type: 'skip', to: 'coolDown' });
            send({ type: 'resume' });
        }
    });
    return <Button kind={kind} icon="stop" label={t('live.stop')} onPress={ask.run} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useCommand, useDialog } from 'src/components/ui';
import { usePhase, useTrainer } from 'src/features/training/useTrainer';

interface Props {
    kind: 'primary' | 'secondary';
    onStop: () => void;
}

/** Asks first, and offers the cool-down to someone who has not reached it. */
export function StopButton({ kind, onStop }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { send } = useTrainer();
    const dialog = useDialog();
    const early = usePhase() !== 'coolDown';

    const ask = useCommand(async () => {
        const words = t('live.stopQuestion', { returnObjects: true });
        const coolDown = { value: 'coolDown', label: words.coolDown, kind: 'primary' } as const;
        const stop = { value: 'stop', label: words.stop, kind: 'primary' } as const;
        const answer = await dialog.choose({
            title: words.title,
            message: early ? words.early : words.late,
            choices: early ? [coolDown, { ...stop, kind: 'secondary' }] : [stop],
            cancel: words.cancel,
        });
        if (answer === 'stop') onStop();
        if (answer === 'coolDown') {
            send({ type: 'skip', to: 'coolDown' });
            send({ type: 'resume' });
        }
    });
    return <Button kind={kind} icon="stop" label={t('live.stop')} onPress={ask.run} />;
}

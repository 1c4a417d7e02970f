import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { currentPhase, type SessionStatus } from 'domain/training/liveSession';
import { Button, Grid, useCommand, useDialog } from 'src/components/ui';
import { useTrainer, useTraining } from 'src/features/training/useTrainer';

interface Props {
    status: SessionStatus;
    onFinish: (feltUnwell: boolean) => Promise<void>;
}

export const SessionControls = memo(function SessionControls({
    status,
    onFinish,
}: Props): ReactNode {
    const { t } = useTranslation(['training', 'common']);
    const { send } = useTrainer();
    const dialog = useDialog();
    const phase = useTraining(({ session }) => session && currentPhase(session));
    const finish = useCommand(onFinish);

    function resume(): void {
        if (status === 'interrupted') send({ type: 'connect' });
        send({ type: 'resume' });
    }

    const stop = useCommand(async () => {
        const words = t('live.stopQuestion', { returnObjects: true });
        const early = phase !== 'coolDown';
        const coolDown = { value: 'coolDown', label: words.coolDown, kind: 'primary' } as const;
        const save = {
            value: 'save',
            label: words.stop,
            kind: early ? 'secondary' : 'primary',
        } as const;
        const answer = await dialog.choose({
            title: words.title,
            message: early ? words.early : words.late,
            choices: early ? [coolDown, save] : [save],
            cancel: words.cancel,
        });
        if (answer === 'save') await onFinish(false);
        if (answer === 'coolDown') {
            send({ type: 'skip', to: 'coolDown' });
            send({ type: 'resume' });
        }
    });

    const saveButton = (
        <Button
            kind={status === 'stopped' ? 'primary' : 'secondary'}
            label={t('live.save')}
            busy={finish.busy}
            onPress={() => finish.run(false)}
        />
    );
    const unwellButton = (
        <Button kind="danger" label={t('live.unwell')} onPress={() => finish.run(true)} />
    );
    const resumeButton = <Button icon="play" label={t('live.resume')} onPress={resume} />;

    if (status === 'stopped') return saveButton;
    if (status === 'interrupted') {
        return (
            <>
                {saveButton}
                {resumeButton}
            </>
        );
    }
    if (status === 'stranded') {
        return (
            <>
                <Grid minWidth={130} gap="sm">
                    <Button
                        kind="secondary"
                        label={t('common:retry')}
                        onPress={() => send({ type: 'connect' })}
                    />
                    {saveButton}
                </Grid>
                <Button
                    label={t('live.continueWithout')}
                    onPress={() => send({ type: 'continueWithout' })}
                />
                {unwellButton}
            </>
        );
    }
    return (
        <>
            <Grid minWidth={130} gap="sm">
                {unwellButton}
                {phase !== 'coolDown' && (
                    <Button
                        kind="secondary"
                        label={t('live.next')}
                        onPress={() =>
                            send({ type: 'skip', to: phase === 'warmUp' ? 'main' : 'coolDown' })
                        }
                    />
                )}
            </Grid>
            <Grid minWidth={100} gap="sm">
                {status === 'paused' ? (
                    resumeButton
                ) : (
                    <Button
                        kind="secondary"
                        icon="pause"
                        label={t('live.pause')}
                        onPress={() => send({ type: 'pause' })}
                    />
                )}
                <Button
                    kind={status === 'paused' ? 'secondary' : 'primary'}
                    icon="stop"
                    label={t('live.stop')}
                    onPress={stop.run}
                />
            </Grid>
        </>
    );
});

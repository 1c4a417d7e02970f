import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionStatus } from 'domain/training/liveSession';
import { Button, Column, Grid, useCommand } from 'src/components/ui';
import type { Ending } from 'src/features/training/trainer';
import { useHadUrgentEpisode, useTrainer, useTraining } from 'src/features/training/useTrainer';

import { EpisodeQuestion } from './EpisodeQuestion';
import { NextPhaseButton } from './NextPhaseButton';
import { StopButton } from './StopButton';

interface Props {
    status: SessionStatus;
    onFinish: (ending: Ending) => Promise<void>;
}

export function SessionControls({ status, onFinish }: Props): ReactNode {
    const { t } = useTranslation(['training', 'common']);
    const { send } = useTrainer();
    const awaitsAnswer = useTraining(({ session }) => Boolean(session?.unanswered));
    const shouldEnd = useHadUrgentEpisode();
    const finish = useCommand(onFinish).run;

    const save = (
        <Button
            kind={status === 'stopped' ? 'primary' : 'secondary'}
            label={t('live.save')}
            onPress={() => finish({ feltUnwell: false })}
        />
    );
    const unwell = (
        <Button
            kind="danger"
            label={t('live.unwell')}
            onPress={() => finish({ feltUnwell: true })}
        />
    );
    const resume = (
        <Button
            kind={shouldEnd ? 'secondary' : 'primary'}
            icon="play"
            label={t('live.resume')}
            onPress={() => send({ type: 'resume' })}
        />
    );
    const pause = (
        <Button
            kind="secondary"
            icon="pause"
            label={t('live.pause')}
            onPress={() => send({ type: 'pause' })}
        />
    );

    if (awaitsAnswer && status !== 'stopped') {
        return <EpisodeQuestion onUnwell={() => finish({ feltUnwell: true })} />;
    }
    switch (status) {
        case 'stopped':
            return save;
        case 'interrupted':
            return (
                <Column gap="sm">
                    {save}
                    {resume}
                </Column>
            );
        case 'stranded':
            return (
                <Column gap="sm">
                    {unwell}
                    <Grid minWidth={130} gap="sm">
                        <Button
                            kind="secondary"
                            label={t('common:retry')}
                            onPress={() => send({ type: 'connect' })}
                        />
                        {save}
                    </Grid>
                    <Button
                        label={t('live.continueWithout')}
                        onPress={() => send({ type: 'continueWithout' })}
                    />
                </Column>
            );
        default:
            return (
                <Grid minWidth={130} maxColumns={2} gap="sm">
                    {unwell}
                    <NextPhaseButton />
                    {status === 'paused' ? resume : pause}
                    <StopButton
                        kind={status === 'paused' && !shouldEnd ? 'secondary' : 'primary'}
                        onStop={() => finish({ feltUnwell: false, measureRecovery: true })}
                    />
                </Grid>
            );
    }
}

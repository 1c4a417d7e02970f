import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Grid, Text } from 'src/components/ui';
import { useTrainer } from 'src/features/training/useTrainer';

interface Props {
    onUnwell: () => void;
}

export function EpisodeQuestion({ onUnwell }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { send } = useTrainer();
    return (
        <Column gap="sm">
            <Text variant="heading">{t('episode.question')}</Text>
            <Grid minWidth={130} gap="sm">
                <Button kind="danger" label={t('live.unwell')} onPress={onUnwell} />
                <Button
                    kind="secondary"
                    label={t('episode.fine')}
                    onPress={() => send({ type: 'feelFine' })}
                />
            </Grid>
        </Column>
    );
}

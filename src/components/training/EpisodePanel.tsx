import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EpisodeKind } from 'domain/training/records';
import { CallButton } from 'src/components/help/CallButton';
import { Column, Icon, Inline, Text } from 'src/components/ui';
import { useAnnouncement } from 'src/components/ui/useAnnouncement';

import { LivePanel } from './LivePanel';
import { EPISODE_LOOKS } from './zoneLooks';

interface Props {
    kind: EpisodeKind;
    bpm: number | null;
}

/** Takes the heart rate's place until the patient has said how they feel. */
export function EpisodePanel({ kind, bpm }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { fill, ink, icon } = EPISODE_LOOKS[kind];
    useAnnouncement(t(`cues.${kind}.title`));
    return (
        <LivePanel aria-label={t('live.heartRate')} fill={fill}>
            <Column role="alert" gap="sm" align="center">
                <Icon name={icon} size="large" color={ink} />
                <Text variant="callout" color={ink} align="center">
                    {t(`cues.${kind}.title`)}
                </Text>
                <Text variant="strong" color={ink} align="center">
                    {t(`episode.advice.${kind}`)}
                </Text>
            </Column>
            {kind !== 'fast' && (
                <Inline justify="center">
                    <CallButton kind="pill" />
                </Inline>
            )}
            {bpm !== null && (
                <Text variant="figure" color={ink} align="center">
                    {t('episode.now', { bpm })}
                </Text>
            )}
        </LivePanel>
    );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EpisodeKind } from 'domain/training/records';
import { CallButton } from 'src/components/help/CallButton';

import { WarningPanel } from './WarningPanel';
import { EPISODE_LOOKS } from './zoneLooks';

interface Props {
    kind: EpisodeKind;
    bpm: number | null;
}

/** Takes the heart rate's place until the patient has said how they feel. */
export function EpisodePanel({ kind, bpm }: Props): ReactNode {
    const { t } = useTranslation('training');
    return (
        <WarningPanel
            title={t(`cues.${kind}.title`)}
            advice={t(`episode.advice.${kind}`)}
            look={EPISODE_LOOKS[kind]}
            bpm={bpm}
        >
            {kind !== 'fast' && <CallButton kind="pill" />}
        </WarningPanel>
    );
}

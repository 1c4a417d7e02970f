import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallClinicButton } from 'src/components/help/CallButton';

import { WarningPanel } from './WarningPanel';
import { EPISODE_LOOKS } from './zoneLooks';

interface Props {
    bpm: number | null;
}

/** After an urgent episode, a green "In your zone" would read as the all-clear. */
export function EndTodayPanel({ bpm }: Props): ReactNode {
    const { t } = useTranslation('training');
    return (
        <WarningPanel
            {...t('episode.endToday', { returnObjects: true })}
            look={EPISODE_LOOKS.fast}
            bpm={bpm}
        >
            <CallClinicButton />
        </WarningPanel>
    );
}

import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SECOND } from 'domain/time/units';
import { currentBpm } from 'domain/training/link';
import { currentPhase } from 'domain/training/liveSession';
import { standingOf } from 'domain/training/zone';
import { Text } from 'src/components/ui';
import { useAnnouncement } from 'src/components/ui/useAnnouncement';
import { useTraining } from 'src/features/training/useTrainer';
import { formatFacts } from 'src/locales/format';

/** A heart that hovers at the zone's edge should not keep a screen reader talking. */
const DEBOUNCE = 3 * SECOND;

/** Tells a screen reader of each change of phase or zone, and not of every beat. */
export function TrainingAnnouncer(): ReactNode {
    const { t } = useTranslation('training');
    const [spoken, setSpoken] = useState('');
    const phase = useTraining(
        ({ session }) => session?.status === 'running' && currentPhase(session),
    );
    const standing = useTraining(({ link, session }) => {
        const bpm = currentBpm(link);
        return session && bpm !== null && standingOf(bpm, session.zone);
    });
    const words = phase
        ? formatFacts(standing && t(`live.standing.${standing}`), t(`live.phase.${phase}`))
        : '';

    useEffect(() => {
        const timer = setTimeout(() => setSpoken(words), words ? DEBOUNCE : 0);
        return () => clearTimeout(timer);
    }, [words]);
    useAnnouncement(spoken);

    return (
        <Text aria-live="polite" importantForAccessibility="no" style={styles.unseen}>
            {spoken}
        </Text>
    );
}

const styles = StyleSheet.create({
    unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});

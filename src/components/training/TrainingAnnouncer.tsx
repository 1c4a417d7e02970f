import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SECOND } from 'domain/time/units';
import { boutAt } from 'domain/training/intervals';
import { currentPhase, elapsedSeconds } from 'domain/training/liveSession';
import { currentStanding } from 'domain/training/machine';
import { Text } from 'src/components/ui';
import { useAnnouncement } from 'src/components/ui/useAnnouncement';
import { useTraining } from 'src/features/training/useTrainer';
import { formatFacts } from 'src/locales/format';

/** A heart that hovers at the zone's edge should not keep a screen reader talking. */
const DEBOUNCE = 3 * SECOND;

/** Tells a screen reader of each change of phase, interval or zone, and not of every beat. */
export function TrainingAnnouncer(): ReactNode {
    const { t } = useTranslation('training');
    const [spoken, setSpoken] = useState('');
    const phase = useTraining(
        ({ session }) => session?.status === 'running' && currentPhase(session),
    );
    const standing = useTraining(currentStanding);
    const bout = useTraining(
        ({ session }) => session && boutAt(elapsedSeconds(session), session)?.kind,
    );
    const words = phase
        ? formatFacts(
              standing && t(`live.standing.${standing}`),
              bout ? t(`cues.${bout}.title`) : t(`live.phase.${phase}`),
          )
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

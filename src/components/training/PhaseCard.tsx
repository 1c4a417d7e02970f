import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SECOND } from 'domain/time/units';
import type { Activity } from 'domain/training/fields';
import { boutAt, type SessionShape } from 'domain/training/intervals';
import { phaseAt, PHASES, spentInPhases } from 'domain/training/phases';
import { Card, Column, Inline, Text } from 'src/components/ui';
import { formatStopwatch } from 'src/locales/format';

import { PartsBar } from './PartsBar';

interface Props extends SessionShape {
    /** In seconds. */
    elapsed: number;
    activity: Activity;
}

export const PhaseCard = memo(function PhaseCard({
    elapsed,
    activity,
    ...shape
}: Props): ReactNode {
    const { t } = useTranslation('training');
    const phases = shape.phaseSeconds;
    const current = phaseAt(elapsed, phases);
    const spent = spentInPhases(elapsed, phases);
    const bout = boutAt(elapsed, shape);
    const left = bout ? bout.end - elapsed : phases[current] - spent[current];
    const time = formatStopwatch(left * SECOND);
    const work = activity === 'walk' ? 'walk' : 'work';
    return (
        <Card>
            <Inline justify="space-between" align="flex-start" wrap>
                {bout ? (
                    <Column gap="none" style={styles.figure}>
                        <Text variant="caption">
                            {t('live.round', { round: bout.round, rounds: shape.intervals?.count })}
                        </Text>
                        <Text variant="callout">
                            {t(`live.bout.${bout.kind === 'rest' ? 'rest' : work}`, { time })}
                        </Text>
                    </Column>
                ) : (
                    <Column gap="none" style={styles.figure}>
                        <Text variant="caption">{t(`live.phase.${current}`)}</Text>
                        <Text variant="figure">
                            {left > 0 ? t('live.left', { time }) : t('live.complete')}
                        </Text>
                    </Column>
                )}
                <Column gap="none" align="flex-end">
                    <Text variant="caption">{t('live.elapsed')}</Text>
                    <Text variant="figure" role="timer">
                        {formatStopwatch(elapsed * SECOND)}
                    </Text>
                </Column>
            </Inline>
            <Column aria-hidden gap="sm">
                <PartsBar
                    parts={PHASES.map((phase) => ({ length: phases[phase], done: spent[phase] }))}
                />
                <Inline justify="space-between" wrap>
                    {PHASES.map((phase) => (
                        <Text key={phase} variant={phase === current ? 'label' : 'caption'}>
                            {t(`phase.${phase}`)}
                        </Text>
                    ))}
                </Inline>
            </Column>
        </Card>
    );
});

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });

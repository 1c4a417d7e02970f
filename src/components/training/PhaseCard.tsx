import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SECOND } from 'domain/time/units';
import { phaseAt, type PhaseLengths, PHASES, spentInPhases } from 'domain/training/phases';
import { Card, Column, Inline, makeStyles, Text } from 'src/components/ui';
import { formatStopwatch } from 'src/locales/format';

interface Props {
    /** In seconds, as are the phases. */
    elapsed: number;
    phases: PhaseLengths;
}

export const PhaseCard = memo(function PhaseCard({ elapsed, phases }: Props): ReactNode {
    const { t } = useTranslation('training');
    const styles = useStyles();
    const current = phaseAt(elapsed, phases);
    const spent = spentInPhases(elapsed, phases);
    const left = phases[current] - spent[current];
    return (
        <Card>
            <Inline justify="space-between" wrap>
                <Column gap="none" style={styles.figure}>
                    <Text variant="caption">{t(`live.phase.${current}`)}</Text>
                    <Text variant="figure">
                        {left > 0
                            ? t('live.left', { time: formatStopwatch(left * SECOND) })
                            : t('live.complete')}
                    </Text>
                </Column>
                <Column gap="none" align="flex-end">
                    <Text variant="caption">{t('live.elapsed')}</Text>
                    <Text variant="figure" role="timer">
                        {formatStopwatch(elapsed * SECOND)}
                    </Text>
                </Column>
            </Inline>
            <Column aria-hidden gap="sm">
                <Inline gap="xs">
                    {PHASES.map((phase) => (
                        <View key={phase} style={[styles.phase, { flexGrow: phases[phase] }]}>
                            <View
                                style={[
                                    styles.spent,
                                    {
                                        width: `${phases[phase] ? (100 * spent[phase]) / phases[phase] : 100}%`,
                                    },
                                ]}
                            />
                        </View>
                    ))}
                </Inline>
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

const useStyles = makeStyles(({ colors, radius, space }) => ({
    figure: { maxWidth: '100%' },
    phase: {
        flexBasis: space.gutter,
        overflow: 'hidden',
        borderRadius: radius.round,
        backgroundColor: colors.line,
    },
    spent: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.ink },
}));

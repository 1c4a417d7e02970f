import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { currentBpm } from 'domain/training/link';
import { standingOf } from 'domain/training/zone';
import { Column, Icon, makeStyles, Tappable, Text, useTheme } from 'src/components/ui';
import { useTraining } from 'src/features/training/useTrainer';
import { formatFacts, formatStopwatch } from 'src/locales/format';

import { ZONE_LOOKS } from './zoneLooks';

const EXISTING = { fill: 'warningTint', ink: 'warning', icon: 'pause-circle' } as const;

/** The way back to a session from any other screen. */
export function TrainingBar(): ReactNode {
    const { t } = useTranslation('training');
    const styles = useStyles();
    const { colors } = useTheme();
    // Every screen in the stack has a bar, and only the one in front need follow each beat.
    const focused = useIsFocused();
    const training = useTraining((state) => (focused && state.session ? state : null));
    if (!training?.session) return null;

    const { status, activeMs, zone } = training.session;
    const bpm = currentBpm(training.link);
    const standing = bpm === null ? 'none' : standingOf(bpm, zone);
    const { fill, ink, icon } = status === 'running' ? ZONE_LOOKS[standing] : EXISTING;
    const invitation = t(status === 'interrupted' ? 'live.decide' : 'live.return');
    return (
        <Tappable
            aria-label={formatFacts(t(`live.status.${status}`), invitation)}
            onPress={() => router.navigate('/training/start', { dangerouslySingular: true })}
            style={[styles.bar, { backgroundColor: colors[fill] }]}
        >
            <Icon name={icon} color={ink} />
            <Column grow gap="none">
                <Text variant="label" color={ink}>
                    {t(`live.status.${status}`)}
                </Text>
                <Text variant="caption" color={ink}>
                    {formatFacts(
                        formatStopwatch(activeMs),
                        bpm !== null && t('monitor.bpm', { bpm }),
                        bpm === null ? invitation : t(`live.standing.${standing}`),
                    )}
                </Text>
            </Column>
            <Icon name="chevron-forward" size="small" color={ink} />
        </Tappable>
    );
}

const useStyles = makeStyles(({ radius, space }) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.control,
    },
}));

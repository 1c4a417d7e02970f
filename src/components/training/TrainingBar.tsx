import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { currentBpm } from 'domain/training/link';
import { currentStanding } from 'domain/training/machine';
import { Column, Icon, makeStyles, Tappable, Text, useTheme } from 'src/components/ui';
import { useTraining } from 'src/features/training/useTrainer';
import { formatFacts, formatStopwatch } from 'src/locales/format';

import { EPISODE_LOOKS, ZONE_LOOKS } from './zoneLooks';

const WAITING = { fill: 'warningTint', ink: 'warning', icon: 'pause-circle' } as const;

/** The way back to a session from any other screen. */
export function TrainingBar(): ReactNode {
    const { t } = useTranslation('training');
    const styles = useStyles();
    const { colors } = useTheme();
    // Every screen in the stack has a bar, and only the one in front need follow each beat.
    const focused = useIsFocused();
    const training = useTraining((state) => (focused && state.session ? state : null));
    if (!training?.session) return null;

    const { status, activeMs, unanswered } = training.session;
    const bpm = currentBpm(training.link);
    const standing = currentStanding(training);
    const usual = status === 'running' ? ZONE_LOOKS[standing ?? 'none'] : WAITING;
    const { fill, ink, icon } = unanswered ? EPISODE_LOOKS[unanswered] : usual;
    const title = unanswered ? t(`cues.${unanswered}.title`) : t(`live.status.${status}`);
    const invitation = t(status === 'interrupted' ? 'live.decide' : 'live.return');
    return (
        <Tappable
            aria-label={formatFacts(title, invitation)}
            onPress={() => router.navigate('/training/start', { dangerouslySingular: true })}
            style={[styles.bar, { backgroundColor: colors[fill] }]}
        >
            <Icon name={icon} color={ink} />
            <Column grow gap="none">
                <Text variant="label" color={ink}>
                    {title}
                </Text>
                <Text variant="caption" color={ink}>
                    {formatFacts(
                        formatStopwatch(activeMs),
                        bpm !== null && t('monitor.bpm', { bpm }),
                        standing && !unanswered ? t(`live.standing.${standing}`) : invitation,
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

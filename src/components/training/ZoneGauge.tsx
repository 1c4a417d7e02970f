import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorName } from 'designs/colors';
import type { HeartZone } from 'domain/training/zone';
import { Column, Inline, makeStyles, Text, useTheme } from 'src/components/ui';

interface Props {
    bpm: number | null;
    zone: HeartZone;
    fill: ColorName;
    ink: ColorName;
}

/** The zone is the middle third of the track. */
function percentAlong(bpm: number, { low, high }: HeartZone): number {
    return Math.min(100, Math.max(0, ((1 + (bpm - low) / (high - low)) * 100) / 3));
}

export function ZoneGauge({ bpm, zone, fill, ink }: Props): ReactNode {
    const { t } = useTranslation('training');
    const styles = useStyles();
    const { colors } = useTheme();
    const paint = { backgroundColor: colors[ink], borderColor: colors[fill] };
    return (
        <Column
            accessible
            role="img"
            aria-label={t('targets.zone', { ...zone })}
            gap="none"
            style={styles.gauge}
        >
            <View style={styles.lane}>
                <View style={[styles.track, paint]} />
                <View style={[styles.zone, paint]} />
                {bpm !== null && (
                    <View style={[styles.marker, paint, { left: `${percentAlong(bpm, zone)}%` }]} />
                )}
            </View>
            <Inline gap="none" justify="center">
                {[zone.low, zone.high].map((bound) => (
                    <Text
                        key={bound}
                        variant="label"
                        color={ink}
                        align="center"
                        style={styles.bound}
                    >
                        {bound}
                    </Text>
                ))}
            </Inline>
        </Column>
    );
}

const THIRD = '33.33%';

const useStyles = makeStyles(({ radius, space }) => ({
    gauge: { alignSelf: 'stretch', marginTop: space.md, marginHorizontal: space.xs },
    lane: { height: space.xl, justifyContent: 'center' },
    track: { height: space.sm, borderRadius: radius.round, opacity: 0.3 },
    zone: { position: 'absolute', left: THIRD, width: THIRD, height: space.sm },
    marker: {
        position: 'absolute',
        width: space.xl,
        height: space.xl,
        marginLeft: -space.md,
        borderWidth: 3,
        borderRadius: radius.round,
    },
    bound: { width: THIRD },
}));

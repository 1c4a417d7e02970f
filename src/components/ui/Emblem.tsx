import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type Tone, tones } from 'designs/colors';

import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';

interface Props {
    icon: IconName;
    tone?: Exclude<Tone, 'urgent'>;
}

const RADIUS = 72;

/** An icon on concentric discs, like a pulse spreading. */
export function Emblem({ icon, tone = 'brand' }: Props): ReactNode {
    const { colors } = useTheme();
    const { ink, fill } = tones[tone];
    const disc = colors[tone === 'brand' ? 'corner' : fill];
    const centre = { cx: RADIUS, cy: RADIUS };
    return (
        <View aria-hidden style={styles.emblem}>
            <Svg width={RADIUS * 2} height={RADIUS * 2} style={StyleSheet.absoluteFill}>
                <Circle {...centre} r={RADIUS} fill={disc} opacity={0.5} />
                <Circle {...centre} r={RADIUS - 15} fill={disc} />
                <Circle {...centre} r={RADIUS - 30} fill={colors.row} />
            </Svg>
            <Icon name={icon} size="huge" color={ink} />
        </View>
    );
}

const styles = StyleSheet.create({
    emblem: {
        width: RADIUS * 2,
        height: RADIUS * 2,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
    },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, tones } from 'designs/colors';

import { Icon, type IconName } from './Icon';
import { makeStyles, useTheme } from './theme';

interface Props {
    icon: IconName;
    tone?: Tone;
}

export function IconTile({ icon, tone = 'brand' }: Props): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <View style={[styles.tile, { backgroundColor: colors[tones[tone].fill] }]}>
            <Icon name={icon} size="large" color={tones[tone].ink} />
        </View>
    );
}

const useStyles = makeStyles(({ radius, size }) => ({
    tile: {
        width: size.tile,
        height: size.tile,
        borderRadius: radius.control,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, tones } from 'designs/colors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';

interface Props {
    label: string;
    tone?: Tone;
    icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: Props): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { ink, fill } = tones[tone];
    return (
        <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
            {icon && <Icon name={icon} size="small" color={ink} />}
            <Text variant="label" color={ink}>
                {label}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({ radius, space }) => ({
    chip: {
        maxWidth: '100%',
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.card,
    },
}));

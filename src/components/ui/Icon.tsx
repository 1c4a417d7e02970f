import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from 'designs/colors';
import { iconSize } from 'designs/space';

import { useTheme } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
    name: IconName;
    size?: keyof typeof iconSize;
    color?: ColorName;
}

/** Screen readers skip it, so a word beside it has to carry the meaning. */
export function Icon({ name, size = 'medium', color = 'ink' }: Props): ReactNode {
    const { colors } = useTheme();
    const side = iconSize[size];
    return (
        <View aria-hidden style={{ width: side, height: side, justifyContent: 'center' }}>
            <Ionicons name={name} size={side} color={colors[color]} />
        </View>
    );
}

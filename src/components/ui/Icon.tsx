import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from 'designs/colors';
import { iconSize } from 'designs/space';

import { styleEach, useTheme } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
    name: IconName;
    size?: keyof typeof iconSize;
    color?: ColorName;
}

/** Screen readers skip it, so a word beside it has to carry the meaning. */
export const Icon = memo(function Icon({ name, size = 'medium', color = 'ink' }: Props): ReactNode {
    const { colors } = useTheme();
    return (
        <View aria-hidden style={boxes[size]}>
            <Ionicons name={name} size={iconSize[size]} color={colors[color]} />
        </View>
    );
});

const boxes = StyleSheet.create(
    styleEach(
        iconSize,
        (side) => ({ width: side, height: side, justifyContent: 'center' }) as const,
    ),
);

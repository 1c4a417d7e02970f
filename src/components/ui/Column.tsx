import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { type Space, space } from 'designs/space';

import { styleEach } from './theme';

export interface FlowProps extends ViewProps {
    gap?: Space;
    align?: ViewStyle['alignItems'];
    justify?: ViewStyle['justifyContent'];
    /** Takes the room that its neighbours leave. */
    grow?: boolean;
}

export function Column({
    gap = 'md',
    align,
    justify,
    grow,
    style,
    ...props
}: FlowProps): ReactNode {
    const placed = (align ?? justify) && { alignItems: align, justifyContent: justify };
    return <View {...props} style={[gaps[gap], placed, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
const gaps = StyleSheet.create(styleEach(space, (gap) => ({ gap })));

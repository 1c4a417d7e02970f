import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type Space, space } from 'designs/space';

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
    const flow = { gap: space[gap], alignItems: align, justifyContent: justify };
    return <View {...props} style={[flow, grow && { flex: 1 }, style]} />;
}

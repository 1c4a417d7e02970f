import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, type FlowProps } from './Column';

interface Props extends FlowProps {
    wrap?: boolean;
}

export function Inline({ gap = 'sm', wrap, style, ...props }: Props): ReactNode {
    const flow = [styles.row, !props.align && styles.centred, wrap && styles.wrap];
    return <Column {...props} gap={gap} style={[flow, style]} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    centred: { alignItems: 'center' },
    wrap: { flexWrap: 'wrap' },
});

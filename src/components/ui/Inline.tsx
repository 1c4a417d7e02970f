import type { ReactNode } from 'react';

import { Column, type FlowProps } from './Column';

interface Props extends FlowProps {
    wrap?: boolean;
}

export function Inline({ gap = 'sm', align = 'center', wrap, style, ...props }: Props): ReactNode {
    const flow = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
    return <Column {...props} gap={gap} align={align} style={[flow, style]} />;
}

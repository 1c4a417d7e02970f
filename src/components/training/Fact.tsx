import type { ReactNode } from 'react';

import { Inline, Text } from 'src/components/ui';

interface Props {
    label: string;
    value: string;
}

export function Fact({ label, value }: Props): ReactNode {
    return (
        <Inline
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            justify="space-between"
            wrap
        >
            <Text variant="caption">{label}</Text>
            <Text variant="label">{value}</Text>
        </Inline>
    );
}

import type { ReactNode } from 'react';

import { Column, Text } from 'src/components/ui';

interface Props {
    label: string;
    value?: string | false | null;
}

/** A value under its label, or nothing when there is no value. */
export function Fact({ label, value }: Props): ReactNode {
    if (!value) return null;
    return (
        <Column gap="none">
            <Text variant="caption">{label}</Text>
            <Text color="ink">{value}</Text>
        </Column>
    );
}

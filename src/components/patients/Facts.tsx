import type { ReactNode } from 'react';

import { Column, Grid, Text } from 'src/components/ui';

interface Props {
    /** One without a value is left out. */
    facts: [label: string, value: string | undefined][];
    columns: number;
}

export function Facts({ facts, columns }: Props): ReactNode {
    return (
        <Grid minWidth={200} maxColumns={columns} gap="lg">
            {facts
                .filter(([, value]) => value)
                .map(([label, value]) => (
                    <Column key={label} gap="none">
                        <Text variant="caption">{label}</Text>
                        <Text variant="strong">{value}</Text>
                    </Column>
                ))}
        </Grid>
    );
}

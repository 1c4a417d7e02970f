import type { ReactNode } from 'react';

import { Column } from './Column';
import { Inline } from './Inline';
import { Text } from './Text';

interface Props {
    items: readonly string[];
}

export function Bullets({ items }: Props): ReactNode {
    return (
        <Column role="list" gap="sm">
            {items.map((item) => (
                <Inline key={item} role="listitem" align="flex-start">
                    <Text aria-hidden color="brand" style={{ flexShrink: 0 }}>
                        •
                    </Text>
                    <Text>{item}</Text>
                </Inline>
            ))}
        </Column>
    );
}

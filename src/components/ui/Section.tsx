import type { ReactNode } from 'react';

import { space } from 'designs/space';

import { Column } from './Column';
import { Inline } from './Inline';
import { Text } from './Text';

interface Props {
    title: string;
    /** Stands at the end of the title's line. */
    aside?: ReactNode;
    children: ReactNode;
}

/** A heading with the rows that belong to it. */
export function Section({ title, aside, children }: Props): ReactNode {
    return (
        <Column gap="sm" style={{ marginTop: space.sm }}>
            <Inline justify="space-between" wrap>
                <Text variant="heading">{title}</Text>
                {aside}
            </Inline>
            {children}
        </Column>
    );
}

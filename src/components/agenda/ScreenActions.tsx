import type { ReactNode } from 'react';

import { Column, useIsWide } from 'src/components/ui';

interface Props {
    children: ReactNode;
}

/** Buttons at the foot of a phone's page. They scroll with it: fixed, so many would cover it. */
export function ScreenActions({ children }: Props): ReactNode {
    return (
        <Column gap="sm" style={!useIsWide() && { marginTop: 'auto' }}>
            {children}
        </Column>
    );
}

import type { ReactNode } from 'react';

import { Column, Inline, useIsWide } from 'src/components/ui';

import { InsetTaken } from './InsetTaken';
import { LazyScreenPrefetch } from './lazyScreen';
import { OnceIdle } from './OnceIdle';
import { Pages } from './Pages';
import { SideBar } from './SideBar';

/** The side bar stands outside the stack, so that it stays in view on every page. */
export function Workspace(): ReactNode {
    const wide = useIsWide();
    return (
        <Inline grow gap="none" align="stretch">
            {wide && <SideBar />}
            <Column grow gap="none">
                <InsetTaken edge={wide ? 'left' : undefined}>
                    <Pages />
                </InsetTaken>
            </Column>
            <OnceIdle>
                <LazyScreenPrefetch />
            </OnceIdle>
        </Inline>
    );
}

import type { ComponentType, ReactNode } from 'react';

import * as screens from './lazyScreens';

/** A phone has every screen in its one bundle. */
export function lazyScreen(name: keyof typeof screens): ComponentType {
    return screens[name];
}

export function LazyScreenPrefetch(): ReactNode {
    return null;
}

import { Slot } from 'expo-router';
import type { ReactNode } from 'react';

import { StartUp } from './StartUp';

export function RootFrame(): ReactNode {
    return (
        <StartUp>
            <Slot />
        </StartUp>
    );
}

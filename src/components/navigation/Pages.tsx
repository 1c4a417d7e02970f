import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from 'src/context/account/AccountProvider';

/** A stack of pages. An address in the other role's group leads home instead. */
export function Pages(): ReactNode {
    const foreign = useSession().user.role === 'patient' ? '(professional)' : '(patient)';
    return (
        <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) =>
                route.name.startsWith(foreign) ? <Redirect href="/" /> : children
            }
        />
    );
}

import { useNavigationState } from '@react-navigation/native';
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
                route.name.startsWith(foreign) ? (
                    <Redirect href="/" />
                ) : (
                    <UnlessCovered routeKey={route.key}>{children}</UnlessCovered>
                )
            }
        />
    );
}

/** The side bar opens the tabs anew over these pages. They stay only as places to go Back to. */
function UnlessCovered({
    routeKey,
    children,
}: {
    routeKey: string;
    children: ReactNode;
}): ReactNode {
    const isCovered = useNavigationState(({ routes }) => {
        const place = routes.findIndex(({ key }) => key === routeKey);
        return place >= 0 && routes.slice(place + 1).some(({ name }) => name.endsWith('(tabs)'));
    });
    return isCovered ? null : children;
}

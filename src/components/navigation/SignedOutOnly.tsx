import { Redirect, Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AuthFrame } from 'src/components/auth/AuthFrame';
import { Notices } from 'src/components/ui/Notices';
import { useAccountState } from 'src/context/account/AccountProvider';
import { ownAddress } from 'src/features/auth/ownAddress';

import { WaitPage } from './StopPage';

export function SignedOutOnly(): ReactNode {
    const state = useAccountState();
    const [onArrival] = useState(state);
    const { next } = useGlobalSearchParams();
    // Someone who is still signed in on this device may have forgotten their password all the same.
    const isResetting = usePathname() === '/reset-password' && state === onArrival;

    if (state.status === 'loading') return <WaitPage />;
    if (state.status === 'signed-in' && !isResetting) return <Redirect href={ownAddress(next)} />;
    return (
        <Notices>
            <AuthFrame>
                <Stack screenOptions={{ headerShown: false }} />
            </AuthFrame>
        </Notices>
    );
}

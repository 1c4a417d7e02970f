import { Redirect, Stack, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuthFrame } from 'src/components/auth/AuthFrame';
import { Notices } from 'src/components/ui/Notices';
import { useAccountState } from 'src/context/account/AccountProvider';
import { ownAddress } from 'src/features/auth/ownAddress';

import { WaitPage } from './StopPage';

export function SignedOutOnly(): ReactNode {
    const { status } = useAccountState();
    const { next } = useGlobalSearchParams();
    if (status === 'loading') return <WaitPage />;
    if (status === 'signed-in') return <Redirect href={ownAddress(next)} />;
    return (
        <Notices>
            <AuthFrame>
                <Stack screenOptions={{ headerShown: false }} />
            </AuthFrame>
        </Notices>
    );
}

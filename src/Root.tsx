import { ExpoRoot } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { StartUp } from './components/navigation/StartUp';
import { createAccount } from './context/account/account';
import { AccountContext } from './context/account/AccountProvider';
import { DeviceContext } from './context/device';
import type { Device } from './services/device';

const routes = require.context('../app');

interface Props {
    device: Device;
}

export function Root({ device }: Props): ReactNode {
    // Above the router, which may mount its layouts afresh when the browser goes back.
    const [account] = useState(() => createAccount(device));
    return (
        <DeviceContext value={device}>
            <AccountContext value={account}>
                <StartUp>
                    <ExpoRoot context={routes} />
                </StartUp>
            </AccountContext>
        </DeviceContext>
    );
}

import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { StartUp } from './components/navigation/StartUp';
import { createAccount } from './context/account/account';
import { AccountContext } from './context/account/AccountProvider';
import { DeviceContext } from './context/device';
import { syncInBackground } from './features/reminders/backgroundSync';
import type { Device } from './services/device';

const routes = require.context('../app');

export function createRoot(device: Device): ComponentType {
    // Outside React, because Android mounts the app afresh whenever it makes a new activity.
    const account = createAccount(device);
    device.backgroundTask?.define(() => syncInBackground(device, account));
    return function Root() {
        return (
            <DeviceContext value={device}>
                <AccountContext value={account}>
                    <StartUp>
                        <ExpoRoot context={routes} />
                    </StartUp>
                </AccountContext>
            </DeviceContext>
        );
    };
}

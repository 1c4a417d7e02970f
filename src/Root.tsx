import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { DeviceContext } from './context/device';
import type { Device } from './services/device';

const routes = require.context('../app');

interface Props {
    device: Device;
}

export function Root({ device }: Props): ReactNode {
    return (
        <DeviceContext value={device}>
            <ExpoRoot context={routes} />
        </DeviceContext>
    );
}

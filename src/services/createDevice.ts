import { Platform } from 'react-native';

import { savedCredentials } from './credentials/savedCredentials';
import type { Device } from './device';
import { sqliteFiles } from './sqlite/sqliteFiles';
import { createTabLock } from './tab-lock/tabLock';
import { onWake } from './wake';

/** The real services of the platform that this bundle is for. */
export function createDevice(serverUrl: string): Device {
    return {
        serverUrl,
        sqlite: sqliteFiles,
        credentials: savedCredentials,
        onWake,
        tabLock: Platform.OS === 'web' ? createTabLock() : undefined,
    };
}

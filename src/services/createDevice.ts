import { Platform } from 'react-native';

import { platformBackgroundTask } from './background/platformBackgroundTask';
import { savedCredentials } from './credentials/savedCredentials';
import type { Device } from './device';
import { platformDocuments } from './documents/platformDocuments';
import { platformHealthStore } from './health-store/platformHealthStore';
import { idleWatch } from './idle/idleWatch';
import { bluetoothMonitors } from './monitor/bluetoothMonitors';
import { createNotifier } from './notifier/createNotifier';
import { devicePhotos } from './photos/devicePhotos';
import { pictureFiles } from './pictures/pictureFiles';
import { portalUpdates } from './updates/portalUpdates';
import { platformWorkoutRuntime } from './workout/platformWorkoutRuntime';
import { sqliteFiles } from './sqlite/sqliteFiles';
import { createTabs } from './tabs/createTabs';
import { onWake } from './wake';

/** The real services of the platform that this bundle is for. */
export function createDevice(serverUrl: string): Device {
    return {
        serverUrl,
        sqlite: sqliteFiles,
        credentials: savedCredentials,
        onWake,
        notifier: createNotifier(),
        monitors: [bluetoothMonitors],
        workoutRuntime: platformWorkoutRuntime,
        photos: devicePhotos,
        pictures: pictureFiles,
        documents: platformDocuments,
        backgroundTask: platformBackgroundTask,
        healthStore: platformHealthStore,
        tabs: createTabs(),
        ...(Platform.OS === 'web' && { idleWatch, updates: portalUpdates }),
    };
}

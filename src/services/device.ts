import type { Subscribe } from 'src/utils/signal';

import type { BackgroundTask } from './background/backgroundTask';
import type { Credentials } from './credentials/credentials';
import type { Documents } from './documents/documents';
import type { HealthStore } from './health-store/healthStore';
import type { IdleWatch } from './idle/idleWatch';
import type { MonitorSource } from './monitor/monitorSource';
import type { Notifier } from './notifier/notifier';
import type { Photos } from './photos/photos';
import type { PictureFiles } from './pictures/pictures';
import type { PortalUpdates } from './updates/portalUpdates';
import type { WorkoutRuntime } from './workout/workoutRuntime';
import type { SqliteFiles } from './sqlite/sqlite';
import type { Tabs } from './tabs/tabs';

/** What the app needs from the phone or browser. An entry point hands it in. */
export interface Device {
    serverUrl: string;
    sqlite: SqliteFiles;
    credentials: Credentials;
    onWake: Subscribe;
    notifier: Notifier;
    /** The device's own Bluetooth comes first. */
    monitors: MonitorSource[];
    workoutRuntime: WorkoutRuntime;
    photos: Photos;
    pictures: PictureFiles;
    documents: Documents;
    /** Only on a phone. */
    healthStore?: HealthStore;
    /** Only on a phone. */
    backgroundTask?: BackgroundTask;
    /** Only in a browser. */
    idleWatch?: IdleWatch;
    /** Only in a browser. */
    tabs?: Tabs;
    /** Only in a browser. */
    updates?: PortalUpdates;
}

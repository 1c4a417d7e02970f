import type { ConnectionEvent, Monitor, MonitorFailure } from 'domain/training/monitor';
import type { Unsubscribe } from 'src/utils/signal';

import type { NeedsPermission } from '../permission';

export interface NearbyMonitor extends Monitor {
    /** Signal strength in dBm, where the platform tells it. */
    rssi: number | null;
}

export type SearchEvent = { type: 'found'; monitor: NearbyMonitor } | MonitorFailure;

/**
 * A way to reach heart-rate monitors. A listener is never called before its function has
 * returned, nor after `failed`, nor after it has unsubscribed.
 */
export interface MonitorSource extends NeedsPermission {
    id: string;
    /** Searching needs a tap, opens the platform's own list, and finds only the one picked there. */
    hasChooser: boolean;
    search(listener: (event: SearchEvent) => void): Unsubscribe;
    /** One attempt, and the connection that it makes. Trying again is the session's business. */
    connect(monitorId: string, listener: (event: ConnectionEvent) => void): Unsubscribe;
}

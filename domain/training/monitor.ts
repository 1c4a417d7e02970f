/** A heart-rate monitor as one device knows it. Its id means nothing elsewhere, and is never synced. */
export interface Monitor {
    sourceId: string;
    id: string;
    name: string | null;
}

/** Why there is no connection. `notChosen`: a browser wants the monitor picked from its list. */
export type MonitorFault =
    'unsupported' | 'denied' | 'bluetoothOff' | 'locationOff' | 'notChosen' | 'unreachable';

/** The last word of a connection or a search. */
export interface MonitorFailure {
    type: 'failed';
    fault: MonitorFault;
}

export type ConnectionEvent =
    | { type: 'connected' }
    | { type: 'packet'; bytes: Uint8Array }
    | { type: 'battery'; percent: number }
    | MonitorFailure;

import { DeviceEventEmitter, NativeModules } from 'react-native';

import type { Airwaves, Strap } from './strap';

// The native half of react-native-ble-plx, as its BleModule.java behaves. The library's own
// JavaScript runs on top of it, so this has to be imported first.

const CODES = {
    cancelled: 2,
    timedOut: 3,
    disconnected: 201,
    notConnected: 205,
    noService: 302,
    undiscovered: 303,
};

export const nativeBle = {
    air: { straps: [], powered: true } as Airwaves,
    scanning: false,
    scanErrorCode: null as number | null,
    /** Calls that crash or fail on a real phone. */
    misuses: [] as string[],
};

const errorOf = (errorCode: number) => new Error(JSON.stringify({ errorCode }));
const base64 = (bytes: number[]) => Buffer.from(bytes).toString('base64');
const strapWith = (id: string) => nativeBle.air.straps.find((strap) => strap.id === id)!;

/** Events reach JavaScript later than the replies to its calls. */
/** Native events reach JavaScript later, but need no timer: they also come while a phone is locked. */
const emit = (name: string, body: unknown) =>
    void Promise.resolve().then(() => DeviceEventEmitter.emit(name, body));

const pendingAttempts = new Map<string, () => void>();
const transactions = new Map<string, () => void>();
const discovered = new WeakSet<object>();

function connectionTo(id: string) {
    const { connection } = strapWith(id);
    if (!connection) throw errorOf(CODES.notConnected);
    if (!discovered.has(connection)) throw errorOf(CODES.undiscovered);
    return connection;
}

function failLater({ id }: Strap, timeout: number) {
    return new Promise((_, reject) => {
        const fail = (code: number) => {
            clearTimeout(timer);
            pendingAttempts.delete(id);
            reject(errorOf(code));
            emit('DisconnectionEvent', [null, { id }]);
        };
        const timer = setTimeout(() => fail(CODES.timedOut), timeout);
        pendingAttempts.set(id, () => fail(CODES.cancelled));
    });
}

NativeModules.BlePlx = {
    ...Object.fromEntries(
        [
            'ScanEvent',
            'ReadEvent',
            'StateChangeEvent',
            'RestoreStateEvent',
            'DisconnectionEvent',
        ].map((name) => [name, name]),
    ),
    addListener: () => undefined,
    removeListeners: () => undefined,
    createClient: (restoreId: string | null) =>
        restoreId ?? nativeBle.misuses.push('no restore id'),
    state: async () => (nativeBle.air.powered ? 'PoweredOn' : 'PoweredOff'),

    startDeviceScan: async (uuids: string[] | null, options: object | null) => {
        if (!uuids || !options) nativeBle.misuses.push('a scan with nulls');
        const { scanErrorCode, air } = nativeBle;
        if (scanErrorCode) return emit('ScanEvent', [errorOf(scanErrorCode).message, null]);
        nativeBle.scanning = true;
        for (const { id, name, on } of air.straps) {
            if (on) emit('ScanEvent', [null, { id, name, localName: null, rssi: -60 }]);
        }
    },
    stopDeviceScan: async () => void (nativeBle.scanning = false),
    connectedDevices: async () => [],

    isDeviceConnected: async (id: string) => strapWith(id).connection !== null,
    connectToDevice: async (id: string, { timeout }: { timeout: number }) => {
        if (nativeBle.scanning) nativeBle.misuses.push('connecting during a scan');
        if (pendingAttempts.has(id)) nativeBle.misuses.push('two attempts at once');
        const strap = strapWith(id);
        strap.attempts += 1;
        if (!strap.on) return failLater(strap, timeout);
        strap.connection = {
            drop: () => {
                strap.connection = null;
                emit('DisconnectionEvent', [null, { id }]);
            },
        };
        return { id };
    },
    cancelDeviceConnection: async (id: string) => {
        const cancel = pendingAttempts.get(id) ?? strapWith(id).connection?.drop;
        if (!cancel) throw errorOf(CODES.notConnected);
        cancel();
        return { id };
    },

    discoverAllServicesAndCharacteristicsForDevice: async (id: string) => {
        const { connection } = strapWith(id);
        if (!connection) throw errorOf(CODES.notConnected);
        discovered.add(connection);
        return { id };
    },
    servicesForDevice: async () => [],
    readCharacteristicForDevice: async (id: string) => {
        connectionTo(id);
        const { battery } = strapWith(id);
        if (battery === null) throw errorOf(CODES.noService);
        return { value: base64([battery]) };
    },
    monitorCharacteristicForDevice: (
        id: string,
        _service: string,
        _uuid: string,
        transaction: string,
    ) =>
        new Promise((_, reject) => {
            const connection = connectionTo(id);
            const { drop } = connection;
            connection.notify = (bytes) =>
                emit('ReadEvent', [null, { value: base64(bytes) }, transaction]);
            connection.drop = () => {
                drop();
                reject(errorOf(CODES.disconnected));
            };
            transactions.set(transaction, () => {
                connection.notify = undefined;
                reject(errorOf(CODES.cancelled));
            });
        }),
    cancelTransaction: async (transaction: string) => transactions.get(transaction)?.(),
};

import { BleError, BleErrorCode, type Device, ScanMode, State } from 'react-native-ble-plx';

import { SECOND } from 'domain/time/units';
import type { ConnectionEvent, MonitorFault } from 'domain/training/monitor';

import { bleManager, blePermission, radioState } from './bleManager';
import { BATTERY_LEVEL, BATTERY_SERVICE, HEART_RATE_MEASUREMENT, HEART_RATE_SERVICE } from './gatt';
import type { MonitorSource, SearchEvent } from './monitorSource';
import { type RadioJob, startRadioJob } from './radioJob';

const SOURCE_ID = 'bluetooth';

/** Timed by the system, so that an attempt also ends while the app's own timers are stopped. */
const CONNECT_TIMEOUT = 8 * SECOND;

const ERROR_FAULTS: Partial<Record<BleErrorCode, MonitorFault>> = {
    [BleErrorCode.BluetoothUnsupported]: 'unsupported',
    [BleErrorCode.BluetoothUnauthorized]: 'denied',
    [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
    [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

const STATE_FAULTS: Partial<Record<State, MonitorFault>> = {
    [State.Unsupported]: 'unsupported',
    [State.Unauthorized]: 'denied',
    [State.PoweredOff]: 'bluetoothOff',
};

function faultOf(error: unknown): MonitorFault {
    return (error instanceof BleError && ERROR_FAULTS[error.errorCode]) || 'unreachable';
}

function bytesOf(base64: string | null): Uint8Array {
    return Uint8Array.from(atob(base64 ?? ''), (letter) => letter.charCodeAt(0));
}

async function radioFault(): Promise<MonitorFault | undefined> {
    const fault = STATE_FAULTS[await radioState()];
    return fault ?? ((await blePermission.permission()) === 'granted' ? undefined : 'denied');
}

/** Android fails a connection that overlaps a scan, or the closing of the connection before it. */
let radioFree: Promise<unknown> = Promise.resolve();

function release(closing: Promise<unknown>): void {
    // Closing what has closed already is refused, and is no fault.
    radioFree = Promise.allSettled([radioFree, closing]).then(() => undefined);
}

async function search(job: RadioJob<SearchEvent>): Promise<void> {
    const fault = await job.step(radioFree.then(radioFault));
    if (fault) return job.fail(fault);

    const ble = bleManager();
    function found({ id, name, localName, rssi }: Device): void {
        const monitor = { sourceId: SOURCE_ID, id, name: localName ?? name, rssi };
        job.emit({ type: 'found', monitor });
    }
    job.onEnd(() => release(ble.stopDeviceScan()));
    await ble.startDeviceScan(
        [HEART_RATE_SERVICE],
        { scanMode: ScanMode.LowLatency },
        (error, device) => (device ? found(device) : job.fail(faultOf(error))),
    );
    // A strap that another app on this phone is using no longer advertises.
    (await ble.connectedDevices([HEART_RATE_SERVICE])).forEach(found);
}

async function connect(id: string, job: RadioJob<ConnectionEvent>): Promise<void> {
    const fault = await job.step(radioFree.then(radioFault));
    if (fault) return job.fail(fault);

    const ble = bleManager();
    const connecting = ble.connectToDevice(id, { timeout: CONNECT_TIMEOUT });
    const cancel = (): Promise<Device> => ble.cancelDeviceConnection(id);
    // On Android a cancel can overtake its attempt, which would then connect with nobody listening.
    job.onEnd(() => release(cancel().catch(() => connecting.then(cancel))));
    const device = await job.step(connecting);

    // The event also fires for a failed attempt and for our own last stop, and may come late.
    const dropped = (): void => job.fail('unreachable');
    const drops = device.onDisconnected(() => {
        device.isConnected().then((still) => still || dropped(), dropped);
    });
    job.onEnd(() => drops.remove());

    await job.step(device.discoverAllServicesAndCharacteristics());
    const packets = device.monitorCharacteristicForService(
        HEART_RATE_SERVICE,
        HEART_RATE_MEASUREMENT,
        (error, measurement) => {
            if (measurement) job.emit({ type: 'packet', bytes: bytesOf(measurement.value) });
            else if (error?.errorCode !== BleErrorCode.OperationCancelled) job.fail(faultOf(error));
        },
    );
    job.onEnd(() => packets.remove());
    job.emit({ type: 'connected' });

    const [percent] = await device
        .readCharacteristicForService(BATTERY_SERVICE, BATTERY_LEVEL)
        .then(({ value }) => bytesOf(value))
        .catch(() => []);
    if (percent !== undefined) job.emit({ type: 'battery', percent });
}

export const bluetoothMonitors: MonitorSource = {
    ...blePermission,
    id: SOURCE_ID,
    hasChooser: false,
    search: (listener) => startRadioJob<SearchEvent>(listener, faultOf, search),
    connect: (id, listener) =>
        startRadioJob<ConnectionEvent>(listener, faultOf, (job) => connect(id, job)),
};

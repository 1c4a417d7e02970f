import type { ConnectionEvent, MonitorFault } from 'domain/training/monitor';

import type { Permission } from '../permission';
import { BATTERY_LEVEL, BATTERY_SERVICE, HEART_RATE_MEASUREMENT, HEART_RATE_SERVICE } from './gatt';
import type { MonitorSource, SearchEvent } from './monitorSource';
import { type RadioJob, startRadioJob } from './radioJob';

const SOURCE_ID = 'bluetooth';

/** Picked since this page loaded. Most browsers forget the choice with the page. */
const chosen = new Map<string, BluetoothDevice>();

/** Only Chromium browsers have it, and only on a secure page. */
const isSupported = (): boolean => Boolean(navigator.bluetooth);

function faultOf(error: unknown): MonitorFault {
    const refused =
        error instanceof DOMException && ['SecurityError', 'NotAllowedError'].includes(error.name);
    return refused ? 'denied' : 'unreachable';
}

function listen<Event>(
    job: RadioJob<Event>,
    target: EventTarget,
    type: string,
    listener: () => void,
): void {
    target.addEventListener(type, listener);
    job.onEnd(() => target.removeEventListener(type, listener));
}

async function search(job: RadioJob<SearchEvent>): Promise<void> {
    if (!isSupported()) return job.fail('unsupported');
    try {
        const device = await navigator.bluetooth.requestDevice({
            filters: [{ services: [HEART_RATE_SERVICE] }],
            optionalServices: [BATTERY_SERVICE],
        });
        const { id, name = null } = device;
        chosen.set(id, device);
        job.emit({ type: 'found', monitor: { sourceId: SOURCE_ID, id, name, rssi: null } });
    } catch (error) {
        // A list closed with nothing picked and a missing radio are the same error.
        if (faultOf(error) === 'denied' || (await navigator.bluetooth.getAvailability()))
            throw error;
        job.fail('bluetoothOff');
    }
}

async function chosenDevice(id: string): Promise<BluetoothDevice | undefined> {
    if (chosen.has(id) || !navigator.bluetooth.getDevices) return chosen.get(id);
    return (await navigator.bluetooth.getDevices()).find((device) => device.id === id);
}

async function readBattery(server: BluetoothRemoteGATTServer): Promise<number> {
    const service = await server.getPrimaryService(BATTERY_SERVICE);
    const level = await service.getCharacteristic(BATTERY_LEVEL);
    return (await level.readValue()).getUint8(0);
}

async function connect(id: string, job: RadioJob<ConnectionEvent>): Promise<void> {
    if (!isSupported()) return job.fail('unsupported');
    if (!(await job.step(navigator.bluetooth.getAvailability()))) return job.fail('bluetoothOff');
    const device = await job.step(chosenDevice(id));
    if (!device?.gatt) return job.fail('notChosen');

    const { gatt } = device;
    job.onEnd(() => gatt.disconnect());
    const server = await job.step(gatt.connect());
    listen(job, device, 'gattserverdisconnected', () => job.fail('unreachable'));

    // Services and characteristics die with their connection, so each attempt fetches its own.
    const service = await job.step(server.getPrimaryService(HEART_RATE_SERVICE));
    const measurement = await job.step(service.getCharacteristic(HEART_RATE_MEASUREMENT));
    listen(job, measurement, 'characteristicvaluechanged', () => {
        if (!measurement.value) return;
        const { buffer, byteOffset, byteLength } = measurement.value;
        job.emit({ type: 'packet', bytes: new Uint8Array(buffer, byteOffset, byteLength) });
    });
    await job.step(measurement.startNotifications());
    job.emit({ type: 'connected' });

    const percent = await readBattery(server).catch(() => null);
    if (percent !== null) job.emit({ type: 'battery', percent });
}

/** A browser grants one monitor at a time, in its chooser, so there is nothing to ask ahead. */
function permission(): Promise<Permission> {
    return Promise.resolve(isSupported() ? 'granted' : 'unavailable');
}

export const bluetoothMonitors: MonitorSource = {
    id: SOURCE_ID,
    hasChooser: true,
    permission,
    requestPermission: permission,
    search: (listener) => startRadioJob<SearchEvent>(listener, faultOf, search),
    connect: (id, listener) =>
        startRadioJob<ConnectionEvent>(listener, faultOf, (job) => connect(id, job)),
};

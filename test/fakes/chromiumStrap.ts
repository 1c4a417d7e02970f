import type { Browser, Page } from '@playwright/test';

import {
    BATTERY_LEVEL,
    BATTERY_SERVICE,
    HEART_RATE_MEASUREMENT,
    HEART_RATE_SERVICE,
} from 'src/services/monitor/gatt';

const address = '09:09:09:09:09:09';
const SUBSCRIPTION_DESCRIPTOR = '00002902-0000-1000-8000-00805f9b34fb';
const CONNECTION_TIMEOUT = 0x08;

/** The emulation cannot notify, but reading a characteristic fires the same event on it. */
function exposeSubscription() {
    const { prototype } = BluetoothRemoteGATTCharacteristic;
    const { startNotifications } = prototype;
    prototype.startNotifications = async function () {
        return (window.subscribed = await startNotifications.call(this));
    };
}

/** A strap in Chromium's own Bluetooth emulation, below the real `navigator.bluetooth`. */
export async function emulateStrap(browser: Browser) {
    const radio = await browser.newBrowserCDPSession();
    const send = (method, params?) => radio.send(`BluetoothEmulation.${method}`, params);
    // An answer can come too late, after the strap or the page has gone.
    const answer = (event, reply) =>
        radio.on(`BluetoothEmulation.${event}`, (request) => reply(request).catch(() => undefined));
    const readers = new Map<string, () => number[]>();
    let on = true;
    let hasServices = false;
    let bpm = 0;
    let wearer: Page;
    let streaming: NodeJS.Timeout | undefined;

    async function addService(serviceUuid, characteristicUuid, read) {
        const { serviceId } = await send('addService', { address, serviceUuid });
        const properties = { read: true, notify: true };
        const { characteristicId } = await send('addCharacteristic', {
            serviceId,
            characteristicUuid,
            properties,
        });
        await send('addDescriptor', { characteristicId, descriptorUuid: SUBSCRIPTION_DESCRIPTOR });
        readers.set(characteristicId, read);
    }

    answer('gattOperationReceived', async ({ type }) => {
        if (on && !hasServices) {
            hasServices = true;
            await addService(HEART_RATE_SERVICE, HEART_RATE_MEASUREMENT, () => [0x06, bpm]);
            await addService(BATTERY_SERVICE, BATTERY_LEVEL, () => [80]);
        }
        await send('simulateGATTOperationResponse', {
            address,
            type,
            code: on ? 0 : CONNECTION_TIMEOUT,
        });
    });
    answer('characteristicOperationReceived', ({ characteristicId, type }) => {
        const data =
            type === 'read'
                ? Buffer.from(readers.get(characteristicId)()).toString('base64')
                : undefined;
        return send('simulateCharacteristicOperationResponse', {
            characteristicId,
            type,
            code: 0,
            data,
        });
    });

    async function setUpRadio() {
        hasServices = false;
        await send('disable');
        await send('enable', { state: 'powered-on', leSupported: true });
        await send('simulatePreconnectedPeripheral', {
            address,
            name: 'Chest strap',
            manufacturerData: [],
            knownServiceUuids: [HEART_RATE_SERVICE],
        });
    }

    async function beat(rate: number) {
        bpm = rate;
        await wearer.evaluate(() => window.subscribed.readValue());
    }

    return {
        beat,
        /** Needed again after a reload, which takes the emulated radio with it. */
        setUpRadio,
        /** Before the page loads. Its chooser then picks this strap. */
        async wearAt(page: Page) {
            wearer = page;
            await page.addInitScript(exposeSubscription);
            const chooser = await page.context().newCDPSession(page);
            const answered = new Set();
            chooser.on('DeviceAccess.deviceRequestPrompted', ({ id, devices: [device] }) => {
                // A prompt is announced more than once, and a second answer crashes Chromium.
                if (!device || answered.has(id)) return;
                answered.add(id);
                chooser
                    .send('DeviceAccess.selectPrompt', { id, deviceId: device.id })
                    .catch(() => undefined);
            });
            await chooser.send('DeviceAccess.enable');
            await setUpRadio();
        },
        /** In real time, whenever the page is subscribed. */
        stream(rate: number) {
            clearInterval(streaming);
            streaming = setInterval(() => beat(rate).catch(() => undefined), 400);
        },
        switchOn: () => void (on = true),
        async switchOff() {
            on = hasServices = false;
            await send('simulateGATTDisconnection', { address });
        },
        async remove() {
            clearInterval(streaming);
            await send('disable');
            await radio.detach();
        },
    };
}

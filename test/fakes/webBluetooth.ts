import type { Airwaves, Strap } from './strap';

/**
 * `navigator.bluetooth`, with a chooser that picks the first strap that is on. It uses nothing
 * from outside itself, so that its source can also be run in a page.
 */
export function fakeWebBluetooth(air: Airwaves) {
    const refuse = (name: string) => Promise.reject(new DOMException(name, name));

    function deviceFor(strap: Strap) {
        const device = Object.assign(new EventTarget(), { id: strap.id, name: strap.name });

        async function connect() {
            strap.attempts += 1;
            if (!strap.on || !air.powered) return refuse('NetworkError');
            const connection: Strap['connection'] = {
                drop: () => {
                    strap.connection = null;
                    device.dispatchEvent(new Event('gattserverdisconnected'));
                },
            };
            strap.connection = connection;

            const measurement = Object.assign(new EventTarget(), {
                value: undefined as DataView | undefined,
                startNotifications: async () => {
                    connection.notify = (bytes) => {
                        // A view need not start where its buffer does.
                        measurement.value = new DataView(Uint8Array.of(0xff, ...bytes).buffer, 1);
                        measurement.dispatchEvent(new Event('characteristicvaluechanged'));
                    };
                },
            });
            const level = {
                readValue: async () => new DataView(Uint8Array.of(strap.battery ?? 0).buffer),
            };
            return {
                getPrimaryService: async (uuid: string) => {
                    if (strap.connection !== connection) return refuse('NetworkError');
                    if (uuid.startsWith('0000180d'))
                        return { getCharacteristic: async () => measurement };
                    if (strap.battery === null) return refuse('NotFoundError');
                    return { getCharacteristic: async () => level };
                },
            };
        }
        return Object.assign(device, {
            gatt: { connect, disconnect: () => strap.connection?.drop() },
        });
    }

    return {
        getAvailability: async () => air.powered,
        requestDevice: async () => {
            const picked = air.straps.find((strap) => strap.on && air.powered);
            return picked ? deviceFor(picked) : refuse('NotFoundError');
        },
    };
}

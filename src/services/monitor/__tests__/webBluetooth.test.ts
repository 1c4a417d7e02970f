import { fakeWebBluetooth } from 'test/fakes/webBluetooth';

import { bluetoothMonitors } from '../bluetoothMonitors.web';
import { keepsTheContract, searchOnce, flush } from './sourceContract';

const browserWith = (bluetooth) =>
    Object.defineProperty(globalThis, 'navigator', { value: { bluetooth }, configurable: true });

keepsTheContract(bluetoothMonitors, (air) => browserWith(fakeWebBluetooth(air)));

test('a browser without Web Bluetooth says so', async () => {
    browserWith(undefined);
    expect(await bluetoothMonitors.permission()).toBe('unavailable');
    expect(await searchOnce(bluetoothMonitors)).toEqual([{ type: 'failed', fault: 'unsupported' }]);
});

test('a page that may not use Bluetooth says so', async () => {
    browserWith({ requestDevice: () => Promise.reject(new DOMException('', 'SecurityError')) });
    expect(await searchOnce(bluetoothMonitors)).toEqual([{ type: 'failed', fault: 'denied' }]);
});

test('a monitor from an earlier visit has to be picked again', async () => {
    const listener = jest.fn();
    bluetoothMonitors.connect('from-last-week', listener);
    await flush();
    expect(listener.mock.calls).toEqual([[{ type: 'failed', fault: 'notChosen' }]]);
});

import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { nativeBle } from 'test/fakes/blePlx';

import { bluetoothMonitors } from '../bluetoothMonitors';
import { keepsTheContract, searchOnce } from './sourceContract';

jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () => ({
    __esModule: true,
    default: { getConstants: () => ({ settings: {} }), setValues: () => undefined },
}));

beforeEach(() => {
    jest.restoreAllMocks();
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
    nativeBle.scanErrorCode = null;
});

afterEach(() => expect(nativeBle.misuses).toEqual([]));

keepsTheContract(bluetoothMonitors, (air) => (nativeBle.air = air));

test('a scan that needs Location says so', async () => {
    nativeBle.scanErrorCode = 601;
    expect(await searchOnce(bluetoothMonitors)).toEqual([{ type: 'failed', fault: 'locationOff' }]);
});

test('without permission, nothing is scanned', async () => {
    if (Platform.OS === 'ios') {
        jest.spyOn(NativeModules.BlePlx, 'state').mockResolvedValue('Unauthorized');
    } else {
        jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
        jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
    }
    expect(await bluetoothMonitors.requestPermission()).toBe('denied');
    expect(await searchOnce(bluetoothMonitors)).toEqual([{ type: 'failed', fault: 'denied' }]);
});

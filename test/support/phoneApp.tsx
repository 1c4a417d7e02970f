import { ExpoRoot } from 'expo-router';
import { getMockContext, render } from 'expo-router/testing-library';
import { WebSocket } from 'ws';

import { createAccount } from 'src/context/account/account';
import { AccountContext } from 'src/context/account/AccountProvider';
import { DeviceContext } from 'src/context/device';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The router's testing library swaps in a mock that lacks Reanimated's CSS animations.
jest.dontMock('react-native-reanimated');
// Loaded only now, because an import would run before the line above.
const { StartUp } = jest.requireActual('src/components/navigation/StartUp');

Object.assign(globalThis, { WebSocket });

/** Starts the whole app under a phone preset, with this sign-in saved on the device. */
export async function launchApp(device, signIn, address = '/') {
    const account = createAccount(device);
    await device.credentials.save(signIn);
    render(
        <DeviceContext value={device}>
            <AccountContext value={account}>
                <StartUp>
                    <ExpoRoot context={getMockContext('./app')} location={address} />
                </StartUp>
            </AccountContext>
        </DeviceContext>,
    );
    return account;
}

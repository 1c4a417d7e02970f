import { ExpoRoot, router } from 'expo-router';
import { act, getMockContext, render, screen } from 'expo-router/testing-library';
import { WebSocket } from 'ws';

import { localDate, localTime } from 'domain/time/zone';
import { createAccount } from 'src/context/account/account';
import { AccountContext } from 'src/context/account/AccountProvider';
import { DeviceContext } from 'src/context/device';
import { createFakeDevice } from 'test/fakes/device';
import { newPatient } from 'test/support/accounts';
import { MADRID, prescribe, tablets } from 'test/support/agenda';
import { seed } from 'test/support/seed';
import { startTestServer } from 'test/support/server';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.dontMock('react-native-reanimated');
Object.assign(globalThis, { WebSocket });

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

it('confirms and shows the dose whose Taken button started the app, over the Agenda', async () => {
    const patient = await newPatient(server);
    const now = new Date();
    const [date, time] = [localDate(now, MADRID), localTime(now, MADRID)];
    const aspirin = prescribe('Aspirin', tablets('100 mg', [time]), { startDate: date });
    await seed(patient, patient.user.id, ...aspirin.writes);

    const device = createFakeDevice(server.url);
    const subject = { about: 'occurrences', date, ids: [aspirin.dosesOn(date)[0].id] };
    jest.spyOn(device.notifier, 'onResponse').mockImplementationOnce((listener) => {
        listener({ action: 'confirm', subject });
    });
    const account = createAccount(device);
    await device.credentials.save(patient);
    render(
        <DeviceContext value={device}>
            <AccountContext value={account}>
                <ExpoRoot context={getMockContext('./app')} location="/" />
            </AccountContext>
        </DeviceContext>,
    );

    const slowly = { timeout: 30_000 };
    expect(await screen.findByText('Change the time', {}, slowly)).toBeOnTheScreen();
    await act(async () => router.back());
    expect(await screen.findByRole('radio', { name: 'Month' }, slowly)).toBeOnTheScreen();
    await act(() => account.leave('chosen'));
    expect(device.notifier.waiting()).toEqual([]);
}, 180_000);

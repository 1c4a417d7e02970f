import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { localDate, localTime } from 'domain/time/zone';
import { createFakeDevice } from 'test/fakes/device';
import { newPatient } from 'test/support/accounts';
import { MADRID, prescribe, tablets } from 'test/support/agenda';
import { launchApp } from 'test/support/phoneApp';
import { seed } from 'test/support/seed';
import { startTestServer } from 'test/support/server';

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
    const account = await launchApp(device, patient);

    const slowly = { timeout: 30_000 };
    expect(await screen.findByText('Change the time', {}, slowly)).toBeOnTheScreen();
    await act(async () => router.back());
    expect(await screen.findByRole('radio', { name: 'Month' }, slowly)).toBeOnTheScreen();
    await act(() => account.leave('chosen'));
    expect(device.notifier.waiting()).toEqual([]);
}, 180_000);

import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { localDate, localTime } from 'domain/time/zone';
import { platformHealthStore as healthStore } from 'src/services/health-store/platformHealthStore';
import { createNotifier } from 'src/services/notifier/createNotifier';
import { createFakeDevice } from 'test/fakes/device';
import { phone } from 'test/fakes/expoNotifications';
import { phone as android } from 'test/fakes/healthConnect';
import { phone as ios } from 'test/fakes/healthKit';
import { apiOf, newPatient } from 'test/support/accounts';
import { MADRID, prescribe, tablets } from 'test/support/agenda';
import { launchApp } from 'test/support/phoneApp';
import { seed } from 'test/support/seed';
import { startTestServer } from 'test/support/server';

jest.mock('expo-notifications', () => jest.requireActual('test/fakes/expoNotifications'));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-health-connect', () => jest.requireActual('test/fakes/healthConnect'));
jest.mock('@kingstinct/react-native-healthkit', () => jest.requireActual('test/fakes/healthKit'));
jest.setTimeout(180_000);

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

const slowly = { timeout: 30_000 };
const shown = (text) => screen.findByText(text, {}, slowly);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, slowly));
const type = async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label, {}, slowly), text);

it('confirms and shows the dose whose Taken button started the app, over the Agenda', async () => {
    const patient = await newPatient(server);
    const now = new Date();
    const [date, time] = [localDate(now, MADRID), localTime(now, MADRID)];
    const aspirin = prescribe('Aspirin', tablets('100 mg', [time]), { startDate: date });
    await seed(patient, patient.user.id, ...aspirin.writes);

    const data = { about: 'occurrences', date, ids: [aspirin.dosesOn(date)[0].id] };
    const request = { identifier: 'due/first', content: { data } };
    phone.lastResponse = { actionIdentifier: 'confirm', notification: { request } };
    const device = { ...createFakeDevice(server.url), notifier: createNotifier() };
    const account = await launchApp(device, patient);

    expect(await shown('Change the time')).toBeOnTheScreen();
    await act(async () => router.back());
    expect(await screen.findByRole('radio', { name: 'Month' }, slowly)).toBeOnTheScreen();
    await waitFor(() => expect(phone.alarms.size).toBeGreaterThan(0), slowly);
    await act(() => account.leave('chosen'));
    expect(phone.alarms.size).toBe(0);
});

it('finishes registering from the mailed link', async () => {
    const person = {
        email: 'new@example.org',
        password: 'a long enough password',
        role: 'patient',
    };
    await apiOf(server).post('auth/register', person);
    const [link] = /http\S+\/verify\S+/.exec(server.mails.at(-1).text);
    const account = await launchApp(createFakeDevice(server.url), null, new URL(link));

    await type('Password', person.password);
    await press('Confirm');
    expect(await shown('Welcome to Mendbeat')).toBeOnTheScreen();
    await act(() => account.leave('chosen'));
});

it('leaves one copy in the health store of a reading that was corrected', async () => {
    const health = Platform.select({ android, ios });
    health.reset();
    await healthStore.requestPermission();
    const device = { ...createFakeDevice(server.url), healthStore };
    const account = await launchApp(device, await newPatient(server), '/measurements/bp/new');

    await type('Systolic', '190/90');
    await press('Save');
    await waitFor(() => expect(health.contents()).toEqual(['190/90 mmHg']), slowly);
    await press('Correct');
    await type('Systolic', '130');
    await press('Save');
    await waitFor(() => expect(health.contents()).toEqual(['130/90 mmHg']), slowly);
    await act(() => account.leave('chosen'));
});

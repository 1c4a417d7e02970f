import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { WebSocket } from 'ws';

import { revise } from 'domain/medicines/revise';
import { addDays } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';
import { createAccount } from 'src/context/account/account';
import { syncInBackground } from 'src/features/reminders/backgroundSync';
import { platformBackgroundTask } from 'src/services/background/platformBackgroundTask';
import { createNotifier } from 'src/services/notifier/createNotifier';
import { createFakeDevice } from 'test/fakes/device';
import { phone } from 'test/fakes/expoNotifications';
import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { MADRID, prescribe, tablets } from 'test/support/agenda';
import { seed } from 'test/support/seed';
import { startTestServer } from 'test/support/server';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
    ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
    registerTaskAsync: jest.fn(async () => undefined),
    unregisterTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('react-native-notify-kit', () => ({
    __esModule: true,
    AndroidNotificationSetting: { DISABLED: 0 },
    default: { getNotificationSettings: async () => ({ android: { alarm: 1 } }) },
}));

jest.mock('expo-notifications', () => jest.requireActual('test/fakes/expoNotifications'));

Object.assign(globalThis, { WebSocket });

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

/** The phone loads the bundle for the task alone, and ends the process as soon as it returns. */
async function runTaskInNewProcess(device, end = ({ state }) => state.current().session.close()) {
    const account = createAccount(device);
    device.backgroundTask.define(() => syncInBackground(device, account));
    const [, task] = TaskManager.defineTask.mock.lastCall;
    expect(await task()).toBe(BackgroundTask.BackgroundTaskResult.Success);
    await end(account);
}

const doseAlarms = () => [...phone.alarms.keys()].filter((id) => id.startsWith('due/'));

it('silences a stopped medicine with no screen mounted, and only then counts as delivered', async () => {
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    const patientId = patient.user.id;
    await link(patient, nurse);
    const isUndelivered = async () =>
        bodyOf(await nurse.api.get(`patients/${patientId}/delivery`)).undelivered;
    const startDate = addDays(localDate(new Date(), MADRID), -1);
    const { plan, writes } = prescribe('Ramipril', tablets('5 mg', ['08:00']), { startDate });
    await seed(nurse, patientId, ...writes);

    const device = {
        ...createFakeDevice(server.url),
        notifier: createNotifier(),
        backgroundTask: platformBackgroundTask,
    };
    await device.credentials.save(patient);
    await runTaskInNewProcess(device);
    expect(doseAlarms().length).toBeGreaterThan(25);
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 });
    expect(await isUndelivered()).toBe(false);

    const stoppedAt = new Date();
    await seed(
        nurse,
        patientId,
        revise(plan, { stops: [stoppedAt.toISOString()] }, stoppedAt).write,
    );
    const refusal = jest.spyOn(device.notifier, 'cancel').mockRejectedValue(new Error('Busy'));
    await runTaskInNewProcess(device);
    expect(await isUndelivered()).toBe(true);

    refusal.mockRestore();
    await runTaskInNewProcess(device);
    expect(doseAlarms().filter((id) => id > `due/${stoppedAt.toISOString()}`)).toEqual([]);
    expect(await isUndelivered()).toBe(false);

    await runTaskInNewProcess(device, (account) => account.leave('chosen'));
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('sync');
    expect(phone.alarms.size).toBe(0);
});

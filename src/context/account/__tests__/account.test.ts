import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { put } from 'domain/records/writes';
import { DAY, HOUR } from 'domain/time/units';
import { DRAFT } from 'src/store/deviceValues';
import { createFakeDevice } from 'test/fakes/device';
import { apiOf, bodyOf, newPatient, newProfessional } from 'test/support/accounts';
import { freePort, startTestServer } from 'test/support/server';

import { createAccount } from '../account';

Object.assign(globalThis, { WebSocket });

let server, patient, device;
const accounts = [];
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

beforeEach(async () => {
    server.clock.set(Date.now());
    patient = await newPatient(server);
    device = createFakeDevice(server.url);
    await device.credentials.save(patient);
});
afterEach(() =>
    Promise.all(accounts.splice(0).map((each) => each.state.current().session?.close())),
);

/** Starts the app on the device. */
async function launch({ online = true } = {}) {
    const serverUrl = online ? server.url : `http://127.0.0.1:${await freePort()}`;
    const account = createAccount({ ...device, serverUrl });
    accounts.push(account);
    await account.resume();
    return { account, ...account.state.current().session };
}

const weigh = (store) =>
    store.folder(patient.user.id).save(
        put('measurements', randomUUID(), {
            kind: 'weight',
            values: { kg: 82 },
            takenAt: new Date().toISOString(),
        }),
    );
const weightsOnServer = async () =>
    (await patient.api.get(`patients/${patient.user.id}/measurements`)).data.records;
const signIn = async () =>
    (await apiOf(server).post('auth/sign-in', { email: patient.email, password: patient.password }))
        .data;

it('stays signed in and keeps a write while the server is out of reach', async () => {
    const { account, store, sync } = await launch({ online: false });
    await weigh(store);
    await sync.now();

    expect(sync.state.current().problem).toBe('offline');
    expect(account.state.current().status).toBe('signed-in');
    expect(await store.outbox.count()).toEqual({ waiting: 1, refused: 0 });
});

it('renews an expired access token, and saves the rotated refresh token', async () => {
    const { store, sync } = await launch();
    await sync.now();
    const before = await device.credentials.load();
    server.clock.set(Date.now() + 2 * HOUR);
    await weigh(store);
    await sync.now();

    expect(await weightsOnServer()).toHaveLength(1);
    expect((await device.credentials.load()).refreshToken).not.toBe(before.refreshToken);
});

it('returns to sign-in when the refresh is refused, and sends the waiting write afterwards', async () => {
    server.clock.set(Date.now() + 91 * DAY);
    const { account, store, sync } = await launch();
    await weigh(store);
    await sync.now();
    expect(account.state.current()).toEqual({
        status: 'signed-out',
        reason: 'expired',
        email: patient.email,
    });

    await account.enter(await signIn());
    await account.state.current().session.sync.now();
    expect(await weightsOnServer()).toHaveLength(1);
});

it('wipes the device when the account was deleted elsewhere', async () => {
    await patient.api.delete('me', { data: { password: patient.password } });
    const { account, sync } = await launch();
    await sync.now();

    expect(account.state.current()).toEqual({ status: 'signed-out', reason: 'deleted' });
    expect(device.databases.size).toBe(0);
});

it('wipes a copy that a change of password had left, once the account is deleted', async () => {
    await device.credentials.save(await signIn());
    const password = 'a new password';
    bodyOf(
        await patient.api.post('me/password', {
            currentPassword: patient.password,
            newPassword: password,
        }),
    );
    const { account, sync } = await launch();
    await sync.now();
    while (!account.hasKeptCopies.current()) await sleep(10);
    expect(device.databases.size).toBe(1);

    bodyOf(await patient.api.delete('me', { data: { password } }));
    device.wake();
    while (account.state.current().reason !== 'deleted') await sleep(10);
    expect([device.databases.size, account.hasKeptCopies.current()]).toEqual([0, false]);
});

it('signs out while offline, and ends the sign-in on the server at the next start', async () => {
    await (await launch({ online: false })).account.leave('chosen');
    expect(device.databases.size).toBe(0);

    expect((await launch()).account.state.current().status).toBe('signed-out');
    while (await device.credentials.load()) await sleep(10);
    const { status } = await apiOf(server).post('auth/refresh', {
        refreshToken: patient.refreshToken,
    });
    expect(status).toBe(401);
});

it.each([
    ['Half a sentence', 1],
    [null, 0],
])("after an idle professional's draft %j, keeps %d databases", async (draft, kept) => {
    await device.credentials.save(await newProfessional(server));
    const { account, store } = await launch();
    await store.values.set(`${DRAFT}thread`, draft);
    await account.leave('idle');

    expect(device.databases.size).toBe(kept);
});

import { randomUUID } from 'node:crypto';

import { leaveOut } from 'domain/agenda/commands';
import { revise } from 'domain/medicines/revise';
import { put } from 'domain/records/writes';
import { apiOf, bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { at, day, prescribe, tablets } from 'test/support/agenda';
import { syncAs } from 'test/support/changes';
import { seed } from 'test/support/seed';
import { startTestServer } from 'test/support/server';

let server, patient, nurse, ramipril;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

const change = (...writes) => seed(nurse, patient.user.id, ...writes);
const edit = (regimen) => change(revise(ramipril.plan, regimen, server.clock.now()).write);
const stop = () => edit({ stops: [server.clock.now().toISOString()] });
const delivery = async () => bodyOf(await nurse.api.get(`patients/${patient.user.id}/delivery`));
const isUndelivered = async () => (await delivery()).undelivered;

/** A device with a sign-in of its own, which has synced once. */
async function signIn(phoneId?: string) {
    const { email, password } = patient;
    let { refreshToken } = bodyOf(await apiOf(server).post('auth/sign-in', { email, password }));
    async function api() {
        const renewed = bodyOf(await apiOf(server).post('auth/refresh', { refreshToken }));
        refreshToken = renewed.refreshToken;
        return apiOf(server, renewed.accessToken);
    }
    async function pull(remindersPlanned = true) {
        const account = { api: await api() };
        const { until } = await syncAs(account, patient, { phoneId });
        await syncAs(account, patient, { since: until, phoneId, remindersPlanned });
    }
    await pull();
    return { api, pull, signOut: () => apiOf(server).post('auth/sign-out', { refreshToken }) };
}

beforeEach(async () => {
    server.clock.set(at('15:00'));
    [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    await link(patient, nurse);
    ramipril = prescribe('Ramipril', tablets('5 mg', ['08:00']));
    await change(...ramipril.writes);
});

test('a stop stays undelivered until each phone has re-planned, whatever a browser has pulled', async () => {
    const [phone, tablet, browser] = await Promise.all([
        signIn(randomUUID()),
        signIn(randomUUID()),
        signIn(),
    ]);
    await stop();

    await browser.pull();
    await phone.pull(false);
    await tablet.pull();
    expect(await isUndelivered()).toBe(true);
    await phone.pull();
    expect(await isUndelivered()).toBe(false);
});

test('a phone no longer counts once it has signed out', async () => {
    const [phone, browser] = [await signIn(randomUUID()), await signIn()];
    await stop();
    await phone.signOut();
    expect(await isUndelivered()).toBe(true);
    await browser.pull();
    expect(await isUndelivered()).toBe(false);
});

test.each([
    ['another phone', 7, randomUUID()],
    ['a browser', 31, undefined],
])('beside %s, a silent phone counts for %i days', async (_, days, otherId) => {
    await signIn(randomUUID());
    await stop();
    server.clock.set(at('14:00', days));
    const other = await signIn(otherId);
    expect(await isUndelivered()).toBe(true);
    server.clock.set(at('16:00', days));
    await other.pull();
    expect(await isUndelivered()).toBe(false);
});

test('the care team sees a 1.0.0 phone as outdated until that phone has been updated', async () => {
    const [phone, browser] = [await signIn(randomUUID()), await signIn()];
    await stop();
    await (
        await phone.api()
    ).post(`patients/${patient.user.id}/sync`, { since: 0, asStored: true });
    await browser.pull();
    expect(await delivery()).toMatchObject({ appOutdated: true, undelivered: true });
    await phone.pull();
    expect(await delivery()).toMatchObject({ appOutdated: false, undelivered: false });
});

describe('the dose that an undelivered change affects', () => {
    const tomorrowAt = (time) => ({ name: 'Ramipril', dueAt: at(time, 1).toISOString() });
    beforeEach(() => signIn(randomUUID()));

    test.each([
        ['a stop', stop, '08:00'],
        ['another amount', () => edit({ dosing: tablets('5 mg', ['08:00'], 2) }), '08:00'],
        ['an earlier time', () => edit({ dosing: tablets('5 mg', ['06:00']) }), '06:00'],
        ['a removed dose', () => change(leaveOut(ramipril.dosesOn(day(1))[0])), '08:00'],
        [
            'a deletion',
            () => nurse.api.delete(`patients/${patient.user.id}/medicines/${ramipril.id}`),
            '08:00',
        ],
    ])('is named after %s', async (_, makeChange, time) => {
        await makeChange();
        expect((await delivery()).affectedDose).toEqual(tomorrowAt(time));
    });

    test('is named only from 18 hours before it', async () => {
        await edit({ endDate: day(1) });
        server.clock.set(at('13:59', 1));
        expect(await delivery()).toMatchObject({ undelivered: true, affectedDose: null });
        server.clock.set(at('14:00', 1));
        expect((await delivery()).affectedDose.dueAt).toBe(at('08:00', 2).toISOString());
    });

    test('is none after a recommendation', async () => {
        const advice = { medicineId: ramipril.id, authorId: nurse.user.id, text: 'With water' };
        await change(put('recommendations', randomUUID(), advice));
        expect(await delivery()).toMatchObject({ undelivered: true, affectedDose: null });
    });
});

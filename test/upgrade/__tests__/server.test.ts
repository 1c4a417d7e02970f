import { apiOf, bodyOf } from 'test/support/accounts';
import { startTestServer } from 'test/support/server';
import { openTestStore } from 'test/support/store';

import { agendaOn, dumpOf, expected, NOW, upgradeDevice } from '../released';

const { patient, nurse, doctor } = expected;
const FOLDER = `patients/${patient.id}`;
let server, before;

/** The records in every table of records, by `table/id`. */
async function recordsIn(client) {
    const tables = await client.query(
        "SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'private_to'",
    );
    const selects = tables.rows.map(
        ({ name }) => `SELECT '${name}/' || id AS key, body FROM ${name}`,
    );
    const { rows } = await client.query(selects.join(' UNION ALL '));
    return Object.fromEntries(rows.map(({ key, body }) => [key, body]));
}

async function signIn({ email, password }) {
    const { accessToken } = bodyOf(await apiOf(server).post('auth/sign-in', { email, password }));
    return apiOf(server, accessToken);
}

async function synced(store, person) {
    const api = await signIn(person);
    await store.replica.sync(patient.id, async (_, request) =>
        bodyOf(await api.post(`${FOLDER}/sync`, request)),
    );
    return store;
}

beforeEach(async () => {
    server = await startTestServer({
        restore: async (client) => {
            await client.query(dumpOf('server'));
            before = await recordsIn(client);
        },
    });
    server.clock.set(NOW);
    await server.runJobs();
});
afterEach(() => server.stop());

test('the server keeps every record', async () => {
    expect(new Set(Object.keys(before).map((key) => key.split('/')[0])).size).toBe(16);
    expect(await recordsIn(server.database.$client)).toMatchObject(before);
});

test('a new device derives the same doses from them', async () => {
    const store = await synced(await openTestStore(patient), patient);
    expect(await agendaOn(store)).toEqual(expected.agendaOnServer);
});

test('the API lists the same doses to come', async () => {
    const params = { from: expected.now, to: `${expected.last}T23:59:00Z`, limit: 1000 };
    const { records } = bodyOf(
        await (await signIn(nurse)).get(`${FOLDER}/occurrences`, { params }),
    );
    expect(records.map(({ dueAt, id }) => `${dueAt} ${id}`).sort()).toEqual(
        expected.agendaOnServer
            .filter((line) => line > expected.now)
            .map((line) => line.split(' ', 2).join(' ')),
    );
});

test('an alert stays reviewed for whoever reviewed it, and waiting for everyone else', async () => {
    const waitingFor = async (person) => {
        const { alerts } = bodyOf(await (await signIn(person)).get(`${FOLDER}/overview`));
        return alerts.map(({ recordId }) => recordId);
    };
    const [reviewed] = expected.reviewedByNurse;
    const others = expected.waitingForNurse.map(({ recordId }) => recordId);

    expect(await waitingFor(nurse)).toEqual(expect.arrayContaining(others));
    expect(await waitingFor(nurse)).not.toContain(reviewed);
    expect(await waitingFor(doctor)).toEqual(expect.arrayContaining([reviewed, ...others]));
});

test('missed doses keep their review, also when they are judged again', async () => {
    const [nurses, doctors] = await Promise.all([nurse, doctor].map(signIn));
    const reviewedUntil = '2026-11-09T10:01:00.000Z';
    const old = (alerts) =>
        alerts.filter(({ kind, at }) => kind === 'missed-doses' && at < reviewedUntil);
    await synced((await upgradeDevice('phone')).store, patient);

    const { alerts, reviewed } = bodyOf(await nurses.get(`${FOLDER}/overview`));
    expect(old(alerts)).toEqual([]);
    expect(old(reviewed)[0]).toMatchObject({ reviews: [{ professionalId: nurse.id, at: null }] });
    expect(old(bodyOf(await doctors.get(`${FOLDER}/overview`)).alerts)).toHaveLength(
        old(reviewed).length,
    );
});

test('the server accepts what a phone and a portal had not sent before the upgrade', async () => {
    const phone = await synced((await upgradeDevice('phone')).store, patient);
    expect(await phone.outbox.refused()).toEqual([]);
    expect(await phone.messageQueue.waiting()).toMatchObject([
        { record: { body: 'I am in London until Sunday.' } },
    ]);
    const colleague = await synced(await openTestStore(doctor), doctor);
    expect(await agendaOn(colleague)).toEqual(expected.agendaOnPhone);

    const portal = await synced((await upgradeDevice('portal')).store, nurse);
    expect(await portal.outbox.count()).toEqual({ waiting: 0, refused: 0 });
    const agenda = await agendaOn(await synced(phone, patient));
    expect(agenda).toContainEqual(expect.stringMatching(/^2026-11-16T09:00.* Furosemide 2 tablet/));
    expect(agenda).toEqual(await agendaOn(portal));
});

import { randomUUID } from 'node:crypto';

import { GAD_7 } from 'domain/questionnaires/bundled/screeners';
import { put } from 'domain/records/writes';
import { afterRestore } from 'server/clinic/afterRestore';
import { LIFETIMES } from 'server/limits';
import { apiOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { syncAs } from 'test/support/changes';
import { mailedCode } from 'test/support/inbox';
import { seed, seedHistory } from 'test/support/seed';
import { startTestServer } from 'test/support/server';
import { openTestStore } from 'test/support/store';

let server, guest, patient, nurse, careLink;

beforeAll(async () => {
    server = await startTestServer();
    guest = apiOf(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
    [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    careLink = await link(patient, nurse);
});

/** Copies every table. Gives a way to put the copies back and run the command. */
async function backUp() {
    const query = async (...statement) => (await server.database.$client.query(...statement)).rows;
    const tables = await query(`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'
                                ORDER BY tablename <> 'users', tablename <> 'folders'`);
    for (const table of tables) {
        [{ rows: table.rows }] = await query(
            `SELECT json_agg(whole)::text AS rows FROM ${table.name} AS whole`,
        );
    }
    return async (deletedIds) => {
        await query(`TRUNCATE ${tables.map(({ name }) => name).join()}`);
        for (const { name, rows } of tables) {
            await query(
                `INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, $1)`,
                [rows],
            );
        }
        await afterRestore(server, deletedIds);
    };
}

async function phoneOf(account) {
    const store = await openTestStore(account.user);
    return () =>
        store.replica.sync(account.user.id, (_, request) => syncAs(account, account, request));
}

async function recordsOf(account) {
    const { changes } = await syncAs(account, account);
    const written = changes.filter(({ type }) => type !== 'care-links');
    return Object.fromEntries(written.map(({ type, record }) => [`${type}/${record.id}`, record]));
}

const refresh = ({ refreshToken }) => guest.post('auth/refresh', { refreshToken });

test('the patient’s device gives back all that the backup lacks, with its authors', async () => {
    const restore = await backUp();
    await seedHistory(server, patient, nurse, 20);
    const syncPhone = await phoneOf(patient);
    await syncPhone();
    const before = await recordsOf(patient);

    await restore();
    expect(Object.keys(await recordsOf(patient))).toHaveLength(1);
    await syncPhone();
    expect(await recordsOf(patient)).toEqual(before);
});

test('answers that were still unsent count, although the backup lacks their assignment', async () => {
    const restore = await backUp();
    const [id, questionnaireId] = [randomUUID(), GAD_7.id];
    const assignment = put('assignments', id, { questionnaireId, dueDate: '2099-01-01' });
    await seed(nurse, patient.user.id, assignment);
    const store = await openTestStore(patient.user);
    const syncPhone = () =>
        store.replica.sync(patient.user.id, (_, request) => syncAs(patient, patient, request));
    await syncPhone();
    const answers = Object.fromEntries(GAD_7.questions.map((question) => [question.id, 1]));
    const completedAt = server.clock.now().toISOString();
    await store
        .folder(patient.user.id)
        .save(put('answers', id, { questionnaireId, answers, completedAt }));

    await restore();
    await syncPhone();
    expect(await recordsOf(patient)).toHaveProperty([`answers/${id}`, 'answers'], answers);
});

test('a link, a sign-in and an account that ended after the backup stay ended', async () => {
    const leaver = await newPatient(server);
    const restore = await backUp();
    await patient.api.delete(`care-links/${careLink.id}`);
    await guest.post('auth/sign-out', { refreshToken: nurse.refreshToken });
    await leaver.api.delete('me', { data: { password: leaver.password } });
    await restore([leaver.user.id]);

    const links = `patients/${patient.user.id}/care-links`;
    expect((await refresh(nurse)).status).toBe(401);
    expect((await nurse.api.get(links)).status).toBe(403);
    expect((await patient.api.get(links)).data.records).toMatchObject([{ status: 'pending' }]);
    expect((await leaver.api.get('me')).status).toBe(401);
});

test('an account that the backup lacks is not taken for deleted, and registering again recovers it', async () => {
    const restore = await backUp();
    const newcomer = await newPatient(server);
    const { email, password, user } = newcomer;
    await seed(newcomer, user.id, put('medicines', randomUUID(), { name: 'Aspirin' }));
    const syncPhone = await phoneOf(newcomer);
    await syncPhone();
    const before = await recordsOf(newcomer);

    await restore();
    expect((await refresh(newcomer)).data).toEqual({ message: 'Please sign in again.' });
    await guest.post('auth/register', { email, password, role: 'patient' });
    await guest.post('auth/verify', { email, password, code: mailedCode(server, email) });
    await syncPhone();
    expect(await recordsOf(newcomer)).toEqual(before);
});

test('authors are believed only from the patient, for what is older than the restore, and for a time', async () => {
    const [older, claimed] = [server.clock.now(), randomUUID()];
    await afterRestore(server);

    async function isBelieved(writer, updatedAt) {
        const record = {
            id: randomUUID(),
            name: 'Aspirin',
            updatedAt,
            createdBy: claimed,
            updatedBy: claimed,
        };
        const reply = await syncAs(writer, patient, {
            changes: [{ type: 'medicines', record, restored: true }],
        });
        return (
            reply.changes.find((change) => change.record.id === record.id).record.createdBy ===
            claimed
        );
    }
    await link(patient, nurse);
    expect(await isBelieved(patient, older)).toBe(true);
    expect(await isBelieved(nurse, older)).toBe(false);
    expect(await isBelieved(patient, server.clock.now())).toBe(false);

    server.clock.set(Date.now() + LIFETIMES.resendAfterRestore);
    expect(await isBelieved(patient, older)).toBe(false);
});

import { ACCOUNT_DELETED } from 'domain/account/user';
import { CLOSE_UNAUTHORISED } from 'domain/messages/frames';
import { createInvite } from 'server/account/invites';
import { digest } from 'server/account/secrets';
import { LIFETIMES } from 'server/limits';
import { apiOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { mailedCode } from 'test/support/inbox';
import { seedHistory } from 'test/support/seed';
import { startTestServer } from 'test/support/server';
import { connect } from 'test/support/socket';

let server, guest, patient, nurse;

beforeAll(async () => {
    server = await startTestServer();
    guest = apiOf(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
    [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
});

/** Asks PostgreSQL for its tables, so that a new one cannot be overlooked. */
async function tablesHolding(...texts) {
    const query = async (...statement) => (await server.database.$client.query(...statement)).rows;
    const holding = [];
    for (const { tablename } of await query(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    )) {
        const search = `SELECT FROM "${tablename}" AS whole WHERE whole::text LIKE ANY ($1)`;
        if ((await query(search, [texts.map((text) => `%${text}%`)])).length)
            holding.push(tablename);
    }
    return holding;
}

const deleteAccount = ({ api, password }) => api.delete('me', { data: { password } });

test('after a patient deletes their account, no table holds a row of theirs', async () => {
    const { email, password, user } = patient;
    await seedHistory(server, patient, nurse, 40);
    await guest.post('auth/forgot-password', { email });
    await guest.post('auth/register', { email, password, role: 'patient' });
    await nurse.api.get('patients');
    expect((await tablesHolding(user.id, email)).length).toBeGreaterThan(15);

    expect((await deleteAccount({ ...patient, password: 'a wrong guess' })).status).toBe(422);
    expect((await deleteAccount(patient)).status).toBe(204);
    expect(await tablesHolding(user.id, email, digest(`mail ${email}`))).toEqual([]);
});

test('their devices and their care team are told of the deletion', async () => {
    const [phone, portal] = await Promise.all([connect(server, patient), connect(server, nurse)]);
    await deleteAccount(patient);

    expect(await portal.next('link.revoked')).toMatchObject({ patientId: patient.user.id });
    expect(await phone.closed).toBe(CLOSE_UNAUTHORISED);
    expect(await guest.post('auth/refresh', { refreshToken: patient.refreshToken })).toMatchObject({
        status: 401,
        data: { code: ACCOUNT_DELETED },
    });
});

test('registering again after a deletion gives a new id, so that no device brings old records back', async () => {
    const { email, password } = patient;
    await deleteAccount(patient);
    await guest.post('auth/register', { email, password, role: 'patient' });
    const { data } = await guest.post('auth/verify', {
        email,
        password,
        code: mailedCode(server, email),
    });
    expect(data.user.id).not.toBe(patient.user.id);
});

test('a professional’s deletion ends their links, and leaves the patient’s plan alone', async () => {
    await seedHistory(server, patient, nurse, 10);
    const list = async (type) =>
        (await patient.api.get(`patients/${patient.user.id}/${type}`)).data.records;
    const regimens = await list('regimens');

    await deleteAccount(nurse);
    expect(await tablesHolding(nurse.email)).toEqual([]);
    expect(await list('care-links')).toMatchObject([{ status: 'revoked' }]);
    expect(await list('regimens')).toEqual(regimens);
});

test('no table holds a password, a token or an invite code, and their hashes go once expired', async () => {
    const inviteCode = (await createInvite(server)).code.replaceAll('-', '');
    const secrets = [patient.password, patient.accessToken, patient.refreshToken, inviteCode];
    expect(await tablesHolding(...secrets)).toEqual([]);
    expect(await tablesHolding('$argon2id$')).toContain('users');
    expect((await tablesHolding(...secrets.map(digest))).sort()).toEqual(['invites', 'tokens']);

    server.clock.set(Date.now() + LIFETIMES.refreshToken);
    await server.runJobs();
    expect(await tablesHolding(...secrets.map(digest))).toEqual([]);
});

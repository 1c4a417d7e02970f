import { Client } from 'pg';

import { PER_ACCOUNT } from 'server/limits';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { syncAs, weightChange } from 'test/support/changes';
import { startTestServer } from 'test/support/server';
import { connect, dial } from 'test/support/socket';

let server, patient, other;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(
    async () => ([patient, other] = await Promise.all([newPatient(server), newPatient(server)])),
);

/** Holds the patient's folder, as a long write in another process would. Gives a way to let go. */
async function holdFolder() {
    const client = new Client(server.databaseUrl);
    await client.connect();
    await client.query('BEGIN');
    await client.query('SELECT FROM folders WHERE patient_id = $1 FOR NO KEY UPDATE', [
        patient.user.id,
    ]);
    return () => client.end();
}

function write({ api }, padding = '') {
    const { record } = weightChange(patient, 0, { count: 28, countedAt: server.clock.now() });
    return api.put(`patients/${patient.user.id}/supplies/${record.id}`, { ...record, padding });
}

const statusesOf = async (replies) =>
    (await Promise.all(replies)).map(({ status }) => status).sort();

async function expectOtherIsServed() {
    const { rejected } = await syncAs(other, other, { changes: [weightChange(other, 80)] });
    expect(rejected).toEqual([]);
}

test.each([
    ['requests', PER_ACCOUNT.requestsInFlight, ''],
    ['bytes', 3, 'x'.repeat(3_600_000)],
])(
    'an account with too many %s in flight is refused at once, and nobody else is',
    async (_, allowed, padding) => {
        const release = await holdFolder();
        const replies = Array.from({ length: allowed + 1 }, () => write(patient, padding));
        expect(await Promise.race(replies)).toMatchObject({
            status: 429,
            headers: { 'retry-after': '5' },
            data: { message: 'Too much is being sent at once. Wait a moment and try again.' },
        });
        await expectOtherIsServed();

        await release();
        expect(await statusesOf(replies)).toEqual([...Array(allowed).fill(200), 429]);
        expect((await write(patient)).status).toBe(200);
    },
);

test('a whole care team that waits for one folder leaves the pool to others', async () => {
    const team = await Promise.all(Array.from({ length: 4 }, () => newProfessional(server)));
    for (const professional of team) await link(patient, professional);

    const release = await holdFolder();
    const replies = team.map((account) =>
        Array.from({ length: PER_ACCOUNT.requestsInFlight + 1 }, () => write(account)),
    );
    // Each account's one refusal shows that its other requests have arrived.
    await Promise.all(replies.map((ofAccount) => Promise.race(ofAccount)));
    await expectOtherIsServed();

    await release();
    expect(await statusesOf(replies.flat())).not.toContain(503);
});

test('a socket beyond an account’s most is told to try again later', async () => {
    await Promise.all(Array.from({ length: PER_ACCOUNT.sockets }, () => connect(server, patient)));
    const extra = await dial(server);
    extra.send({ type: 'auth', token: patient.accessToken });
    expect(await extra.closed).toBe(1013);
    await connect(server, other);
});

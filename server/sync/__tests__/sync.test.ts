import { randomUUID } from 'node:crypto';

import { DAY, MINUTE } from 'domain/time/units';
import { LIMITS } from 'server/limits';
import { folders } from 'server/records/tables';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { syncAs, weightChange } from 'test/support/changes';
import { startTestServer } from 'test/support/server';

let server, patient;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => (patient = await newPatient(server)));

const weight = (kg, overrides) => weightChange(patient, kg, overrides);
const edit = ({ record }, kg, updatedAt) => weight(kg, { id: record.id, updatedAt });
const idsOf = (changes) => changes.map(({ record }) => record.id);

/** A device that has pulled everything so far, and keeps its place. */
async function device(account = patient) {
    let { until: since } = await syncAs(account, patient);
    return async (...changes) => {
        const reply = await syncAs(account, patient, { since, changes });
        since = reply.until;
        return reply;
    };
}

test('a change goes to other devices but not back to its own, and then nothing is new', async () => {
    const [phone, tablet] = [await device(), await device()];
    const [fromPhone, fromTablet] = [weight(82), weight(81)];

    expect(await phone(fromPhone)).toMatchObject({ changes: [], rejected: [], more: false });
    expect((await tablet(fromTablet)).changes).toEqual([fromPhone]);
    const { changes, until } = await phone();
    expect(changes).toEqual([fromTablet]);
    expect(await phone()).toMatchObject({ changes: [], until });
});

test('the later write wins, and the loser is given the winner', async () => {
    const phone = await device();
    const later = weight(80, { updatedAt: '2026-02-03T08:00:00.000Z' });
    await phone(later);
    expect((await phone(edit(later, 90, '2026-02-02T08:00:00.000Z'))).changes).toEqual([later]);
});

test('a deletion leaves a marker without content', async () => {
    const [phone, tablet] = [await device(), await device()];
    const { record } = weight(82);
    await phone(weight(82, record));
    await patient.api.delete(`patients/${patient.user.id}/measurements/${record.id}`);

    const { changes } = await tablet();
    expect(changes).toMatchObject([{ record: { id: record.id, deleted: true } }]);
    expect(changes[0].record).not.toHaveProperty('values');
});

test('a time in the future is capped, and its repeat does not undo a later edit', async () => {
    const [phone, tablet] = [await device(), await device()];
    const fromFastClock = weight(82, { updatedAt: '2099-01-01T00:00:00.000Z' });
    const [capped] = (await phone(fromFastClock)).changes;
    expect(Date.parse(capped.record.updatedAt)).toBeLessThanOrEqual(server.clock.now().getTime());

    const correction = edit(capped, 83, server.clock.now().toISOString());
    await tablet(correction);
    expect(await phone(fromFastClock)).toMatchObject({ changes: [correction], rejected: [] });
});

test('when the server’s clock goes back, edits still win and readers still get them', async () => {
    const [phone, tablet] = [await device(), await device()];
    const now = server.clock.now().getTime();
    const first = weight(82, { updatedAt: new Date(now).toISOString() });
    await phone(first);
    await tablet();

    server.clock.set(now - 3 * DAY);
    const second = edit(first, 83, new Date(now + 1).toISOString());
    await phone(second);
    expect((await tablet()).changes).toEqual([second]);
});

test('each refused change is named with its reason, and the rest are stored', async () => {
    const [phone, tablet] = [await device(), await device()];
    const [existing, good] = [weight(82), weight(81)];
    await phone(existing);

    const reply = await phone(
        edit(existing, 900, '2026-02-02T08:00:00.000Z'),
        { ...weight(80), type: 'horoscopes' },
        weight(80, { id: 'not-a-uuid' }),
        weight(80, { takenAt: '9999-01-01T00:00:00.000Z' }),
        good,
    );
    expect(reply.rejected.map(({ field }) => field)).toEqual([
        'values.kg',
        'type',
        'id',
        'takenAt',
    ]);
    expect(reply.changes).toEqual([existing]);
    expect((await tablet()).changes).toEqual([existing, good]);
});

test('two versions of one record in a request leave the later', async () => {
    const [phone, tablet] = [await device(), await device()];
    const first = weight(82);
    const second = edit(first, 83, '2026-02-02T08:00:00.000Z');

    expect((await phone(second, first)).changes).toEqual([second]);
    expect((await tablet()).changes).toEqual([second]);
});

const photo = () => ({
    ...weight(0, { jpegBase64: `/9j/${'A'.repeat(500_000)}` }),
    type: 'medicine-photos',
});

test.each([
    ['many small records', () => Array.from({ length: 2000 }, () => weight(80))],
    ['a few large ones', () => [photo(), photo(), photo()]],
])('%s are pulled in pages, each once and in order', async (_, makeBatch) => {
    const [phone, tablet] = [await device(), await device()];
    const batches = [makeBatch(), makeBatch(), makeBatch()];
    for (const batch of batches) await phone(...batch);

    const pages = [await tablet()];
    while (pages.at(-1).more) pages.push(await tablet());
    expect(pages.length).toBeGreaterThan(1);
    expect(JSON.stringify(pages[0]).length).toBeLessThan(LIMITS.pullPage.bytes + 600_000);
    expect(idsOf(pages.flatMap(({ changes }) => changes))).toEqual(idsOf(batches.flat()));
});

test('concurrent writers lose no change for a reader who keeps pulling', async () => {
    const supply = () => ({
        ...weight(0, { count: 28, countedAt: server.clock.now() }),
        type: 'supplies',
    });
    const reader = await device();
    const [written, pulled] = [[], []];

    async function write() {
        const writer = await device();
        for (let turn = 0; turn < 40; turn += 1) {
            const changes = [[weight(80)], [supply()], [weight(81), supply()]][turn % 3];
            written.push(...idsOf(changes));
            await writer(...changes);
        }
    }
    let finished = false;
    const writing = Promise.all(Array.from({ length: 6 }, write)).finally(() => (finished = true));
    while (!finished) pulled.push(...idsOf((await reader()).changes));
    await writing;
    pulled.push(...idsOf((await reader()).changes));

    expect(pulled.sort()).toEqual(written.sort());
});

test('a plan has reached the patient only once their device asks for what came after it', async () => {
    const nurse = await newProfessional(server);
    await link(patient, nurse);
    const [phone, portal] = [await device(), await device(nurse)];
    const folder = async () =>
        (await server.database.select().from(folders)).find(
            ({ patientId }) => patientId === patient.user.id,
        );
    const hasArrived = ({ planStamp, pulledUntil }) => pulledUntil >= planStamp;
    const { lastSyncAt } = await folder();

    server.clock.set(server.clock.now().getTime() + 5 * MINUTE);
    await portal({
        type: 'medicines',
        record: { id: randomUUID(), name: 'Aspirin', updatedAt: server.clock.now() },
    });
    await portal();
    expect((await folder()).lastSyncAt).toEqual(lastSyncAt);

    await phone();
    expect(hasArrived(await folder())).toBe(false);
    await phone();
    expect(hasArrived(await folder())).toBe(true);
    expect((await folder()).lastSyncAt - lastSyncAt).toBeGreaterThanOrEqual(5 * MINUTE);
});

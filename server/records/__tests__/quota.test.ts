import { randomUUID } from 'node:crypto';

import { and, eq, lt } from 'drizzle-orm';

import { sampleChange } from 'dev/sample/samplePatient';
import { confirm } from 'domain/agenda/commands';
import { revise } from 'domain/medicines/revise';
import { put, remove } from 'domain/records/writes';
import { openOccurrences } from 'server/agenda/tables';
import { afterRestore } from 'server/clinic/afterRestore';
import { asSubmission } from 'server/flat/flatType';
import { LIMITS, QUOTA } from 'server/limits';
import { withFolder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';
import { storeChanges } from 'server/records/storeRows';
import { folders } from 'server/records/tables';
import { newPatient } from 'test/support/accounts';
import { at, day, planTask, prescribe, tablets } from 'test/support/agenda';
import { syncAs } from 'test/support/changes';
import { startTestServer } from 'test/support/server';

let server, patient;

beforeAll(async () => {
    server = await startTestServer();
    server.clock.set(at('12:00'));
});
afterAll(() => server.stop());
beforeEach(async () => (patient = await newPatient(server)));
afterEach(() => jest.restoreAllMocks());

const many = (length, make) => Array.from({ length }, make);
const medicine = (regimen = {}) => prescribe('Aspirin', tablets('100 mg', ['08:00']), regimen);
const stop = ({ plan }) => revise(plan, { stops: [at('09:00').toISOString()] }, at('09:00'));
const photo = (id, length) =>
    put('medicine-photos', id, { jpegBase64: '/9j/'.padEnd(length, 'A') });

/** Gives the codes of the refusals. */
async function send(...writes) {
    const changes = writes.map((write) => asSubmission(write, server.clock.now()));
    const { rejected } = await syncAs(patient, patient, { changes });
    return rejected.map(({ code }) => code);
}

async function bytesUsed() {
    const ofPatient = eq(folders.patientId, patient.user.id);
    return (await server.database.select().from(folders).where(ofPatient))[0].bytes;
}

test('a medicine beyond the most in use is refused, new or restarted, until one is stopped', async () => {
    const inUse = many(QUOTA.activeMedicines, () => medicine());
    const extra = medicine();
    const tooMany = 'records.tooManyActive';
    expect(await send(...[...inUse, extra].flatMap(({ writes }) => writes))).toEqual([
        tooMany,
        tooMany,
    ]);

    const flat = { name: 'Ramipril', times: ['08:00'], updatedAt: server.clock.now() };
    const path = `patients/${patient.user.id}/medicines/${randomUUID()}`;
    expect(await patient.api.put(path, flat)).toMatchObject({
        status: 413,
        data: { code: tooMany },
    });

    const stopped = stop(inUse[0]);
    const edit = revise(inUse[1].plan, { instructions: 'With food' }, at('09:00'));
    expect(await send(edit.write, stopped.write, ...extra.writes)).toEqual([]);
    expect(await send(revise(stopped.plan, { stops: [] }, at('10:00')).write)).toEqual([tooMany]);
});

test('a task beyond the most is refused until one is deleted', async () => {
    const [extra, ...tasks] = many(QUOTA.tasks + 1, () => planTask('Visit', at('10:00', 3)));
    expect(await send(...tasks, extra)).toEqual(['records.tooManyTasks']);
    expect(await send(remove('tasks', tasks[0].id), extra)).toEqual([]);
});

test('a full folder refuses what makes it larger, but for a stop, and a deletion makes room', async () => {
    const [aspirin, first, second] = [medicine(), randomUUID(), randomUUID()];
    await send(...aspirin.writes, photo(first, 9000), photo(first, 20_000));
    const { changes } = await syncAs(patient, patient);
    const stored = changes.map(({ record }) => JSON.stringify(record)).join('');
    expect(await bytesUsed()).toBe(Buffer.byteLength(stored));

    jest.replaceProperty(QUOTA, 'bytes', await bytesUsed());
    expect(await send(photo(second, 8))).toEqual(['records.folderFull']);
    expect(await send(stop(aspirin).write)).toEqual([]);
    expect(await send(remove('medicine-photos', first), photo(second, 9000))).toEqual([]);
});

test('a full folder still takes a reading, a confirmation and a pause, up to its reserve', async () => {
    const aspirin = medicine();
    await send(...aspirin.writes, photo(randomUUID(), 50_000));
    jest.replaceProperty(QUOTA, 'bytes', await bytesUsed());
    const values = { systolic: 230, diastolic: 130 };
    const reading = () =>
        put('measurements', randomUUID(), { kind: 'bp', values, takenAt: at('08:00') });
    const pause = revise(aspirin.plan, { pause: { from: day(1), resumeOn: null } }, at('09:00'));
    const taken = confirm(aspirin.dosesOn(day())[0], at('08:00'));

    expect(await send(reading(), taken, pause.write)).toEqual([]);
    expect(await send(photo(randomUUID(), 8))).toEqual(['records.folderFull']);
    expect(await send(...many(100, reading))).toContain('records.folderFull');
    expect(await send(stop(pause).write)).toEqual([]);
});

test('a folder that was over its quota is taken back whole after a restore', async () => {
    jest.replaceProperty(QUOTA, 'tasks', 1);
    const tasks = many(2, () => planTask('Visit', at('10:00', 3)));
    const changes = tasks.map((task) => ({
        ...sampleChange({ patientId: patient.user.id }, task, at('08:00')),
        restored: true,
    }));
    await afterRestore(server);
    expect((await syncAs(patient, patient, { changes })).rejected).toEqual([]);
});

test('a full plan refuses another change to it, and no reading', async () => {
    jest.replaceProperty(QUOTA, 'planBytes', 100);
    const reading = { kind: 'hr', values: { bpm: 60 }, takenAt: at('08:00') };
    expect(
        await send(planTask('Walk', at('10:00')), put('measurements', randomUUID(), reading)),
    ).toEqual(['records.planFull']);
});

test('a backdated plan generates its past only up to the quota, and all that is ahead', async () => {
    jest.replaceProperty(QUOTA, 'pastOpenOccurrences', 500);
    const medicines = many(20, () => medicine({ startDate: day(-365) }));
    expect(await send(...medicines.flatMap(({ writes }) => writes))).toEqual([]);

    const count = (...conditions) =>
        server.database.$count(
            openOccurrences,
            and(eq(openOccurrences.patientId, patient.user.id), ...conditions),
        );
    const past = await count(lt(openOccurrences.date, day()));
    expect(past).toBeGreaterThanOrEqual(500);
    expect(past).toBeLessThan(1000);
    expect((await count()) - past).toBe(20 * 33);
});

test('the server reads no more of a history at once than its limit, and the latest of it', async () => {
    const patientId = patient.user.id;
    const fit = Math.floor(LIMITS.readBytes / 600_500);
    const photos = many(fit + 2, (_, n) =>
        sampleChange({ patientId }, photo(randomUUID(), 600_000), at('08:00', n - 99)),
    );
    const read = await withFolder(server, patientId, async (folder) => {
        await storeChanges(folder, photos);
        return readRecords(folder, 'medicine-photos');
    });
    expect(read.map(({ id }) => id)).toEqual(photos.slice(2).map(({ record }) => record.id));
});

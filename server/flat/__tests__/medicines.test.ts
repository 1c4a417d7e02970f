import { randomUUID } from 'node:crypto';

import { plannedDoses } from 'domain/medicines/doses';
import { planOf } from 'domain/medicines/plan';
import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { MEDICINE_ID, MedicineDevice, step } from 'test/support/medicineDevice';
import { seed } from 'test/support/seed';
import { startTestServer, type TestServer } from 'test/support/server';

const TICAGRELOR = {
    name: 'Ticagrelor',
    kind: 'drug',
    strength: '90 mg',
    form: 'tablet',
    dosePerIntake: '1 tablet',
    times: ['08:00', '20:00'],
    startDate: '2027-01-01',
    active: true,
};

let server: TestServer;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

async function newFolder(id: string = randomUUID()) {
    server.clock.set(new Date('2027-01-11T11:00Z'));
    const patient = await newPatient(server);
    const root = `patients/${patient.user.id}`;
    const list = async (type: string) => bodyOf(await patient.api.get(`${root}/${type}`)).records;
    return {
        patient,
        list,
        put: (fields: object) =>
            patient.api.put(`${root}/medicines/${id}`, {
                updatedAt: server.clock.now(),
                ...fields,
            }),
        remove: () => patient.api.delete(`${root}/medicines/${id}`),
        doses: async (first: string, last: string) =>
            plannedDoses(
                planOf((await list('medicines'))[0], await list('regimens')),
                first,
                last,
            ).map(({ dueAt, amount }) => `${dueAt.slice(8, 16)} ${amount}`),
    };
}

test('a medicine put with the flat fields reads back the same, with doses from that day', async () => {
    const { put, list, doses } = await newFolder();
    expect((await put(TICAGRELOR)).data).toMatchObject(TICAGRELOR);
    expect(await list('medicines')).toMatchObject([{ ...TICAGRELOR, endDate: null }]);
    expect(await doses('2027-01-01', '2027-01-11')).toEqual(['11T07:00 1', '11T19:00 1']);
});

test('writing other values makes a new regimen, and leaves the past as it was', async () => {
    const { put, list, doses } = await newFolder();
    await put(TICAGRELOR);
    await put({ ...TICAGRELOR, dosePerIntake: '2 tablets', times: ['21:00', '09:00'] });
    expect(await list('regimens')).toHaveLength(2);
    expect(await doses('2027-01-11', '2027-01-12')).toEqual([
        '11T07:00 1',
        '11T20:00 2',
        '12T08:00 2',
        '12T20:00 2',
    ]);
});

test('a repeat and an older write make no regimen, and a rename one that only records it', async () => {
    const { put, list } = await newFolder();
    await put(TICAGRELOR);
    await put(TICAGRELOR);
    await put({ name: 'Brilique' });
    const stale = await put({ ...TICAGRELOR, times: ['12:00'], updatedAt: '2027-01-10T00:00:00Z' });
    expect(stale.data).toMatchObject({ ...TICAGRELOR, name: 'Brilique' });
    const [first, ...later] = await list('regimens');
    expect(later).toMatchObject([
        { regimen: first.regimen, renamed: { before: 'Ticagrelor', after: 'Brilique' } },
    ]);
});

test('`active` stops a medicine and restarts it', async () => {
    const { put, doses } = await newFolder();
    await put(TICAGRELOR);
    expect((await put({ ...TICAGRELOR, active: false })).data.active).toBe(false);
    expect(await doses('2027-01-12', '2027-02-12')).toEqual([]);
    await put(TICAGRELOR);
    expect(await doses('2027-01-11', '2027-01-12')).toHaveLength(4);
});

test('an edit that still says `active` does not undo a stop, unless it gives a new start date', async () => {
    const { put } = await newFolder();
    const moved = { ...TICAGRELOR, times: ['09:00', '21:00'] };
    await put({ ...TICAGRELOR, active: false });
    await put(moved);
    expect((await put(moved)).data).toMatchObject({ ...TICAGRELOR, active: false });
    expect((await put({ ...TICAGRELOR, startDate: '2027-01-11' })).data.active).toBe(true);
});

test('a medicine synced with the flat fields keeps its schedule', async () => {
    const { patient, list } = await newFolder();
    const record = { ...TICAGRELOR, id: randomUUID(), updatedAt: server.clock.now() };
    const changes = [{ type: 'medicines', record }];
    await patient.api.post(`patients/${patient.user.id}/sync`, { since: 0, changes });
    expect(await list('medicines')).toMatchObject([TICAGRELOR]);
});

test('writing back what was read keeps all that the flat fields cannot say', async () => {
    const { patient, put, list } = await newFolder(MEDICINE_ID);
    const times = [
        { time: '08:00', amount: '2' },
        { time: '20:00', amount: '0.5' },
    ];
    const writes = await new MedicineDevice().enter({
        times,
        amountsDiffer: true,
        repeat: 'weekdays',
        weekdays: [1, 4],
        steps: [step('2027-02-01', { amount: '3' })],
    });
    await seed(patient, patient.user.id, ...writes!);

    const [{ updatedAt: _, ...read }] = await list('medicines');
    expect(read.dosePerIntake).toBe('2 tablets + 0.5 tablet');
    const { data } = await put({ ...read, endDate: '2027-06-30' });
    expect(data.regimen).toEqual({ ...read.regimen, endDate: '2027-06-30' });
});

test.each(['1', '2 patches', '2.5 ml', '1-2 puffs', 'half a tablet', '1,000 mg', ''])(
    'the dose "%s" reads back as it was written',
    async (dosePerIntake) => {
        const { put } = await newFolder();
        expect((await put({ ...TICAGRELOR, dosePerIntake })).data).toMatchObject({ dosePerIntake });
    },
);

test.each([
    ['times', ['25:00']],
    ['times', ['08:00', '08:00']],
    ['times', '08:00'],
    ['startDate', '9999-01-01'],
    ['endDate', '2026-12-31'],
    ['name', ' '],
])('a bad %s (%j) is refused by name, and nothing is stored', async (field, value) => {
    const { put, list } = await newFolder();
    expect(await put({ ...TICAGRELOR, [field]: value })).toMatchObject({
        status: 422,
        data: { field },
    });
    expect([await list('medicines'), await list('regimens')]).toEqual([[], []]);
});

test('a deleted medicine leaves only a notice, and a later write does not bring it back', async () => {
    const { put, remove, list } = await newFolder();
    await put(TICAGRELOR);
    await remove();
    expect((await put(TICAGRELOR)).data.deleted).toBe(true);
    expect(await list('medicines')).toEqual([]);
    expect(await list('regimens')).toMatchObject([{ deletedName: 'Ticagrelor' }]);
});

test('a professional’s rename or deletion leaves the patient a notice, as it does in the app', async () => {
    const { patient, put, list } = await newFolder();
    const nurse = await newProfessional(server);
    await link(patient, nurse);
    const { id } = (await put(TICAGRELOR)).data;
    const root = `patients/${patient.user.id}`;

    const renamed = { ...TICAGRELOR, name: 'Brilique', updatedAt: server.clock.now() };
    await nurse.api.put(`${root}/medicines/${id}`, renamed);
    expect((await list('regimens')).at(-1).renamed).toEqual({
        before: 'Ticagrelor',
        after: 'Brilique',
    });

    const record = { id, deleted: true, updatedAt: server.clock.now() };
    await nurse.api.post(`${root}/sync`, { since: 0, changes: [{ type: 'medicines', record }] });
    expect(await list('medicines')).toEqual([]);
    await nurse.api.delete(`${root}/medicines/${id}`);
    expect(await list('regimens')).toMatchObject([{ deletedName: 'Brilique' }]);
});

test('a deletion takes the recommendations that its author may delete, as it does in the app', async () => {
    const { patient, list } = await newFolder();
    const [nurse, doctor] = await Promise.all([newProfessional(server), newProfessional(server)]);
    const root = `patients/${patient.user.id}`;
    const save = async ({ api }, path, fields) =>
        bodyOf(await api.put(`${root}/${path}`, { ...fields, updatedAt: server.clock.now() }));
    const [first, second] = [randomUUID(), randomUUID()];
    for (const medicineId of [first, second]) {
        await save(patient, `medicines/${medicineId}`, TICAGRELOR);
        for (const author of [nurse, doctor]) {
            await link(patient, author);
            const advice = { medicineId, authorId: author.user.id, text: 'With food' };
            await save(author, `recommendations/${randomUUID()}`, advice);
        }
    }

    await patient.api.delete(`${root}/medicines/${first}`);
    await nurse.api.delete(`${root}/medicines/${second}`);
    expect(await list('medicines')).toEqual([]);
    expect(await list('recommendations')).toMatchObject([
        { medicineId: second, authorId: doctor.user.id },
    ]);
});

test('a sync keeps no medicine whose schedule is refused, and takes two versions in order', async () => {
    const { patient, list } = await newFolder();
    const [refused, edited] = [randomUUID(), randomUUID()];
    const changes = [
        { id: refused, endDate: '2026-12-31', updatedAt: '2027-01-11T10:00:00Z' },
        { id: edited, updatedAt: '2027-01-11T10:00:00Z' },
        { id: edited, times: ['09:00'], updatedAt: '2027-01-11T10:01:00Z' },
    ].map((fields) => ({ type: 'medicines', record: { ...TICAGRELOR, ...fields } }));
    const reply = await patient.api.post(`patients/${patient.user.id}/sync`, { since: 0, changes });
    expect(reply.data.rejected).toMatchObject([
        { type: 'medicines', id: refused, field: 'endDate' },
    ]);
    expect(await list('medicines')).toMatchObject([{ id: edited, times: ['09:00'] }]);
});

test('amounts by day survive a moved time, and give way to a plain dose', async () => {
    const { patient, put, list, doses } = await newFolder(MEDICINE_ID);
    const typed = { repeat: 'alternating', alternatingAmounts: ['1', '2'] };
    await seed(patient, patient.user.id, ...(await new MedicineDevice().enter(typed))!);
    const [{ name, dosePerIntake }] = await list('medicines');
    expect(dosePerIntake).toBe('1 tablet / 2 tablets');

    await put({ name, dosePerIntake, times: ['09:00'] });
    expect(await doses('2027-01-12', '2027-01-13')).toEqual(['12T08:00 2', '13T08:00 1']);
    await put({ name, dosePerIntake: '3 tablets' });
    expect(await doses('2027-01-12', '2027-01-13')).toEqual(['12T08:00 3', '13T08:00 3']);
});

test('a range survives a new strength', async () => {
    const { patient, put } = await newFolder(MEDICINE_ID);
    const typed = { whenNeeded: true, amount: '1-2', unit: 'puff' };
    await seed(patient, patient.user.id, ...(await new MedicineDevice().enter(typed))!);
    expect((await put({ name: 'Ramipril', strength: '400 mcg' })).data).toMatchObject({
        dosePerIntake: '1-2 puffs',
        regimen: { dosing: { strength: '400 mcg', asNeeded: { amount: 1, upTo: 2 } } },
    });
});

test('amounts by day are changed in the words that they are read in, or refused', async () => {
    const { patient, put, doses } = await newFolder(MEDICINE_ID);
    const typed = { repeat: 'alternating', alternatingAmounts: ['1', '2'] };
    await seed(patient, patient.user.id, ...(await new MedicineDevice().enter(typed))!);

    await put({ name: 'Ramipril', dosePerIntake: '1 tablet / 1.5 tablets' });
    for (const unclear of [
        { dosePerIntake: '1 tablet / 2 tablets / 3 tablets' },
        { dosePerIntake: '1 tablet / 2 mg' },
        { times: [] },
    ]) {
        expect(await put({ name: 'Ramipril', ...unclear })).toMatchObject({
            status: 422,
            data: { field: 'dosePerIntake' },
        });
    }
    expect(await doses('2027-01-12', '2027-01-13')).toEqual(['12T07:00 1.5', '13T07:00 1']);
});

test('an amount in a unit of several words survives an edit of something else', async () => {
    const { patient, put } = await newFolder(MEDICINE_ID);
    const typed = { amount: '2', unit: 'level scoop' };
    await seed(patient, patient.user.id, ...(await new MedicineDevice().enter(typed))!);
    expect((await put({ name: 'Ramipril', times: ['09:00'] })).data.regimen.dosing).toMatchObject({
        unit: 'level scoop',
        slots: [{ time: '09:00', amount: 2 }],
    });
});

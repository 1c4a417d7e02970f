import { confirm } from 'domain/agenda/commands';
import { summaryRange } from 'domain/folder/summary';
import { decodeError } from 'domain/input/fieldError';
import { revise } from 'domain/medicines/revise';
import { put } from 'domain/records/writes';
import { readCarePlan, readOccurrences } from 'src/features/agenda/readOccurrences';
import { prescribe } from 'test/support/agenda';
import { openTestStore } from 'test/support/store';

import { readSummary } from '../readSummary';

const zone = 'Europe/Madrid';
const ramiprilId = crypto.randomUUID();
let records;

const summary = (first, last) =>
    readSummary({ records, zone }, { first, last }, new Date('2027-03-01T12:00Z'));

async function changeOn(date, regimen, id = ramiprilId) {
    const { medicines } = await readCarePlan(records, zone);
    const plan = medicines.find(({ medicine }) => medicine.id === id);
    await records.save(revise(plan, regimen, new Date(`${date}T01:00Z`)).write);
}

const daily = (strength) => ({
    strength,
    form: 'tablet',
    unit: 'tablet',
    slots: [{ id: 0, time: '08:00', amount: 1 }],
    repeat: { kind: 'daily' },
    asNeeded: null,
});

beforeAll(async () => {
    const id = crypto.randomUUID();
    records = (await openTestStore({ id, role: 'patient' })).folder(id);
    await records.save(put('medicines', ramiprilId, { name: 'Ramipril' }));
    await changeOn('2026-12-31', { dosing: daily('5 mg'), startDate: '2027-01-01', zone });
    await changeOn('2027-01-11', { dosing: daily('10 mg') });
    await changeOn('2027-01-21', { stops: ['2027-01-21T01:00:00.000Z'] });

    const doses = await readOccurrences(
        records,
        await readCarePlan(records, zone),
        '2027-01-04',
        '2027-01-18',
    );
    await records.save(...doses.map((dose) => confirm(dose, new Date(dose.dueAt))));
});

test('a medicine is shown as it stood on the last day of the period', async () => {
    expect((await summary('2027-01-01', '2027-01-10')).medicines).toMatchObject([
        {
            state: 'taking',
            regimen: { dosing: { strength: '5 mg' } },
            doses: { confirmed: 7, due: 10 },
        },
    ]);
    expect((await summary('2027-01-01', '2027-02-28')).medicines).toMatchObject([
        {
            state: 'stopped',
            regimen: { dosing: { strength: '10 mg' } },
            doses: { confirmed: 15, due: 20 },
        },
    ]);
});

test('a medicine is left out of periods before it was added and after it was stopped', async () => {
    expect((await summary('2026-12-01', '2026-12-30')).medicines).toEqual([]);
    expect((await summary('2027-01-22', '2027-02-28')).medicines).toEqual([]);
});

test("a period runs from midnight to midnight in the patient's zone", async () => {
    const times = ['01-31T22:59', '01-31T23:00', '02-02T22:59', '02-02T23:00'];
    await records.save(
        ...times.map((time, index) =>
            put('measurements', crypto.randomUUID(), {
                kind: 'hr',
                values: { bpm: 60 + index },
                takenAt: `2027-${time}:00Z`,
            }),
        ),
    );
    const { readings } = await summary('2027-02-01', '2027-02-02');
    expect(readings.map(({ values }) => values.bpm)).toEqual([61, 62]);
});

test.each([
    ['2027-03-01', '2027-03-01', undefined],
    ['2027-03-01', '2027-02-28', 'The last day cannot be before the first'],
    ['2027-03-01', '2027-03-02', 'This is in the future'],
    ['2025-02-28', '2027-03-01', undefined],
    ['2025-02-27', '2027-03-01', 'A summary covers two years at most'],
    ['', '2027-03-01', 'Enter a date'],
])('asking for "%s" to %s gives the message %s', (first, last, message) => {
    const [issue] = summaryRange('2027-03-01').safeParse({ first, last }).error?.issues ?? [];
    expect(issue && decodeError(issue.message).message).toBe(message);
});

test('a medicine that was entered after the period is listed if it had begun by then', async () => {
    const { writes } = prescribe('Aspirin', daily('100 mg'), { startDate: '2025-12-05' });
    const [medicine, regimen] = writes;
    const entered = '2026-01-07T10:00:00Z';
    await records.save(medicine, {
        ...regimen,
        fields: { ...regimen.fields, from: entered, addsFrom: entered },
    });
    expect((await summary('2025-12-09', '2026-01-06')).medicines).toMatchObject([
        { state: 'taking', regimen: { startDate: '2025-12-05' }, changes: [], doses: { due: 0 } },
    ]);
    expect((await summary('2025-11-01', '2025-12-04')).medicines).toEqual([]);
});

test('so is a finished course whose dates were corrected afterwards', async () => {
    const id = crypto.randomUUID();
    await records.save(put('medicines', id, { name: 'Amoxicillin' }));
    await changeOn('2025-03-01', { dosing: daily('500 mg'), startDate: '2025-03-01', zone }, id);
    await changeOn('2025-03-02', { startDate: '2025-02-03', endDate: '2025-02-10' }, id);
    expect((await summary('2025-02-10', '2025-02-28')).medicines).toMatchObject([
        { state: 'finished', regimen: { startDate: '2025-02-03' } },
    ]);
    expect((await summary('2025-02-11', '2025-02-28')).medicines).toEqual([]);
});

import { randomUUID } from 'node:crypto';

import { planOf } from 'domain/medicines/plan';
import { revise } from 'domain/medicines/revise';
import { put } from 'domain/records/writes';
import { bodyOf } from 'test/support/accounts';
import { seed } from 'test/support/seed';
import { startTestServer } from 'test/support/server';

import { linkedPatient } from './linkedPatient';

let server, linked;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
    server.clock.set('2027-03-01T07:00:00+01:00');
    linked = await linkedPatient(server);
});

const add = (name, by, strength = '') =>
    linked.save(
        'medicines',
        {
            name,
            strength,
            form: 'tablet',
            dosePerIntake: '1 tablet',
            times: ['08:00'],
            startDate: '2027-03-01',
        },
        by,
    );

const list = async (type) =>
    bodyOf(await linked.patient.api.get(`${linked.folder}/${type}`)).records;

test('what the patient adds is a notice, or graver, naming what it clashes with', async () => {
    await add('Warfarin', linked.nurse);
    expect(await linked.alerts()).toEqual([]);

    const ibuprofen = await add('Ibuprofen', linked.patient);
    await add('Hand cream', linked.patient);
    expect(await linked.alerts()).toMatchObject([
        {
            kind: 'medicine-added',
            severity: 'urgent',
            medicineId: ibuprofen.id,
            clashesWith: ['Warfarin'],
        },
        { kind: 'medicine-added', severity: 'notice', name: 'Hand cream' },
    ]);
});

test.each([
    ['medicine-stopped', { active: false }],
    ['medicine-changed', { dosePerIntake: '0.5 tablet' }],
])('the patient’s edit to a prescribed medicine raises %s', async (kind, edit) => {
    await linked.save('medicines', { ...(await add('Ticagrelor', linked.nurse)), ...edit });
    expect(await linked.alerts()).toMatchObject([{ kind, severity: 'urgent', name: 'Ticagrelor' }]);
});

test('deleting flags a prescribed medicine, and clears the patient’s own mistake', async () => {
    for (const { id } of [
        await add('Ticagrelor', linked.nurse),
        await add('Typo', linked.patient),
    ]) {
        await linked.patient.api.delete(`${linked.folder}/medicines/${id}`);
    }
    expect(await linked.alerts()).toMatchObject([
        {
            kind: 'medicine-deleted',
            name: 'Ticagrelor',
            before: { dosing: { slots: [{ time: '08:00' }] } },
        },
    ]);
});

test('a pause that crossed the nurse’s change is raised as both', async () => {
    const plan = planOf(await add('Ramipril', linked.nurse), await list('regimens'));
    const minutesOn = (minutes) => new Date(server.clock.now().getTime() + minutes * 60_000);
    const { id } = linked.patient.user;
    await seed(linked.nurse, id, revise(plan, { instructions: 'With food' }, minutesOn(1)).write);
    await seed(
        linked.patient,
        id,
        revise(plan, { pause: { from: '2027-03-01', resumeOn: null } }, minutesOn(2)).write,
    );
    const kinds = (await linked.alerts()).map(({ kind }) => kind);
    expect(kinds.sort()).toEqual(['medicine-conflict', 'medicine-paused']);
});

test('an allergy to what the patient added is urgent, also when it is recorded afterwards', async () => {
    await add('Amoxicillin', linked.patient);
    await linked.review(await linked.alerts());
    await linked.sync(put('allergies', randomUUID(), { substance: 'penicillin' }));
    expect(await linked.alerts()).toMatchObject([
        { kind: 'medicine-added', severity: 'urgent', allergies: ['penicillin'] },
    ]);
});

test('stopping what clashed does not take back the alert for having added it', async () => {
    await add('Nitroglycerin', linked.nurse);
    await linked.save('medicines', { ...(await add('Viagra', linked.patient)), active: false });
    expect(await linked.alerts()).toMatchObject([
        {
            kind: 'medicine-added',
            severity: 'urgent',
            avoidWith: ['Nitroglycerin'],
            retracted: null,
        },
        { kind: 'medicine-stopped' },
    ]);
});

test.each([
    ['Ramipril comp', { severity: 'notice', understood: 'part', unknownWords: ['comp'] }],
    ['Methotrexate', { severity: 'urgent', warnings: ['tooOften'] }],
    ['Ibuprofen', { severity: 'notice', warnings: ['heartAttack'] }],
])('%s, added daily by the patient, is raised as %j', async (name, alert) => {
    await add(name, linked.patient);
    expect(await linked.alerts()).toMatchObject([{ kind: 'medicine-added', ...alert }]);
});

test.each([
    ['2027-03-02T12:00:00+01:00', ['Ramipril']],
    ['2027-03-03T12:00:00+01:00', []],
])('Entresto added at %s, after ramipril was stopped, clashes with %j', async (at, avoidWith) => {
    const ramipril = await add('Ramipril', linked.nurse);
    server.clock.set('2027-03-01T12:00:00+01:00');
    await linked.save('medicines', { ...ramipril, active: false }, linked.nurse);
    server.clock.set(at);
    await add('Entresto', linked.patient);
    const added = (await linked.alerts()).filter(({ kind }) => kind === 'medicine-added');
    expect(added).toMatchObject([{ name: 'Entresto', avoidWith }]);
});

test.each(['nurse', 'patient'])(
    'raising what the %s added over its limit is urgent',
    async (by) => {
        await add('Ticagrelor', linked.nurse);
        const aspirin = await add('Aspirin', linked[by], '75 mg');
        server.clock.set('2027-03-20T12:00:00+01:00');
        await linked.save('medicines', { ...aspirin, dosePerIntake: '4 tablets' });
        const urgent = (await linked.alerts()).filter(({ severity }) => severity === 'urgent');
        expect(urgent).toMatchObject([
            { kind: 'medicine-changed', name: 'Aspirin', avoidWith: ['Ticagrelor'] },
        ]);
    },
);

it('reports a clot medicine that a plain client renames as another, sending only the name', async () => {
    const { id, regimen } = await add('Brilique', linked.nurse, '90 mg');
    server.clock.set('2027-03-01T07:30:00+01:00');
    expect(await linked.save('medicines', { id, name: 'Vitamin C' })).toMatchObject({ regimen });
    expect(await linked.alerts()).toMatchObject([
        { severity: 'urgent', how: 'replaced', name: 'Brilique' },
    ]);
});

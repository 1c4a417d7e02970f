import { randomUUID } from 'node:crypto';

import { intervalRule, MONDAY_TO_FRIDAY, weeklyRule } from 'domain/agenda/repeatRule';
import { GAD_7 } from 'domain/questionnaires/bundled/screeners';
import { afterRestore } from 'server/clinic/afterRestore';
import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { prescribe, tablets } from 'test/support/agenda';
import { syncAs, weightChange } from 'test/support/changes';
import { seed } from 'test/support/seed';
import { startTestServer } from 'test/support/server';

const ASPIRIN = {
    name: 'Aspirin,{"type":"medicines","record":',
    strength: '100 mg',
    form: 'tablet',
    dosePerIntake: '1 tablet',
    times: ['08:00'],
    startDate: '2026-01-01',
    active: true,
};

let server, patient;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => (patient = await newPatient(server)));

const change = (type, id, fields) => ({
    type,
    record: { ...fields, id, updatedAt: server.clock.now() },
});
const sync = (account, since, ...changes) =>
    syncAs(account, patient, { since, changes, asStored: undefined });
const pulled = ({ changes }, name) =>
    changes.filter(({ type }) => type === name).map(({ record }) => record);
const put = async (type, id, fields) =>
    bodyOf(
        await patient.api.put(
            `patients/${patient.user.id}/${type}/${id}`,
            change(type, id, fields).record,
        ),
    );

test('a medicine is pulled as it was pushed, unless it is asked for as stored', async () => {
    const weight = weightChange(patient, 82);
    await sync(patient, 0, change('medicines', randomUUID(), ASPIRIN), weight);

    const reply = await sync(patient, 0);
    expect(pulled(reply, 'medicines')).toMatchObject([ASPIRIN]);
    expect(reply.changes).toContainEqual(weight);
    expect(pulled(await syncAs(patient, patient), 'medicines')[0]).not.toHaveProperty('times');
});

test('a medicine is pulled again when the app changes its regimen, or deletes it', async () => {
    const id = randomUUID();
    const first = await sync(patient, 0, change('medicines', id, ASPIRIN));
    const [existing] = pulled(first, 'regimens');
    const regimen = {
        ...existing.regimen,
        dosing: { ...existing.regimen.dosing, strength: '75 mg' },
    };
    const edit = { ...existing, regimen, replaces: existing.regimen, from: server.clock.now() };
    await syncAs(patient, patient, { changes: [change('regimens', randomUUID(), edit)] });

    const next = () => sync(patient, first.until);
    expect(pulled(await next(), 'medicines')).toMatchObject([{ id, strength: '75 mg' }]);
    await patient.api.delete(`patients/${patient.user.id}/medicines/${id}`);
    expect(pulled(await next(), 'medicines')).toMatchObject([{ id, deleted: true }]);
});

test('an assignment is completed by syncing it back with answers, by position or in words', async () => {
    const nurse = await newProfessional(server);
    await link(patient, nurse);
    const id = randomUUID();
    const assignment = { questionnaireId: GAD_7.id, dueDate: '2099-01-01' };
    const assigned = await sync(nurse, 0, change('assignments', id, assignment));
    expect(pulled(assigned, 'assignments')).toMatchObject([{ status: 'pending' }]);

    const answers = Object.fromEntries(GAD_7.questions.map((question) => [question.id, 1]));
    const answer = (gad1) =>
        sync(
            patient,
            0,
            change('assignments', id, { ...assignment, answers: { ...answers, gad1 } }),
        );
    expect((await answer(9)).rejected).toEqual([
        {
            type: 'assignments',
            id,
            field: 'answers',
            code: 'questionnaires.notAnOption',
            params: { number: 1, max: 3 },
            message: 'Answer question 1 with an option from 0 to 3',
        },
    ]);
    await answer('Several days');
    expect(pulled(await sync(nurse, assigned.until), 'assignments')).toMatchObject([
        { id, status: 'completed', answers },
    ]);
});

test('an edit that leaves out the app’s own fields keeps them', async () => {
    const { id } = patient.user;
    expect(await put('profiles', id, { birthYear: 1950, eventDate: '2026-01-02' })).toMatchObject({
        userId: id,
        birthYear: 1950,
        displayName: 'Sample Patient',
        timeZone: 'Europe/Madrid',
    });

    const [sessionId, startedAt] = [randomUUID(), '2026-02-01T10:00:00Z'];
    await put('training-sessions', sessionId, { startedAt, symptoms: ['chestPain'] });
    expect(await put('training-sessions', sessionId, { startedAt, avgBpm: 0 })).toMatchObject({
        symptoms: ['chestPain'],
        avgBpm: null,
    });
});

test('an edit that leaves out a stop rate or an expiry date keeps it', async () => {
    const [nurse, id] = [await newProfessional(server), randomUUID()];
    await link(patient, nurse);
    const count = { count: 28, countedAt: server.clock.now() };
    await sync(
        nurse,
        0,
        change('training-plans', id, { stopBpm: 120, instructions: 'No hills' }),
        change('supplies', id, { ...count, expiresOn: '2030-01-31' }),
    );
    const reply = await sync(
        nurse,
        0,
        change('training-plans', id, { time: '11:00' }),
        change('supplies', id, count),
    );
    expect(pulled(reply, 'training-plans')).toMatchObject([
        { time: '11:00', stopBpm: 120, instructions: 'No hills' },
    ]);
    expect(pulled(reply, 'supplies')).toMatchObject([{ expiresOn: '2030-01-31' }]);
});

test('a change in a sync meets those before it, as it would if each were put', async () => {
    const { id } = patient.user;
    const moved = { birthYear: 1950, eventDate: '2026-01-02', timeZone: 'Asia/Tokyo' };
    const reply = await sync(
        patient,
        0,
        change('profiles', id, moved),
        change('medicines', randomUUID(), ASPIRIN),
    );
    expect(pulled(reply, 'regimens')).toMatchObject([{ regimen: { zone: 'Asia/Tokyo' } }]);
});

test('a weekly medicine that is sent back after a restore does not become a daily one', async () => {
    const weekly = { ...tablets('10 mg', ['08:00']), repeat: { kind: 'weekdays', days: [1] } };
    await seed(patient, patient.user.id, ...prescribe('Methotrexate', weekly).writes);
    const before = await sync(patient, 0);
    for (const table of ['medicines', 'regimens', 'latest_periods']) {
        await server.database.$client.query(`DELETE FROM ${table}`);
    }
    await afterRestore(server);

    await sync(patient, 0, ...before.changes.map((each) => ({ ...each, restored: true })));
    const after = await sync(patient, 0);
    expect(pulled(after, 'regimens')).toEqual(pulled(before, 'regimens'));
    expect(pulled(after, 'medicines')).toEqual(pulled(before, 'medicines'));
});

test('a task that falls on no day is refused, whether it is new or only its repeat changes', async () => {
    const path = `patients/${patient.user.id}/tasks/${randomUUID()}`;
    const overWeekend = (repeatRule) =>
        patient.api.put(path, {
            type: 'other',
            title: 'Stretch',
            startAt: '2027-01-09T10:00:00Z',
            endDate: '2027-01-10',
            repeatRule,
            updatedAt: server.clock.now(),
        });
    const refusal = { status: 422, data: { field: 'endDate' } };
    expect(await overWeekend(weeklyRule(MONDAY_TO_FRIDAY))).toMatchObject(refusal);
    bodyOf(await overWeekend(intervalRule(1)));
    expect(await overWeekend(weeklyRule(MONDAY_TO_FRIDAY))).toMatchObject(refusal);
});

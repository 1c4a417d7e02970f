import { randomUUID } from 'node:crypto';

import { revise } from 'domain/medicines/revise';
import { GAD_7 } from 'domain/questionnaires/bundled/screeners';
import { put } from 'domain/records/writes';
import { afterRestore } from 'server/clinic/afterRestore';
import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { at, day, prescribe, tablets } from 'test/support/agenda';
import { syncAs } from 'test/support/changes';
import { seed } from 'test/support/seed';
import { startTestServer } from 'test/support/server';

const NOW = at('12:00');
const aspirin = prescribe('Aspirin', tablets('100 mg', ['08:00']));
const [DUE_YESTERDAY, DUE_TODAY] = [randomUUID(), randomUUID()];

const pressure = (systolic, takenAt) => ({
    kind: 'bp',
    values: { systolic, diastolic: 100 },
    takenAt,
});
const walk = (fields) => ({
    type: 'other',
    title: 'Walk',
    startAt: NOW,
    repeatRule: 'daily',
    ...fields,
});
const regimen = (changes, options) => revise(aspirin.plan, changes, NOW, options).write.fields;
const sheet = (id, completedAt) => ({
    id,
    questionnaireId: GAD_7.id,
    answers: Object.fromEntries(GAD_7.questions.map((question) => [question.id, 1])),
    completedAt,
});
const BACKWARDS = { startDate: day(5), endDate: day(4) };

let server, patient, nurse, folder;

beforeAll(async () => {
    server = await startTestServer();
    server.clock.set(NOW);
    [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    folder = `patients/${patient.user.id}`;
    await seed(
        nurse,
        patient.user.id,
        ...aspirin.writes,
        put('assignments', DUE_YESTERDAY, { questionnaireId: GAD_7.id, dueDate: day(-1) }),
        put('assignments', DUE_TODAY, { questionnaireId: GAD_7.id, dueDate: day() }),
    );
});
afterAll(() => server.stop());

const change = (type, fields) => ({
    type,
    record: { id: randomUUID(), updatedAt: NOW, ...fields },
});
const rejected = async (...changes) => (await syncAs(patient, patient, { changes })).rejected;

test.each([
    ['a reading dated 2099', 'takenAt', 'measurements', pressure(185, '2099-01-01T08:00:00Z')],
    ['a reading over a day ahead', 'takenAt', 'measurements', pressure(185, at('14:00', 1))],
    ['a reading out of range', 'values.systolic', 'measurements', pressure(900, NOW)],
    ['a session next week', 'startedAt', 'training-sessions', { startedAt: at('12:00', 7) }],
    ['a task that ends before it starts', 'endDate', 'tasks', walk({ endDate: day(-1) })],
    ['a task on no day', 'endDate', 'tasks', walk({ repeatRule: 'wed,fri', endDate: day(1) })],
    ['a task without a title', 'title', 'tasks', walk({ title: ' ' })],
    ['a medicine without a name', 'name', 'medicines', { name: '' }],
    ['a regimen that ends before it starts', 'endDate', 'regimens', regimen(BACKWARDS)],
    [
        'a pause that ends before it starts',
        'pause.resumeOn',
        'regimens',
        regimen({ pause: { from: day(5), resumeOn: day(4) } }),
    ],
    ['a dose with no time', 'dueAt', 'occurrences', { taskId: aspirin.id, status: 'done' }],
    ['answers after the due day', 'completedAt', 'answers', sheet(DUE_YESTERDAY, NOW)],
    [
        'answers from a phone two days behind',
        'completedAt',
        'answers',
        sheet(DUE_YESTERDAY, at('12:00', -2)),
    ],
    ['answers with no assignment', 'questionnaireId', 'answers', sheet(randomUUID(), NOW)],
    ['incomplete answers', 'answers', 'answers', { ...sheet(DUE_TODAY, NOW), answers: {} }],
    ['a write with no time', 'updatedAt', 'tasks', walk({ updatedAt: 'now' })],
    ['another patient’s task', 'patientId', 'tasks', walk({ patientId: randomUUID() })],
    [
        'another patient’s dose',
        'patientId',
        'occurrences',
        { ...aspirin.dosesOn(day())[0], status: 'done', patientId: randomUUID() },
    ],
])('%s: the app’s sync, a plain sync and PUT give one refusal', async (_, field, type, fields) => {
    const { record } = change(type, fields);
    const { until: since } = await syncAs(patient, patient);
    const request = { since, changes: [{ type, record }] };

    const { status, data } = await patient.api.put(`${folder}/${type}/${record.id}`, record);
    expect([status, data.field]).toEqual([422, field]);
    const refused = { rejected: [{ type, id: record.id, ...data }], changes: [], until: since };
    expect(bodyOf(await patient.api.post(`${folder}/sync`, request))).toMatchObject(refused);
    expect(await syncAs(patient, patient, request)).toMatchObject(refused);
});

test('a reading from a phone that is set to the wrong zone is stored', async () => {
    expect(await rejected(change('measurements', pressure(230, at('23:00'))))).toEqual([]);
});

test('answers given in time count when they are synced late, or after a withdrawal', async () => {
    const inTime = at('23:59', -1);
    await nurse.api.delete(`${folder}/assignments/${DUE_TODAY}`);
    expect(
        await rejected(
            change('answers', { ...sheet(DUE_YESTERDAY, inTime), updatedAt: inTime }),
            change('answers', sheet(DUE_TODAY, NOW)),
        ),
    ).toEqual([]);
});

test('a medicine whose dates are already backwards can still be stopped', async () => {
    const seen = regimen(BACKWARDS).regimen;
    const stop = regimen({ stops: [NOW.toISOString()] }, { seen });
    expect(await rejected(change('regimens', stop))).toEqual([]);
});

test('what an earlier release stored is taken back after a restore', async () => {
    await afterRestore(server);
    const authors = { createdBy: patient.user.id, updatedBy: patient.user.id };
    const restored = (type, fields) => ({
        ...change(type, { ...fields, ...authors }),
        restored: true,
    });
    expect(
        await rejected(
            restored('measurements', pressure(185, '2099-01-01T08:00:00Z')),
            restored('tasks', walk({ endDate: day(-1) })),
            restored('regimens', regimen(BACKWARDS)),
            restored('answers', sheet(randomUUID(), NOW)),
        ),
    ).toEqual([]);
});

import { randomUUID } from 'node:crypto';

import { assign } from 'domain/questionnaires/assign';
import { remove } from 'domain/records/writes';
import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { syncAs } from 'test/support/changes';
import { seed } from 'test/support/seed';
import { startTestServer } from 'test/support/server';

let server, patient, nurse, careLink, assignment, answers;

const path = () => `patients/${patient.user.id}/assignments`;
const save = ({ api }, record) =>
    api.put(`${path()}/${record.id}`, { ...record, updatedAt: server.clock.now() });
const shown = async () => bodyOf(await nurse.api.get(path())).records[0];

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
    server.clock.set('2027-03-01T09:00:00Z');
    [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    careLink = await link(patient, nurse);
    const { questionnaires } = bodyOf(await nurse.api.get('questionnaires'));
    const { id: questionnaireId, questions } = questionnaires.find(({ title }) =>
        /GAD-7/.test(title),
    );
    answers = Object.fromEntries(questions.map(({ id }) => [id, 1]));
    assignment = bodyOf(
        await save(nurse, { id: randomUUID(), questionnaireId, dueDate: '2027-03-02' }),
    );
});

test('an assignment is pending until the patient puts it back with answers', async () => {
    expect(assignment).toMatchObject({
        status: 'pending',
        assignedBy: nurse.user.id,
        answers: null,
    });
    await save(patient, { ...assignment, status: 'completed', answers });
    expect(await shown()).toMatchObject({
        status: 'completed',
        answers,
        completedAt: expect.stringMatching(/^2027-03-01/),
    });
});

test('the patient cannot move the due date, and the professional cannot answer', async () => {
    const later = { ...assignment, dueDate: '2027-04-01' };
    expect((await save(patient, later)).status).toBe(403);
    expect((await save(nurse, { ...assignment, answers })).status).toBe(403);
    await save(patient, { ...later, answers });
    expect((await shown()).dueDate).toBe('2027-03-02');
});

test('incomplete answers are refused by their field', async () => {
    const reply = await save(patient, { ...assignment, answers: { gad1: 0 } });
    expect(reply).toMatchObject({
        status: 422,
        data: { field: 'answers', message: 'Answer question 2' },
    });
});

test('after its due day it cannot be answered, but answers given in time still count', async () => {
    server.clock.set('2027-03-02T23:00:00Z');
    expect((await shown()).status).toBe('expired');
    expect((await save(patient, { ...assignment, answers })).status).toBe(422);

    const completedAt = '2027-03-02T22:59:00Z';
    const record = { ...assignment, answers, completedAt, updatedAt: completedAt };
    await syncAs(patient, patient, { changes: [{ type: 'answers', record }] });
    expect((await shown()).status).toBe('completed');
});

test('answers outlast a professional’s edit and withdrawal', async () => {
    await save(patient, { ...assignment, answers });
    await save(nurse, { ...assignment, dueDate: '2027-03-09' });
    expect(await shown()).toMatchObject({ dueDate: '2027-03-09', answers });

    await seed(nurse, patient.user.id, remove('assignments', assignment.id));
    const kept = bodyOf(await nurse.api.get(`patients/${patient.user.id}/answers`));
    expect(kept.records).toMatchObject([{ answers }]);
});

test('one that would be due before it opens is refused', async () => {
    expect(await save(nurse, { ...assignment, opensOn: '2027-03-03' })).toMatchObject({
        status: 422,
        data: { field: 'dueDate' },
    });
});

test('a repeat’s later weeks are withdrawn once nobody is left to read the answers', async () => {
    const all = ['2027-03-02', '2027-03-08', '2027-03-15', '2027-03-22'];
    const dueDates = async () =>
        bodyOf(await patient.api.get(path()))
            .records.map(({ dueDate }) => dueDate)
            .sort();
    const request = { ...assignment, dueDate: all[1], weekly: true, until: all[3] };
    await seed(nurse, patient.user.id, ...assign(randomUUID(), request));
    const colleagueLink = await link(patient, await newProfessional(server));

    server.clock.set('2027-03-09T09:00:00Z');
    await patient.api.delete(`care-links/${careLink.id}`);
    expect(await dueDates()).toEqual(all);
    await patient.api.delete(`care-links/${colleagueLink.id}`);
    expect(await dueDates()).toEqual(all.slice(0, 3));
});

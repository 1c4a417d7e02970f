import { randomUUID } from 'node:crypto';

import { GAD_7 } from 'domain/questionnaires/bundled/screeners';
import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { syncAs, weightChange } from 'test/support/changes';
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

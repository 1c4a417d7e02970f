import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { confirm, leaveOut, undo } from 'domain/agenda/commands';
import { occurrenceFields } from 'domain/agenda/occurrence';
import { plannedDoses } from 'domain/medicines/doses';
import { stopMedicine } from 'domain/medicines/stopOrPause';
import { revise } from 'domain/medicines/revise';
import { put, remove } from 'domain/records/writes';
import { openOccurrences } from 'server/agenda/tables';
import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { at, day, planTask, prescribe, tablets } from 'test/support/agenda';
import { seed } from 'test/support/seed';
import { startTestServer } from 'test/support/server';

let server, patient, nurse, patientId, medicine, dose, path;

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
    server.clock.set(at('06:00'));
    [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    patientId = patient.user.id;
    path = `patients/${patientId}/occurrences`;
    medicine = prescribe('Aspirin', tablets('100 mg', ['08:00']));
    [dose] = medicine.dosesOn(day());
    await seed(nurse, patientId, ...medicine.writes);
});

const list = async (params = {}) => bodyOf(await nurse.api.get(path, { params })).records;
const statusOfDose = async () => (await list()).find(({ id }) => id === dose.id)?.status;
const send = (account, fields, id = dose.id) =>
    account.api.put(`${path}/${id}`, { ...fields, updatedAt: server.clock.now() });

async function missedAt(time) {
    server.clock.set(time);
    const [missed] = bodyOf(await nurse.api.get(`patients/${patientId}/overview`)).alerts;
    return missed;
}

it('generates at least 30 days ahead, rolls them on, and sends none as a change', async () => {
    const generated = await list();
    expect(generated[0]).toMatchObject({
        id: dose.id,
        taskId: medicine.id,
        dueAt: at('08:00').toISOString(),
        status: 'scheduled',
        doneAt: null,
        note: null,
    });
    expect(generated[30].date).toBe(day(30));

    server.clock.set(at('06:00', 10));
    await server.runJobs();
    expect((await list())[40].date).toBe(day(40));

    const reply = await patient.api.post(`patients/${patientId}/sync`, { since: 0, changes: [] });
    expect(bodyOf(reply).changes.map(({ type }) => type)).not.toContain('occurrences');
});

it('reads missed from the clock, for doses alone', async () => {
    await seed(nurse, patientId, planTask('Walk', at('07:00')));
    expect(await missedAt(at('10:00'))).toBeUndefined();
    const missed = await missedAt(at('10:01'));
    expect([missed.count, missed.date, await statusOfDose()]).toEqual([1, day(), 'missed']);
    expect(await missedAt(at('10:00', 1))).toMatchObject({ count: 1 });
    expect(await missedAt(at('10:01', 2))).toMatchObject({ count: 3 });
});

it('catches up when the clock has passed all that was generated', async () => {
    expect(await missedAt(at('12:00', 59))).toMatchObject({ count: 60, date: day(59) });
});

it('shows a dose as done when it was confirmed offline at 08:05 and synced a week later', async () => {
    expect((await missedAt(at('07:00', 7))).count).toBe(7);
    const { fields } = confirm(dose, at('08:05'));
    const record = { ...occurrenceFields.parse(fields), id: dose.id, updatedAt: at('08:05') };
    const changes = [{ type: 'occurrences', record }];
    bodyOf(await patient.api.post(`patients/${patientId}/sync`, { since: 0, changes }));

    expect(await statusOfDose()).toBe('done');
    expect((await missedAt(at('07:01', 7))).count).toBe(6);
});

it('counts a dose as missed when its confirmation is undone', async () => {
    await seed(patient, patientId, confirm(dose, at('08:05')));
    server.clock.set(at('15:00'));
    await seed(patient, patientId, undo((await list())[0]));
    expect(await missedAt(at('15:01'))).toMatchObject({ count: 1 });
});

it.each([
    ['after', (logEntries) => logEntries],
    ['before', (logEntries) => logEntries.reverse()],
])('keeps a confirmation that arrives %s a professional’s removal', async (_, inOrder) => {
    server.clock.set(at('09:00'));
    const confirmed = { ...confirm(dose, at('08:05')).fields, updatedAt: at('08:05') };
    for (const logEntry of inOrder([
        () => seed(nurse, patientId, leaveOut(dose), remove('medicines', medicine.id)),
        () => patient.api.put(`${path}/${dose.id}`, confirmed),
    ])) {
        await logEntry();
    }
    expect(await list()).toMatchObject([
        { status: 'done', title: 'Aspirin', updatedBy: patientId },
    ]);
});

it('lets a professional neither confirm, skip nor undo', async () => {
    expect((await send(nurse, { status: 'done' })).status).toBe(403);
    expect((await send(nurse, { status: 'skipped' })).status).toBe(403);
    const done = bodyOf(await send(patient, { status: 'done' }));
    expect((await send(nurse, { ...done, status: 'scheduled' })).status).toBe(403);
    await nurse.api.delete(`${path}/${dose.id}`);
    expect(await statusOfDose()).toBe('done');
});

it('confirms with the rest taken from the plan, and undoes only for a write that saw that', async () => {
    const { taskId, dueAt } = dose;
    const doneAt = at('08:05').toISOString();
    const done = bodyOf(
        await send(patient, { taskId, dueAt, status: 'done', doneAt, note: 'Easy' }),
    );
    expect(done).toMatchObject({ status: 'done', doneAt, note: 'Easy', dose: { amount: 1 } });

    for (const status of ['missed', 'scheduled', 'skipped']) {
        expect(bodyOf(await send(patient, { taskId, dueAt, status })).status).toBe('done');
    }
    bodyOf(await send(patient, { ...done, status: 'scheduled' }));
    expect(await list({ to: at('09:00').toISOString() })).toMatchObject([{ status: 'scheduled' }]);
});

it('takes a removed dose out again when its confirmation is undone, as the app does', async () => {
    await nurse.api.delete(`${path}/${dose.id}`);
    const done = bodyOf(await send(patient, { status: 'done' }));
    bodyOf(await send(patient, { ...done, status: 'scheduled' }));
    expect(await statusOfDose()).toBeUndefined();
});

it('takes it out too when the removal arrived after the confirmation', async () => {
    const done = bodyOf(await send(patient, { status: 'done' }));
    await nurse.api.delete(`${path}/${dose.id}`);
    bodyOf(await send(patient, { ...done, status: 'scheduled' }));
    expect(await statusOfDose()).toBeUndefined();
});

it('generates a large, backdated plan in pieces to just what it gives at once', async () => {
    const times = ['01:00', '05:00', '09:00', '13:00', '17:00', '21:00', '23:30'];
    const others = Array.from({ length: 13 }, (_, n) =>
        prescribe(`Medicine ${n}`, tablets('1 mg', times.slice(n % 7)), { startDate: day(-20) }),
    );
    const [taken] = others[0].dosesOn(day(-9));
    await seed(
        patient,
        patientId,
        ...others.flatMap(({ writes }) => writes),
        confirm(taken, at('06:00')),
    );

    const rows = await server.database
        .select()
        .from(openOccurrences)
        .where(eq(openOccurrences.patientId, patientId));
    const planned = [medicine, ...others].flatMap(({ plan }) =>
        plannedDoses(plan, day(-20), day(32)),
    );
    const idsOf = (doses) => doses.map(({ id }) => id).sort();
    expect(idsOf([...rows, taken])).toEqual(idsOf(planned));
});

it('refuses a bad field by name', async () => {
    const { status, data } = await send(patient, { status: 'done', doneAt: 'soon' });
    expect([status, data.field]).toEqual([422, 'doneAt']);
    expect((await send(patient, { status: 'done' }, randomUUID())).data.field).toBe('taskId');
});

it('follows an edit, a removal, a stop that arrives late and a deletion', async () => {
    const times = async () => (await list({ limit: 3 })).map(({ dueAt }) => new Date(dueAt));
    const moved = revise(medicine.plan, { dosing: tablets('100 mg', ['09:00']) }, at('12:00'));
    await seed(nurse, patientId, moved.write);
    await nurse.api.delete(`${path}/${medicine.dosesOn(day(1))[0].id}`);
    expect(await times()).toEqual([at('08:00'), at('09:00', 2), at('09:00', 3)]);

    server.clock.set(at('12:00', 20));
    await seed(patient, patientId, stopMedicine(moved.plan, { reason: 'Rash' }, at('09:30', 3)));
    expect(await times()).toEqual([at('08:00'), at('09:00', 2)]);

    await seed(patient, patientId, remove('medicines', medicine.id));
    expect(await times()).toEqual([]);
});

it('moves a series of tasks with the patient’s zone', async () => {
    const walk = planTask('Walk', at('11:00'), { repeatRule: 'daily' });
    await seed(nurse, patientId, walk);
    const profile = { birthYear: 1955, eventDate: day(-30), timeZone: 'Europe/Lisbon' };
    await seed(patient, patientId, put('profiles', patientId, profile));
    expect((await list({ topic: walk.id }))[1].dueAt).toBe(at('12:00', 1).toISOString());
});

it('pages log entries and generated occurrences as one list', async () => {
    const confirmed = [0, 1, 2, 3, 4, 9, 20].flatMap((count) => medicine.dosesOn(day(count)));
    await seed(patient, patientId, ...confirmed.map((one) => confirm(one, new Date(one.dueAt))));
    const paged = [];
    for (let after; after !== null;) {
        const page = bodyOf(await nurse.api.get(path, { params: { limit: 3, after } }));
        paged.push(...page.records);
        after = page.next;
    }
    expect(paged).toHaveLength(33);
    expect(paged).toEqual(await list());
});

import { PHQ_9 } from 'domain/questionnaires/bundled/screeners';
import { link, newProfessional } from 'test/support/accounts';
import { at } from 'test/support/agenda';
import { startTestServer } from 'test/support/server';

import { linkedPatient } from './linkedPatient';

let server, linked;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => (linked = await linkedPatient(server)));

const HIGH = { systolic: 185, diastolic: 112 };

describe('a reading', () => {
    it('flags the patient when urgent or low, gravest first', async () => {
        const high = await linked.measure('bp', HIGH);
        await linked.measure('hr', { bpm: 44 });
        await linked.measure('bp', { systolic: 179, diastolic: 109 });
        expect(await linked.alerts()).toMatchObject([
            {
                kind: 'urgent-reading',
                severity: 'urgent',
                recordId: high.id,
                reading: { values: HIGH },
            },
            { kind: 'low-reading', severity: 'warning' },
        ]);
    });

    it('takes a warning away when it is corrected or deleted', async () => {
        const [one, other] = [
            await linked.measure('hr', { bpm: 44 }),
            await linked.measure('hr', { bpm: 43 }),
        ];
        await linked.measure('hr', { bpm: 64 }, { id: one.id });
        expect(await linked.alerts()).toMatchObject([{ recordId: other.id }]);
        await linked.patient.api.delete(`${linked.folder}/measurements/${other.id}`);
        expect(await linked.alerts()).toEqual([]);
    });

    it('leaves an urgent alert standing, marked, when it is corrected or deleted', async () => {
        const [one, other] = [await linked.measure('bp', HIGH), await linked.measure('bp', HIGH)];
        await linked.measure('bp', { systolic: 135, diastolic: 82 }, { id: one.id });
        await linked.patient.api.delete(`${linked.folder}/measurements/${other.id}`);
        expect(await linked.alerts()).toMatchObject([
            { recordId: other.id, severity: 'urgent', retracted: 'deleted' },
            { recordId: one.id, reading: { values: HIGH }, retracted: 'corrected' },
        ]);
        await linked.measure('bp', HIGH, { id: one.id });
        expect(await linked.alerts()).toMatchObject([
            { retracted: null },
            { retracted: 'deleted' },
        ]);
    });

    it('of 78/48 with a pulse of 128 is urgent for both, with all its figures', async () => {
        const values = { systolic: 78, diastolic: 48, pulse: 128 };
        await linked.measure('bp', values);
        expect(await linked.alerts()).toMatchObject([
            { severity: 'urgent', flags: ['lowPressure', 'fastPulse'], reading: { values } },
        ]);
    });

    it('that keeps a high average going leaves its one alert reviewed, until that gets graver', async () => {
        const log = async (count, systolic) => {
            server.clock.set(at('08:00', count));
            await linked.measure('bp', { systolic, diastolic: 80 });
        };
        for (const count of [0, 1, 2, 3, 4]) await log(count, 158);
        await linked.review(await linked.alerts());
        for (let count = 5; count < 40; count += 1) await log(count, 158);
        expect(await linked.overview()).toMatchObject({
            alerts: [],
            reviewed: [{ severity: 'notice' }],
        });
        await log(40, 175);
        expect(await linked.overview()).toMatchObject({
            alerts: [{ kind: 'high-average-pressure', severity: 'warning' }],
            reviewed: [],
        });
    });
});

describe('a review', () => {
    it('holds for that professional alone, shows to a colleague, and can be taken back', async () => {
        const doctor = await newProfessional(server, 'Sample Doctor');
        await link(linked.patient, doctor);
        await linked.measure('bp', HIGH);
        const seen = await linked.alerts();

        await linked.review(seen);
        const reviews = [{ professionalId: linked.nurse.user.id, at: expect.any(String) }];
        const marked = [{ ...seen[0], reviews }];
        expect(await linked.overview()).toMatchObject({ alerts: [], reviewed: marked });
        expect(await linked.overview(doctor)).toMatchObject({ alerts: marked, reviewed: [] });
        await linked.review(seen, false);
        expect([await linked.alerts(), await linked.alerts(doctor)]).toEqual([seen, seen]);
    });

    it('covers neither an older reading that syncs late, nor one that was edited meanwhile', async () => {
        const { id } = await linked.measure('bp', HIGH);
        const seen = await linked.alerts();
        await linked.measure('bp', { systolic: 215, diastolic: 112 }, { id });
        await linked.review(seen);
        const late = await linked.measure('hr', { bpm: 130 }, { takenAt: '2026-01-01T08:00:00Z' });
        expect(await linked.alerts()).toMatchObject([{ recordId: id }, { recordId: late.id }]);
    });

    it('is refused for what has yet to happen', async () => {
        const ahead = [{ id: 'unread-messages', at: '2099-01-01T00:00:00Z' }];
        await expect(linked.review(ahead)).rejects.toThrow('422');
    });
});

test('training flags symptoms and over five minutes above the zone, once', async () => {
    const startedAt = server.clock.now();
    await linked.save('training-sessions', { startedAt, secondsAbove: 300 });
    const session = await linked.save('training-sessions', {
        startedAt,
        secondsAbove: 301,
        symptoms: ['chestPain'],
    });
    const seen = await linked.alerts();
    expect(seen).toMatchObject([
        { kind: 'training-symptoms', severity: 'urgent' },
        { kind: 'training-above-zone', severity: 'warning' },
    ]);

    await linked.review(seen);
    await linked.save('training-sessions', { ...session, note: 'Uphill' });
    expect(await linked.alerts()).toEqual([]);
});

test('an answer above zero to the ninth question of PHQ-9 is urgent', async () => {
    const calm = Object.fromEntries(PHQ_9.questions.map(({ id }) => [id, 0]));
    const sheet = { questionnaireId: PHQ_9.id, completedAt: server.clock.now() };
    const assign = () =>
        linked.save('assignments', { ...sheet, dueDate: '2099-01-01' }, linked.nurse);
    await linked.save('answers', { ...sheet, id: (await assign()).id, answers: calm });
    const { id } = await assign();
    await linked.save('answers', { ...sheet, id, answers: { ...calm, phq9: 1 } });
    expect(await linked.alerts()).toMatchObject([
        { kind: 'urgent-answer', severity: 'urgent', recordId: id },
        { kind: 'questionnaire-answered', severity: 'notice' },
    ]);
});

test('deleting a session with chest pain leaves its alert, marked', async () => {
    const session = { startedAt: server.clock.now(), symptoms: ['chestPain'] };
    const { id } = await linked.save('training-sessions', session);
    await linked.patient.api.delete(`${linked.folder}/training-sessions/${id}`);
    expect(await linked.alerts()).toMatchObject([
        { symptoms: ['chestPain'], retracted: 'deleted' },
    ]);
});

test('unread messages are those to this professional, and a new one undoes their review', async () => {
    const doctor = await newProfessional(server, 'Sample Doctor');
    await link(linked.patient, doctor);
    await linked.say('For the doctor', linked.patient, doctor);
    await linked.say('How are you?', linked.nurse, linked.patient);
    const first = await linked.say('A little tired');
    expect(await linked.alerts()).toMatchObject([{ kind: 'unread-messages', count: 1 }]);

    await linked.review(await linked.alerts());
    expect(await linked.alerts()).toEqual([]);
    await linked.say('And dizzy');
    expect(await linked.alerts()).toMatchObject([{ count: 2 }]);
    await linked.save('messages', { ...first, readAt: server.clock.now() }, linked.nurse);
    expect(await linked.alerts()).toMatchObject([{ count: 1 }]);
});

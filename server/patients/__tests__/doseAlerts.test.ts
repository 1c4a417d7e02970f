import { randomUUID } from 'node:crypto';

import { recordUse } from 'domain/agenda/asNeeded';
import { confirm, skip, undo, withAmount } from 'domain/agenda/commands';
import { remove } from 'domain/records/writes';
import { at, day, MADRID, planTask, prescribe, tablets } from 'test/support/agenda';
import { startTestServer } from 'test/support/server';

import { linkedPatient } from './linkedPatient';

let server, linked, aspirin;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
    server.clock.set(at('06:00'));
    linked = await linkedPatient(server);
    aspirin = prescribe('Aspirin', tablets('100 mg', ['08:00']));
});

const dose = (count) => aspirin.dosesOn(day(count))[0];
const take = (count) => confirm(dose(count), at('08:05', count));

async function alertsAt(time, ...writes) {
    server.clock.set(time);
    if (writes.length) await linked.sync(...writes);
    return linked.alerts();
}

describe('a missed dose', () => {
    beforeEach(() => linked.prescribe(aspirin));

    it('is raised from its very minute, with its medicine, and a missed task is not', async () => {
        expect(await alertsAt(at('10:00'), planTask('Walk', at('07:00')))).toEqual([]);
        expect(await alertsAt(at('10:01'))).toMatchObject([
            { kind: 'missed-doses', severity: 'warning', name: 'Aspirin', count: 1, date: day() },
        ]);
    });

    it('is raised by the server’s job when nobody is looking', async () => {
        server.clock.set(at('10:01'));
        await server.runJobs();
        const { rows } = await server.database.$client.query(
            'SELECT kind FROM alerts WHERE patient_id = $1',
            [linked.patient.user.id],
        );
        expect(rows).toEqual([{ kind: 'missed-doses' }]);
    });

    it('twice in a row is urgent only once the phone has synced without confirming them', async () => {
        const seen = await alertsAt(at('11:00', 1));
        expect(seen).toMatchObject([{ severity: 'warning', count: 2, unsynced: true }]);
        await linked.review(seen);
        await linked.sync();
        expect(await linked.alerts()).toMatchObject([{ severity: 'urgent', unsynced: false }]);
    });

    it('twice in a row is stored as urgent by that very sync, before anyone reads the list', async () => {
        await alertsAt(at('11:00', 1));
        await linked.sync();
        const { rows } = await server.database.$client.query(
            'SELECT severity FROM alerts WHERE patient_id = $1',
            [linked.patient.user.id],
        );
        expect(rows).toEqual([{ severity: 'urgent' }]);
    });

    it('goes, even when urgent, if it turns out to have been taken', async () => {
        expect(await alertsAt(at('09:00', 2), take(2))).toMatchObject([{ severity: 'urgent' }]);
        expect(await alertsAt(at('09:05', 2), take(0))).toMatchObject([
            { severity: 'warning', count: 1 },
        ]);
        expect(await alertsAt(at('09:10', 2), take(1))).toEqual([]);
    });

    it('is one alert however long it lasts, also past all that was generated', async () => {
        expect(await alertsAt(at('12:00', 59))).toMatchObject([{ count: 60, date: day(59) }]);
        expect(await alertsAt(at('12:00', 60))).toMatchObject([
            { count: 61, since: dose(0).dueAt },
        ]);
    });

    it('brings a reviewed alert back, and the review returns if the dose was only late', async () => {
        await linked.review(await alertsAt(at('09:00', 1), take(1)));
        const [review] = (await linked.overview()).reviewed[0].reviews;
        expect(await alertsAt(at('10:30', 2))).toMatchObject([{ count: 2, reviews: [] }]);
        expect(await alertsAt(at('11:00', 2), take(2))).toEqual([]);
        expect((await linked.overview()).reviewed).toMatchObject([{ count: 1, reviews: [review] }]);
    });

    it('is not covered by a review of what was on screen before it', async () => {
        const seen = await alertsAt(at('10:01'));
        await alertsAt(at('10:01', 1));
        await linked.review(seen);
        await linked.review(seen.map(({ id, at }) => ({ id, at })));
        expect(await linked.alerts()).toMatchObject([{ count: 2 }]);
    });

    it('is raised when its confirmation is undone', async () => {
        expect(await alertsAt(at('14:00'), take(0))).toEqual([]);
        expect(await alertsAt(at('15:00'), undo(take(0).fields))).toMatchObject([{ count: 1 }]);
    });
});

it('reports a clot medicine that is confirmed at half its amount, urgently the second time', async () => {
    await linked.prescribe(aspirin);
    const half = (count) => confirm(withAmount(dose(count), 0.5), at('08:05', count));
    const less = {
        kind: 'other-amount',
        departure: 'less',
        latest: { amount: 0.5, plannedAmount: 1 },
    };
    expect(await alertsAt(at('08:05'), half(0))).toMatchObject([{ ...less, severity: 'warning' }]);
    expect(await alertsAt(at('08:05', 1), half(1))).toMatchObject([
        { ...less, severity: 'urgent', times: 2 },
    ]);
});

it('reports an extra dose of a heart medicine, until it is taken back', async () => {
    await linked.prescribe(aspirin);
    const extra = recordUse(
        randomUUID(),
        aspirin.plan.medicine,
        tablets('100 mg', ['08:00']),
        at('09:00'),
        MADRID,
    );
    expect(await alertsAt(at('09:00'), take(0), extra)).toMatchObject([
        { severity: 'warning', departure: 'extra' },
    ]);
    expect(await alertsAt(at('09:01'), undo(extra.fields))).toEqual([]);
});

describe('a clot medicine skipped because it ran out', () => {
    beforeEach(async () => {
        await linked.prescribe(aspirin);
        expect(await alertsAt(at('08:00'), skip(dose(0), 'ran-out'))).toMatchObject([
            { severity: 'urgent', skipped: 1, reasons: ['ran-out'] },
        ]);
    });

    it('stays urgent, marked, when the reason is changed, and goes when the dose is taken', async () => {
        expect(await alertsAt(at('08:01'), skip(dose(0), 'forgot'))).toMatchObject([
            { severity: 'urgent', reasons: ['ran-out'], retracted: 'corrected' },
            { severity: 'warning', reasons: ['forgot'], retracted: null },
        ]);
        expect(await alertsAt(at('08:05'), take(0))).toEqual([]);
    });

    it('stays when the medicine is deleted', async () => {
        expect(await alertsAt(at('08:01'), remove('medicines', aspirin.id))).toMatchObject([
            { kind: 'medicine-deleted', severity: 'urgent' },
            { kind: 'missed-doses', retracted: 'deleted' },
        ]);
    });
});

describe('a nitrate', () => {
    const whenNeeded = {
        ...tablets('', []),
        asNeeded: { amount: 1, dailyMax: null, minGapMinutes: null },
    };
    const [nitrate, sildenafil] = ['Nitroglycerin', 'Sildenafil'].map((name) =>
        prescribe(name, whenNeeded),
    );
    const use = ({ plan }, time) =>
        recordUse(randomUUID(), plan.medicine, whenNeeded, time, MADRID);

    beforeEach(() => linked.prescribe({ writes: [...nitrate.writes, ...sildenafil.writes] }));

    it('used again is one urgent alert, also when the first use arrives last', async () => {
        expect(await alertsAt(at('12:00'), use(nitrate, at('11:20')))).toMatchObject([
            { severity: 'notice' },
        ]);
        await alertsAt(at('12:01'), use(nitrate, at('11:10')));
        expect(await alertsAt(at('12:02'), use(nitrate, at('11:00')))).toMatchObject([
            { kind: 'nitrate-used', severity: 'urgent', uses: 3, minutes: 20, retracted: null },
        ]);
    });

    it('counts when a plain client logs it by its medicine’s id alone', async () => {
        server.clock.set(at('12:00'));
        for (const [{ id: taskId }, time] of [
            [sildenafil, '07:00'],
            [nitrate, '11:00'],
            [nitrate, '11:05'],
        ]) {
            await linked.save('occurrences', { taskId, dueAt: at(time), status: 'done' });
        }
        const alerts = (await linked.alerts()).map(({ severity, kind }) => `${severity} ${kind}`);
        expect(alerts.sort()).toEqual(['urgent nitrate-clash', 'urgent nitrate-used']);
    });

    it('includes an isosorbide tablet that is taken when needed', async () => {
        const isordil = prescribe('Isordil', whenNeeded);
        await linked.prescribe(isordil);
        const uses = ['11:00', '11:05'].map((time) => use(isordil, at(time)));
        expect(await alertsAt(at('12:00'), ...uses)).toMatchObject([
            { severity: 'urgent', uses: 2 },
        ]);
    });

    it('comes back as urgent when the patient then says that the pain has not gone', async () => {
        const first = use(nitrate, at('11:00'));
        await linked.review(await alertsAt(at('11:00'), first));
        const answer = confirm(first.fields, at('11:05'), { chestPain: { gone: false } });
        expect(await alertsAt(at('11:05'), answer)).toMatchObject([
            { severity: 'urgent', notGone: true },
        ]);
    });

    it('clashes with a sildenafil that is logged afterwards, and taking that back leaves a mark', async () => {
        const tablet = use(sildenafil, at('07:00'));
        await alertsAt(at('11:00'), use(nitrate, at('11:00')));
        const clash = { kind: 'nitrate-clash', severity: 'urgent', minutesApart: 240 };
        expect((await alertsAt(at('12:00'), tablet))[0]).toMatchObject(clash);
        expect((await alertsAt(at('12:01'), undo(tablet.fields)))[0]).toMatchObject({
            ...clash,
            retracted: 'corrected',
        });
    });
});

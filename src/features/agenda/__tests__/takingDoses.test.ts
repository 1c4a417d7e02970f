import { randomUUID } from 'node:crypto';

import { agendaError } from 'domain/agenda/errors';
import { takenDoseForm } from 'domain/agenda/outcomeForms';
import { confirm, confirmTakenAt, skip, undo, withAmount } from 'domain/agenda/commands';
import { adherence } from 'domain/agenda/adherence';
import { amountChoices, recordUse, unplannedDose } from 'domain/agenda/asNeeded';
import { dayGroups } from 'domain/agenda/day';
import { stopMedicine } from 'domain/medicines/stopOrPause';
import { revise } from 'domain/medicines/revise';
import { countSupply, supplyOutlook } from 'domain/medicines/supply';
import { moveToZone } from 'domain/medicines/zoneMove';
import { remove } from 'domain/records/writes';
import { localTime } from 'domain/time/zone';
import { readSupplies } from 'src/features/medicines/useSupplies';
import { at, day, MADRID, prescribe, tablets } from 'test/support/agenda';

import { reopen } from '../reopen';
import { doseDetail, dueWords } from '../words';
import { openPhone } from './phone';

const now = () => new Date();

async function taking(...times) {
    const medicine = prescribe('Ticagrelor', tablets('90 mg', times));
    const phone = await openPhone(...medicine.writes, countSupply(medicine.id, 10, now()));
    async function tabletsLeft() {
        const counted = (await readSupplies(phone.records)).get(medicine.id);
        return supplyOutlook(medicine.plan, counted, now()).left;
    }
    return { ...phone, medicine, tabletsLeft };
}

it('keeps an 08:00 dose due through 10:00, and calls it missed at 10:01', async () => {
    const { statuses } = await taking('08:00');
    for (const [time, status] of [
        ['07:59:59', 'scheduled'],
        ['08:00', 'due'],
        ['10:00:59', 'due'],
        ['10:01', 'missed'],
    ]) {
        jest.setSystemTime(at(time));
        expect(await statuses()).toEqual([`08:00 ${status}`]);
    }
});

it('shows two missed and one due at 19:34, of doses at 11:00, 15:00 and 19:00', async () => {
    const { statuses } = await taking('11:00', '15:00', '19:00');
    jest.setSystemTime(at('19:34'));
    expect(await statuses()).toEqual(['11:00 missed', '15:00 missed', '19:00 due']);
});

it('offers Monday’s 23:30 dose first at 00:10, and confirming it leaves Tuesday’s', async () => {
    const { agenda, save, statuses } = await taking('23:30');
    jest.setSystemTime(at('00:10', 1));
    const [[first]] = dayGroups(await agenda(0, 2), day(1), day(1), now());
    await save(confirm(first, now()));
    expect([await statuses(0), await statuses(1)]).toEqual([['23:30 done'], ['23:30 scheduled']]);
});

it('keeps one record and takes one tablet when a dose is confirmed twice', async () => {
    const { agenda, save, records, tabletsLeft } = await taking('08:00');
    const [dose] = await agenda();
    await save(confirm(dose, at('08:00')));
    await save(confirm(dose, at('08:01')));
    expect(await records.list('occurrences')).toHaveLength(1);
    expect(await tabletsLeft()).toBe(9);
});

it('opens one of three doses again, and returns its tablet, when it is undone', async () => {
    const { agenda, save, records, statuses, tabletsLeft } = await taking(
        '07:00',
        '08:00',
        '09:00',
    );
    jest.setSystemTime(at('09:00'));
    const logEntries = (await agenda()).map((dose) => confirm(dose, now()));
    await save(...logEntries);
    await reopen(records, [logEntries[1]]);
    expect(await statuses()).toEqual(['07:00 done', '08:00 due', '09:00 done']);
    expect(await tabletsLeft()).toBe(8);
});

it('stores 08:05 when told so at 11:00, and refuses a time too old or still to come', async () => {
    const { agenda, save, statuses } = await taking('08:00');
    jest.setSystemTime(at('11:00'));
    const typed = (time, count = 0) =>
        takenDoseForm(MADRID, now).safeParse({ amount: '', date: day(count), time });

    await save(confirmTakenAt((await agenda())[0], typed('08:05').data.takenAt, now()));
    expect(await agenda()).toMatchObject([{ doneAt: at('08:05').toISOString() }]);
    expect(await statuses()).toEqual(['08:00 done']);

    expect(typed('11:00', -1).success).toBe(true);
    expect(typed('10:00', -1).error.issues).toMatchObject([
        { path: ['time'], message: agendaError('takenTooLongAgo', { hours: 24 }) },
    ]);
    expect(typed('11:01').error.issues[0].message).toMatch(/not come yet/);
});

it('calls a dose late when it was taken after it had been missed', async () => {
    const { agenda, save, statuses } = await taking('08:00');
    await save(confirm((await agenda())[0], at('10:01')));
    expect(await statuses()).toEqual(['08:00 late']);
});

it.each([
    [
        'moved and raised',
        ({ plan }) => revise(plan, { dosing: tablets('180 mg', ['09:00'], 2) }, now()).write,
    ],
    ['stopped', ({ plan }) => stopMedicine(plan, { reason: 'Bleeding' }, now())],
    ['deleted', ({ id }) => remove('medicines', id)],
])('keeps a dose as it was taken, and adds none, when its medicine is %s', async (_, change) => {
    const { agenda, save, medicine } = await taking('08:00');
    jest.setSystemTime(at('07:30'));
    await save(confirm((await agenda())[0], now()));
    await save(change(medicine));
    expect(await agenda()).toMatchObject([
        {
            title: 'Ticagrelor',
            status: 'done',
            dueAt: at('08:00').toISOString(),
            dose: { strength: '90 mg', amount: 1 },
        },
    ]);
});

it('does not call a dose missed when its medicine was stopped while it was due', async () => {
    const { save, medicine, statuses } = await taking('06:00', '08:00');
    await save(stopMedicine(medicine.plan, { reason: 'Bleeding' }, at('08:30')));
    jest.setSystemTime(at('12:00'));
    expect(await statuses()).toEqual(['06:00 missed', '08:00 withdrawn']);
});

it('keeps a spray used at 14:02 and 14:07 as two records, and never misses one', async () => {
    const dosing = {
        ...tablets('400 mcg', []),
        asNeeded: { amount: 1, dailyMax: 3, minGapMinutes: 5 },
    };
    const { writes, plan } = prescribe('Nitroglycerin', dosing);
    const { agenda, save, statuses } = await openPhone(...writes);
    for (const time of ['14:02', '14:07']) {
        await save(recordUse(randomUUID(), plan.medicine, dosing, at(time), MADRID));
    }
    jest.setSystemTime(at('12:00', 1));
    expect([await statuses(0), await statuses(1)]).toEqual([['14:02 done', '14:07 done'], []]);
    expect(adherence(await agenda(), now()).percent).toBeNull();

    const [first, second] = await agenda();
    await save(undo(first), confirmTakenAt(second, at('09:00', 1), now()));
    expect([await statuses(0), await statuses(1)]).toEqual([[], ['09:00 done']]);
});

it('counts adherence over doses that were due, without a pause or the dose of this hour', async () => {
    const { agenda, save, medicine } = await taking('08:00');
    await save(revise(medicine.plan, { pause: { from: day(3), resumeOn: day(8) } }, now()).write);
    const [taken, skipped] = await agenda(0, 2);
    await save(confirm(taken, at('08:00')), skip(skipped, 'ran-out'));
    jest.setSystemTime(at('08:30', 8));
    expect(adherence(await agenda(0, 9), now())).toEqual({ confirmed: 1, due: 3, percent: 33 });
});

it('gives one dose, at 15:00 or 21:00, on the day a phone from Madrid wakes in New York', async () => {
    const { agenda, save, medicine } = await taking('21:00');
    const newYork = 'America/New_York';
    const times = async (count) =>
        (await agenda(count)).map((one) => localTime(one.dueAt, newYork));
    jest.setSystemTime(at('14:00', 1));
    expect(await times(1)).toEqual(['15:00']);
    await save(...moveToZone([medicine.plan], newYork, now()).writes);
    expect([await times(0), await times(1)]).toEqual([['15:00'], ['21:00']]);
});

const AT_HOME = { zone: MADRID, isLocal: true };

it('records an extra dose, which lowers the supply and leaves adherence as it was', async () => {
    const { agenda, medicine, save, statuses, tabletsLeft } = await taking('08:00');
    jest.setSystemTime(at('15:00'));
    const extra = unplannedDose(
        randomUUID(),
        medicine.plan.medicine,
        tablets('90 mg', ['08:00']),
        now(),
        MADRID,
    );
    await save(confirm(withAmount(extra, 1), now()));

    expect(await statuses()).toEqual(['08:00 missed', '15:00 done']);
    expect(doseDetail((await agenda())[1], AT_HOME)).toBe('Extra dose · 1 tablet');
    expect(await tabletsLeft()).toBe(9);
    expect(adherence(await agenda(), now())).toEqual({ confirmed: 0, due: 1, percent: 0 });
});

it('records half where a whole was planned, and forgets it when corrected or undone', async () => {
    const { agenda, save, tabletsLeft } = await taking('08:00');
    jest.setSystemTime(at('08:05'));
    const dose = async () => (await agenda())[0];
    const take = async (amount) => save(confirm(withAmount(await dose(), amount), now()));

    await take(0.5);
    expect(doseDetail(await dose(), AT_HOME)).toBe('½ tablet instead of 1 tablet · taken at 08:05');
    expect(await tabletsLeft()).toBe(9.5);
    await take(1);
    expect(doseDetail(await dose(), AT_HOME)).toBe('1 tablet · taken at 08:05');
    await take(2);
    await save(undo(await dose()));
    expect([doseDetail(await dose(), AT_HOME), await tabletsLeft()]).toEqual(['1 tablet', 10]);
});

it.each([
    ['½', 0.5],
    ['0,5', 0.5],
    ['2 tablets', 2],
    ['0', undefined],
    ['', undefined],
    ['40 mg', undefined],
])('reads %j as the amount %p', (amount, wanted) => {
    const read = takenDoseForm(MADRID, now, 'tablet').safeParse({
        amount,
        date: day(),
        time: '05:00',
    });
    expect(read.data?.amount).toBe(wanted);
});

it.each([
    [{ amount: 1 }, [1]],
    [{ amount: 1, upTo: 2 }, [1, 2]],
    [{ amount: 0.5, upTo: 1 }, [0.5, 1]],
    [{ amount: 1, upTo: 3 }, [1, 2, 3]],
    [{ amount: 5, upTo: 20 }, [5, 20]],
])('offers %j as %j', (limits, choices) => {
    expect(amountChoices(limits)).toEqual(choices);
});

it('calls last night’s 23:00 dose yesterday’s at 00:20', async () => {
    const { agenda } = await taking('23:00');
    const groups = dayGroups(await agenda(0, 2), day(1), day(1), at('00:20', 1));
    expect(groups.map(([dose]) => dueWords(dose, day(1), AT_HOME))).toEqual([
        'Yesterday, 23:00',
        '23:00',
    ]);
});

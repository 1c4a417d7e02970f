import { at, MEDICINE_ID, MedicineDevice } from 'test/support/medicineDevice';

import { blankValues, medicineForm } from '../editor/medicineForm';
import { moveLaterDoses } from '../moveLaterDoses';
import { skippedByPause } from '../skippedRound';
import { countSupply, supplyOutlook } from '../supply';

const MONDAY = '2027-01-11';
const WARFARIN = {
    repeat: 'weekdayAmounts',
    weekdayAmounts: ['½', '1', '0,5', '.5', '1/2', '1', '0.5'],
};
const ALTERNATING = { repeat: 'alternating', alternatingAmounts: ['1', '2'] };

let phone: MedicineDevice;
beforeEach(() => {
    phone = new MedicineDevice().on(`${MONDAY} 06:00`);
});

const amounts = (first: string, last = first) =>
    phone.occurrences(first, last).map(({ dose }) => dose!.amount);
const dates = (first: string, last: string) =>
    phone.occurrences(first, last).map(({ date }) => date);

test('1 tablet on Tuesday and Saturday and ½ otherwise is one entry, and 9 last 14 days', async () => {
    await phone.enter(WARFARIN);
    phone.save(countSupply(MEDICINE_ID, 9, phone.now));

    expect(amounts(MONDAY, '2027-01-18')).toEqual([0.5, 1, 0.5, 0.5, 0.5, 1, 0.5, 0.5]);
    const counted = { supply: phone.list('supplies')[0], taken: 0, recentLog: [] };
    expect(supplyOutlook(phone.plan, counted, phone.now).runsOut).toEqual({
        date: '2027-01-25',
        inDays: 14,
        refillOn: '2027-01-18',
    });
});

test('a pause holds every day of such a week', async () => {
    await phone.enter(WARFARIN);
    await phone.pause({ from: '2027-01-12', resumeOn: '2027-01-17' });
    expect(dates(MONDAY, '2027-01-17')).toEqual([MONDAY, '2027-01-17']);
});

test('a day with 0 has no dose', async () => {
    await phone.enter({ ...WARFARIN, weekdayAmounts: ['1', '0', '2', '0', '0', '0', '0'] });
    expect(phone.doses(MONDAY, '2027-01-17')).toEqual(['08:00 1', '08:00 2']);
});

test('new amounts after a blood test reach the dose that is still due', async () => {
    await phone.enter({ ...WARFARIN, ...at('18:00') });
    await phone
        .on('2027-01-12 18:30')
        .enter({ weekdayAmounts: ['1', '½', '1', '½', '1', '½', '1'] });
    expect(amounts(MONDAY, '2027-01-13')).toEqual([0.5, 0.5, 1]);
});

test('1 tablet one day and 2 the next keep their turn through a moved time, a pause and a month’s end', async () => {
    await phone.enter(ALTERNATING);
    await phone.on('2027-01-12 12:00').enter(at('09:00'));
    await phone.pause({ from: '2027-01-14', resumeOn: '2027-01-17' });
    expect(amounts(MONDAY, '2027-01-18')).toEqual([1, 2, 1, 1, 2]);
    expect(amounts('2027-01-31', '2027-02-01')).toEqual([1, 2]);
});

test('a day 1 that lies ahead leaves no day before it without a dose', async () => {
    await phone.enter({
        ...ALTERNATING,
        alternatingAmounts: ['1', '2', '3'],
        firstDay: '2027-01-13',
    });
    expect(amounts(MONDAY, '2027-01-14')).toEqual([2, 3, 1, 2]);
});

test('every month from 31 January is 28 February, then 31 March', async () => {
    await phone.enter({ repeat: 'months', every: '1', startDate: '2027-01-31' });
    expect(dates(MONDAY, '2027-04-30')).toEqual([
        '2027-01-31',
        '2027-02-28',
        '2027-03-31',
        '2027-04-30',
    ]);
    expect(dates('2028-02-01', '2028-03-01')).toEqual(['2028-02-29']);
});

test('every 6 months counts from an injection given before it was entered', async () => {
    await phone.enter({ repeat: 'months', every: '6', firstDay: '2026-11-05' });
    expect(dates('2026-11-01', '2027-12-31')).toEqual(['2027-05-05', '2027-11-05']);
});

test.each([
    [{ repeat: 'weeks', every: '2' }, ['2027-01-28', '2027-02-11']],
    [{ repeat: 'months', every: '1' }, ['2027-02-14']],
    [{ repeat: 'weekdays', weekdays: [1], endDate: '2027-01-31' }, ['2027-01-21', '2027-01-28']],
])('after a dose three days late, the later ones of %j can move to %j', async (typed, later) => {
    await phone.enter(typed);
    phone.on('2027-01-14 07:00').save(moveLaterDoses(phone.plan, '2027-01-14', phone.now)!.write);
    expect(dates(MONDAY, '2027-02-20')).toEqual([MONDAY, ...later]);
});

test.each([
    { amount: '1-2' },
    { amount: '1 – 2 puffs' },
    { amount: '1 or 2' },
    { amount: '1', upTo: '2' },
])('%j when needed is a range', async (typed) => {
    await phone.enter({ whenNeeded: true, unit: 'puff', ...typed });
    expect(phone.regimen.dosing.asNeeded).toMatchObject({ amount: 1, upTo: 2 });
});

test.each([
    WARFARIN,
    ALTERNATING,
    { repeat: 'weeks', every: '2' },
    { repeat: 'months', every: '6' },
    { whenNeeded: true, amount: '1-2' },
])('%j is unchanged when opened later and saved', async (typed) => {
    await phone.enter(typed);
    expect(await phone.on('2027-01-20 12:00').enter()).toEqual([]);
});

test.each([
    [{ repeat: null }, 'repeat'],
    [{ ...WARFARIN, kind: 'otherTreatment' }, 'repeat'],
    [{ ...WARFARIN, weekdayAmounts: ['1', '1', '', '1', '1', '1', '1'] }, 'weekdayAmounts.2'],
    [{ ...WARFARIN, weekdayAmounts: Array(7).fill('0') }, 'weekdayAmounts.0'],
    [{ ...ALTERNATING, alternatingAmounts: ['1', '0'] }, 'alternatingAmounts.1'],
    [{ repeat: 'weeks', every: '53' }, 'every'],
    [{ repeat: 'months', every: '1.5' }, 'every'],
    [{ repeat: 'months', every: '' }, 'every'],
    [{ whenNeeded: true, amount: '2', upTo: '1' }, 'upTo'],
    [{ whenNeeded: true, amount: '1-1/2' }, 'upTo'],
])('%j is refused on %s', (typed, field) => {
    const values = {
        ...blankValues(MONDAY),
        name: 'Warfarin',
        amount: '1',
        ...at('18:00'),
        ...typed,
    };
    const { error } = medicineForm(MONDAY, false).safeParse(values);
    expect(error?.issues.map(({ path }) => path.join('.'))).toEqual([field]);
});

describe('an injection every six months', () => {
    beforeEach(() => phone.enter({ repeat: 'months', every: '6' }));

    test('restarted after its time of day, asks before it waits another six', async () => {
        phone.on('2027-02-01 12:00').stop();
        expect(await phone.on('2027-09-01 15:00').enter({}, { skipsRound: false })).toBeUndefined();
        expect(phone.asked.skipsRound).toEqual([{ date: '2027-09-01', next: '2028-03-01' }]);

        await phone.enter(at('16:00'));
        expect(dates('2027-09-01', '2028-03-01')).toEqual(['2027-09-01', '2028-03-01']);
    });

    test.each([
        ['2027-07-10', '2027-07-12', { date: '2027-07-11', next: '2028-01-11' }],
        ['2027-07-09', '2027-07-11', undefined],
        [MONDAY, '2027-01-13', undefined],
    ])('paused at noon on its day, from %s until %s, loses %j', (from, resumeOn, skipped) => {
        const { plan, now } = phone.on(`${MONDAY} 12:00`);
        expect(skippedByPause(plan, { from, resumeOn }, now)).toEqual(skipped);
    });
});

test.each([
    [{ repeat: 'weekdays', weekdays: [5], endDate: '2027-01-14' }, [['endDate']]],
    [{ repeat: 'weekdays', weekdays: [5], endDate: '2027-01-15' }, undefined],
    [{ repeat: 'weeks', every: '2', firstDay: '2027-03-01', endDate: '2027-02-01' }, [['endDate']]],
])('a course must have a dose in it: %j is refused at %j', (typed, paths) => {
    const values = { ...blankValues(MONDAY), name: 'Iron', amount: '1', ...at('08:00'), ...typed };
    const { error } = medicineForm(MONDAY, false).safeParse(values);
    expect(error?.issues.map(({ path }) => path)).toEqual(paths);
});

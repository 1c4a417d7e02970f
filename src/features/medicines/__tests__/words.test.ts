import { at, MedicineDevice } from 'test/support/medicineDevice';

import { changeWords, differencesBetween, differencesIn, reasonWords } from '../changeWords';
import { amountWords } from '../doseWords';
import { nextDoseWords, regimenSentence, stepsWords } from '../scheduleWords';

const TODAY = '2027-01-11';

test.each([
    [0.5, 'tablet', '½ tablet'],
    [1.5, 'tablet', '1½ tablets'],
    [0.3333, 'tablet', '⅓ tablet'],
    [0.5, 'ml', '0.5 ml'],
    [2, 'puff', '2 puffs'],
    [2, 'scoops', '2 scoops'],
    [null, '', ''],
])('%s of %s reads "%s"', (amount, unit, words) => {
    expect(amountWords({ amount, unit })).toBe(words);
});

test.each([
    [
        {
            amountsDiffer: true,
            times: [
                { time: '08:00', amount: '2' },
                { time: '20:00', amount: '.5' },
            ],
        },
        '2 tablets at 08:00, ½ tablet at 20:00, every day, from today.',
    ],
    [
        { repeat: 'interval', every: '2', startDate: '2027-01-12' },
        '1 tablet at 08:00, every 2 days, from tomorrow.',
    ],
    [
        { repeat: 'cycle', daysOn: '21', daysOff: '7', endDate: '2028-01-10' },
        '1 tablet at 08:00, 21 days on and 7 off, from today until 10 January 2028.',
    ],
    [
        { repeat: 'weekdayAmounts', weekdayAmounts: ['1', '½', '1', '½', '1', '½', '½'] },
        '1 tablet at 08:00 on Monday, Wednesday and Friday; ½ tablet at 08:00 on the other days, from today.',
    ],
    [
        { repeat: 'weekdayAmounts', weekdayAmounts: ['1', '0', '0', '2', '0', '0', '0'] },
        '1 tablet at 08:00 on Monday; 2 tablets at 08:00 on Thursday, from today.',
    ],
    [
        { repeat: 'alternating', alternatingAmounts: ['1', '2'] },
        '1 tablet at 08:00 one day, 2 tablets at 08:00 the next, in turn, from today.',
    ],
    [
        { repeat: 'alternating', alternatingAmounts: ['2', '2'] },
        '2 tablets at 08:00, every day, from today.',
    ],
    [
        { repeat: 'weeks', every: '2', unit: 'injection' },
        '1 injection at 08:00, every 2 weeks, from today.',
    ],
    [
        { repeat: 'months', every: '1', unit: 'injection' },
        '1 injection at 08:00, every month, from today.',
    ],
    [{ whenNeeded: true, upTo: '2', unit: 'puff' }, '1–2 puffs when needed, from today.'],
    [{ kind: 'otherTreatment', whenNeeded: true, startDate: '2026-12-01' }, 'When needed.'],
])('%j is read back as "%s"', async (typed, sentence) => {
    const phone = new MedicineDevice();
    await phone.enter(typed);
    expect(regimenSentence(phone.regimen, TODAY)).toBe(sentence);
});

test('a change lists only what differs, old beside new', async () => {
    const phone = new MedicineDevice();
    await phone.enter({ strength: '5 mg', instructions: 'With food' });
    await phone.enter({ ...at('09:00'), endDate: '2027-02-01' });

    const { change, before, regimen } = phone.plan.periods[1];
    expect(changeWords(change, 'you')).toBe('Changed by you');
    expect(differencesBetween(before!, regimen)).toEqual([
        {
            aspect: 'Schedule',
            before: '1 tablet of 5\u00a0mg at 08:00, every day',
            after: '1 tablet of 5\u00a0mg at 09:00, every day',
        },
        { aspect: 'End date', before: 'None', after: '1 February 2027' },
    ]);
});

test('a history entry gives dates, which read the same on any later day', async () => {
    const phone = new MedicineDevice();
    await phone.enter();
    await phone.pause({ from: TODAY, resumeOn: '2027-01-12' });
    expect(differencesIn(phone.plan.periods[1].change)).toEqual([
        {
            aspect: 'Pause',
            before: 'None',
            after: 'From 11 January 2027, starts again 12 January 2027',
        },
    ]);
});

test.each([
    [{ reasonCode: 'side-effects', reason: 'A cough' }, 'Side effects · A cough'],
    [{ reasonCode: 'other', reason: 'Fasting' }, 'Fasting'],
    [{ reason: 'Side effects · A cough' }, 'Side effects · A cough'],
] as const)('the reason %j reads "%s"', (why, words) => {
    expect(reasonWords(why).replaceAll('\u00a0', ' ')).toBe(words);
});

test.each([
    [{ repeat: 'weeks', every: '2' }, 'Next: 1 tablet on Monday 25 January'],
    [
        { repeat: 'alternating', alternatingAmounts: ['1', '2'] },
        'Next: 2 tablets on Thursday 14 January',
    ],
    [{}, ''],
])('three days into %j, the read-back adds "%s"', async (typed, words) => {
    const phone = new MedicineDevice();
    await phone.enter(typed);
    expect(nextDoseWords(phone.regimen, '2027-01-14')).toBe(words);
});

test('amounts in turn from a later day are told from the amount that that day has', async () => {
    const phone = new MedicineDevice();
    await phone.enter({ repeat: 'alternating', alternatingAmounts: ['1', '2'] });
    const changeFrom = '2027-01-14';
    await phone.enter({ alternatingAmounts: ['1', '3'], changeLater: true, changeFrom });

    const told = '3 tablets at 08:00 one day, 1 tablet at 08:00 the next, in turn';
    expect(phone.doses(changeFrom)).toEqual(['08:00 3']);
    expect(regimenSentence(phone.regimen, TODAY)).toContain(`then ${told}, from 14 January.`);
    expect(stepsWords(phone.regimen.steps, TODAY)).toBe(`From 14 January, ${told}`);
});

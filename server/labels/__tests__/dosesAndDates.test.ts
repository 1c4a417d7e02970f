import { checkMedicines } from 'domain/labels/checkMedicines';
import { medicineToCheck } from 'domain/labels/medicinesToCheck';

import { bundled } from '../bundled/bundled';

const NOW = new Date('2027-03-10T12:00:00Z');

function dosing({ amounts = [1], ...rest } = {}) {
    const slots = amounts.map((amount, id) => ({ id, time: ['08:00', '20:00'][id], amount }));
    const usual = { strength: '', form: 'tablet', unit: 'tablet', repeat: { kind: 'daily' } };
    return { ...usual, slots, asNeeded: null, ...rest };
}

function entry(name: string, doses = {}, dates = {}) {
    const always = { startDate: '2027-01-01', endDate: null, steps: [], zone: 'UTC' };
    return medicineToCheck({ id: name, name }, { ...always, dosing: dosing(doses), ...dates }, NOW);
}

const check = (...entries) => checkMedicines(entries, bundled).get(entries[0].id);
const level = (...entries) => check(...entries).clashes[0]?.level;

describe('a daily limit', () => {
    test.each([
        ['Aspirin', '100 mg', [1], 'Ticagrelor', 'expected'],
        ['Aspirin', '', [1], 'Ticagrelor', 'expected'],
        ['Aspirin', '325 mg', [1], 'Ticagrelor', 'avoid'],
        ['Aspirin', '75mg', [1, 1], 'Ticagrelor', 'avoid'],
        ['Aspirin', '0,5 g', [1], 'Ticagrelor', 'avoid'],
        ['Adiro 300', '', [1], 'Brilique', 'avoid'],
        ['Aspirin', '300 mg', [1], 'Clopidogrel', 'expected'],
        ['Simvastatin', '40 mg', [1], 'Ticagrelor', 'expected'],
        ['Simvastatin', '40 mg', [2], 'Ticagrelor', 'avoid'],
        ['Simvastatin', '', [1], 'Ticagrelor', 'caution'],
        ['Simvastatin', '10 mg', [1], 'Verapamil', 'caution'],
        ['Simvastatin', '20 mg', [1], 'Verapamil', 'avoid'],
        ['Simvastatin', '20', [1], 'Diltiazem', 'avoid'],
        ['Simvastatin', '40 mg', [0.5], 'Amlodipine', 'expected'],
        ['Simvastatin', '40 mg', [1], 'Exforge', 'avoid'],
        ['Simvastatin', '20 mg', [1], 'Amiodarone', 'caution'],
        ['Simvastatin', '40 mg', [1], 'Amiodarone', 'avoid'],
        ['Inegy', '10/40 mg', [1], 'Amlodipine', 'avoid'],
        ['Inegy', '10 mg/40 mg', [1], 'Amlodipine', 'avoid'],
        ['Inegy', '10/20 mg', [1], 'Amlodipine', 'expected'],
        ['Inegy', '40/10 mg', [1], 'Amlodipine', 'caution'],
        ['Inegy', '10 mg', [1], 'Amlodipine', 'caution'],
        ['Vytorin', '10-40 mg', [1], 'Amlodipine', 'avoid'],
        ['Simvastatin', '20-40 mg', [1], 'Amlodipine', 'caution'],
        ['Aspirin', '1,000 mg', [1], 'Ticagrelor', 'avoid'],
        ['Eplerenone', '25 mg', [1], 'Verapamil', 'caution'],
        ['Eplerenone', '50 mg', [1], 'Verapamil', 'avoid'],
        ['Ranolazine', '500 mg', [1, 1], 'Diltiazem', 'caution'],
        ['Ranolazine', '750 mg', [1, 1], 'Diltiazem', 'avoid'],
    ])('%s "%s" × %j with %s gives %s', (name, strength, amounts, other, expected) => {
        expect(level(entry(name, { strength, amounts }), entry(other))).toBe(expected);
        expect(level(entry(other), entry(name, { strength, amounts }))).toBe(expected);
    });

    test.each([
        [{ strength: '20 mg/5 ml', unit: 'ml', amounts: [5] }, 'expected'],
        [{ strength: '20 mg/5 ml', unit: 'ml', amounts: [10] }, 'avoid'],
        [{ unit: 'mg', amounts: [40] }, 'avoid'],
        [
            {
                strength: '20 mg',
                amounts: [null],
                repeat: { kind: 'weekdayAmounts', amounts: [1, 2, 1, 1, 1, 1, 1] },
            },
            'avoid',
        ],
        [{ strength: '10 mg', unit: 'handful' }, 'caution'],
        [{ strength: '10 mg or 40 mg' }, 'caution'],
        [{ strength: '10 mg', amounts: [], asNeeded: { amount: 1, dailyMax: null } }, 'caution'],
        [{ strength: '10 mg', amounts: [], asNeeded: { amount: 1, dailyMax: 3 } }, 'avoid'],
    ])('simvastatin as %j with amlodipine gives %s', (doses, expected) => {
        expect(level(entry('Simvastatin', doses), entry('Amlodipine'))).toBe(expected);
    });

    test('counts a step that is still to come, and not one that is past', () => {
        const stepping = (first: string, then: string, from: string) =>
            entry(
                'Simvastatin',
                { strength: first },
                { steps: [{ from, dosing: dosing({ strength: then }) }] },
            );
        expect(level(stepping('20 mg', '40 mg', '2027-04-01'), entry('Amlodipine'))).toBe('avoid');
        expect(level(stepping('40 mg', '20 mg', '2027-02-01'), entry('Amlodipine'))).toBe(
            'expected',
        );
    });

    test('is not called kept when a second entry holds the same ingredient', () => {
        const twice = ['Simvastatin', 'Zocor'].map((name) => entry(name, { strength: '20 mg' }));
        expect(level(entry('Amlodipine'), ...twice)).toBe('caution');
    });

    test('can be passed by a name alone, but never kept', () => {
        const named = (name: string) => ({ id: name, name });
        expect(level(named('Simvastatin 80 mg'), named('Ticagrelor'))).toBe('avoid');
        expect(level(named('Simvastatin 20 mg'), named('Ticagrelor'))).toBe('caution');
    });
});

describe('36 hours between an ACE inhibitor and sacubitril', () => {
    test.each([
        [{ stops: ['2027-03-10T11:00:00.000Z'] }, '2027-03-10', 'avoid'],
        [{ stops: ['2027-03-10T11:00:00.000Z'] }, '2027-03-11', 'avoid'],
        [{ stops: ['2027-03-10T11:00:00.000Z'] }, '2027-03-12', undefined],
        [{ stops: ['2027-03-09T00:01:00.000Z'] }, '2027-03-10', 'avoid'],
        [{ stops: ['2027-03-09T00:00:00.000Z'] }, '2027-03-10', undefined],
        [{ endDate: '2027-03-09' }, '2027-03-10', 'avoid'],
        [{ endDate: '2027-03-08' }, '2027-03-10', undefined],
        [{ endDate: '2027-03-20' }, '2027-03-21', 'avoid'],
        [{ endDate: '2027-03-20' }, '2027-03-22', undefined],
    ])('after %j, starting the other on %s gives %s', (ending, startDate, expected) => {
        for (const [old, next] of [
            ['Ramipril', 'Entresto'],
            ['Entresto', 'Lotrel'],
        ]) {
            expect(level(entry(next, {}, { startDate }), entry(old, {}, ending))).toBe(expected);
        }
    });

    test('a stopped medicine counts for no other rule, and gets no check', () => {
        const stopped = { stops: ['2027-03-10T11:00:00.000Z'] };
        const checks = checkMedicines(
            [entry('Losartan'), entry('Ramipril', {}, stopped), entry('Herbal drops', {}, stopped)],
            bundled,
        );
        expect([...checks.values()]).toMatchObject([{ clashes: [], notCheckedWith: [] }]);
    });
});

describe('a medicine by itself', () => {
    const weekdays = (...days: number[]) => ({ repeat: { kind: 'weekdays', days } });
    const every = (days: number) => ({
        repeat: { kind: 'interval', every: days, firstDay: '2027-01-01' },
    });

    test.each([
        ['Methotrexate', {}, true],
        ['Metotrexato', weekdays(1, 3, 5), true],
        ['MTX', weekdays(1), false],
        ['Methotrexate', every(7), false],
        [
            'Methotrexate',
            { repeat: { kind: 'cycle', on: 4, off: 24, firstDay: '2027-01-01' } },
            true,
        ],
        [
            'Methotrexate',
            { repeat: { kind: 'weekdayAmounts', amounts: [1, 1, 1, 1, 1, 0, 0] } },
            true,
        ],
        ['Ozempic', {}, true],
        ['Semaglutide', { form: 'injection' }, true],
        ['Rybelsus (Semaglutide)', { form: 'injection' }, false],
        ['Trulicity', weekdays(7), false],
        ['Victoza', { form: 'injection' }, false],
        ['Repatha', every(7), true],
        ['Repatha', every(14), false],
        ['Leqvio', every(30), true],
    ])('%s as %j is too often: %s', (name, doses, isTooOften) => {
        const kinds = check(entry(name, doses)).warnings.map(({ kind }) => kind);
        expect(kinds).toEqual(isTooOften ? ['tooOften'] : []);
    });

    test.each([
        ['Flecainide', ['avoid']],
        ['Diclofenac', ['avoid']],
        ['Arcoxia', ['avoid']],
        ['Amitriptilina', ['avoid']],
        ['Sumatriptan', ['avoid']],
        ['Ibuprofen', ['caution']],
        ['Voltaren Arthritis Pain', []],
        ['Paracetamol', []],
    ])('%s after a heart attack gives %j', (name, levels) => {
        expect(check(entry(name)).warnings).toMatchObject(
            levels.map((one) => ({ kind: 'heartAttack', level: one })),
        );
    });
});

describe('a second amount in the strength', () => {
    test('leaves a medicine of one ingredient partly checked', () => {
        expect(
            check(entry('Diovan', { strength: '160/12.5 mg' }), entry('Bisoprolol')),
        ).toMatchObject({
            understood: 'part',
            unknownWords: ['160/12.5 mg'],
            clashes: [],
        });
    });

    test('is never seen in a strength that a leaflet offers', () => {
        const doubted = bundled.labels.flatMap(({ title, strengths }) =>
            strengths.filter(
                (strength) => check(entry(title, { strength })).understood !== 'whole',
            ),
        );
        expect(doubted).toEqual([]);
    });
});

import { at, day, tablets } from 'test/support/agenda';

import { detectDeletion, detectMedicineChanges } from '../medicineChanges';
import { changed, entered, identify, listOf, TWICE_DAILY } from './enteredMedicine';

const LATER = at('12:00', 3);
const BOTH = ['08:00', '20:00'];
const HALVED = { dosing: tablets('90 mg', BOTH, 0.5) };
const STOPPED = { stops: [LATER.toISOString()] };
const WHEN_NEEDED = {
    ...TWICE_DAILY,
    slots: [],
    asNeeded: { amount: 1, dailyMax: null, minGapMinutes: null },
};

const brief = (detections) =>
    detections.map(({ severity, finding }) => `${severity} ${finding.how ?? finding.kind}`);
const afterChange = (...args) => brief(detectMedicineChanges(changed(...args), listOf([])));
const afterDeleting = (plan, time) =>
    brief(detectDeletion(plan, { at: time.toISOString() }, identify));

describe.each(['patient', 'nurse'])('a heart medicine that the %s entered', (author) => {
    test.each([
        ['stopped', STOPPED],
        ['paused', { pause: { from: day(10), resumeOn: day(12) } }],
        ['paused', { startDate: day(9) }],
        ['ended', { endDate: day(300) }],
        ['lessened', HALVED],
        ['lessened', { dosing: { ...tablets('90 mg', BOTH, null), unit: 'half a tablet' } }],
        ['lessened', { dosing: tablets('60mg', BOTH) }],
        ['lessened', { dosing: tablets('90 mg', ['08:00']) }],
        ['lessened', { dosing: WHEN_NEEDED }],
        [
            'lessened',
            { dosing: { ...TWICE_DAILY, repeat: { kind: 'weekdays', days: [1, 2, 3, 4, 5, 6] } } },
        ],
        ['lessened', { steps: [{ from: day(30), ...HALVED }] }],
    ])('is reported as %s (%#), and urgently for a clot medicine', (how, changes) => {
        expect(afterChange(entered('Ticagrelor', author), changes, LATER)).toEqual([
            `urgent ${how}`,
        ]);
        expect(afterChange(entered('Bisoprolol', author), changes, LATER)).toEqual([
            `warning ${how}`,
        ]);
    });

    test('is reported when it is deleted, with the schedule that it had', () => {
        const deletion = { at: LATER.toISOString(), reasonCode: 'ran-out' };
        expect(detectDeletion(entered('Brilinta', author), deletion, identify)).toMatchObject([
            {
                severity: 'urgent',
                finding: { reasonCode: 'ran-out', before: { dosing: TWICE_DAILY } },
            },
        ]);
    });

    test('is reported when it is renamed as another', () => {
        const renamed = { before: 'Ticagrelor', after: 'Vitamin D' };
        expect(afterChange(entered('Ticagrelor', author), {}, LATER, { renamed })).toEqual([
            'urgent replaced',
        ]);
    });

    test('raises nothing when the care team cuts it back', () => {
        expect(afterChange(entered('Ticagrelor', author), HALVED, LATER, { by: 'nurse' })).toEqual(
            [],
        );
    });
});

test.each(
    [
        ['other times', { dosing: tablets('90 mg', ['09:00', '21:00']) }],
        ['two of half the strength', { dosing: tablets('45 mg', BOTH, 2) }],
        ['the strength in other units', { dosing: tablets('0,09 g', BOTH) }],
        ['the amount by weight', { dosing: { ...tablets('90 mg', BOTH, 90), unit: 'mg' } }],
        ['a later end', { endDate: day(400) }],
        ['its brand name', {}, { renamed: { before: 'Ticagrelor', after: 'Brilinta' } }],
    ].map(([what, changes, options = {}]) => [what, changes, options]),
)('giving one’s own ticagrelor %s is no cut', (_, changes, options) => {
    expect(
        afterChange(
            entered('Ticagrelor', 'patient', { endDate: day(365) }),
            changes,
            LATER,
            options,
        ),
    ).toEqual([]);
});

test('one’s own entry can be corrected or deleted until its first dose falls due', () => {
    const own = entered('Ticagrelor', 'patient');
    const results = (plan, time) => [
        ...afterChange(plan, HALVED, time),
        ...afterDeleting(plan, time),
    ];
    expect(results(own, at('07:59:59'))).toEqual([]);
    expect(results(own, at('08:00'))).toEqual(['urgent lessened', 'urgent deleted']);
    expect(results(entered('Ticagrelor', 'nurse'), at('07:00'))).toHaveLength(2);
});

test('one’s own spray, which has no first dose, can be deleted unreported for an hour', () => {
    const spray = entered('Nitroglycerin', 'patient', { dosing: WHEN_NEEDED });
    expect(afterDeleting(spray, at('01:00'))).toEqual([]);
    expect(afterDeleting(spray, at('01:01'))).toEqual(['warning deleted']);
});

test('deleting a heart medicine does not hide that it was stopped', () => {
    const stopped = changed(entered('Bisoprolol', 'patient'), STOPPED, LATER);
    expect(afterDeleting(stopped, at('12:01', 3))).toEqual(['warning medicine-deleted']);
});

test('a change to any other medicine is reported only if the care team entered it', () => {
    const [own, prescribed] = [entered('Vitamin D', 'patient'), entered('Vitamin D', 'nurse')];
    expect([...afterChange(own, HALVED, LATER), ...afterDeleting(own, LATER)]).toEqual([]);
    expect(afterChange(prescribed, HALVED, LATER)).toEqual(['warning medicine-changed']);
    expect(afterDeleting(prescribed, LATER)).toEqual(['warning medicine-deleted']);
});

test('a strength that is only in the name counts', () => {
    const plan = entered('Brilique 90', 'patient', { dosing: tablets('', BOTH) });
    const renaming = (after) =>
        afterChange(plan, {}, LATER, { renamed: { before: 'Brilique 90', after } });
    expect(renaming('Brilique 60')).toEqual(['urgent lessened']);
    expect([...renaming('Ticagrelor 90 mg'), ...renaming('Brilique')]).toEqual([]);
});

test('moving a running course to after its end is a cut', () => {
    const plan = entered('Adiro 100', 'patient', { endDate: day(30) });
    expect(afterChange(plan, { startDate: day(31), endDate: null }, LATER)).toEqual([
        'urgent paused',
    ]);
});

test('raising one’s own entry is reported once the care team has set its dose', () => {
    const lowered = changed(entered('Sintrom', 'patient'), HALVED, at('12:00', 1), { by: 'nurse' });
    expect(afterChange(lowered, { dosing: TWICE_DAILY }, LATER)).toEqual([
        'warning medicine-changed',
    ]);
});

describe.each([
    ['stop', { stops: [at('12:00', 1).toISOString()] }, { stops: [] }],
    ['pause', { pause: { from: day(1), resumeOn: null } }, { pause: null }],
    ['pause', { pause: { from: day(10), resumeOn: day(15) } }, { pause: null }],
])('lifting a %s (%#)', (lifted, order, lift) => {
    function resumptions(name, by) {
        const why = { by, reasonCode: 'procedure' };
        const held = changed(entered(name, 'patient'), order, at('12:00', 1), why);
        return detectMedicineChanges(changed(held, lift, LATER), listOf([]), LATER.toISOString());
    }

    test('of the care team’s is reported with their reason, and urgently for a clot medicine', () => {
        const finding = { kind: 'medicine-resumed', lifted, reasonCode: 'procedure' };
        expect(resumptions('Eliquis', 'nurse')).toMatchObject([{ severity: 'urgent', finding }]);
        expect(resumptions('Metformin', 'nurse')).toMatchObject([{ severity: 'warning', finding }]);
    });

    test('of one’s own is not', () => expect(resumptions('Eliquis', 'patient')).toEqual([]));
});

test('shortening the care team’s pause resumes the medicine, and lengthening it is a cut', () => {
    const until = (count) => ({ pause: { from: day(1), resumeOn: day(count) } });
    const held = changed(entered('Eliquis', 'nurse'), until(10), at('12:00', 1), { by: 'nurse' });
    expect(afterChange(held, until(9), LATER)).toEqual(['urgent medicine-resumed']);
    expect(afterChange(held, until(11), LATER)).toEqual(['urgent paused']);
    expect(afterChange(held, { instructions: 'With food' }, at('12:00', 12))).toEqual([
        'warning medicine-changed',
    ]);
});

test('only the first ten changes to a new entry pass as corrections', () => {
    const lessenedAgain = (plan, count) =>
        changed(plan, { dosing: tablets(`${89 - count} mg`, BOTH) }, at(`01:${10 + count}`));
    const afterChanges = (length) =>
        [...Array(length).keys()].reduce(lessenedAgain, entered('Ticagrelor', 'patient'));
    expect(brief(detectMedicineChanges(afterChanges(10), listOf([])))).toEqual([]);
    expect(brief(detectMedicineChanges(afterChanges(11), listOf([])))).toEqual(['urgent lessened']);
});

describe('a change that brings a serious warning', () => {
    const nightly = (strength: string) => ({ dosing: tablets(strength, ['20:00']) });
    const besideAmlodipine = (from: string, to: string, options = {}) => {
        const plan = changed(
            entered('Simvastatin', 'patient', nightly(from)),
            nightly(to),
            LATER,
            options,
        );
        return detectMedicineChanges(plan, listOf([plan, entered('Amlodipine', 'nurse')]));
    };

    test('is urgent, and names the other medicine', () => {
        expect(besideAmlodipine('20 mg', '40 mg')).toMatchObject([
            { severity: 'urgent', finding: { avoidWith: ['Amlodipine'] } },
        ]);
    });

    test('is not raised within the limit, for a warning that stood already, or for the care team’s change', () => {
        expect(besideAmlodipine('10 mg', '20 mg')).toEqual([]);
        expect(besideAmlodipine('40 mg', '40mg')).toEqual([]);
        expect(besideAmlodipine('20 mg', '40 mg', { by: 'nurse' })).toEqual([]);
    });

    test('is urgent when a weekly medicine becomes daily', () => {
        const { dosing } = nightly('10 mg');
        const weekly = { ...dosing, repeat: { kind: 'weekdays', days: [1] } };
        const plan = changed(
            entered('Methotrexate', 'patient', { dosing: weekly }),
            { dosing },
            LATER,
        );
        expect(detectMedicineChanges(plan, listOf([plan]))).toMatchObject([
            { severity: 'urgent', finding: { warnings: ['tooOften'] } },
        ]);
    });
});

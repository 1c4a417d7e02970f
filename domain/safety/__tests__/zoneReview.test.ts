import { latestIntakeChange } from '../zoneReview';

const dosing = (strength, time = '08:00') => ({
    strength,
    form: 'tablet',
    unit: 'tablet',
    slots: [{ id: 0, time, amount: 1 }],
    repeat: { kind: 'daily' },
    asNeeded: null,
});
const before = {
    dosing: dosing('2.5 mg'),
    steps: [],
    startDate: '2027-01-01',
    endDate: null,
    zone: 'Europe/Madrid',
    pause: null,
    stops: [],
};
const savedOn = (day, fields) => ({
    change: { from: `2027-03-${day}T09:00:00.000Z`, renamed: null },
    before,
    regimen: { ...before, ...fields },
});
const moveBy = (day, ...saved) =>
    latestIntakeChange(saved, new Date(`2027-03-${day}T12:00:00Z`))?.move;

const STEP_UP = { steps: [{ from: '2027-03-10', dosing: dosing('5 mg') }] };

test.each([
    ['a new strength', { dosing: dosing('5 mg') }, ['changed', 'changed', 'changed']],
    ['a planned step', STEP_UP, [undefined, 'changed', 'changed']],
    [
        'a planned pause',
        { pause: { from: '2027-03-10', resumeOn: '2027-03-15' } },
        [undefined, 'stopped', 'started'],
    ],
    ['a last day', { endDate: '2027-03-10' }, [undefined, undefined, 'stopped']],
    [
        'another time and instructions',
        { dosing: dosing('2.5 mg', '09:00'), instructions: 'With food' },
        [undefined, undefined, undefined],
    ],
])('%s counts from the day on which the intake changes', (_, fields, moves) => {
    expect(['09', '10', '15'].map((day) => moveBy(day, savedOn('01', fields)))).toEqual(moves);
});

test('a step that was called off never counts, and one that came about outlasts a later edit', () => {
    expect(moveBy('15', savedOn('01', STEP_UP), savedOn('09', {}))).toBeUndefined();
    expect(moveBy('15', savedOn('01', STEP_UP), savedOn('10', {}))).toBe('changed');
});

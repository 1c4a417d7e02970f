import fc from 'fast-check';

import { decodeError } from 'domain/input/fieldError';

import { formOf, readingFormSchema } from '../readingForm';
import { MEASUREMENT_KINDS } from '../readings';
import { measurementRecords } from '../records';

const zone = 'Europe/Madrid';
const takenAt = '2027-01-07T08:00:42.000Z';
const now = () => new Date('2027-01-07T08:03:00Z');

function enter(kind, values, when = {}) {
    const empty = formOf({ kind, takenAt }, zone);
    const form = { ...empty, ...when, values: { ...empty.values, ...values } };
    const { data, error } = readingFormSchema({ kind, zone, takenAt, now }).safeParse(form);
    return (
        data ??
        Object.fromEntries(
            error.issues.map(({ path, message }) => [path.at(-1), decodeError(message).message]),
        )
    );
}

test.each(['82,5', ' 82.5 ', '82.50', '82,5 kg', '82.5KG', '82½'])('"%s" is 82.5 kg', (kg) => {
    expect(enter('weight', { kg })).toEqual({ kind: 'weight', values: { kg: 82.5 }, takenAt });
});

test('a weight in pounds is not taken for kilograms', () => {
    expect(enter('weight', { kg: '180 lb' })).toEqual({ kg: expect.stringContaining('number') });
});

test('an empty field is never zero', () => {
    expect(enter('smoking', { cigarettes: ' ' })).toEqual({
        cigarettes: 'Enter how many, or 0 for none',
    });
    expect(enter('smoking', { cigarettes: '0' }).values).toEqual({ cigarettes: 0 });
    expect(enter('bp', { systolic: '120', diastolic: '80' }).values.pulse).toBeNull();
});

test('a pressure typed whole into the first field fills both', () => {
    expect(enter('bp', { systolic: '124 / 78' }).values).toMatchObject({
        systolic: 124,
        diastolic: 78,
    });
    expect(enter('bp', { systolic: '124/78', diastolic: '90' })).toEqual({
        systolic: expect.any(String),
    });
});

test('one save shows every mistake, each on its field', () => {
    expect(enter('bp', { systolic: '260', pulse: '72,5' })).toEqual({
        systolic: expect.stringContaining('get help'),
        diastolic: 'Enter the bottom number',
        pulse: 'Enter a whole number',
    });
    expect(enter('bp', { systolic: '80', diastolic: '90' })).toEqual({
        systolic: 'Systolic must be higher than diastolic',
    });
});

test('a usual lab test needs its unit, and another may have none', () => {
    expect(enter('lab', { test: 'glucose', value: '5,4' })).toEqual({ unit: expect.any(String) });
    expect(enter('lab', { test: ' INR ', value: '2,4' }).values).toEqual({
        test: 'INR',
        value: 2.4,
        unit: '',
    });
});

test('a lab result that could be thousands or decimals is queried', () => {
    expect(enter('lab', { test: 'NT-proBNP', value: '1,250' }).value).toMatch(/1250 or 1.25/);
});

test("an earlier time is read in the patient's zone, and a later one is refused", () => {
    const at = (when) => enter('hr', { bpm: '60' }, when);
    expect(at({ date: '2026-07-01' }).takenAt).toBe('2026-07-01T07:00:00.000Z');
    expect(at({ time: '09:03' }).takenAt).toBe('2027-01-07T08:03:00.000Z');
    expect(at({ time: '09:04' })).toEqual({ time: 'This is in the future' });
    expect(at({ date: '2027-01-08' })).toEqual({ date: 'This is in the future' });
    expect(at({ date: '' })).toEqual({ date: expect.stringContaining('Enter a date') });
});

test('opening a reading and saving it untouched changes nothing', () => {
    const result = fc
        .tuple(fc.nat(9_999_999), fc.nat(4))
        .map(([digits, places]) => digits / 10 ** places);
    // The first is in the second pass of an hour that the clocks repeat.
    const instant = fc.constantFrom('2026-10-25T01:30:07.000Z', takenAt);
    fc.assert(
        fc.property(result, instant, (value, at) => {
            const existing = {
                kind: 'lab',
                values: { test: 'TSH', value, unit: 'mU/L' },
                takenAt: at,
            };
            expect(
                readingFormSchema({ ...existing, zone, now }).parse(formOf(existing, zone)),
            ).toEqual(existing);
        }),
        { seed: 6 },
    );
});

test('whatever is typed, the form accepts only what the server would', () => {
    const typed = fc.oneof(
        fc.string(),
        fc.nat(260).map(String),
        fc.nat(6).map(String),
        fc.double().map(String),
    );
    fc.assert(
        fc.property(
            fc.constantFrom(...MEASUREMENT_KINDS),
            fc.tuple(typed, typed, typed),
            (kind, texts) => {
                const names = Object.keys(formOf({ kind, takenAt }, zone).values);
                const outcome = enter(
                    kind,
                    Object.fromEntries(names.map((name, index) => [name, texts[index]])),
                );
                expect(measurementRecords.measurements.fields.safeParse(outcome).success).toBe(
                    'kind' in outcome,
                );
            },
        ),
        { seed: 6, numRuns: 1000 },
    );
});

test.each(['124/78 mmHg', '124 over 78', '124-78', ' 124\\78MMHG '])(
    '"%s" is both numbers',
    (systolic) => {
        expect(enter('bp', { systolic }).values).toMatchObject({ systolic: 124, diastolic: 78 });
    },
);

test('a pressure out of range is kept only once the patient says that it is real', () => {
    const { fields } = measurementRecords.measurements;
    const real = enter('bp', { systolic: '65', diastolic: '38' }, { isReal: true });
    expect(fields.parse(real)).toMatchObject({ values: { systolic: 65 }, outOfRange: true });
    expect(fields.safeParse({ ...real, outOfRange: undefined }).success).toBe(false);
    expect(enter('hr', { bpm: '1200' }, { isReal: true })).toEqual({
        bpm: expect.stringContaining('30 to 220'),
    });
    expect(enter('hr', { bpm: '60' }, { isReal: true }).outOfRange).toBeUndefined();
    expect(enter('weight', { kg: '300' }, { isReal: true })).toEqual({ kg: expect.any(String) });
});

test('a new reading whose time was left alone is taken at the moment of saving', () => {
    const nextDay = new Date('2027-01-08T09:00:00Z');
    const context = { kind: 'hr', zone, takenAt, isNew: true, birthYear: 1955, now: () => nextDay };
    const form = { ...formOf(context, zone), values: { bpm: '60' } };
    const schema = readingFormSchema(context);
    expect(schema.parse(form).takenAt).toBe(nextDay.toISOString());
    expect(schema.safeParse({ ...form, date: '1954-12-31' }).error.issues).toMatchObject([
        { path: ['date'] },
    ]);
});

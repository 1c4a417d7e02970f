import { isFresh, readingConcern } from '../readings';

function verdict(reading) {
    const concern = readingConcern(reading);
    return concern && [concern.severity, ...concern.flags].join(' ');
}

test.each([
    [179, 109, null, null],
    [180, 80, null, 'urgent highPressure'],
    [150, 110, null, 'urgent highPressure'],
    [90, 60, null, null],
    [89, 60, null, 'warning lowPressure'],
    [80, 50, null, 'warning lowPressure'],
    [79, 50, null, 'urgent lowPressure'],
    [100, 40, null, null],
    [100, 39, null, 'urgent lowPressure'],
    [120, 80, 120, null],
    [120, 80, 121, 'urgent fastPulse'],
    [120, 80, 45, null],
    [120, 80, 44, 'warning slowPulse'],
    [89, 60, 100, 'warning lowPressure'],
    [89, 60, 101, 'urgent lowPressure fastPulse'],
    [90, 60, 101, null],
    [78, 48, 128, 'urgent lowPressure fastPulse'],
    [85, 60, 130, 'urgent lowPressure fastPulse'],
    [85, 60, 40, 'urgent lowPressure slowPulse'],
    [190, 85, 40, 'urgent highPressure slowPulse'],
])('a pressure of %d/%d with a pulse of %s is %s', (systolic, diastolic, pulse, expected) => {
    expect(verdict({ kind: 'bp', values: { systolic, diastolic, pulse } })).toBe(expected);
});

test.each([
    [40, 'urgent slowPulse'],
    [41, 'warning slowPulse'],
    [44, 'warning slowPulse'],
    [45, null],
    [120, null],
    [121, 'urgent fastPulse'],
])('a resting rate of %d is %s', (bpm, expected) => {
    expect(verdict({ kind: 'hr', values: { bpm }, source: 'manual' })).toBe(expected);
});

test('a rate from a training monitor is never urgent', () => {
    expect(verdict({ kind: 'hr', values: { bpm: 150 }, source: 'monitor' })).toBeNull();
});

test.each([
    ['Potassium', 2.9, 'mmol/L', 'urgent lowPotassium'],
    ['Potassium', 3, 'mmol/L', null],
    ['Potassium', 5.4, 'mmol/L', null],
    ['Potassium', 5.5, 'mEq/L', 'warning highPotassium'],
    ['Potassium', 5.9, 'mmol/L', 'warning highPotassium'],
    ['Potassium', 6, 'mmol/L', 'urgent highPotassium'],
    [' k+', 6.8, '', 'urgent highPotassium'],
    ['INR', 4, '', null],
    ['INR', 4.1, '', 'warning highInr'],
    ['INR', 4.9, '', 'warning highInr'],
    ['inr', 5, 'ratio', 'urgent highInr'],
    ['Glucose', 2.8, 'mmol/L', 'urgent lowGlucose'],
    ['Glucose', 2.9, 'mmol/L', 'warning lowGlucose'],
    ['Glucose', 3.9, 'mmol/L', null],
    ['Glucose', 22.2, 'mmol/L', null],
    ['Glucose', 22.3, 'mmol/l', 'urgent highGlucose'],
    ['Blood sugar', 50, 'mg/dl', 'urgent lowGlucose'],
    ['Glucose', 69, 'mg/dL', 'warning lowGlucose'],
    ['Glucose', 70, 'mg/dL', null],
    ['Glucose', 400, 'mg/dL', null],
    ['Glucose', 401, 'mg/dL', 'urgent highGlucose'],
    ['Glucose', 1.1, 'g/L', null],
    ['eGFR', 14, 'mL/min/1.73 m²', 'urgent lowEgfr'],
    ['eGFR', 15, 'ml/min', 'warning lowEgfr'],
    ['eGFR', 30, 'mL/min/1.73 m²', null],
    ['Potassium (K+)', 6.8, 'mmol/L', 'urgent highPotassium'],
    ['potassium level', 6.8, '', 'urgent highPotassium'],
    ['S-Kalium', 6.8, 'mmol/l', 'urgent highPotassium'],
    ['I.N.R. (warfarin)', 9, '', 'urgent highInr'],
    ['PT-INR', 9, '', 'urgent highInr'],
    ['eGFR (CKD-EPI)', 12, 'ml/min', 'urgent lowEgfr'],
    ['Glucose, fasting', 40, 'mg%', 'urgent lowGlucose'],
    ['Glucose', 2.1, 'mmol', 'urgent lowGlucose'],
    ['Glucose', 2.1, '', 'urgent lowGlucose'],
    ['Glucose', 6, '', null],
    ['Glucose', 34, '', 'urgent highGlucose'],
    ['Glucose', 35, '', 'urgent lowGlucose'],
    ['Glucose', 110, '', null],
    ['Potassium (urine)', 45, 'mmol/L', null],
    ['Vitamin K', 1, 'nmol/L', null],
    ['TSH', 9, 'mU/L', null],
])('%s of %d %s is %s', (name, value, unit, expected) => {
    expect(verdict({ kind: 'lab', values: { test: name, value, unit } })).toBe(expected);
});

test('a notice lasts for 24 hours', () => {
    const takenAt = '2027-01-07T08:00:00.000Z';
    expect(isFresh(takenAt, new Date('2027-01-08T07:59:59Z'))).toBe(true);
    expect(isFresh(takenAt, new Date('2027-01-08T08:00:00Z'))).toBe(false);
});

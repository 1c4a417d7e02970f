import { likelySlips } from '../labs';

const slips = (name, value, unit) =>
    likelySlips({ test: name, value, unit })?.map((one) => `${one.value} ${one.unit}`.trim());

test.each([
    ['Potassium', 45, 'mmol/L', ['4.5 mmol/L']],
    ['HbA1c', 650, '%', ['6.5 %']],
    ['HbA1c', 65, '%', ['65 mmol/mol', '6.5 %']],
    ['Glucose', 110, 'mmol/L', ['110 mg/dL', '11 mmol/L']],
    ['glucose', 5.4, 'MG/DL', ['5.4 mmol/L']],
    ['Creatinine', 88, 'mg/dL', ['88 µmol/L', '8.8 mg/dL']],
    ['INR', 25, '', ['2.5']],
    ['Potassium', 0.4, 'mmol/L', []],
])('%s of %d %s is queried, with %j', (name, value, unit, expected) => {
    expect(slips(name, value, unit)).toEqual(expected);
});

test.each([
    ['Potassium', 6.8, 'mmol/L'],
    ['INR', 9, ''],
    ['Glucose', 2.5, 'mmol/L'],
    ['Glucose', 1.1, 'g/L'],
    ['TSH', 4000, 'mU/L'],
])('%s of %d %s is saved without a question', (name, value, unit) => {
    expect(slips(name, value, unit)).toBeUndefined();
});

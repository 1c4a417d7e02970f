import type { Reading } from './readings';

const LIPID_UNITS = ['mg/dL', 'mmol/L'];

/** The usual follow-up tests, with the units that laboratories report them in. */
export const LAB_TESTS: readonly { name: string; units: string[] }[] = [
    { name: 'LDL cholesterol', units: LIPID_UNITS },
    { name: 'HDL cholesterol', units: LIPID_UNITS },
    { name: 'Total cholesterol', units: LIPID_UNITS },
    { name: 'Triglycerides', units: LIPID_UNITS },
    { name: 'HbA1c', units: ['%', 'mmol/mol'] },
    { name: 'Glucose', units: ['mg/dL', 'mmol/L'] },
    { name: 'Creatinine', units: ['mg/dL', 'µmol/L'] },
    { name: 'eGFR', units: ['mL/min/1.73 m²'] },
    { name: 'Potassium', units: ['mmol/L', 'mEq/L'] },
];

/** Evens out case, spaces, raised digits and `u` typed for `µ`. */
function spelling(typed: string): string {
    return typed.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(/μ/g, 'u');
}

/** The same for two results only when they are of one test in one unit, and so can be compared. */
export function labSeriesOf({ test, unit }: Omit<Reading<'lab'>['values'], 'value'>): string {
    return `${spelling(test)} ${spelling(unit)}`;
}

/** None for a test that is not one of the usual ones. */
export function usualUnits(test: string): string[] {
    return LAB_TESTS.find(({ name }) => spelling(name) === spelling(test))?.units ?? [];
}

import type { Reading } from './readings';

export type LabResult = Reading<'lab'>['values'];

interface LabTest {
    name: string;
    /** What else a report, or a patient, calls it. */
    otherNames?: readonly string[];
    /** For each unit that laboratories use, the values that need no second look. */
    likely: Record<string, readonly [number, number]>;
}

/** The usual follow-up tests. A ratio has the empty unit. */
export const LAB_TESTS = [
    { name: 'LDL cholesterol', likely: { 'mg/dL': [10, 600], 'mmol/L': [0.1, 12] } },
    { name: 'HDL cholesterol', likely: { 'mg/dL': [8, 160], 'mmol/L': [0.2, 4.2] } },
    { name: 'Total cholesterol', likely: { 'mg/dL': [40, 700], 'mmol/L': [1, 18] } },
    { name: 'Triglycerides', likely: { 'mg/dL': [20, 3000], 'mmol/L': [0.2, 30] } },
    { name: 'HbA1c', otherNames: ['A1c'], likely: { '%': [3, 18], 'mmol/mol': [15, 180] } },
    {
        name: 'Glucose',
        otherNames: ['Sugar', 'Glucosa', 'Glukose', 'Blutzucker'],
        likely: { 'mg/dL': [25, 900], 'mmol/L': [1.2, 45] },
    },
    { name: 'Creatinine', likely: { 'mg/dL': [0.2, 15], 'µmol/L': [20, 1400] } },
    { name: 'eGFR', otherNames: ['GFR'], likely: { 'mL/min/1.73 m²': [3, 160] } },
    {
        name: 'Potassium',
        otherNames: ['K', 'Potasio', 'Kalium'],
        likely: { 'mmol/L': [1.5, 9], 'mEq/L': [1.5, 9] },
    },
    { name: 'INR', otherNames: ['PT/INR'], likely: { '': [0.6, 10] } },
] as const satisfies readonly LabTest[];

type UsualTest = LabTest & { name: (typeof LAB_TESTS)[number]['name'] };

/** Evens out case, spaces, raised digits and `u` typed for `µ`. */
function spelling(typed: string): string {
    return typed.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(/μ/g, 'u');
}

/** Words that reports and patients put beside a test's name, and that do not make it another test. */
const QUALIFIERS = new Set(
    `serum plasma blood s p level levels test result fasting random capillary finger prick
    fingerprick warfarin estimated ckd epi mdrd`.split(/\s+/),
);

function tellingWords(name: string): string[] {
    const words = name
        .replaceAll('.', '')
        .split(/[\s()[\],:/+-]+/)
        .map(spelling);
    return words.filter((word) => word && !QUALIFIERS.has(word));
}

const TESTS_BY_SPELLING = new Map(
    LAB_TESTS.flatMap((test: UsualTest) =>
        [test.name, ...(test.otherNames ?? [])].map(
            (name) => [tellingWords(name).join(''), test] as const,
        ),
    ),
);

/** "Potassium (K)" and "S-Potassium" are potassium. "Urine potassium" and "Vitamin K" are not. */
export function findLabTest(typed: string): UsualTest | undefined {
    const words = tellingWords(typed);
    const [named, ...others] = new Set(words.map((word) => TESTS_BY_SPELLING.get(word)));
    return TESTS_BY_SPELLING.get(words.join('')) ?? (others.length ? undefined : named);
}

/** The same for two results only when they are of one test in one unit, and so can be compared. */
export function labSeriesOf({ test, unit }: Omit<LabResult, 'value'>): string {
    return `${spelling(findLabTest(test)?.name ?? test)} ${spelling(unit)}`;
}

/** None for a ratio, or for a test that is not one of the usual ones. */
export function usualUnits(test: string): string[] {
    return Object.keys(findLabTest(test)?.likely ?? {}).filter(Boolean);
}

/** A result's unit as `LAB_TESTS` spells it. A test with only one unit needs no telling. */
export function usualUnitOf({ test, unit }: LabResult): string | undefined {
    const units = Object.keys(findLabTest(test)?.likely ?? {});
    // People leave off the volume, as in "mmol" and "mg%".
    const typed = spelling(unit).replace(/^mg%$/, 'mg');
    const isMeant = (one: string): boolean => `${spelling(one)}/`.startsWith(`${typed}/`);
    return units.length === 1 ? units[0] : units.find(isMeant);
}

/**
 * For an unlikely value of a usual test, what may have been meant: the same figure in another unit,
 * or with a missing decimal point. Otherwise `null`.
 */
export function likelySlips(result: LabResult): LabResult[] | null {
    const { likely = {} } = findLabTest(result.test) ?? {};
    const isLikely = (meant: LabResult): boolean => {
        const [low, high] = likely[usualUnitOf(meant) ?? meant.unit] ?? [0, Infinity];
        return meant.value >= low && meant.value <= high;
    };
    if (usualUnitOf(result) === undefined || isLikely(result)) return null;

    const inOtherUnits = Object.keys(likely).map((unit) => ({ ...result, unit }));
    const withPoint = [1, 2].map((places) => ({
        ...result,
        value: Number(`${result.value}e-${places}`),
    }));
    return [inOtherUnits, withPoint].flatMap((slips) => slips.find(isLikely) ?? []);
}

import { unitsOf } from 'domain/medicines/forms';
import type { Dosing, Regimen } from 'domain/medicines/regimen';
import type { FieldsOf } from 'domain/records/registry';
import { addDays } from 'domain/time/calendar';

import type { SamplePatient } from './samplePatient';

interface Prescription extends FieldsOf<'medicines'> {
    /** Days after coming home. */
    day?: number;
    byPatient?: boolean;
    regimen: Partial<Regimen>;
    recommendation?: string;
    supply?: number;
    expiresOn?: string;
}

function daily(strength: string, form: string, amount: number | null, ...times: string[]): Dosing {
    const slots = times.map((time, id) => ({ id, time, amount }));
    const unit = form && unitsOf(form)[0];
    return { strength, form, unit, slots, repeat: { kind: 'daily' }, asNeeded: null };
}

/** The date of a day, counted from coming home. */
type DateOf = (day: number) => string;

/** Six medicines from the hospital, and three things that the patient adds later. */
function usualList(dateOf: DateOf): Prescription[] {
    const ramipril = (strength: string): Dosing => daily(strength, 'capsule', 1, '20:00');
    return [
        {
            name: 'Aspirin',
            labelSetId: 'aspirin',
            reason: 'Prevents blood clots',
            regimen: { dosing: daily('100 mg', 'tablet', 1, '08:00'), instructions: 'With food' },
            supply: 60,
        },
        {
            name: 'Ticagrelor',
            labelSetId: 'ticagrelor',
            reason: 'Keeps the stent open',
            regimen: { dosing: daily('90 mg', 'tablet', 1, '08:00', '20:00') },
            recommendation: 'Never stop this one without talking to us, not even for the dentist.',
            supply: 16,
        },
        {
            name: 'Atorvastatin',
            labelSetId: 'atorvastatin',
            reason: 'Lowers cholesterol',
            regimen: { dosing: daily('80 mg', 'tablet', 1, '22:00') },
        },
        {
            name: 'Bisoprolol',
            labelSetId: 'bisoprolol',
            reason: 'Eases the heart’s work',
            regimen: { dosing: daily('5 mg', 'tablet', 0.5, '08:00') },
        },
        {
            name: 'Ramipril',
            labelSetId: 'ramipril',
            reason: 'Lowers blood pressure',
            regimen: {
                dosing: ramipril('2.5 mg'),
                steps: [
                    { from: dateOf(14), dosing: ramipril('5 mg') },
                    { from: dateOf(28), dosing: ramipril('10 mg') },
                ],
            },
            recommendation: 'Tell us if you feel dizzy in the days after a step up.',
        },
        {
            name: 'Nitroglycerin',
            labelSetId: 'nitroglycerin',
            reason: 'For chest pain',
            regimen: {
                dosing: {
                    ...daily('0.4 mg', 'spray', null),
                    asNeeded: { amount: 1, dailyMax: 3, minGapMinutes: 5 },
                },
                instructions: 'Sit down first. Spray under the tongue.',
            },
        },
        {
            name: 'Amoxicillin',
            labelSetId: 'amoxicillin',
            reason: 'Tooth infection',
            day: 6,
            byPatient: true,
            regimen: {
                dosing: daily('500 mg', 'capsule', 1, '08:00', '14:00', '20:00'),
                endDate: dateOf(12),
            },
        },
        {
            name: 'Fish oil',
            labelSetId: 'fish-oil',
            day: 10,
            byPatient: true,
            regimen: { dosing: daily('1000 mg', 'capsule', 1, '14:00') },
        },
        {
            name: 'Compression stockings',
            kind: 'otherTreatment',
            reason: 'Swollen ankles',
            day: 12,
            byPatient: true,
            regimen: { dosing: daily('', '', null, '07:30'), instructions: 'Take off at bedtime' },
        },
    ];
}

function listWhoseDaysDiffer(dateOf: DateOf, today: string): Prescription[] {
    // With warfarin, clopidogrel takes the place of the other two clot medicines.
    const replaced = ['Aspirin', 'Ticagrelor', 'Nitroglycerin', 'Fish oil'];
    return [
        ...usualList(dateOf).filter(({ name }) => !replaced.includes(name)),
        {
            name: 'Warfarin',
            labelSetId: 'warfarin',
            reason: 'Prevents a stroke',
            regimen: {
                dosing: {
                    ...daily('5 mg', 'tablet', null, '18:00'),
                    repeat: { kind: 'weekdayAmounts', amounts: [1, 0.5, 1, 0.5, 1, 0.5, 0.5] },
                },
            },
            supply: 28,
        },
        {
            name: 'Clopidogrel',
            labelSetId: 'clopidogrel',
            reason: 'Keeps the stent open',
            regimen: { dosing: daily('75 mg', 'tablet', 1, '08:00') },
        },
        {
            name: 'Furosemide',
            labelSetId: 'furosemide',
            reason: 'Clears extra water',
            regimen: {
                dosing: {
                    ...daily('20 mg', 'tablet', null, '08:00'),
                    repeat: { kind: 'alternating', amounts: [2, 1], firstDay: dateOf(0) },
                },
            },
        },
        {
            name: 'Evolocumab',
            labelSetId: 'evolocumab',
            reason: 'Lowers cholesterol',
            day: 42,
            regimen: {
                dosing: {
                    ...daily('140 mg', 'injection', 1, '09:00'),
                    repeat: { kind: 'interval', every: 14, firstDay: dateOf(42) },
                },
            },
        },
        {
            name: 'Nitroglycerin',
            labelSetId: 'nitroglycerin',
            reason: 'For chest pain',
            regimen: {
                dosing: {
                    ...daily('0.4 mg', 'spray', null),
                    asNeeded: { amount: 1, upTo: 2, dailyMax: 3, minGapMinutes: 5 },
                },
            },
            supply: 150,
            expiresOn: addDays(today, 21),
        },
    ];
}

export function prescriptionsFor(
    { daysDiffer, today }: SamplePatient,
    dateOf: DateOf,
): Prescription[] {
    return daysDiffer ? listWhoseDaysDiffer(dateOf, today) : usualList(dateOf);
}

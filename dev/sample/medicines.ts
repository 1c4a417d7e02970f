import { asChange, checkOf } from 'domain/medicines/changes';
import { unitsOf } from 'domain/medicines/forms';
import { type MedicinePlan, planOf, plansOf } from 'domain/medicines/plan';
import type { Medicine, RegimenChange } from 'domain/medicines/records';
import type { Dosing, Regimen } from 'domain/medicines/regimen';
import { revise } from 'domain/medicines/revise';
import { countSupply } from 'domain/medicines/supply';
import type { Change, FieldsOf } from 'domain/records/registry';
import { put } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { instantAt } from 'domain/time/zone';

import { sampleChange, sampleId, type SamplePatient } from './samplePatient';

interface Prescription extends FieldsOf<'medicines'> {
    /** Days after coming home. */
    day?: number;
    byPatient?: boolean;
    regimen: Partial<Regimen>;
    recommendation?: string;
    supply?: number;
}

function daily(strength: string, form: string, amount: number | null, ...times: string[]): Dosing {
    const slots = times.map((time, id) => ({ id, time, amount }));
    const unit = form && unitsOf(form)[0];
    return { strength, form, unit, slots, repeat: { kind: 'daily' }, asNeeded: null };
}

function prescriptions(dateOf: (day: number) => string): Prescription[] {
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

/** Six medicines from the hospital, and three things that the patient adds later. */
export function sampleMedicines(patient: SamplePatient): Change[] {
    const { patientId, professionalId, zone, today, days, now } = patient;
    const dateOf = (day: number): string => addDays(today, day - days);
    const startOf = (day: number): Date => instantAt(dateOf(day), '00:00', zone);

    return prescriptions(dateOf).flatMap((prescription) => {
        const { day = 0, byPatient, regimen, recommendation, supply, ...fields } = prescription;
        const at = instantAt(dateOf(day - 1), '17:20', zone);
        if (at > now) return [];

        const id = sampleId(patient, 'medicine', fields.name);
        const by = byPatient ? patientId : professionalId;
        const medicine = sampleChange(patient, put('medicines', id, fields), at, by);
        const plan = planOf(medicine.record as Medicine, []);
        const { write } = revise(plan, { ...regimen, startDate: dateOf(day), zone }, at);
        const changes = [medicine, sampleChange(patient, write, at, by)];
        if (!byPatient) {
            changes.push(sampleChange(patient, checkOf(write.id, false, patientId), at));
        }
        if (recommendation) {
            const advice = { medicineId: id, authorId: professionalId, text: recommendation };
            const given = put('recommendations', sampleId(patient, 'advice', id), advice);
            const read = asChange({
                id: given.id,
                text: recommendation,
                createdBy: professionalId,
            });
            changes.push(
                sampleChange(patient, given, at, professionalId),
                sampleChange(patient, checkOf(read.id, false, patientId), at),
            );
        }
        if (supply) {
            const countedAt = startOf(Math.max(0, days - 3));
            changes.push(sampleChange(patient, countSupply(id, supply, countedAt), countedAt));
        }
        return changes;
    });
}

export function samplePlans(patient: SamplePatient): MedicinePlan[] {
    const changes = sampleMedicines(patient);
    const ofType = (name: string): unknown[] =>
        changes.filter(({ type }) => type === name).map(({ record }) => record);
    return plansOf(ofType('medicines') as Medicine[], ofType('regimens') as RegimenChange[]);
}

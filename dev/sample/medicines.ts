import { asChange, checkOf } from 'domain/medicines/changes';
import { type MedicinePlan, planOf, plansOf } from 'domain/medicines/plan';
import type { Medicine, RegimenChange } from 'domain/medicines/records';
import { revise } from 'domain/medicines/revise';
import { countSupply } from 'domain/medicines/supply';
import type { Change } from 'domain/records/registry';
import { put } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { instantAt } from 'domain/time/zone';

import { prescriptionsFor } from './prescriptions';
import { sampleChange, sampleId, type SamplePatient } from './samplePatient';

export function sampleMedicines(patient: SamplePatient): Change[] {
    const { patientId, professionalId, zone, today, days, now } = patient;
    const dateOf = (day: number): string => addDays(today, day - days);
    const startOf = (day: number): Date => instantAt(dateOf(day), '00:00', zone);

    return prescriptionsFor(patient, dateOf).flatMap((prescription) => {
        const {
            day = 0,
            byPatient,
            regimen,
            recommendation,
            supply,
            expiresOn,
            ...fields
        } = prescription;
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
            const count = countSupply(id, supply, countedAt, expiresOn);
            changes.push(sampleChange(patient, count, countedAt));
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

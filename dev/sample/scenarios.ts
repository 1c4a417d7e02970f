import { recordUse } from 'domain/agenda/asNeeded';
import { skip } from 'domain/agenda/commands';
import { plannedOccurrences } from 'domain/agenda/expand';
import { currentRegimen, type MedicinePlan, unsavedPlan } from 'domain/medicines/plan';
import type { Dosing } from 'domain/medicines/regimen';
import { revise } from 'domain/medicines/revise';
import { derivedId } from 'domain/records/derivedId';
import { put, type Write } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { MINUTE } from 'domain/time/units';
import { localDate } from 'domain/time/zone';

import { samplePlans } from './medicines';
import { sampleId, type SamplePatient } from './samplePatient';

/** Something that a patient has just done, and that their nurse has yet to look at. */
export type Scenario = (patient: SamplePatient, at: Date) => Write[];

export const urgentPressure: Scenario = ({ patientId }, at) => [
    put('measurements', derivedId(patientId, 'urgent pressure'), {
        kind: 'bp',
        values: { systolic: 185, diastolic: 112, pulse: 88 },
        takenAt: at.toISOString(),
    }),
];

export const question: Scenario = ({ patientId, professionalId }, at) => [
    put('messages', derivedId(patientId, 'question'), {
        threadPatientId: patientId,
        senderId: patientId,
        recipientId: professionalId,
        body: 'My daughter has invited me to stay next month. Is it all right for me to fly?',
        sentAt: at.toISOString(),
    }),
];

export const addedIbuprofen: Scenario = ({ patientId, zone }, at) => {
    const id = derivedId(patientId, 'ibuprofen');
    const dosing: Dosing = {
        strength: '400 mg',
        form: 'tablet',
        unit: 'tablet',
        slots: [],
        repeat: { kind: 'daily' },
        asNeeded: { amount: 1, dailyMax: 3, minGapMinutes: 360 },
    };
    return [
        put('medicines', id, { name: 'Ibuprofen', labelSetId: 'ibuprofen', reason: 'Sore knee' }),
        revise(unsavedPlan(id, at), { dosing, zone, startDate: localDate(at, zone) }, at).write,
    ];
};

const plansNamed = (patient: SamplePatient, name: string): MedicinePlan[] =>
    samplePlans(patient).filter(({ medicine }) => medicine.name === name);

export const ranOutOfTicagrelor: Scenario = (patient, at) => {
    const { zone, today } = patient;
    const plan = { medicines: plansNamed(patient, 'Ticagrelor'), tasks: [], zone };
    return plannedOccurrences(plan, addDays(today, -2), today)
        .filter(({ dueAt }) => new Date(dueAt) <= at)
        .slice(-2)
        .map((dose) => skip(dose, 'ran-out'));
};

export const secondSpray: Scenario = (patient, at) =>
    plansNamed(patient, 'Nitroglycerin').flatMap((plan) =>
        [6, 0].map((minutesAgo) => {
            const [id, time] = [sampleId(patient, 'spray', minutesAgo), +at - minutesAgo * MINUTE];
            return recordUse(
                id,
                plan.medicine,
                currentRegimen(plan, at).dosing,
                new Date(time),
                patient.zone,
            );
        }),
    );

export const highPotassium: Scenario = (patient, at) => [
    put('measurements', sampleId(patient, 'potassium'), {
        kind: 'lab',
        values: { test: 'Potassium', value: 5.7, unit: 'mmol/L' },
        takenAt: at.toISOString(),
    }),
];

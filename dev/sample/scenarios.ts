import { unsavedPlan } from 'domain/medicines/plan';
import type { Dosing } from 'domain/medicines/regimen';
import { revise } from 'domain/medicines/revise';
import { derivedId } from 'domain/records/derivedId';
import { put, type Write } from 'domain/records/writes';
import { localDate } from 'domain/time/zone';

import type { SamplePatient } from './samplePatient';

/** Something that a patient has just done, and that their nurse has yet to look at. */
export type Scenario = (
    who: Pick<SamplePatient, 'patientId' | 'professionalId' | 'zone'>,
    at: Date,
) => Write[];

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

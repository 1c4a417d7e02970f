import type { Change } from 'domain/records/registry';
import { put } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { instantAt } from 'domain/time/zone';

import { sampleChange, sampleId, type SamplePatient } from './samplePatient';

/** An intolerance that the nurse noted on the day before the patient came home. */
export function sampleAllergies(patient: SamplePatient): Change[] {
    const { today, days, zone, professionalId } = patient;
    const write = put('allergies', sampleId(patient, 'allergy'), {
        substance: 'Codeine',
        kind: 'intolerance',
        reaction: 'Sickness',
    });
    return [
        sampleChange(
            patient,
            write,
            instantAt(addDays(today, -days - 1), '17:10', zone),
            professionalId,
        ),
    ];
}

import { exerciseTypeOf } from 'domain/measurements/exercise';
import type { Measurement } from 'domain/measurements/records';
import { MINUTE } from 'domain/time/units';
import type { HealthSample, SampleValues } from 'src/services/health-store/healthStore';

function valuesIn({ kind, values, takenAt }: Measurement): SampleValues[] {
    switch (kind) {
        case 'weight':
            return [{ type: 'weight', kg: values.kg }];
        case 'hr':
            return [{ type: 'heartRate', bpm: values.bpm }];
        case 'bp': {
            const { systolic, diastolic, pulse } = values;
            const pressure = { type: 'bloodPressure', systolic, diastolic } as const;
            return pulse ? [pressure, { type: 'heartRate', bpm: pulse }] : [pressure];
        }
        case 'exercise': {
            const startedAt = new Date(Date.parse(takenAt) - values.minutes * MINUTE);
            return [{ type: 'workout', activity: exerciseTypeOf(values.type), startedAt }];
        }
        default:
            return [];
    }
}

/** What the phone's health store should hold for a reading. */
export function samplesOf(reading: Measurement): HealthSample[] {
    // A health store refuses figures as far out as these, and would be asked again for ever.
    if (reading.source === 'healthStore' || reading.outOfRange) return [];
    return valuesIn(reading).map((values) => ({
        ...values,
        id: reading.id,
        version: Date.parse(reading.updatedAt),
        at: new Date(reading.takenAt),
        typedIn: reading.source === 'manual',
    }));
}

import {
    LAB_LIMITS,
    LOW_READING,
    NOTICE_HOURS,
    READING_RANGES,
    URGENT_READING,
} from 'domain/clinical/measurements';
import { findLabTest, type LabResult, usualUnitOf } from 'domain/measurements/labs';
import type { Reading } from 'domain/measurements/readings';
import type { Measurement } from 'domain/measurements/records';
import { HOUR } from 'domain/time/units';

/** Names a figure of one reading that is too high or too low. */
export type ReadingFlag =
    | 'highPressure'
    | 'lowPressure'
    | 'fastPulse'
    | 'slowPulse'
    | 'highPotassium'
    | 'lowPotassium'
    | 'highInr'
    | 'highGlucose'
    | 'lowGlucose'
    | 'lowEgfr';

/** What one reading says by itself. */
export interface ReadingConcern {
    severity: 'urgent' | 'warning';
    /** The one that the advice follows comes first. */
    flags: [ReadingFlag, ...ReadingFlag[]];
}

type Sourced = Reading & Partial<Pick<Measurement, 'source'>>;

const urgent = (...flags: ReadingConcern['flags']): ReadingConcern => ({
    severity: 'urgent',
    flags,
});
const warning = (flag: ReadingFlag): ReadingConcern => ({ severity: 'warning', flags: [flag] });

/** A cuff's pulse and a rate typed in count as resting. A training monitor's never does. */
export function restingRateOf(reading: Sourced): number | null {
    if (reading.kind === 'bp') return reading.values.pulse ?? null;
    return reading.kind === 'hr' && reading.source !== 'monitor' ? reading.values.bpm : null;
}

function pressureConcern({
    systolic,
    diastolic,
    pulse,
}: Reading<'bp'>['values']): ReadingConcern | null {
    if (systolic >= URGENT_READING.systolicFrom || diastolic >= URGENT_READING.diastolicFrom) {
        return urgent('highPressure');
    }
    const isLow = systolic < LOW_READING.systolicBelow;
    if (isLow && (pulse ?? 0) > URGENT_READING.pulseWithLowPressureAbove) {
        return urgent('lowPressure', 'fastPulse');
    }
    if (systolic < URGENT_READING.systolicBelow || diastolic < READING_RANGES.diastolic.min) {
        return urgent('lowPressure');
    }
    return isLow ? warning('lowPressure') : null;
}

function rateConcern(rate: number | null): ReadingConcern | null {
    if (rate === null) return null;
    if (rate > URGENT_READING.restingRateAbove) return urgent('fastPulse');
    if (rate <= URGENT_READING.restingRateUpTo) return urgent('slowPulse');
    return rate < LOW_READING.restingRateBelow ? warning('slowPulse') : null;
}

function labConcern(result: LabResult): ReadingConcern | null {
    const { value } = result;
    const { potassium, inr, glucose, egfr } = LAB_LIMITS;
    switch (findLabTest(result.test)?.name) {
        case 'Potassium':
            if (value <= potassium.urgentUpTo) return urgent('lowPotassium');
            if (value >= potassium.urgentFrom) return urgent('highPotassium');
            return value >= potassium.warningFrom ? warning('highPotassium') : null;
        case 'INR':
            if (value >= inr.urgentFrom) return urgent('highInr');
            return value > inr.warningAbove ? warning('highInr') : null;
        case 'Glucose': {
            const likelier = value < glucose.milligramsFrom ? 'mmol/L' : 'mg/dL';
            const unit = result.unit ? usualUnitOf(result) : likelier;
            if (unit !== 'mg/dL' && unit !== 'mmol/L') return null;
            if (value <= glucose[unit].urgentUpTo) return urgent('lowGlucose');
            if (value > glucose[unit].urgentAbove) return urgent('highGlucose');
            return value < glucose[unit].warningBelow ? warning('lowGlucose') : null;
        }
        case 'eGFR':
            if (value < egfr.urgentBelow) return urgent('lowEgfr');
            return value < egfr.warningBelow ? warning('lowEgfr') : null;
        default:
            return null;
    }
}

/** Whether a reading calls for a notice to the patient and an alert to the care team. */
export function readingConcern(reading: Sourced): ReadingConcern | null {
    if (reading.kind === 'lab') return labConcern(reading.values);
    const pressure = reading.kind === 'bp' ? pressureConcern(reading.values) : null;
    const rate = rateConcern(restingRateOf(reading));
    if (!pressure || !rate) return pressure ?? rate;

    const further = rate.flags.filter((flag) => !pressure.flags.includes(flag));
    return {
        severity: rate.severity === 'urgent' ? 'urgent' : pressure.severity,
        flags: [...pressure.flags, ...further],
    };
}

/** Whether something is recent enough to raise a notice. An older reading keeps only its flag. */
export function isFresh(at: string, now: Date): boolean {
    return now.getTime() - Date.parse(at) < NOTICE_HOURS * HOUR;
}

import { LOW_READING, NOTICE_HOURS, URGENT_READING } from 'domain/clinical/measurements';
import { HOUR } from 'domain/time/units';

import type { Reading } from './readings';
import type { Measurement } from './records';

type Urgency = 'urgent' | 'low';

type Sourced = Reading & Partial<Pick<Measurement, 'source'>>;

/** A cuff's pulse and a rate typed in count as resting. A training monitor's never does. */
function restingRateOf(reading: Sourced): number | null {
    if (reading.kind === 'bp') return reading.values.pulse ?? null;
    return reading.kind === 'hr' && reading.source !== 'monitor' ? reading.values.bpm : null;
}

function pressureUrgency(reading: Reading): Urgency | null {
    if (reading.kind !== 'bp') return null;
    const { systolic, diastolic } = reading.values;
    if (systolic >= URGENT_READING.systolicFrom || diastolic >= URGENT_READING.diastolicFrom) {
        return 'urgent';
    }
    return systolic < LOW_READING.systolicBelow ? 'low' : null;
}

function rateUrgency(reading: Sourced): Urgency | null {
    const rate = restingRateOf(reading);
    if (rate === null) return null;
    if (rate > URGENT_READING.restingRateAbove) return 'urgent';
    return rate < LOW_READING.restingRateBelow ? 'low' : null;
}

/** Whether a reading calls for a notice and a flag. One that is both high and low is urgent. */
export function urgencyOf(reading: Sourced): Urgency | null {
    const [pressure, rate] = [pressureUrgency(reading), rateUrgency(reading)];
    return rate === 'urgent' ? rate : (pressure ?? rate);
}

/** Whether something is recent enough to raise a notice. An older reading keeps only its flag. */
export function isFresh(at: string, now: Date): boolean {
    return now.getTime() - Date.parse(at) < NOTICE_HOURS * HOUR;
}

import { SECONDS_PER_STORED_SAMPLE } from './records';
import { type HeartZone, standingOf } from './zone';

/** The heart rate in one second of a session. */
export interface Sample {
    t: number;
    bpm: number;
}

/** With no samples, the rates and the share are `null`: zero would be a claim about the heart. */
interface HeartRateSummary {
    avgBpm: number | null;
    maxBpm: number | null;
    timeInZonePct: number | null;
    secondsBelow: number;
    secondsInZone: number;
    secondsAbove: number;
}

/** Takes every second's sample. Thinned ones would miss a short peak. */
export function summariseSamples(
    samples: readonly Sample[],
    zone: HeartZone | null,
): HeartRateSummary {
    const seconds = { below: 0, in: 0, above: 0 };
    let sum = 0;
    let max = 0;
    for (const { bpm } of samples) {
        if (zone) seconds[standingOf(bpm, zone)] += 1;
        sum += bpm;
        max = Math.max(max, bpm);
    }
    const count = samples.length;
    return {
        avgBpm: count ? Math.round(sum / count) : null,
        maxBpm: count ? max : null,
        timeInZonePct: count && zone ? Math.round((seconds.in * 100) / count) : null,
        secondsBelow: seconds.below,
        secondsInZone: seconds.in,
        secondsAbove: seconds.above,
    };
}

const NEAR_PEAK_BPM = 5;

/** How long the rate stayed near its maximum, which tells a strap's blip from a real climb. */
export function peakSeconds(samples: readonly Sample[]): number {
    const max = samples.reduce((highest, { bpm }) => Math.max(highest, bpm), 0);
    return samples.filter(({ bpm }) => max - bpm <= NEAR_PEAK_BPM).length;
}

/** One sample for each five seconds that had any: their highest, so that the chart shows peaks. */
export function thinSamples(samples: readonly Sample[]): Sample[] {
    const highest = new Map<number, number>();
    for (const { t, bpm } of samples) {
        const start = t - (t % SECONDS_PER_STORED_SAMPLE);
        highest.set(start, Math.max(bpm, highest.get(start) ?? bpm));
    }
    return Array.from(highest, ([t, bpm]) => ({ t, bpm }));
}

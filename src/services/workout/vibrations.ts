import type { CueSignal } from 'domain/training/cues';

/** In milliseconds. They differ in count and pace, since an iPhone's buzz has only one length. */
const RHYTHMS: Record<CueSignal, { count: number; buzz: number; gap: number }> = {
    next: { count: 1, buzz: 700, gap: 0 },
    slowDown: { count: 2, buzz: 900, gap: 600 },
    stop: { count: 6, buzz: 400, gap: 150 },
};

/** Buzz, gap, buzz and so on, as a browser reads it. Android reads the same after a first wait. */
export function buzzesAndGaps(signal: CueSignal): number[] {
    const { count, buzz, gap } = RHYTHMS[signal];
    return Array.from({ length: 2 * count - 1 }, (_, index) => (index % 2 ? gap : buzz));
}

/** iOS buzzes once for every number, which is the time since the last buzz began. */
export function buzzDelays(signal: CueSignal): number[] {
    const { count, buzz, gap } = RHYTHMS[signal];
    return Array.from({ length: count }, (_, index) => (index ? buzz + gap : 0));
}

import type { Occurrence } from './occurrence';
import { statusAt } from './status';

export interface Adherence {
    confirmed: number;
    due: number;
    /** Rounded down, so that 100 means every dose. `null` when none was due. */
    percent: number | null;
}

/** Doses confirmed ÷ doses due. One that can still be taken in time counts on neither side. */
export function adherence(occurrences: Occurrence[], now: Date): Adherence {
    const counted = occurrences.filter((occurrence) => {
        if (occurrence.type !== 'dose' || occurrence.dose?.asNeeded) return false;
        const status = statusAt(occurrence, now);
        if (status === 'skipped') return Date.parse(occurrence.dueAt) <= now.getTime();
        return status === 'done' || status === 'late' || status === 'missed';
    });
    const due = counted.length;
    const confirmed = counted.filter(({ status }) => status === 'done').length;
    return { confirmed, due, percent: due ? Math.floor((100 * confirmed) / due) : null };
}

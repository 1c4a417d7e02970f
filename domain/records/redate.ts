import type { Change, Entry } from './registry';

/**
 * A reading or session that a device dated in the future, moved back to when it happened: by
 * `clockError`, and further if that has been put right since. It is no later than it was saved.
 */
export function redate(change: Change, now: number, clockError: number): Entry['record'] {
    const entry = change as Entry;
    const latest = Math.min(now, Date.parse(entry.record.createdAt));
    const aheadBy = (end: string): number => Math.max(clockError, Date.parse(end) - latest);
    const before = (at: string, by: number): string => new Date(Date.parse(at) - by).toISOString();

    if (entry.type === 'measurements') {
        const { takenAt } = entry.record;
        return { ...entry.record, takenAt: before(takenAt, aheadBy(takenAt)) };
    }
    if (entry.type !== 'training-sessions') return entry.record;
    const { startedAt, endedAt } = entry.record;
    const ahead = aheadBy(endedAt ?? startedAt);
    return {
        ...entry.record,
        startedAt: before(startedAt, ahead),
        endedAt: endedAt && before(endedAt, ahead),
    };
}

import type { Occurrence } from './occurrence';

function inOrder(a: Occurrence, b: Occurrence): number {
    const [first, second] = a.dueAt === b.dueAt ? [a.title, b.title] : [a.dueAt, b.dueAt];
    return first.toLowerCase() < second.toLowerCase() ? -1 : Number(first !== second);
}

/**
 * The plan with what people did about it, in order of time. A confirmation is shown as it was
 * made, whatever has become of the plan. Any other log entry lasts only while its occurrence is planned.
 */
export function withLogEntries(planned: Occurrence[], logEntries: Occurrence[]): Occurrence[] {
    const logEntryById = new Map(logEntries.map((logEntry) => [logEntry.id, logEntry]));
    const unconfirmed = planned.flatMap((occurrence) => {
        const logEntry = logEntryById.get(occurrence.id);
        if (!logEntry) return [occurrence];
        const { status, skipReason, note, undone } = logEntry;
        // A dose that just vanished would be taken out of habit, so a removed one stays in sight.
        if (status === 'done' || (status === 'removed' && !occurrence.dose)) return [];
        return [{ ...occurrence, status, skipReason, note, undone }];
    });
    return [...unconfirmed, ...logEntries.filter(({ status }) => status === 'done')].sort(inOrder);
}

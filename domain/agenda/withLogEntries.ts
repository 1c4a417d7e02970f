import type { Occurrence } from './occurrence';

function inOrder(a: Occurrence, b: Occurrence): number {
    const [first, second] = a.dueAt === b.dueAt ? [a.title, b.title] : [a.dueAt, b.dueAt];
    return first.toLowerCase() < second.toLowerCase() ? -1 : Number(first !== second);
}

/** A task that is done still follows an edit to its title or time. A dose stays as it was taken. */
export function asEdited(confirmed: Occurrence, planned: Occurrence | undefined): Occurrence {
    const follows = planned && !planned.dose && planned.timeZone === confirmed.timeZone;
    return follows ? { ...confirmed, title: planned.title, dueAt: planned.dueAt } : confirmed;
}

/**
 * The plan with what people did about it, in order of time. A confirmation is shown whatever has
 * become of the plan. Any other log entry lasts only while its occurrence is planned.
 */
export function withLogEntries(planned: Occurrence[], logEntries: Occurrence[]): Occurrence[] {
    const unmatched = new Map(logEntries.map((logEntry) => [logEntry.id, logEntry]));
    const inPlan = planned.flatMap((occurrence) => {
        const logEntry = unmatched.get(occurrence.id);
        if (!logEntry) return [occurrence];
        unmatched.delete(occurrence.id);
        const { status, skipReason, note, undone, removals } = logEntry;
        if (status === 'done') return [asEdited(logEntry, occurrence)];
        // A dose that just vanished would be taken out of habit, so a removed one stays in sight.
        if (status === 'removed' && !occurrence.dose) return [];
        return [{ ...occurrence, status, skipReason, note, undone, removals }];
    });
    const unplanned = [...unmatched.values()].filter(({ status }) => status === 'done');
    return [...inPlan, ...unplanned].sort(inOrder);
}

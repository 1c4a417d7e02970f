/**
 * An occurrence's `removals` counts each time it was taken out of the plan or put back, so it is
 * odd while the occurrence is out. It outlasts a confirmation, and of two versions the higher
 * count has seen more, whatever their clocks say.
 */
function isOutOfPlan(removals = 0): boolean {
    return removals % 2 === 1;
}

/** The count that agrees with `status`. A confirmation or a skip leaves it as it is. */
export function removalsAt(status: string, removals = 0): number {
    if (status === 'done' || status === 'skipped') return removals;
    return removals + Number(isOutOfPlan(removals) !== (status === 'removed'));
}

/** The status of an occurrence that has no answer. */
export function unansweredStatus(removals?: number): 'removed' | 'scheduled' {
    return isOutOfPlan(removals) ? 'removed' : 'scheduled';
}

import { randomUUID } from 'expo-crypto';

import { assign, type AssignmentRequest } from 'domain/questionnaires/assign';
import type { Assignment } from 'domain/questionnaires/records';
import { remove } from 'domain/records/writes';
import { useFolder } from 'src/context/folder';

import { useToday } from '../records/useToday';
import { readWaiting } from './useAssignments';

export function useAssign(): (request: AssignmentRequest) => Promise<void> {
    const { records } = useFolder();
    const today = useToday();
    return async (request) =>
        records.save(...assign(randomUUID(), request, await readWaiting(records, today)));
}

/** `series` also withdraws the later weeks of a repeat. One that has been answered stays. */
export function useWithdraw(): (assignment: Assignment, scope: 'one' | 'series') => Promise<void> {
    const { records } = useFolder();
    return async ({ id, seriesId, dueDate }, scope) => {
        const ahead = await readWaiting(records, dueDate);
        const withdrawn = ahead.filter(
            (one) => one.id === id || (scope === 'series' && seriesId && one.seriesId === seriesId),
        );
        await records.save(...withdrawn.map((one) => remove('assignments', one.id)));
    };
}

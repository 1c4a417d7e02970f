import type { UseQueryResult } from '@tanstack/react-query';

import type { Answers, Assignment } from 'domain/questionnaires/records';
import type { FolderReader, Slice } from 'src/store/folderReader';

import { useFolderQuery } from '../records/useFolderQuery';
import { useToday } from '../records/useToday';

const TYPES = ['assignments', 'answers'] as const;

interface AssignmentLists {
    pending: Assignment[];
    completed: Answers[];
    expired: Assignment[];
    hasEarlier: boolean;
}

async function unanswered(records: FolderReader, assignments: Assignment[]): Promise<Assignment[]> {
    const answers = await Promise.all(assignments.map(({ id }) => records.get('answers', id)));
    return assignments.filter((_, index) => !answers[index]);
}

/** Assignments are listed by their due date, so a date slices them as an instant would. */
async function readPending(records: FolderReader, today: string): Promise<Assignment[]> {
    return unanswered(records, await records.list('assignments', { from: today }));
}

/** Soonest due first. */
export function usePendingAssignments(): UseQueryResult<Assignment[]> {
    const today = useToday();
    return useFolderQuery(['pending-assignments', today], TYPES, (records) =>
        readPending(records, today),
    );
}

/** All that are pending, and the latest `limit` of the past. */
export function useAssignmentLists(limit: number): UseQueryResult<AssignmentLists> {
    const today = useToday();
    async function read(records: FolderReader): Promise<AssignmentLists> {
        const latest: Slice = { newestFirst: true, limit };
        const completed = await records.list('answers', latest);
        const pastDue = await records.list('assignments', { ...latest, to: today });
        return {
            pending: await readPending(records, today),
            completed,
            expired: await unanswered(records, pastDue),
            hasEarlier: Math.max(completed.length, pastDue.length) === limit,
        };
    }
    return useFolderQuery(['assignments', today, limit], TYPES, read, { keepPrevious: true });
}

/** Answers outlast an assignment that was withdrawn while the patient answered it offline. */
export function useAssignment(
    id: string,
): UseQueryResult<{ assignment: Assignment | null; answers: Answers | null }> {
    return useFolderQuery(['assignment', id], TYPES, async (records) => ({
        assignment: await records.get('assignments', id),
        answers: await records.get('answers', id),
    }));
}

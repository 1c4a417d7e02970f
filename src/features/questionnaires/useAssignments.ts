import type { UseQueryResult } from '@tanstack/react-query';

import type { Answers, Assignment } from 'domain/questionnaires/records';
import { hasOpened } from 'domain/questionnaires/status';
import type { FolderReader, Slice } from 'src/store/folderReader';

import { useFolderQuery } from '../records/useFolderQuery';
import { useToday } from '../records/useToday';

const TYPES = ['assignments', 'answers'] as const;

interface AssignmentLists {
    pending: Assignment[];
    /** The next week of each repeat, with the day on which its last week is due. */
    planned: { next: Assignment; until: string }[];
    completed: Answers[];
    expired: Assignment[];
    hasEarlier: boolean;
}

async function unanswered(records: FolderReader, assignments: Assignment[]): Promise<Assignment[]> {
    const answered = new Set(await records.ids('answers'));
    return assignments.filter(({ id }) => !answered.has(id));
}

/** Assignments are listed by their due date, so a date slices them as an instant would. */
export async function readWaiting(records: FolderReader, dueFrom: string): Promise<Assignment[]> {
    return unanswered(records, await records.list('assignments', { from: dueFrom }));
}

async function readPending(records: FolderReader, today: string): Promise<Assignment[]> {
    return (await readWaiting(records, today)).filter((one) => hasOpened(one, today));
}

async function readPlanned(
    records: FolderReader,
    today: string,
): Promise<AssignmentLists['planned']> {
    const series = new Map<string | undefined, AssignmentLists['planned'][number]>();
    for (const week of await readWaiting(records, today)) {
        if (hasOpened(week, today)) continue;
        series.set(week.seriesId, {
            next: week,
            ...series.get(week.seriesId),
            until: week.dueDate,
        });
    }
    return [...series.values()];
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
            planned: await readPlanned(records, today),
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

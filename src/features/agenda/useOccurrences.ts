import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { logSpan, occurrencesOf } from 'domain/agenda/expand';
import type { Occurrence } from 'domain/agenda/occurrence';
import type { Task } from 'domain/agenda/task';
import { addDays, monthOf } from 'domain/time/calendar';
import { useFolder } from 'src/context/folder';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

interface OccurrencesRead {
    data: Occurrence[] | undefined;
    error: Error | null;
    refetch: () => unknown;
}

export function useTasks(): UseQueryResult<Task[]> {
    return useFolderQuery(['tasks'], ['tasks'], (records) => records.list('tasks'));
}

/** The plan and the log entries are read apart, so that a confirmation rereads only a few days of log entries. */
export function useOccurrences(first: string, last: string, medicineId?: string): OccurrencesRead {
    const { zone } = useFolder();
    const slice = { ...logSpan(first, last), groupKey: medicineId };
    const reads = [
        useMedicinePlans(),
        useTasks(),
        useFolderQuery(['logEntries', slice], ['occurrences'], (records) =>
            records.list('occurrences', slice),
        ),
    ] as const;
    const [{ data: medicines }, { data: tasks }, { data: logEntries }] = reads;

    const data = useMemo(() => {
        if (!medicines || !tasks || !logEntries) return undefined;
        const wanted = medicines.filter(({ medicine }) => medicine.id === medicineId);
        const plan = medicineId ? { medicines: wanted, tasks: [] } : { medicines, tasks };
        return occurrencesOf({ ...plan, zone }, logEntries, first, last);
    }, [logEntries, first, last, medicineId, medicines, tasks, zone]);

    return {
        data,
        error: reads.find(({ error }) => error)?.error ?? null,
        refetch: () => Promise.all(reads.map((read) => read.refetch())),
    };
}

/** A day with its neighbours, in which the doses before and after its own are found. */
export function useOccurrencesAround(date: string): OccurrencesRead {
    return useOccurrences(addDays(date, -1), addDays(date, 1));
}

export function useOccurrencesInMonth(date: string, medicineId?: string): OccurrencesRead {
    const { first, last } = monthOf(date);
    return useOccurrences(first, last, medicineId);
}

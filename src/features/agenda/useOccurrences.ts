import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { asLogged, logSpan, plannedOccurrences } from 'domain/agenda/expand';
import type { Occurrence } from 'domain/agenda/occurrence';
import { rareMedicines, withRareDoses } from 'domain/agenda/rareDoses';
import type { Task } from 'domain/agenda/task';
import { monthOf } from 'domain/time/calendar';
import { useFolder } from 'src/context/folder';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

import { daysAround, readLogEntries, roundSlices } from './readOccurrences';
import { useLogEntries, useReadAhead } from './useLogEntries';

const NONE: Occurrence[] = [];

export interface Read<Data> {
    data: Data | undefined;
    error: Error | null;
    /** A function, since whoever asks is rendered again at the start of every read. */
    isFetching: () => boolean;
    refetch: () => unknown;
}

export function useTasks(): UseQueryResult<Task[]> {
    return useFolderQuery(['tasks'], ['tasks'], (records) => records.list('tasks'));
}

/** The plan and the log entries are read apart, so that a confirmation rereads only a few days of log entries. */
export function useOccurrences(
    first: string,
    last: string,
    medicineId?: string,
    logDays = { first, last },
): Read<Occurrence[]> {
    const { zone } = useFolder();
    const span = { ...logSpan(logDays.first, logDays.last), groupKey: medicineId };
    const reads = [useMedicinePlans(), useTasks(), useLogEntries(span)] as const;
    const [{ data: medicines }, { data: tasks }, { data: logEntries }] = reads;

    const planned = useMemo(() => {
        if (!medicines || !tasks) return undefined;
        const wanted = medicines.filter(({ medicine }) => medicine.id === medicineId);
        const plan = medicineId ? { medicines: wanted, tasks: [] } : { medicines, tasks };
        return plannedOccurrences({ ...plan, zone }, first, last);
    }, [first, last, medicineId, medicines, tasks, zone]);
    const data = useMemo(
        () => planned && logEntries && asLogged(planned, logEntries, first, last),
        [first, last, logEntries, planned],
    );

    return {
        data,
        error: reads.find(({ error }) => error)?.error ?? null,
        isFetching: () => reads.some((read) => read.isFetching),
        refetch: () => Promise.all(reads.map((read) => read.refetch())),
    };
}

/** A day with its neighbours, and the last round of each weekly or rarer medicine. */
export function useOccurrencesAround(date: string): Read<Occurrence[]> {
    const { first, last } = daysAround(date);
    const near = useOccurrences(first, last);
    const plans = useMedicinePlans().data;
    const rare = useMemo(() => rareMedicines(plans ?? [], date), [date, plans]);
    const slices = roundSlices(rare, first);
    const rareLog = useFolderQuery(
        ['rare-log-entries', slices],
        slices.length ? ['occurrences'] : [],
        (records) => readLogEntries(records, slices),
    );
    const logEntries = slices.length ? rareLog.data : NONE;

    const data = useMemo(
        () => near.data && logEntries && withRareDoses(near.data, rare, logEntries, first),
        [first, logEntries, near.data, rare],
    );
    return {
        data,
        error: near.error ?? rareLog.error,
        isFetching: near.isFetching,
        refetch: () => Promise.all([near.refetch(), rareLog.refetch()]),
    };
}

/** With the days around its ends, so that any day of the month can be shown from the one read. */
function daysAroundMonth(date: string): { first: string; last: string } {
    const { first, last } = monthOf(date);
    return { first: daysAround(first).first, last: daysAround(last).last };
}

export function useOccurrencesInMonth(date: string, medicineId?: string): Read<Occurrence[]> {
    const { first, last } = monthOf(date);
    return useOccurrences(first, last, medicineId, daysAroundMonth(date));
}

/** While a day is shown, gets its month ready, and with that the days before and after it. */
export function useMonthReadAhead(date: string): void {
    const { first, last } = daysAroundMonth(date);
    useReadAhead(logSpan(first, last), date);
}

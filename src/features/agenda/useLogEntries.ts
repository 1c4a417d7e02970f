import {
    type Query,
    type QueryClient,
    useQueryClient,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Occurrence } from 'domain/agenda/occurrence';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import { changesTo } from 'src/features/records/useStoreQuery';

import { afterPaint, nextTask } from './afterPaint';

interface Span {
    from: string;
    to: string;
    /** One medicine's id. */
    groupKey?: string;
}

function readsOfLog(queries: QueryClient, patientId: string): Query[] {
    return queries.getQueryCache().findAll({ queryKey: ['folder', patientId, 'logEntries'] });
}

/** A span that lies within one already read, as a day does in its month, shows without a wait. */
export function useLogEntries(span: Span): UseQueryResult<Occurrence[]> {
    const { patientId } = useFolder();
    const queries = useQueryClient();
    const { from, to, groupKey } = span;

    function fromWiderRead(): Occurrence[] | undefined {
        const wider = readsOfLog(queries, patientId).find(({ queryKey, state }) => {
            const other = queryKey.at(-1) as Span;
            const isCurrent = state.status === 'success' && !state.isInvalidated;
            return isCurrent && !other.groupKey && other.from <= from && to <= other.to;
        });
        return (wider?.state.data as Occurrence[] | undefined)?.filter(
            ({ dueAt, taskId }) => from <= dueAt && dueAt < to && taskId === (groupKey ?? taskId),
        );
    }
    return useFolderQuery<Occurrence[]>(
        ['logEntries', span],
        ['occurrences'],
        (records) => records.list('occurrences', span),
        { initialData: fromWiderRead },
    );
}

/** By then the screen has been drawn, and the next tap has yet to come. */
const READ_AHEAD_AFTER = 400;

/** Reads a span ahead whenever `trigger` changes. Nothing watches it, so a confirmation only drops it. */
export function useReadAhead({ from, to }: Span, trigger: string): void {
    const { patientId, records } = useFolder();
    const queries = useQueryClient();
    useEffect(() => {
        const read = {
            queryKey: ['folder', patientId, 'logEntries', { from, to }],
            queryFn: () => records.list('occurrences', { from, to }),
            staleTime: Infinity,
            meta: { staleAfter: changesTo(patientId, ['occurrences']) },
        };
        const timer = setTimeout(() => void queries.prefetchQuery(read), READ_AHEAD_AFTER);
        return () => clearTimeout(timer);
    }, [from, patientId, queries, records, to, trigger]);
}

/** Resolves once the log entries that were just saved have been read again and drawn. */
export function useLogShown(): () => Promise<void> {
    const { patientId } = useFolder();
    const queries = useQueryClient();
    return async () => {
        await nextTask();
        await Promise.allSettled(
            readsOfLog(queries, patientId).flatMap(({ promise }) => promise ?? []),
        );
        await nextTask();
        await afterPaint();
    };
}

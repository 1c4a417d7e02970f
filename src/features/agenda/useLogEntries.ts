import {
    type Query,
    type QueryClient,
    useQueryClient,
    type UseQueryResult,
} from '@tanstack/react-query';

import type { Occurrence } from 'domain/agenda/occurrence';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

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

const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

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
        await new Promise(requestAnimationFrame);
        await nextTask();
    };
}

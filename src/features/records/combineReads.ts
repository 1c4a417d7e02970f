/** As much of a query as a screen needs to show its data, its failure or that it is loading. */
export interface Read<Data> {
    data: Data | undefined;
    error: Error | null;
    refetch: () => unknown;
}

/** One read for `data` that was worked out from several. */
export function combineReads<Data>(
    reads: readonly Read<unknown>[],
    data: Data | undefined,
): Read<Data> {
    return {
        data,
        error: reads.find(({ error }) => error)?.error ?? null,
        refetch: () => Promise.all(reads.map((read) => read.refetch())),
    };
}

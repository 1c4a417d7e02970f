import type { Unsent } from 'src/store/outbox';

/** What a person thinks of as one change. */
export type RefusedChange = [Unsent, ...Unsent[]];

/** A medicine's writes stay together: sending part of a deletion again would only stop it. */
export function refusedChanges(writes: Unsent[]): RefusedChange[] {
    const groups = new Map<string | number, RefusedChange>();
    for (const write of writes) {
        const key = write.subject.medicineId ?? write.position;
        const earlier = groups.get(key);
        groups.set(key, earlier ? [...earlier, write] : [write]);
    }
    return [...groups.values()];
}

import type { Write } from 'domain/records/writes';
import { useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { reopen } from 'src/features/agenda/reopen';

/** Saves acts on open occurrences, then says so and offers to take them back. */
export function useUndoableActs(): (acts: Write[], message: string) => Promise<void> {
    const { records } = useFolder();
    const toast = useToast();
    return async (acts, message) => {
        await records.save(...acts);
        toast(message, { undo: () => reopen(records, acts) });
    };
}

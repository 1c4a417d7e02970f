import type { Write } from 'domain/records/writes';
import { useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { reopen } from 'src/features/agenda/reopen';

/** Saves log entries on open occurrences, then says so and offers to take them back. */
export function useSaveWithUndo(): (logEntries: Write[], message: string) => Promise<void> {
    const { records } = useFolder();
    const toast = useToast();
    return async (logEntries, message) => {
        await records.save(...logEntries);
        toast(message, { undo: () => reopen(records, logEntries) });
    };
}

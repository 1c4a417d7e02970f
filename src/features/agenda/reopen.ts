import { undo } from 'domain/agenda/commands';
import type { Write } from 'domain/records/writes';
import type { FolderRecords } from 'src/store/store';

/** Takes back log entries that were just saved. They are read again for the taps that saving gave them. */
export async function reopen(records: FolderRecords, logEntries: { id: string }[]): Promise<void> {
    const saved = await Promise.all(logEntries.map(({ id }) => records.get('occurrences', id)));
    await records.save(...saved.filter((logEntry) => logEntry !== null).map(undo));
}

export type Undo = () => Promise<void>;

export async function saveUndoably(records: FolderRecords, logEntries: Write[]): Promise<Undo> {
    await records.save(...logEntries);
    return () => reopen(records, logEntries);
}

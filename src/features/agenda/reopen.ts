import { undo } from 'domain/agenda/acts';
import type { FolderRecords } from 'src/store/store';

/** Takes back acts that were just saved. They are read again for the taps that saving gave them. */
export async function reopen(records: FolderRecords, acts: { id: string }[]): Promise<void> {
    const saved = await Promise.all(acts.map(({ id }) => records.get('occurrences', id)));
    await records.save(...saved.filter((act) => act !== null).map(undo));
}

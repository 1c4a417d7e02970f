import { undo } from 'domain/agenda/commands';
import type { Measurement } from 'domain/measurements/records';
import { remove } from 'domain/records/writes';
import { DAY } from 'domain/time/units';
import type { FolderRecords } from 'src/store/store';

/** Also reopens the task that the reading completed. */
export async function deleteReading(records: FolderRecords, reading: Measurement): Promise<void> {
    const [from, to] = [-2, 2].map((days) =>
        new Date(Date.parse(reading.takenAt) + days * DAY).toISOString(),
    );
    const nearby = await records.list('occurrences', { from, to });
    const completed = nearby.filter(({ recordId }) => recordId === reading.id);
    await records.save(remove('measurements', reading.id), ...completed.map(undo));
}

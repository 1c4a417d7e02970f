import { and, desc, eq, inArray, lt } from 'drizzle-orm';

import type { FolderReadsPage } from 'domain/folder-reads/folderRead';
import { localDate } from 'domain/time/zone';
import type { Folder } from 'server/records/folder';
import { readPatientZone } from 'server/records/readRecords';

import { folderReads } from './tables';

const DAYS_IN_A_PAGE = 100;

const RECORD = `
    INSERT INTO folder_reads (patient_id, day, professional_id, professional_name)
    SELECT $1, $2, id, display_name FROM users WHERE id = $3
    ON CONFLICT DO NOTHING`;

export async function recordRead(folder: Folder, professionalId: string): Promise<void> {
    const day = localDate(folder.now, await readPatientZone(folder));
    await folder.database.$client.query(RECORD, [folder.patientId, day, professionalId]);
}

/** The latest days, or the latest `before` a date, on which anyone opened this folder. */
export async function listReads(
    { database, patientId }: Omit<Folder, 'now'>,
    before?: string,
): Promise<FolderReadsPage> {
    const { day, professionalId, professionalName } = folderReads;
    const inFolder = eq(folderReads.patientId, patientId);
    const found = await database
        .selectDistinct({ day })
        .from(folderReads)
        .where(and(inFolder, before ? lt(day, before) : undefined))
        .orderBy(desc(day))
        .limit(DAYS_IN_A_PAGE + 1);
    const days = found.slice(0, DAYS_IN_A_PAGE).map((row) => row.day);
    const reads = await database
        .select({ day, professionalId, professionalName })
        .from(folderReads)
        .where(and(inFolder, inArray(day, days)))
        .orderBy(desc(day), professionalName);
    return { reads, next: found.length > days.length ? (days.at(-1) ?? null) : null };
}

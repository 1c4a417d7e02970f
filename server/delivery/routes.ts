import { and, eq, gt, ne } from 'drizzle-orm';
import { z } from 'zod';

import { logSpan } from 'domain/agenda/expand';
import { datesAround, type Delivery, delivery, firstAffectedDose } from 'domain/delivery/delivery';
import { id } from 'domain/input/fields';
import type { TypeName } from 'domain/records/registry';
import type { DataContext } from 'server/context';
import type { Api } from 'server/http/api';
import { noAccess } from 'server/http/refusal';
import type { Folder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';
import { tableOf } from 'server/records/tables';

async function writtenByCareTeam(folder: Folder, type: TypeName, after: number): Promise<string[]> {
    const { database, patientId } = folder;
    const table = tableOf(type);
    const rows = await database
        .select({ id: table.id })
        .from(table)
        .where(
            and(
                eq(table.patientId, patientId),
                gt(table.stamp, after),
                ne(table.updatedBy, patientId),
            ),
        );
    return rows.map((row) => row.id);
}

async function readAffectedDose(
    folder: Folder,
    deliveredUntil: number,
): Promise<Delivery['affectedDose']> {
    const undelivered = new Set([
        ...(await writtenByCareTeam(folder, 'regimens', deliveredUntil)),
        ...(await writtenByCareTeam(folder, 'occurrences', deliveredUntil)),
    ]);
    if (!undelivered.size) return null;

    const medicines = await readRecords(folder, 'medicines');
    const changes = await readRecords(folder, 'regimens');
    const logEntries = await readRecords(
        folder,
        'occurrences',
        logSpan(...datesAround(folder.now)),
    );
    return firstAffectedDose({ medicines, changes, logEntries, undelivered }, folder.now);
}

export function deliveryRoutes(api: Api, { database, clock }: DataContext): void {
    api.get('/patients/:patientId/delivery', {
        config: { access: 'professional' },
        schema: {
            summary: 'Whether the care team’s changes have reached the patient',
            params: z.object({ patientId: id }),
            response: { 200: delivery },
        },
        handler: async ({ caller }) => {
            if (!caller.folder) throw noAccess();
            const { patientId, planStamp, pulledUntil, appOutdated } = caller.folder;
            const undelivered = planStamp > pulledUntil;
            const folder = { database, patientId, now: clock.now() };
            const affectedDose = undelivered ? await readAffectedDose(folder, pulledUntil) : null;
            return { undelivered, appOutdated, affectedDose };
        },
    });
}

import { z } from 'zod';

import { folderReadsPage } from 'domain/folder-reads/folderRead';
import { calendarDate, id } from 'domain/input/fields';
import { MINUTE } from 'domain/time/units';
import type { DataContext } from 'server/context';
import type { Api } from 'server/http/api';

import { listReads, recordRead } from './folderReads';

/** Every zone's midnight falls on a quarter of an hour, so the day cannot change within one. */
const QUARTER = 15 * MINUTE;

/** Covers every route that names a folder. A read that cannot be recorded is not served. */
function recordEveryRead(api: Api, { database, clock }: DataContext): void {
    let recent = { quarter: 0, recorded: new Set<string>() };

    api.addHook('preHandler', async ({ caller }) => {
        if (caller?.role !== 'professional' || !caller.folder) return;
        const now = clock.now();
        const quarter = Math.floor(now.getTime() / QUARTER);
        if (recent.quarter !== quarter) recent = { quarter, recorded: new Set() };

        const { recorded } = recent;
        const { patientId } = caller.folder;
        const key = `${caller.id} ${patientId}`;
        if (recorded.has(key)) return;
        await recordRead({ database, patientId, now }, caller.id);
        recorded.add(key);
    });
}

export function folderReadRoutes(api: Api, context: DataContext): void {
    recordEveryRead(api, context);

    api.get('/patients/:patientId/folder-reads', {
        config: { access: 'patient' },
        schema: {
            summary: 'Which professionals opened the folder on each day, the latest first',
            params: z.object({ patientId: id }),
            querystring: z.object({ before: calendarDate.optional() }),
            response: { 200: folderReadsPage },
        },
        handler: ({ params: { patientId }, query }) =>
            listReads({ database: context.database, patientId }, query.before),
    });
}

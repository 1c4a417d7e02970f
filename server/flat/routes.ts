import { z } from 'zod';

import { id, instant, text } from 'domain/input/fields';
import { TYPE_NAMES } from 'domain/records/registry';
import type { DataContext } from 'server/context';
import type { Api } from 'server/http/api';
import { LIMITS } from 'server/limits';
import { withFolder } from 'server/records/folder';
import { readPage, readRecords } from 'server/records/readRecords';
import { throwIfRefused } from 'server/records/submit';

import { FLAT_TYPES } from './flatTypes';
import { show } from './show';
import { submitFlat } from './submitFlat';

const listParams = z.object({ patientId: id, type: z.enum(TYPE_NAMES) });
const recordParams = listParams.extend({ recordId: id });

const listQuery = z.object({
    from: instant.optional(),
    to: instant.optional(),
    topic: text(200).optional(),
    limit: z.coerce
        .number()
        .int()
        .min(1)
        .max(LIMITS.listPage.records)
        .default(LIMITS.listPage.records),
    after: z
        .string()
        .describe('The `next` of the page before')
        .transform((cursor) => ({ at: cursor.split('_')[0], id: cursor.split('_')[1] }))
        .pipe(z.object({ at: instant, id }))
        .optional(),
});

const anyRecord: z.ZodType = z.looseObject({ id }).describe('A record of that type');

export function recordRoutes(api: Api, context: DataContext): void {
    const { database, clock } = context;

    api.get('/patients/:patientId/:type', {
        schema: {
            summary: 'A page of records, oldest first',
            params: listParams,
            querystring: listQuery,
            response: {
                200: z.object({ records: z.array(anyRecord), next: z.string().nullable() }),
            },
        },
        handler: async ({ caller, params: { patientId, type }, query: { topic, ...page } }) => {
            const query = { ...page, groupKey: topic };
            const folder = { database, patientId, now: clock.now() };
            const { records, next } = await (FLAT_TYPES[type]?.list?.(folder, caller, query) ??
                readPage(folder, caller, type, query));
            return {
                records: await show(folder, type, records),
                next: next ? `${next.at}_${next.id}` : null,
            };
        },
    });

    api.put('/patients/:patientId/:type/:recordId', {
        bodyLimit: LIMITS.recordRequestBytes,
        schema: {
            summary: 'Create or change a record. The reply is the version that the server keeps',
            params: recordParams,
            body: z.looseObject({ updatedAt: instant }).describe('The fields of that type'),
            response: { 200: anyRecord },
        },
        handler: ({ caller, params: { patientId, type, recordId }, body }) => {
            const record = { ...body, id: recordId };
            return withFolder(context, patientId, async (folder) => {
                throwIfRefused(await submitFlat(folder, caller, [{ type, record }]));
                const kept = await readRecords(folder, type, { ids: [recordId] });
                return (await show(folder, type, kept))[0] ?? { id: recordId, deleted: true };
            });
        },
    });

    api.delete('/patients/:patientId/:type/:recordId', {
        schema: {
            summary: 'Delete a record, as of `updatedAt` or else now',
            params: recordParams,
            body: z.object({ updatedAt: instant.optional() }).nullish(),
            response: { 204: z.undefined() },
        },
        handler: async ({ caller, params: { patientId, type, recordId }, body }, reply) => {
            await withFolder(context, patientId, async (folder) => {
                const updatedAt = body?.updatedAt ?? folder.now.toISOString();
                const record = { id: recordId, updatedAt, deleted: true };
                throwIfRefused(await submitFlat(folder, caller, [{ type, record }]));
            });
            return reply.code(204).send();
        },
    });
}

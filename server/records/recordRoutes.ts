import { z } from 'zod';

import { id, instant, text } from 'domain/input/fields';
import { TYPE_NAMES } from 'domain/records/registry';
import { rulesFor } from 'server/module';
import type { DataContext } from 'server/context';
import type { Api } from 'server/http/api';
import { LIMITS } from 'server/limits';

import { withFolder } from './folder';
import { readPage, readRecords } from './readRecords';
import { submitWhole } from './submit';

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
    const { database, clock, modules } = context;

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
            const rules = rulesFor(modules, type);
            const { records, next } = await (rules.page?.(folder, caller, query) ??
                readPage(folder, caller, type, query));
            return {
                records: (await rules.get?.(folder, records, query)) ?? records,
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
            const rules = rulesFor(modules, type);
            const record = { ...body, id: recordId };
            return withFolder(context, patientId, async (folder) => {
                const changes = (await rules.put?.(folder, record, caller)) ?? [{ type, record }];
                await submitWhole(folder, caller, changes);

                const filter = { ids: [recordId] };
                const kept = await readRecords(folder, type, filter);
                const shown = (await rules.get?.(folder, kept, filter)) ?? kept;
                const isThis = (each: object): boolean => 'id' in each && each.id === recordId;
                return shown.find(isThis) ?? { id: recordId, deleted: true };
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
                const changes = await rulesFor(modules, type).remove?.(folder, record, caller);
                await submitWhole(folder, caller, changes ?? [{ type, record }]);
            });
            return reply.code(204).send();
        },
    });
}

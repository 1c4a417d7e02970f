import { z } from 'zod';

import { id } from 'domain/input/fields';
import { FIRST_FORMAT } from 'domain/records/format';
import type { DataContext } from 'server/context';
import type { Api } from 'server/http/api';
import { LIMITS } from 'server/limits';

import { checkFormat } from './checkFormat';
import { sync } from './sync';

/** Only what is needed to name a change in a refusal. The rest is checked one change at a time. */
const record = z
    .custom<{ id: string }>(
        (value) => typeof (value as { id?: unknown } | null | undefined)?.id === 'string',
        'Each record needs an id',
    )
    .meta({ type: 'object', description: 'A record of that type, or its tombstone' });

const change = z.object({ type: z.string().max(100), record });

const syncRequest = z.object({
    since: z.int('Send the "until" of the last reply, or 0').min(0),
    epoch: z.string().optional(),
    asStored: z
        .union([z.boolean(), z.object({ format: z.int() })])
        .optional()
        .describe('The app’s record format. Leaves out the fields that a `GET` works out'),
    stalled: z.boolean().optional().describe('The app has met a record that it cannot read'),
    phoneId: id.optional(),
    remindersPlanned: z.boolean().optional().describe('The phone’s reminders are up to `since`'),
    changes: z
        .array(change.extend({ restored: z.boolean().optional() }))
        .max(LIMITS.changesPerSync, `Send at most ${LIMITS.changesPerSync} changes at a time`)
        .default([]),
});

const syncReply: z.ZodType = z.object({
    changes: z.array(change),
    rejected: z.array(
        z.object({
            type: z.string(),
            id: z.string(),
            field: z.string().optional(),
            message: z.string(),
        }),
    ),
    until: z.int(),
    more: z.boolean(),
    epoch: z.string(),
    serverTime: z.iso.datetime(),
    format: z.int(),
});

export function syncRoute(api: Api, context: DataContext): void {
    api.post('/patients/:patientId/sync', {
        bodyLimit: LIMITS.recordRequestBytes,
        schema: {
            summary: 'Send a device’s changes, and get the folder’s since the last time',
            params: z.object({ patientId: id }),
            body: syncRequest,
            response: { 200: syncReply },
        },
        handler: async ({ caller, headers, body, log }, reply) => {
            const { asStored, phoneId } = body;
            if (asStored) {
                const format = asStored === true ? FIRST_FORMAT : asStored.format;
                await checkFormat(context, { caller, headers }, { format, phoneId });
            }
            if (body.epoch === caller.epoch && body.since > (caller.folder?.stamp ?? 0)) {
                log.error(
                    'a device is ahead of the database: if that was restored, run after-restore',
                );
            }
            const json = await sync(context, caller, body, log);
            return reply.type('application/json; charset=utf-8').send(json);
        },
    });
}

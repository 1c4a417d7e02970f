import { z } from 'zod';

import { id, instant } from 'domain/input/fields';
import { MOST_NAMED, reviewRequest } from 'domain/patients/patientList';
import { SEVERITIES } from 'domain/safety/detection';
import type { DataContext } from 'server/context';
import type { Api } from 'server/http/api';
import { noAccess } from 'server/http/refusal';
import { withFolder } from 'server/records/folder';

import { readInbox } from './inbox';
import { listPatients, readOverview } from './listPatients';
import { review } from './review';

const config = { access: 'professional' } as const;
const params = z.object({ patientId: id });

const alert = z
    .object({
        id: z.string(),
        kind: z.string(),
        severity: z.enum(SEVERITIES),
        since: instant,
        at: instant,
        revision: z.int(),
        count: z.int(),
        more: z.int(),
        retracted: z.enum(['corrected', 'deleted']).nullable(),
        reviews: z.array(z.object({ professionalId: id, at: instant.nullable() })),
    })
    .describe('Each kind adds fields of its own, such as `recordId` and `reading`');

const patient = z.object({
    id,
    displayName: z.string(),
    birthYear: z.int().nullable(),
    week: z.int().nullable(),
    lastSyncAt: instant.nullable(),
    changeUndelivered: z.boolean(),
    appOutdated: z.boolean(),
    alerts: z.array(alert),
    waiting: z.record(z.enum(SEVERITIES), z.int()),
});

const overview = patient.extend({ reviewed: z.array(alert) });

const only = z
    .string()
    .describe('Patients’ ids, with commas between them')
    .transform((ids) => ids.split(','))
    .pipe(z.array(id).max(MOST_NAMED));

const thread = z.object({
    patientId: id,
    displayName: z.string(),
    birthYear: z.int().nullable(),
    lastMessage: z.object({ senderId: id, body: z.string(), sentAt: instant }),
    unread: z.int(),
});

export function patientRoutes(api: Api, context: DataContext): void {
    api.get('/patients', {
        config,
        schema: {
            summary: 'The linked patients, gravest first, each with one alert of each kind',
            querystring: z.object({ only: only.optional() }),
            response: { 200: z.object({ patients: z.array(patient) }) },
        },
        handler: async ({ caller, query }) => ({
            patients: await listPatients(context, caller.id, query.only),
        }),
    });

    api.get('/patients/:patientId/overview', {
        config,
        schema: { summary: 'One patient, with each alert', params, response: { 200: overview } },
        handler: async ({ caller, params: { patientId } }) => {
            const found = await readOverview(context, caller.id, patientId);
            if (!found) throw noAccess();
            return found;
        },
    });

    api.post('/patients/:patientId/reviews', {
        config,
        schema: {
            summary: 'Mark alerts as reviewed by the caller',
            params,
            body: reviewRequest,
            response: { 204: z.undefined() },
        },
        handler: async ({ caller, params: { patientId }, body }, reply) => {
            await withFolder(context, patientId, (folder) => review(folder, caller.id, body));
            return reply.code(204).send();
        },
    });

    api.get('/inbox', {
        config,
        schema: {
            summary: 'The caller’s message threads, unread first',
            response: { 200: z.object({ threads: z.array(thread) }) },
        },
        handler: async ({ caller }) => ({ threads: await readInbox(context.database, caller.id) }),
    });
}

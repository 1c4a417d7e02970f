import { z } from 'zod';

import { id, instant } from 'domain/input/fields';
import { SEVERITIES } from 'domain/patients/alert';
import { reviewRequest } from 'domain/patients/patientList';
import type { DataContext } from 'server/context';
import type { Api } from 'server/http/api';
import { noAccess } from 'server/http/refusal';
import { withFolder } from 'server/records/folder';

import { readInbox } from './inbox';
import { listPatients } from './listPatients';
import { review } from './review';

const config = { access: 'professional' } as const;
const params = z.object({ patientId: id });

const alert = z
    .object({
        id: z.string(),
        kind: z.string(),
        severity: z.enum(SEVERITIES),
        at: instant,
        count: z.int(),
    })
    .describe('Each kind adds fields of its own, such as `recordId` and `reading`');

const patient = z.object({
    id,
    displayName: z.string(),
    birthYear: z.int().nullable(),
    week: z.int().nullable(),
    lastSyncAt: instant.nullable(),
    changeUndelivered: z.boolean(),
    alerts: z.array(alert),
});

const thread = z.object({
    patientId: id,
    displayName: z.string(),
    lastMessage: z.object({ senderId: id, body: z.string(), sentAt: instant }),
    unread: z.int(),
});

export function patientRoutes(api: Api, context: DataContext): void {
    api.get('/patients', {
        config,
        schema: {
            summary: 'The linked patients, gravest first, each with one alert of each kind',
            response: { 200: z.object({ patients: z.array(patient) }) },
        },
        handler: async ({ caller }) => ({ patients: await listPatients(context, caller.id) }),
    });

    api.get('/patients/:patientId/overview', {
        config,
        schema: { summary: 'One patient, with each alert', params, response: { 200: patient } },
        handler: async ({ caller, params: { patientId } }) => {
            const [found] = await listPatients(context, caller.id, patientId);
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

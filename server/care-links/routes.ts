import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { emailRequest } from 'domain/account/requests';
import { careLinkRecords } from 'domain/care-links/records';
import { careCodeRequest, sentInvitation } from 'domain/care-links/requests';
import { id } from 'domain/input/fields';
import { countAttempt, limitGuesses } from 'server/account/attempts';
import { MAIL_SENT, mailSentReply } from 'server/account/replies';
import type { UserRow } from 'server/account/tables';
import { shownUser, userOf } from 'server/account/users';
import type { ServerContext } from 'server/context';
import type { Api } from 'server/http/api';
import { withFolder } from 'server/records/folder';

import { acceptLink, grantAccess, holderOfCareCode, revokeLink } from './consent';
import { invitePatient } from './invitation';
import { listInvitations } from './sentInvitations';

const config = { access: 'patient' } as const;
const params = z.object({ linkId: id });
const linkReply = careLinkRecords['care-links'].fields.extend({ id, patientId: id });

export function careLinkRoutes(api: Api, context: ServerContext): void {
    const { database } = context;

    const lookUp = ({ caller, ip }: FastifyRequest, careCode: string): Promise<UserRow> =>
        limitGuesses(context, { at: 'careCode', account: caller.id, ip }, () =>
            holderOfCareCode(database, careCode),
        );

    api.post('/care-links/look-up', {
        config,
        schema: {
            summary: 'Whose care code this is, for the patient to confirm',
            body: careCodeRequest,
            response: { 200: z.object({ displayName: z.string() }) },
        },
        handler: async (request) => {
            const { displayName } = await lookUp(request, request.body.careCode);
            return { displayName };
        },
    });

    api.post('/care-links', {
        config,
        schema: {
            summary: 'Give the professional with this care code access to the folder',
            body: careCodeRequest,
            response: { 200: linkReply },
        },
        handler: async (request) => {
            const professional = await lookUp(request, request.body.careCode);
            return withFolder(context, request.caller.id, (folder) =>
                grantAccess(folder, professional.id),
            );
        },
    });

    api.post('/care-links/invitations', {
        config: { access: 'professional' },
        schema: {
            summary: 'Ask a patient for access. The reply is the same for any address',
            body: emailRequest,
            response: { 202: mailSentReply },
        },
        handler: async ({ caller, ip, body }, reply) => {
            await countAttempt(context, { at: 'invitation', account: caller.id, ip });
            await countAttempt(context, { at: 'mail', account: body.email, ip });
            await invitePatient(context, shownUser(await userOf(database, caller)), body.email);
            return reply.code(202).send(MAIL_SENT);
        },
    });

    api.get('/care-links/invitations', {
        config: { access: 'professional' },
        schema: {
            summary: 'The caller’s invitations of the last 30 days that have not been accepted',
            response: { 200: z.object({ invitations: z.array(sentInvitation) }) },
        },
        handler: async ({ caller }) => ({
            invitations: await listInvitations(database, caller.id),
        }),
    });

    api.post('/care-links/:linkId/accept', {
        config,
        schema: { summary: 'Accept a pending link', params, response: { 200: linkReply } },
        handler: ({ caller, params: { linkId } }) =>
            withFolder(context, caller.id, (folder) => acceptLink(folder, linkId)),
    });

    api.delete('/care-links/:linkId', {
        config,
        schema: {
            summary: 'Revoke an active link, or decline a pending one',
            params,
            response: { 204: z.undefined() },
        },
        handler: async ({ caller, params: { linkId } }, reply) => {
            await withFolder(context, caller.id, (folder) => revokeLink(folder, linkId));
            return reply.code(204).send();
        },
    });
}

import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { accountError } from 'domain/account/errors';
import {
    changePasswordRequest,
    deleteAccountRequest,
    renameRequest,
} from 'domain/account/requests';
import { reviseLinksOf } from 'server/care-links/links';
import type { ServerContext } from 'server/context';
import type { Api } from 'server/http/api';
import { invalid } from 'server/http/refusal';

import { limitGuesses } from './attempts';
import { deleteAccount } from './closing';
import { changePassword } from './passwords';
import { userReply } from './replies';
import { isPassword } from './secrets';
import { type UserRow, users } from './tables';
import { shownUser, userOf } from './users';

export function meRoutes(api: Api, context: ServerContext): void {
    const { database } = context;

    /** A wrong password is a 422, because the app takes a 401 to be about its token. */
    async function confirm(
        { caller, ip }: FastifyRequest,
        field: string,
        password: string,
    ): Promise<UserRow> {
        const user = await userOf(database, caller);
        return limitGuesses(context, { at: 'password', account: user.id, ip }, async () => {
            if (await isPassword(password, user.passwordHash)) return user;
            throw invalid(field, accountError('wrongPassword'));
        });
    }

    api.get('/me', {
        schema: { summary: 'The signed-in user', response: { 200: userReply } },
        handler: async ({ caller }) => shownUser(await userOf(database, caller)),
    });

    api.patch('/me', {
        config: { access: 'professional' },
        schema: {
            summary: 'Change a professional’s name. A patient’s is in their profile',
            body: renameRequest,
            response: { 200: userReply },
        },
        handler: async ({ caller, body }) => {
            await database.update(users).set(body).where(eq(users.id, caller.id));
            await reviseLinksOf(context, caller.id, { professionalName: body.displayName });
            return shownUser(await userOf(database, caller));
        },
    });

    api.post('/me/password', {
        schema: {
            summary: 'Change the password, and sign out every other device',
            body: changePasswordRequest,
            response: { 204: z.undefined() },
        },
        handler: async (request, reply) => {
            await confirm(request, 'currentPassword', request.body.currentPassword);
            await changePassword(context, request.caller, request.body.newPassword);
            return reply.code(204).send();
        },
    });

    api.delete('/me', {
        schema: {
            summary: 'Delete the account, with a patient’s whole folder',
            body: deleteAccountRequest,
            response: { 204: z.undefined() },
        },
        handler: async (request, reply) => {
            const user = await confirm(request, 'password', request.body.password);
            await deleteAccount(context, user);
            // A restored backup would bring the account back, and only the log would know.
            request.log.warn({ userId: user.id }, 'account deleted');
            return reply.code(204).send();
        },
    });
}

import { z } from 'zod';

import {
    emailRequest,
    registerRequest,
    resetPasswordRequest,
    signInRequest,
    verifyRequest,
} from 'domain/account/requests';
import { id } from 'domain/input/fields';
import type { ServerContext } from 'server/context';
import type { Api } from 'server/http/api';

import { type Attempt, countAttempt, limitGuesses } from './attempts';
import { wasDeleted } from './closing';
import { mailResetCode, resetPassword, signInWithPassword } from './passwords';
import { deliverTokens, presentedToken, clearRefreshCookie } from './refreshCookie';
import { register, resendCode, verifyEmail } from './registration';
import { MAIL_SENT, mailSentReply, signInReply } from './replies';
import { endSignIn, type Issued, rotateTokens } from './signIns';

const config = { access: 'anyone' } as const;

const tokenRequest = z.object({ refreshToken: z.string().optional() }).catch({});

/** A route that is about one e-mail address, and is limited by it. */
interface AddressRoute<Body, Result> {
    summary: string;
    body: z.ZodType<Body>;
    run: (context: ServerContext, body: Body) => Promise<Result>;
}

export function authRoutes(api: Api, context: ServerContext): void {
    function sendsMail<Body extends { email: string }>(
        path: string,
        { run, ...described }: AddressRoute<Body, void>,
    ): void {
        const schema = { ...described, response: { 202: mailSentReply } };
        api.post(path, { config, schema }, async (request, reply) => {
            const body = request.body as Body;
            await countAttempt(context, { at: 'mail', account: body.email, ip: request.ip });
            await run(context, body);
            return reply.code(202).send(MAIL_SENT);
        });
    }

    function signsIn<Body extends { email: string }>(
        path: string,
        { run, proof, ...described }: AddressRoute<Body, Issued> & { proof: Attempt['at'] },
    ): void {
        const schema = { ...described, response: { 200: signInReply } };
        api.post(path, { config, schema }, async (request, reply) => {
            const body = request.body as Body;
            const attempt = { at: proof, account: body.email, ip: request.ip };
            const issued = await limitGuesses(context, attempt, () => run(context, body));
            return deliverTokens(reply, issued, context.settings);
        });
    }

    sendsMail('/auth/register', {
        summary: 'Start an account, and mail a code to its address',
        body: registerRequest,
        run: register,
    });
    sendsMail('/auth/resend', {
        summary: 'Mail a new code for an account that is not yet verified',
        body: emailRequest,
        run: (_, { email }) => resendCode(context, email),
    });
    sendsMail('/auth/forgot-password', {
        summary: 'Mail a code with which to choose a new password',
        body: emailRequest,
        run: (_, { email }) => mailResetCode(context, email),
    });
    signsIn('/auth/verify', {
        summary: 'Finish registering with the mailed code',
        body: verifyRequest,
        proof: 'mailedCode',
        run: verifyEmail,
    });
    signsIn('/auth/sign-in', {
        summary: 'Sign in',
        body: signInRequest,
        proof: 'password',
        run: signInWithPassword,
    });
    signsIn('/auth/reset-password', {
        summary: 'Choose a new password with the mailed code, and sign out every other device',
        body: resetPasswordRequest,
        proof: 'mailedCode',
        run: resetPassword,
    });

    api.post('/auth/refresh', {
        config,
        schema: {
            summary: 'Exchange a refresh token for new tokens',
            body: tokenRequest,
            response: { 200: signInReply },
        },
        handler: async (request, reply) => {
            const token = presentedToken(request, request.body.refreshToken);
            return deliverTokens(reply, await rotateTokens(context, token), context.settings);
        },
    });

    api.post('/auth/check-deleted', {
        config,
        schema: {
            summary:
                'Whether an account has been deleted, for a signed-out device that has its records',
            body: z.object({ userId: id }),
            response: { 200: z.object({ deleted: z.boolean() }) },
        },
        handler: async ({ body }) => ({ deleted: await wasDeleted(context.database, body.userId) }),
    });

    api.post('/auth/sign-out', {
        config,
        schema: {
            summary: 'End this sign-in. It succeeds for an unknown token too',
            body: tokenRequest,
            response: { 204: z.undefined() },
        },
        handler: async (request, reply) => {
            await endSignIn(context, presentedToken(request, request.body.refreshToken));
            clearRefreshCookie(reply);
            return reply.code(204).send();
        },
    });
}

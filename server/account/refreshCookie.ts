import type { FastifyReply, FastifyRequest } from 'fastify';

import { COOKIE_HEADER, type SignIn } from 'domain/account/user';
import { SECOND } from 'domain/time/units';
import { LIFETIMES } from 'server/limits';
import type { Settings } from 'server/settings';

import type { Issued } from './signIns';

const NAME = 'mendbeat-refresh';
const SCOPE = { path: '/api/auth', httpOnly: true, sameSite: 'strict' } as const;

/** Another site cannot set this header, so it cannot make a browser spend its cookie. */
const usesCookie = (request: FastifyRequest): boolean => COOKIE_HEADER in request.headers;

export function presentedToken(request: FastifyRequest, inBody?: string): string {
    return (usesCookie(request) ? request.cookies[NAME] : inBody) ?? '';
}

/** A browser gets the refresh token where no script can read it; a phone gets it in the reply. */
export function deliverTokens(reply: FastifyReply, issued: Issued, settings: Settings): SignIn {
    const clinic = { emergencyNumber: settings.emergencyNumber, phone: settings.clinicPhone };
    const signIn = { ...issued, clinic };
    if (!usesCookie(reply.request)) return signIn;

    void reply.setCookie(NAME, issued.refreshToken, {
        ...SCOPE,
        secure: settings.publicUrl.startsWith('https:'),
        maxAge: LIFETIMES.refreshToken / SECOND,
    });
    return { ...signIn, refreshToken: undefined };
}

export function clearRefreshCookie(reply: FastifyReply): void {
    if (usesCookie(reply.request)) void reply.clearCookie(NAME, SCOPE);
}

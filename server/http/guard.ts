import type { FastifyInstance } from 'fastify';

import { id } from 'domain/input/fields';
import type { Role } from 'domain/records/recordType';
import { type Caller, findCaller } from 'server/account/caller';
import type { DataContext } from 'server/context';
import { mayOpen } from 'server/records/folder';

import { noAccess, Refusal, signedOut } from './refusal';

declare module 'fastify' {
    interface FastifyContextConfig {
        /** Who may call the route. Otherwise anyone who is signed in. */
        access?: Role | 'anyone';
    }
    interface FastifyRequest {
        /** Unset on a route that is open to anyone. */
        caller: Caller;
    }
}

/**
 * Closes every route unless it says otherwise, before its body is read. A route with `:patientId`
 * is open only to that patient and their care team.
 */
export function guardRoutes(api: FastifyInstance, context: DataContext): void {
    api.decorateRequest('caller');

    api.addHook('onRoute', ({ url }) => {
        if (/\/patients\/:(?!patientId\b)/.test(url)) {
            throw new Error(`${url} would be unguarded: name its parameter :patientId`);
        }
    });

    api.addHook('onRequest', async (request) => {
        const { access } = request.routeOptions.config;
        if (access === 'anyone') return;

        const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
        const { patientId } = request.params as { patientId?: string };
        const folderId = patientId ? id.safeParse(patientId).data : undefined;
        const caller = token && (await findCaller(context, token, folderId));
        if (!caller) throw signedOut();
        request.caller = caller;

        if (access && access !== caller.role)
            throw new Refusal(403, `Only a ${access} can do this.`);
        if (patientId !== undefined && !(caller.folder && mayOpen(caller, caller.folder))) {
            throw noAccess();
        }
    });
}

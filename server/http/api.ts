import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { ServerContext } from 'server/context';
import { LIMITS } from 'server/limits';

import { limitBodies } from './bodies';
import { shareFairly } from './fairShare';
import { guardRoutes } from './guard';

/** Routes take zod schemas, and their handlers get the parsed values. */
export type Api = FastifyInstance<
    Server,
    IncomingMessage,
    ServerResponse,
    FastifyBaseLogger,
    ZodTypeProvider
>;

export interface RouteSource {
    /**
     * Paths are under `/api`. A route needs a sign-in, and one with `:patientId` needs access to
     * that folder; see `guard.ts`.
     */
    routes?(api: Api, context: ServerContext): Promise<void> | void;
}

export async function serveApi(
    api: Api,
    context: ServerContext,
    modules: RouteSource[],
): Promise<void> {
    api.setValidatorCompiler(validatorCompiler);
    // A reply's schema types its handler and documents it. Checking it again would only cost time.
    api.setSerializerCompiler(() => JSON.stringify);
    api.addHook('onRequest', (_request, reply, done) => {
        void reply.header('cache-control', 'no-store');
        done();
    });
    guardRoutes(api, context);
    shareFairly(api);
    limitBodies(api);

    await api.register(cookie);
    await api.register(rateLimit, {
        max: LIMITS.requestsPerMinute,
        keyGenerator: (request) => request.caller?.id ?? request.ip,
    });
    for (const module of modules) await module.routes?.(api, context);
}

import { finished, type Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { PACE, PER_ACCOUNT } from 'server/limits';
import { createPacer } from 'server/pacer';
import { createQueues } from 'server/queues';

import { Refusal } from './refusal';

const TOO_MUCH = 'Too much is being sent at once. Wait a moment and try again.';

const PAUSE_BETWEEN_CHUNKS = 100;

/** What one account has in flight in this process. */
interface Usage {
    requests: number;
    bytes: number;
}

/** A body of unknown length may be as long as the route allows. A longer one is never read. */
function bodyBytes({ headers, routeOptions: { bodyLimit } }: FastifyRequest): number {
    const bytes = headers['transfer-encoding'] ? bodyLimit : Number(headers['content-length'] ?? 0);
    return bytes <= bodyLimit ? bytes : 0;
}

/**
 * Many clients read no reply until they have sent their whole body, so it has to be taken. Left to
 * itself Node would take it at full speed, and a hundred of those hold everyone else up.
 */
function discardSlowly(body: Readable): void {
    body.on('data', () => {
        body.pause();
        setTimeout(() => body.resume(), PAUSE_BETWEEN_CHUNKS);
    });
}

/**
 * Keeps one account from taking the process's memory, time or connections. Its requests wait their
 * turn, and when too many do, the next is refused before its body is read.
 */
export function shareFairly(api: FastifyInstance): void {
    const usages = new Map<string, Usage>();
    const handling = new WeakMap<FastifyRequest, Promise<unknown>>();
    const pacer = createPacer(PACE.bytes);
    const inTurn = createQueues(PER_ACCOUNT.requestsHandled);

    api.addHook('onRequest', async (request, reply) => {
        if (!request.caller) return;
        const { id } = request.caller;
        const usage = usages.get(id) ?? { requests: 0, bytes: 0 };
        usages.set(id, usage);
        const bytes = bodyBytes(request);
        if (
            usage.requests >= PER_ACCOUNT.requestsInFlight ||
            usage.bytes + bytes > PER_ACCOUNT.bytesInFlight
        ) {
            discardSlowly(request.raw);
            void reply.header('retry-after', 5);
            throw new Refusal(429, TOO_MUCH);
        }

        usage.requests += 1;
        usage.bytes += bytes;
        function release(): void {
            usage.requests -= 1;
            usage.bytes -= bytes;
        }
        // A request whose client hangs up still waits or runs, so it counts until it ends.
        finished(reply.raw, () => void Promise.allSettled([handling.get(request)]).then(release));

        pacer.charge(id, bytes);
        const delay = pacer.delayOf(id);
        if (delay) handling.set(request, sleep(delay));
        await handling.get(request);
    });

    api.addHook('onRoute', (route) => {
        if (route.config?.access === 'anyone') return;
        const { handler } = route;
        route.handler = function (request, reply) {
            const handled = inTurn(request.caller.id, () => handler.call(this, request, reply));
            handling.set(request, handled);
            return handled;
        };
    });
}

import { finished } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { SECOND } from 'domain/time/units';
import { PER_ACCOUNT } from 'server/limits';
import { createQueues } from 'server/queues';

import { Refusal } from './refusal';

const TOO_MUCH = 'Too much is being sent at once. Wait a moment and try again.';

/** What one account has in flight in this process. */
interface Usage {
    requests: number;
    bytes: number;
    /** When all that it has sent would have arrived at the steady rate. */
    paidUntil: number;
}

/** A body of unknown length may be as long as the route allows. A longer one is never read. */
function bodyBytes({ headers, routeOptions: { bodyLimit } }: FastifyRequest): number {
    const bytes = headers['transfer-encoding'] ? bodyLimit : Number(headers['content-length'] ?? 0);
    return bytes <= bodyLimit ? bytes : 0;
}

const timeFor = (bytes: number): number => (bytes * SECOND) / PER_ACCOUNT.bytesPerSecond;

/** A leaky bucket: counts these bytes, and gives how long they have to wait. */
function delayFor(usage: Usage, bytes: number): number {
    const now = performance.now();
    usage.paidUntil = Math.max(usage.paidUntil, now) + timeFor(bytes);
    return usage.paidUntil - now - timeFor(PER_ACCOUNT.burstBytes);
}

/**
 * Keeps one account from taking the process's memory, time or connections. Its requests wait their
 * turn, and when too many do, the next is refused before its body is read.
 */
export function shareFairly(api: FastifyInstance): void {
    const usages = new Map<string, Usage>();
    const handling = new WeakMap<FastifyRequest, Promise<unknown>>();
    const inTurn = createQueues(PER_ACCOUNT.requestsHandled);

    api.addHook('onRequest', async (request, reply) => {
        if (!request.caller) return;
        const usage = usages.get(request.caller.id) ?? { requests: 0, bytes: 0, paidUntil: 0 };
        usages.set(request.caller.id, usage);
        const bytes = bodyBytes(request);
        if (
            usage.requests >= PER_ACCOUNT.requestsInFlight ||
            usage.bytes + bytes > PER_ACCOUNT.bytesInFlight
        ) {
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

        const delay = delayFor(usage, bytes);
        if (delay > 0) handling.set(request, sleep(delay));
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

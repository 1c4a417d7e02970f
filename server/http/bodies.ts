import { errorCodes, type FastifyInstance } from 'fastify';

import { LIMITS } from 'server/limits';

/** Stops counting, at `Infinity`, where the nesting is too deep or a list too long. */
function countValues(value: unknown, depth: number): number {
    if (typeof value !== 'object' || value === null) return 1;
    const members: unknown[] = Array.isArray(value) ? value : Object.values(value);
    if (depth > LIMITS.json.depth || members.length > LIMITS.json.listLength) return Infinity;
    return members.reduce<number>((count, member) => count + countValues(member, depth + 1), 1);
}

export function limitBodies(api: FastifyInstance): void {
    // Many clients name a content type even when they send nothing, which Fastify would refuse.
    api.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
        const isEmpty = !headers['transfer-encoding'] && !Number(headers['content-length']);
        if (isEmpty) delete headers['content-type'];
        done();
    });

    // A body of allowed size can still overflow the stack, or have a million faults to describe.
    api.addHook('preValidation', ({ body }, _reply, done) => {
        const isTooIntricate = countValues(body, 1) > LIMITS.json.values;
        done(isTooIntricate ? new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE() : undefined);
    });
}

import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

/**
 * An error's message can quote a query's values, a record or an address. What kind it is and
 * where it was thrown cannot.
 */
function describeError(error: NodeJS.ErrnoException & { responseCode?: number }) {
    const causes = [error];
    for (const { cause } of causes) if (cause) causes.push(cause as Error);
    const [, frames = ''] = error.message ? (error.stack?.split(error.message) ?? []) : [];
    return {
        type: causes.map((each) => each.constructor.name).join(' < '),
        message: causes
            .flatMap(({ code, responseCode }) => [code, responseCode])
            .filter(Boolean)
            .join(' < '),
        stack: frames,
    };
}

export function loggerOptions(level = 'silent'): FastifyServerOptions['logger'] {
    return {
        level,
        serializers: { err: describeError, req: ({ method }) => ({ method }) },
    };
}

/** The route's pattern stands for the address, which can name a medicine or hold a mailed code. */
export function logRequest(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
    const { method, routeOptions, caller } = request;
    const outcome = { status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    request.log.info(
        { method, route: routeOptions.url, userId: caller?.id, ...outcome },
        'request',
    );
    done();
}

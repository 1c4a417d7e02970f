import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { invalid, notFound, Refusal } from './refusal';

const MESSAGES: Record<number, string> = {
    413: 'This is too large to send.',
    415: 'Send the request as JSON.',
    429: 'Too many requests. Wait a minute and try again.',
};

/** The network's codes, and PostgreSQL's classes for a lost connection, no room and a shutdown. */
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENOTFOUND|EAI_|08|53|57)/;

/** pg gives no code to a connection that broke or never came. */
const OUTAGE_MESSAGE = /^Connection terminated|connection error|trying to connect/;

export function isOutage(error: unknown): boolean {
    if (!error) return false;
    const { code = '', message, cause } = error as NodeJS.ErrnoException;
    return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message) || isOutage(cause);
}

function refusalFor(error: FastifyError): Refusal {
    if (error instanceof Refusal) return error;

    const [issue] = error.validation ?? [];
    if (issue) {
        if (error.validationContext === 'params') return notFound();
        const field = issue.instancePath.slice(1).replaceAll('/', '.');
        return invalid(field || 'body', issue.message ?? 'Check this value');
    }
    const { statusCode = 500 } = error;
    if (statusCode < 500) {
        return new Refusal(statusCode, MESSAGES[statusCode] ?? 'This request could not be read.');
    }
    return isOutage(error)
        ? new Refusal(503, 'The server is not available just now. Try again in a few minutes.')
        : new Refusal(500, 'Something went wrong on the server. Please try again.');
}

export function answerError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const { status, body } = refusalFor(error);
    if (status >= 500) request.log.error({ err: error }, 'request failed');
    void reply.code(status).send(body);
}

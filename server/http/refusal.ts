import type { z } from 'zod';

import { decodeError, type FieldError } from 'domain/input/fieldError';

interface Details {
    /** The input that a 422 is about. */
    field?: string;
    /** For a refusal that the app acts on. */
    code?: string;
    cause?: unknown;
}

/** A request that the server will not carry out. Its message is fit to show. */
export class Refusal extends Error {
    readonly status: number;
    readonly body: FieldError & { field?: string };

    /** `message` is a plain sentence, or an error made by an area's `errors.ts`. */
    constructor(status: number, message: string, { cause, ...details }: Details = {}) {
        const error = decodeError(message);
        super(error.message, { cause });
        this.status = status;
        this.body = { ...details, ...error };
    }
}

export function invalid(field: string, message: string): Refusal {
    return new Refusal(422, message, { field });
}

/** The parsed input. Its first fault is thrown as a 422. */
export function parse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const { path, message } = result.error.issues[0]!;
    throw invalid(path.join('.'), message);
}

export function signedOut(): Refusal {
    return new Refusal(401, 'Please sign in again.');
}

/** Also said of a folder that does not exist, so that nobody can tell the two apart. */
export function noAccess(): Refusal {
    return new Refusal(403, 'You do not have access to this patient’s folder.');
}

export function notFound(message = 'There is nothing at this address.'): Refusal {
    return new Refusal(404, message);
}

export function notAllowed(): Refusal {
    return new Refusal(403, 'You are not allowed to make this change.');
}

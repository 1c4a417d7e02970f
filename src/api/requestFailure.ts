import type { AxiosError } from 'axios';

import type { ErrorParams, FieldError } from 'domain/input/fieldError';

/** The body of the server's refusals. Its message is a sentence fit to show. */
interface Refusal extends Partial<FieldError> {
    field?: string;
}

/** Why a request came to nothing. Every request of the app rejects with this. */
export class RequestFailure extends Error {
    /** No answer came. */
    readonly offline: boolean;
    readonly status?: number;
    /** The field that a 422 is about. */
    readonly field?: string;
    readonly code?: string;
    readonly params?: ErrorParams;

    constructor({ response }: AxiosError<Refusal | undefined>) {
        super(response?.data?.message ?? 'The server could not be reached');
        this.offline = !response;
        this.status = response?.status;
        this.field = response?.data?.field;
        this.code = response?.data?.code;
        this.params = response?.data?.params;
    }
}

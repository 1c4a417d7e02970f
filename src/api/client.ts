import axios, { type AxiosError, type AxiosInstance, isAxiosError } from 'axios';
import axiosRetry from 'axios-retry';

import { COOKIE_HEADER } from 'domain/account/user';
import { SECOND } from 'domain/time/units';
import { backoff } from 'src/utils/backoff';

import type { AccessTokens } from './accessTokens';
import { RequestFailure } from './requestFailure';

/** Paths are relative to `/api/`. */
export type Api = AxiosInstance;

const BEARER = 'Bearer ';
const TIMEOUT = 30 * SECOND;
const GATEWAY_FAULTS = [502, 503, 504];

/** Only reads are repeated here. A sync has its own backoff, and a form shows its failure. */
function isSlowRead({ config, response }: AxiosError): boolean {
    // Android reports a timeout like any other network error, so it is told by the time that passed.
    const waited = Date.now() - (config?.['axios-retry']?.lastRequestTime ?? Date.now());
    const slow = response ? GATEWAY_FAULTS.includes(response.status) : waited > TIMEOUT - SECOND;
    return slow && config?.method === 'get';
}

function authorise(api: Api, tokens: AccessTokens): void {
    api.interceptors.request.use(async (request) => {
        request.headers.setAuthorization(BEARER + (await tokens.current()));
        return request;
    });
    api.interceptors.response.use(undefined, async (error: unknown) => {
        if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
        const { headers } = error.config;
        tokens.expire(String(headers.Authorization).slice(BEARER.length));
        headers.setAuthorization(BEARER + (await tokens.current()));
        // Sent past the interceptors, so that a second 401 is final.
        return axios.request(error.config);
    });
}

/** Without `tokens` it is good for the routes that need no sign-in. */
export function createApi(
    { serverUrl, credentials }: { serverUrl: string; credentials: { usesCookie: boolean } },
    tokens?: AccessTokens,
): Api {
    const api = axios.create({
        baseURL: `${serverUrl}/api/`,
        timeout: TIMEOUT,
        // A hospital's Wi-Fi may answer 200 with its own page, which must count as a failure.
        responseType: 'json',
        transitional: { silentJSONParsing: false },
        withCredentials: credentials.usesCookie,
        headers: credentials.usesCookie ? { [COOKIE_HEADER]: '1' } : {},
    });
    axiosRetry(api, { retryCondition: isSlowRead, retryDelay: backoff, shouldResetTimeout: true });
    if (tokens) authorise(api, tokens);
    api.interceptors.response.use(undefined, (error: unknown) => {
        throw isAxiosError<undefined>(error) ? new RequestFailure(error) : error;
    });
    return api;
}

import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

import type { SignIn } from 'domain/account/user';
import type { CareLink } from 'domain/care-links/records';
import type { Role } from 'domain/records/recordType';
import type { FieldsOf } from 'domain/records/registry';
import { hashPassword } from 'server/account/secrets';
import { createUser } from 'server/account/users';

import type { TestServer } from './server';

export interface TestAccount extends Required<SignIn> {
    email: string;
    password: string;
    /** Never throws on a status, and signs in again after a 401. */
    api: AxiosInstance;
}

type Server = Pick<TestServer, 'url' | 'database' | 'clock'>;

/** A client on `/api/` that never throws on a status. Without a token, it is nobody's. */
export function apiOf({ url }: { url: string }, accessToken?: string): AxiosInstance {
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    return axios.create({ baseURL: `${url}/api/`, validateStatus: null, proxy: false, headers });
}

/** The body of a reply that had to succeed. */
export function bodyOf<Body>({ status, data, config }: AxiosResponse<Body>): Body {
    if (status >= 300) throw new Error(`${config.url} answered ${status} ${JSON.stringify(data)}`);
    return data;
}

/** Verified and signed in. A patient made this way has not been through onboarding. */
export async function newAccount(
    server: Server,
    role: Role,
    displayName = '',
): Promise<TestAccount> {
    const [email, password] = [`${role}-${randomUUID()}@example.org`, randomUUID()];
    const person = { email, role, displayName, passwordHash: await hashPassword(password) };
    await createUser(server.database, person, server.clock.now());

    const signIn = () => apiOf(server).post<Required<SignIn>>('auth/sign-in', { email, password });
    const account = { ...bodyOf(await signIn()), email, password, api: apiOf(server) };
    account.api.interceptors.request.use((request) => {
        request.headers.setAuthorization(`Bearer ${account.accessToken}`);
        return request;
    });
    account.api.interceptors.response.use(async (response) => {
        const renewed = response.status === 401 ? await signIn() : undefined;
        if (renewed?.status !== 200) return response;
        Object.assign(account, renewed.data);
        response.config.headers.setAuthorization(`Bearer ${account.accessToken}`);
        return axios.request(response.config);
    });
    return account;
}

export async function newPatient(
    server: Server,
    overrides: Partial<FieldsOf<'profiles'>> = {},
): Promise<TestAccount> {
    const profile = {
        displayName: 'Sample Patient',
        birthYear: 1957,
        eventDate: '2025-11-03',
        timeZone: 'Europe/Madrid',
        ...overrides,
        updatedAt: server.clock.now(),
    };
    const patient = await newAccount(server, 'patient', profile.displayName);
    const { id } = patient.user;
    bodyOf(await patient.api.put(`patients/${id}/profiles/${id}`, profile));
    return patient;
}

export function newProfessional(
    server: Server,
    displayName = 'Sample Nurse',
): Promise<TestAccount> {
    return newAccount(server, 'professional', displayName);
}

export async function link(patient: TestAccount, professional: TestAccount): Promise<CareLink> {
    const { careCode } = professional.user;
    return bodyOf(await patient.api.post<CareLink>('care-links', { careCode }));
}

import type { z } from 'zod';

import type {
    emailRequest,
    registerRequest,
    resetPasswordRequest,
    signInRequest,
    verifyRequest,
} from 'domain/account/requests';
import type { SignIn } from 'domain/account/user';

import type { Api } from './client';

/** The requests that end with a mail, by their path. */
interface MailRequests {
    register: z.output<typeof registerRequest>;
    resend: z.output<typeof emailRequest>;
    'forgot-password': z.output<typeof emailRequest>;
}

/** The requests that end signed in, by their path. */
export interface SignInRequests {
    'sign-in': z.output<typeof signInRequest>;
    verify: z.output<typeof verifyRequest>;
    'reset-password': z.output<typeof resetPasswordRequest>;
}

export async function askForMail<Path extends keyof MailRequests>(
    guest: Api,
    path: Path,
    request: MailRequests[Path],
): Promise<void> {
    await guest.post(`auth/${path}`, request);
}

export async function authenticate<Path extends keyof SignInRequests>(
    guest: Api,
    path: Path,
    credentials: SignInRequests[Path],
): Promise<SignIn> {
    return (await guest.post<SignIn>(`auth/${path}`, credentials)).data;
}

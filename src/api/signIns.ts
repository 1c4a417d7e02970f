import type { SignIn } from 'domain/account/user';

import type { Api } from './client';

// A browser has no `refreshToken` to give: its cookie goes along instead.

export async function renewSignIn(guest: Api, refreshToken?: string): Promise<SignIn> {
    return (await guest.post<SignIn>('auth/refresh', { refreshToken })).data;
}

export async function endSignIn(guest: Api, refreshToken?: string): Promise<void> {
    await guest.post('auth/sign-out', { refreshToken });
}

export async function isAccountDeleted(guest: Api, userId: string): Promise<boolean> {
    return (await guest.post<{ deleted: boolean }>('auth/check-deleted', { userId })).data.deleted;
}

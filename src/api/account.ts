import type { z } from 'zod';

import type { changePasswordRequest } from 'domain/account/requests';
import type { User } from 'domain/account/user';

import type { Api } from './client';

export async function getMe(api: Api): Promise<User> {
    return (await api.get<User>('me')).data;
}

export async function rename(api: Api, displayName: string): Promise<User> {
    return (await api.patch<User>('me', { displayName })).data;
}

export async function changePassword(
    api: Api,
    request: z.output<typeof changePasswordRequest>,
): Promise<void> {
    await api.post('me/password', request);
}

export async function deleteAccount(api: Api, password: string): Promise<void> {
    await api.delete('me', { data: { password } });
}

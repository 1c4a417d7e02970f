import { ACCOUNT_DELETED, type SignIn } from 'domain/account/user';
import { FormatMismatch } from 'domain/records/format';
import { createAccessTokens } from 'src/api/accessTokens';
import { type Api, createApi } from 'src/api/client';
import { RequestFailure } from 'src/api/requestFailure';
import { endSignIn, renewSignIn } from 'src/api/signIns';
import type { SavedSignIn } from 'src/services/credentials/credentials';
import type { Device } from 'src/services/device';
import { createQueue } from 'src/utils/queue';
import { createObservable, type Observable } from 'src/utils/signal';

import { openSession, type Session } from './session';
import { isWorthKeeping, wipeDevice } from './wipeDevice';

/** `chosen` and `deleted` wipe the device. After the others, unsent writes and reminders stay. */
export type LeaveReason = 'chosen' | 'deleted' | 'expired' | 'idle';

export type AccountState =
    | { status: 'loading' }
    /** The saved sign-in or its database could not be opened. `resume` tries again. */
    | { status: 'unreadable' }
    /** A later release wrote the database. */
    | { status: 'outdated' }
    | { status: 'signed-out'; reason?: LeaveReason; email?: string }
    | { status: 'signed-in'; session: Session };

export interface Account {
    state: Observable<AccountState>;
    /** For the routes that need no sign-in. */
    guest: Api;
    /** Picks up the sign-in saved on this device, without the network. */
    resume: () => Promise<void>;
    enter: (signIn: SignIn) => Promise<void>;
    leave: (reason: LeaveReason) => Promise<void>;
}

export function createAccount(device: Device): Account {
    const { credentials } = device;
    const state = createObservable<AccountState>({ status: 'loading' });
    const guest = createApi(device);
    const inTurn = createQueue();
    let session: Session | undefined;

    async function open(saved: SavedSignIn, accessToken?: string): Promise<void> {
        // A renewal may outlast its session, and must then leave the next one alone.
        const whileOpen = (step: () => Promise<void>): Promise<void> =>
            inTurn(async () => (session === opened ? step() : undefined));

        async function renew(): Promise<string> {
            try {
                const { accessToken, ...renewed } = await renewSignIn(guest, saved.refreshToken);
                await whileOpen(() => credentials.save(renewed));
                saved = renewed;
                return accessToken;
            } catch (error) {
                if (error instanceof RequestFailure && error.status === 401) {
                    await whileOpen(() =>
                        close(error.code === ACCOUNT_DELETED ? 'deleted' : 'expired'),
                    );
                }
                throw error;
            }
        }

        const opened = await openSession(device, saved, createAccessTokens(renew, accessToken));
        session = opened;
        state.set({ status: 'signed-in', session });
    }

    async function close(reason: LeaveReason): Promise<void> {
        const closing = session;
        if (!closing) return;
        session = undefined;
        const wipes = reason === 'chosen' || reason === 'deleted';
        state.set({ status: 'loading' });
        try {
            const saved = await credentials.load();
            await credentials.save(saved && { ...saved, leaving: true });
            const keeps = !wipes && (await isWorthKeeping(closing.store).catch(() => true));
            await closing.close();
            if (!keeps) await wipeDevice(device, closing.user);
        } finally {
            state.set({
                status: 'signed-out',
                reason,
                email: wipes ? undefined : closing.user.email,
            });
            finishLeaving();
        }
    }

    async function withdrawSignIn(): Promise<void> {
        const saved = await credentials.load();
        if (!saved?.leaving) return;
        await endSignIn(guest, saved.refreshToken);
        await inTurn(async () => (session ? undefined : credentials.save(null)));
    }

    /** Signing out works offline, so the server is told at the first chance. */
    function finishLeaving(): void {
        withdrawSignIn().catch(() => undefined);
    }
    device.onWake(finishLeaving);

    return {
        state,
        guest,
        resume: () =>
            inTurn(async () => {
                if (session) return;
                const saved = await credentials.load();
                if (saved && !saved.leaving) return open(saved);
                state.set({ status: 'signed-out' });
                finishLeaving();
            }).catch((error: unknown) =>
                state.set({ status: error instanceof FormatMismatch ? 'outdated' : 'unreadable' }),
            ),
        enter: ({ accessToken, ...saved }) =>
            inTurn(async () => {
                await session?.close();
                await credentials.save(saved);
                await open(saved, accessToken);
            }),
        leave: (reason) => inTurn(() => close(reason)),
    };
}

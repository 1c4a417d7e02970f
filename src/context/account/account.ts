import { ACCOUNT_DELETED, type SignIn, type User } from 'domain/account/user';
import { FormatMismatch } from 'domain/records/format';
import type { Actor } from 'domain/records/recordType';
import { createAccessTokens } from 'src/api/accessTokens';
import { type Api, createApi } from 'src/api/client';
import { RequestFailure } from 'src/api/requestFailure';
import { endSignIn, isAccountDeleted, renewSignIn } from 'src/api/signIns';
import type { SavedSignIn } from 'src/services/credentials/credentials';
import type { Device } from 'src/services/device';
import { createQueue } from 'src/utils/queue';
import { createObservable, type Observable } from 'src/utils/signal';

import {
    closeAndKeepUnsent,
    eraseCopy,
    OpenInAnotherTab,
    setKept,
    wipeDevice,
} from './deviceCopies';
import { openSession, type Session } from './session';
import { createSharedTokens } from './sharedTokens';

/** `chosen` and `deleted` wipe the device. After the others, unsent writes and reminders stay. */
export type LeaveReason = 'chosen' | 'deleted' | 'expired' | 'idle';

export type AccountState =
    | { status: 'loading' }
    /** The saved sign-in or its database could not be opened. `resume` tries again. */
    | { status: 'unreadable' }
    /** A later release wrote the database. */
    | { status: 'outdated' }
    /** A patient's folder is open in another tab of this browser. */
    | { status: 'other-tab' }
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
    /** Whether a sign-in that has ended has left its records on this device. */
    hasKeptCopies: Observable<boolean>;
    removeKeptCopies: () => Promise<void>;
}

/** Tells a browser's other tabs that this person has signed in or, with a reason, out. */
interface SignInChange {
    userId: string;
    reason?: LeaveReason;
}

function stateAfter(failure: unknown): AccountState {
    if (failure instanceof OpenInAnotherTab) return { status: 'other-tab' };
    return { status: failure instanceof FormatMismatch ? 'outdated' : 'unreadable' };
}

export function createAccount(device: Device): Account {
    const { credentials, tabs } = device;
    const state = createObservable<AccountState>({ status: 'loading' });
    const hasKeptCopies = createObservable(false);
    const otherTabs = tabs?.channel<SignInChange>('sign-in');
    const guest = createApi(device);
    const inTurn = createQueue();
    let session: Session | undefined;

    async function open(saved: SavedSignIn, accessToken?: string): Promise<void> {
        const { user } = saved;
        // A renewal may outlast its session, and must then leave the next one alone.
        const whileOpen = (step: () => Promise<void>): Promise<void> =>
            inTurn(async () => (session === opened ? step() : undefined));

        async function renew(): Promise<string> {
            try {
                const { accessToken, ...renewed } = await renewSignIn(guest, saved.refreshToken);
                if (renewed.user.id !== user.id) throw new Error('Another tab has signed in anew');
                await whileOpen(() => credentials.save(renewed));
                saved = renewed;
                return accessToken;
            } catch (error) {
                if (error instanceof RequestFailure && error.status === 401) {
                    const reason = error.code === ACCOUNT_DELETED ? 'deleted' : 'expired';
                    await whileOpen(() => leave(reason));
                }
                throw error;
            }
        }

        const tokens = tabs
            ? createSharedTokens(tabs, user.id, renew, accessToken)
            : createAccessTokens(renew, accessToken);
        const opened = await openSession(device, saved, tokens);
        session = opened;
        state.set({ status: 'signed-in', session });
    }

    /** Closes this tab's session, after `first`. */
    async function close(
        reason: LeaveReason,
        first?: (user: User) => Promise<void>,
    ): Promise<void> {
        const closing = session;
        if (!closing) return;
        session = undefined;
        const { user, store } = closing;
        const wipes = reason === 'chosen' || reason === 'deleted';
        state.set({ status: 'loading' });
        try {
            await first?.(user);
            if (!wipes) return await closeAndKeepUnsent(device, store, closing.close);
            await closing.close();
            // A tab that was asleep may hear of a sign-out only after the next sign-in.
            const saved = await credentials.load();
            if (saved?.user.id !== user.id || saved.leaving) await wipeDevice(device, user);
        } finally {
            state.set({ status: 'signed-out', reason, email: wipes ? undefined : user.email });
            tidyUp();
        }
    }

    const leave = (reason: LeaveReason): Promise<void> =>
        close(reason, async (user) => {
            // The server has already ended a sign-in that expired.
            const saved = reason === 'expired' ? null : await credentials.load();
            await credentials.save(saved && { ...saved, leaving: true });
            otherTabs?.send({ userId: user.id, reason });
        });

    const resume = (): Promise<void> =>
        inTurn(async () => {
            if (session) return;
            const saved = await credentials.load();
            if (saved && !saved.leaving) await open(saved);
            else if (state.current().status !== 'signed-out') state.set({ status: 'signed-out' });
            tidyUp();
        }).catch((failure: unknown) => state.set(stateAfter(failure)));

    async function enter({ accessToken, ...saved }: SignIn): Promise<void> {
        await close('expired');
        await credentials.save(saved);
        await setKept(device, saved.user, false);
        await open(saved, accessToken).catch((failure: unknown) => {
            if (!(failure instanceof OpenInAnotherTab)) throw failure;
            state.set({ status: 'other-tab' });
            tabs?.fileLock.takeOver();
        });
        otherTabs?.send({ userId: saved.user.id });
    }

    async function withdrawSignIn(): Promise<void> {
        const saved = await credentials.load();
        if (!saved?.leaving) return;
        await endSignIn(guest, saved.refreshToken);
        await inTurn(async () => (await credentials.load())?.leaving && credentials.save(null));
    }

    async function remove(owner: Actor): Promise<void> {
        // While someone else is signed in, the reminders are theirs.
        await inTurn(() => (session ? eraseCopy : wipeDevice)(device, owner));
        await readKept();
    }

    async function readKept(): Promise<Actor[]> {
        const owners = await credentials.loadKept();
        hasKeptCopies.set(owners.length > 0);
        return owners;
    }

    async function removeDeletedAccounts(): Promise<void> {
        for (const owner of await readKept()) {
            if (!(await isAccountDeleted(guest, owner.id))) continue;
            await remove(owner);
            if (state.current().status === 'signed-out')
                state.set({ status: 'signed-out', reason: 'deleted' });
        }
    }

    /** Both of these need the server, so they are tried again at each start and each waking. */
    function tidyUp(): void {
        void Promise.allSettled([withdrawSignIn(), removeDeletedAccounts()]);
    }

    async function follow({ userId, reason }: SignInChange): Promise<void> {
        const isSameUser = session?.user.id === userId;
        if (reason && isSameUser) await close(reason);
        if (!reason && !isSameUser) await close('expired');
    }

    device.onWake(tidyUp);
    tabs?.fileLock.onAcquired(() => void resume());
    otherTabs?.subscribe((change) => void inTurn(() => follow(change)).then(resume, resume));

    return {
        state,
        guest,
        resume,
        enter: (signIn) => inTurn(() => enter(signIn)),
        leave: (reason) => inTurn(() => leave(reason)),
        hasKeptCopies,
        removeKeptCopies: async () => {
            for (const owner of await readKept()) await remove(owner);
        },
    };
}

import type { QueryClient } from '@tanstack/react-query';

import type { Clinic, User } from 'domain/account/user';
import { derivedId } from 'domain/records/derivedId';
import type { AccessTokens } from 'src/api/accessTokens';
import { type Api, createApi } from 'src/api/client';
import { openSocket, type Socket } from 'src/api/socket';
import { postSync } from 'src/api/sync';
import type { SavedSignIn } from 'src/services/credentials/credentials';
import type { Device } from 'src/services/device';
import { startMessageSender } from 'src/store/messages/messageSender';
import type { Store } from 'src/store/store';
import { startSync, type Sync } from 'src/store/sync/scheduler';
import type { SendSync } from 'src/store/sync/syncFolder';
import { createSignal, type Observable, type Subscribe } from 'src/utils/signal';

import { openCopy } from './deviceCopies';
import { watchForNewRelease } from './newRelease';
import { createStoreQueries } from './storeQueries';

/** Everything that runs while someone is signed in. */
export interface Session {
    user: User;
    clinic: Clinic;
    api: Api;
    socket: Socket;
    store: Store;
    sync: Sync;
    queries: QueryClient;
    hasNewRelease: Observable<boolean>;
    onClose: Subscribe;
    close: () => Promise<void>;
}

const PHONE_ID = 'phone-id';

/** Lasts as long as the phone's reminders do: through an expired sign-in, and until a wipe. */
async function phoneIdIn({ values }: Store): Promise<string> {
    const saved = await values.get<string>(PHONE_ID);
    if (saved) return saved;
    const made = derivedId(String(Date.now()), String(Math.random()));
    await values.set(PHONE_ID, made);
    return made;
}

export async function openSession(
    device: Device,
    { user, clinic }: SavedSignIn,
    tokens: AccessTokens,
): Promise<Session> {
    const store = await openCopy(device, user);
    const phoneId = device.backgroundTask && (await phoneIdIn(store));
    const queries = createStoreQueries(store);
    const api = createApi(device, tokens);
    const socket = openSocket(device.serverUrl, tokens);
    const send: SendSync = (patientId, request) => postSync(api, patientId, request);
    const sync = startSync(store, socket, send, phoneId);
    const stopMessageSender = startMessageSender(store, socket);
    const hasNewRelease = watchForNewRelease(device, socket);
    const stopWaking = device.onWake(() => {
        socket.wake();
        void sync.now();
    });

    const closing = createSignal();
    async function close(): Promise<void> {
        closing.emit();
        stopWaking();
        stopMessageSender();
        sync.stop();
        socket.close();
        queries.clear();
        await store.close();
    }
    return {
        user,
        clinic,
        api,
        socket,
        store,
        sync,
        queries,
        hasNewRelease,
        onClose: closing.subscribe,
        close,
    };
}

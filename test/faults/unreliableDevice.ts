import { setTimeout as sleep } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { createAccessTokens } from 'src/api/accessTokens';
import { createApi } from 'src/api/client';
import { renewSignIn } from 'src/api/signIns';
import { openSocket } from 'src/api/socket';
import { postSync } from 'src/api/sync';
import { startMessageSender } from 'src/store/messages/messageSender';
import { openStore } from 'src/store/store';
import { startSync } from 'src/store/sync/scheduler';
import { openSqlite } from 'test/support/store';

Object.assign(globalThis, { WebSocket });

/** The app's own store, API client, socket, sync and courier, on a line that `fails` at will. */
export async function unreliableDevice(server, account, patientId) {
    const settings = { serverUrl: server.url, credentials: { usesCookie: false } };
    const guest = createApi(settings);
    const { email, password } = account;
    const signIn = async () => (await guest.post('auth/sign-in', { email, password })).data;
    let saved = await signIn();
    let fails = () => false;
    const underWay = new Set();

    /** Loses the request, delivers it twice, or loses the reply. */
    function unreliably(request) {
        const attempt = (async () => {
            if (fails()) throw new Error('The request was lost');
            if (fails()) await request();
            const reply = await request();
            if (fails()) throw new Error('The reply was lost');
            return reply;
        })();
        underWay.add(attempt);
        return attempt.finally(() => underWay.delete(attempt));
    }

    const tokens = createAccessTokens(async () => {
        const renew = () => renewSignIn(guest, saved.refreshToken);
        saved = await unreliably(renew).catch((error) =>
            error.status === 401 ? signIn() : Promise.reject(error),
        );
        return saved.accessToken;
    });
    const api = createApi(settings, tokens);

    /** A socket that goes dead in both directions at its first failure. */
    function fragileSocket(onDeath) {
        const socket = openSocket(server.url, tokens);
        let dead = false;
        const survives = () => {
            if (!dead && fails()) onDeath((dead = true));
            return !dead;
        };
        socket.onFrame(survives);
        return {
            ...socket,
            send: (frame) => !survives() || socket.send(frame),
            onFrame: (listener) => socket.onFrame((frame) => dead || listener(frame)),
        };
    }

    const sqlite = openSqlite();
    const time = () => server.clock.now().getTime() + device.clockError;
    const device = {
        clockError: 0,
        now: () => new Date(time()),
        store: await openStore(sqlite, account.user, time),
        records: () => device.store.folder(patientId),

        /** Keeps only what is on disk. */
        async restart() {
            await sqlite.script(
                'DROP TABLE IF EXISTS temp.records; DROP TABLE IF EXISTS temp.cursors',
            );
            device.store = await openStore(sqlite, account.user, time);
            tokens.expire(saved.accessToken);
        },

        /** Stays connected until there is nothing left to do, or the socket dies. */
        async goOnline(failsNow = () => false) {
            fails = failsNow;
            let dead = false;
            const { store } = device;
            const socket = fragileSocket(() => (dead = true));
            const stopMessageSender = startMessageSender(store, socket);
            const sync = startSync(store, socket, (id, body) =>
                unreliably(() => postSync(api, id, body)),
            );
            sync.watch(patientId, () => undefined);

            await sync.now();
            while (!dead && (await store.messageQueue.waiting()).length) {
                socket.wake();
                await sleep(10);
            }
            await sync.now();

            fails = () => true;
            [sync.stop, stopMessageSender, socket.close].forEach((stop) => stop());
            await Promise.allSettled(underWay);
            await sleep(0);
        },
    };
    return device;
}

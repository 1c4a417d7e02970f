import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';

import type { Pool } from 'pg';

import { MODULES } from 'server/modules';
import { buildServer } from 'server/buildServer';
import { openDatabase } from 'server/db/database';
import { migrateDatabase } from 'server/db/migrate';
import { smtpMailer } from 'server/mailer';

import { createThrowawayDatabase } from './database';
import { startInbox } from './inbox';

/** It is also a `ServerContext`, so a test can hand it to the server's own functions. */
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export async function freePort(): Promise<number> {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const { port } = probe.address() as AddressInfo;
    await once(probe.close(), 'close');
    return port;
}

/** A clock that keeps ticking from wherever it is set. */
function movableClock() {
    let offset = 0;
    return {
        now: () => new Date(Date.now() + offset),
        set: (time: Date | string | number) =>
            void (offset = new Date(time).getTime() - Date.now()),
    };
}

interface Options {
    /** Serves `dist/`. */
    portal?: boolean;
    /** Fills the empty database before it is migrated. */
    restore?: (client: Pool) => Promise<void>;
}

/** The real server on a throwaway database, with real SMTP. */
export async function startTestServer({ portal, restore }: Options = {}) {
    const [throwaway, inbox] = await Promise.all([createThrowawayDatabase(), startInbox()]);
    const database = openDatabase(throwaway.url);
    await restore?.(database.$client);
    await migrateDatabase(database);

    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const parts = {
        database,
        mailer: smtpMailer(inbox.url, 'Mendbeat <clinic@example.org>'),
        clock: movableClock(),
        settings: {
            publicUrl: url,
            emergencyNumber: '112',
            clinicPhone: '020 7946 0123',
            portalDirectory: portal ? join(__dirname, '../../dist') : undefined,
            logLevel: 'error',
        },
    };
    const app = buildServer(parts);
    await app.listen({ host: '127.0.0.1', port });

    return {
        ...parts,
        modules: MODULES,
        url,
        databaseUrl: throwaway.url,
        inbox,
        mails: inbox.mails,
        /** Moving the clock does not run the periodic jobs. This does. */
        runJobs: app.runJobs,
        stop: async () => {
            const closing = app.close();
            app.server.closeAllConnections();
            await closing;
            await Promise.all([database.$client.end(), inbox.stop()]);
            await throwaway.drop();
        },
    };
}

import { Client } from 'pg';

import { SECOND } from 'domain/time/units';
import type { Database } from 'server/db/database';

import { CHANNEL, type LiveEvent } from './events';

interface Listener {
    /** Resolves once events are being heard, connecting if need be. */
    ready: () => Promise<unknown>;
    close: () => Promise<void>;
}

/** A connection that only listens would never notice that the other end has gone. */
const CHECK_EVERY = 15 * SECOND;

/** Hears every process's events on a connection of its own. After `onLost`, some may be missed. */
export function createListener(
    database: Database,
    onEvent: (event: LiveEvent) => void,
    onLost: () => void,
): Listener {
    let connection: Promise<Client> | undefined;

    async function connect(): Promise<Client> {
        const client = new Client({ ...database.$client.options, query_timeout: CHECK_EVERY });
        const drop = (): void => void client.connection.stream.destroy();
        const check = setInterval(() => void client.query('SELECT 1').catch(drop), CHECK_EVERY);
        client.on('notification', ({ payload = '' }) => onEvent(JSON.parse(payload) as LiveEvent));
        client.on('error', drop);
        client.once('end', () => {
            clearInterval(check);
            connection = undefined;
            onLost();
        });
        try {
            await client.connect();
            await client.query(`LISTEN ${CHANNEL}`);
            return client;
        } catch (error) {
            drop();
            throw error;
        }
    }

    return {
        ready: () => (connection ??= connect()),
        close: async () => (await connection?.catch(() => undefined))?.end(),
    };
}

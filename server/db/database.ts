import { userInfo } from 'node:os';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Client, defaults, Pool, type PoolClient } from 'pg';

import { SECOND } from 'domain/time/units';

/** The whole pool. `$client.end()` closes it. */
export type Database = NodePgDatabase & { $client: Pool };

/** The pool, or the one connection of a transaction. */
export type Queries = NodePgDatabase & { $client: Pool | PoolClient };

const NAMING = { casing: 'snake_case' } as const;

/** Sends statements that are issued together in one packet, since each packet is a system call. */
class BatchingClient extends Client {
    override query = ((...statement: Parameters<Client['query']>) => {
        const { stream } = this.connection;
        stream.cork();
        process.nextTick(() => stream.uncork());
        return super.query(...statement);
    }) as Client['query'];
}

export function openDatabase(url: string): Database {
    // As psql does. pg itself looks only at USER, which a service may not have.
    defaults.user ??= userInfo().username;
    const pool = new Pool({
        connectionString: url,
        Client: BatchingClient,
        pipeline: true,
        options: '-c TimeZone=UTC',
        keepAlive: true,
        connectionTimeoutMillis: 10 * SECOND,
        statement_timeout: 30 * SECOND,
        idle_in_transaction_session_timeout: 30 * SECOND,
    });
    // A broken connection fails its own queries and is replaced. Unheard, it would end the process.
    pool.on('error', () => undefined);
    pool.on('connect', (client) => client.on('error', () => undefined));
    return drizzle(pool, NAMING);
}

function oncePer<Key extends object, Value>(make: (key: Key) => Value): (key: Key) => Value {
    const made = new WeakMap<Key, Value>();
    return (key) => {
        if (!made.has(key)) made.set(key, make(key));
        return made.get(key) as Value;
    };
}

/** For a hot query that ends in `.prepare(name)`: builds its SQL once, not on every call. */
export function prepared<Query>(build: (database: Queries) => Query): typeof build {
    return oncePer(build);
}

const queriesOn = oncePer((client: PoolClient): Queries => drizzle(client, NAMING));

/**
 * Unlike drizzle's own transaction, this keeps `prepared` queries and does not wait for BEGIN.
 * Statements added to `afterCommit` are sent with the COMMIT, and run only if that succeeds.
 */
export async function inTransaction<Result>(
    database: Database,
    work: (transaction: Queries, afterCommit: string[]) => Promise<Result>,
): Promise<Result> {
    const client = await database.$client.connect();
    const afterCommit: string[] = [];
    try {
        const [, result] = await Promise.all([
            client.query('BEGIN'),
            work(queriesOn(client), afterCommit),
        ]);
        await client.query(['COMMIT', ...afterCommit].join(';'));
        return result;
    } catch (error) {
        await client.query('ROLLBACK').catch(() => undefined);
        throw error;
    } finally {
        client.release();
    }
}

/** Does `work`, unless a server process is already doing the work of this name. */
export async function inOneProcess(
    database: Database,
    name: string,
    work: () => Promise<void>,
): Promise<void> {
    const client = await database.$client.connect();
    try {
        const lock = 'SELECT pg_try_advisory_lock(hashtext($1)) AS locked';
        const { rows } = await client.query<{ locked: boolean }>(lock, [name]);
        if (rows[0]?.locked) await work();
    } finally {
        await client.query('SELECT pg_advisory_unlock_all()').then(
            () => client.release(),
            () => client.release(true),
        );
    }
}

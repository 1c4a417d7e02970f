import { join } from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { ensureIdSeeds } from 'server/account/userIds';
import { clinic } from 'server/clinic/tables';

import type { Database } from './database';

/** Brings a database, empty or older, up to date. Processes that start together take turns. */
export async function migrateDatabase(database: Database): Promise<void> {
    const client = await database.$client.connect();
    try {
        await client.query('SET statement_timeout = 0');
        await client.query("SELECT pg_advisory_lock(hashtext('migrate'))");
        await migrate(drizzle(client), { migrationsFolder: join(__dirname, 'migrations') });
        await database.insert(clinic).values({}).onConflictDoNothing();
        await ensureIdSeeds(database);
    } finally {
        // Closing the connection gives up its lock and its setting.
        client.release(true);
    }
}

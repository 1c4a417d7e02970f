import { randomUUID } from 'node:crypto';

import { databaseUrl, dropDatabase, ensureDatabase } from 'dev/postgres';

/** An empty database on the PostgreSQL server at `DATABASE_URL`. */
export async function createThrowawayDatabase() {
    const name = `mendbeat_test_${randomUUID().replaceAll('-', '')}`;
    await ensureDatabase(name);
    return { url: databaseUrl(name), drop: () => dropDatabase(name) };
}

import { randomUUID } from 'node:crypto';

import { openDatabase } from 'server/db/database';

function urlOf(name: string): string {
    const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');
    url.pathname = name;
    return url.href;
}

async function administer(statement: string): Promise<void> {
    const { $client } = openDatabase(urlOf('postgres'));
    await $client.query(statement).finally(() => $client.end());
}

/** An empty database on the PostgreSQL server at `DATABASE_URL`. */
export async function createThrowawayDatabase() {
    const name = `mendbeat_test_${randomUUID().replaceAll('-', '')}`;
    await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
    return { url: urlOf(name), drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}

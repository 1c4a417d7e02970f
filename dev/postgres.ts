import { openDatabase } from 'server/db/database';

/** The address of a database on the PostgreSQL server at `DATABASE_URL`. */
export function databaseUrl(name: string): string {
    const url = new URL(String(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432'));
    url.pathname = name;
    return url.href;
}

async function administer(statement: string): Promise<void> {
    const { $client } = openDatabase(databaseUrl('postgres'));
    await $client.query(statement).finally(() => $client.end());
}

const ALREADY_THERE = '42P04';

export async function ensureDatabase(name: string): Promise<void> {
    await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`).catch(
        ({ code, message }: NodeJS.ErrnoException) => {
            if (code === ALREADY_THERE) return;
            throw new Error(
                `PostgreSQL could not be used (${message || code}): start it, and set DATABASE_URL ` +
                    'to a role that may create databases, such as postgres://me:secret@localhost.',
            );
        },
    );
}

export function dropDatabase(name: string): Promise<void> {
    return administer(`DROP DATABASE ${name} WITH (FORCE)`);
}

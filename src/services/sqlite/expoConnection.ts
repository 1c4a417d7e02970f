import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { Sqlite, SqlValue } from './sqlite';

/** A statement with more values is a bulk insert, whose exact text seldom comes again. */
const MOST_VALUES_TO_KEEP = 100;

export async function openExpoConnection(name: string): Promise<Sqlite> {
    const database = await openDatabaseAsync(name);
    // Preparing and finalising are each a trip to SQLite's thread, so statements are kept.
    const kept = new Map<string, SQLiteStatement>();

    async function run<Row>(text: string, values: SqlValue[] = []): Promise<Row[]> {
        const statement = kept.get(text) ?? (await database.prepareAsync(text));
        kept.delete(text);
        try {
            const rows = await (await statement.executeAsync<Row>(values)).getAllAsync();
            if (values.length <= MOST_VALUES_TO_KEEP) kept.set(text, statement);
            return rows;
        } finally {
            if (!kept.has(text)) await statement.finalizeAsync();
        }
    }

    return {
        script: (statements) => database.execAsync(statements),
        run,
        close: async () => {
            for (const statement of kept.values()) await statement.finalizeAsync();
            await database.closeAsync();
        },
    };
}

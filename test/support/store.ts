import Database from 'libsql';

import type { Actor } from 'domain/records/recordType';
import type { Sqlite } from 'src/services/sqlite/sqlite';
import { openStore, type Store } from 'src/store/store';

/** Real SQLite behind the app's interface. */
export function openSqlite(file = ':memory:'): Sqlite {
    const database = new Database(file);
    const whileOpen = () => {
        if (!database.open) throw new Error('The database is closed');
        return database;
    };
    return {
        script: async (statements) => void whileOpen().exec(statements),
        run: async <Row>(statement: string, values: unknown[] = []) => {
            const prepared = whileOpen().prepare(statement);
            if (prepared.columns().length) return prepared.all(values) as Row[];
            prepared.run(values);
            return [];
        },
        close: async () => void database.close(),
    };
}

export function openTestStore(owner: Actor, now = () => Date.now()): Promise<Store> {
    return openStore(openSqlite(), owner, now);
}

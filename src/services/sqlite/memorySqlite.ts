import loadSqlJs from 'sql.js';
import wasmAddress from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Sqlite, SqlValue } from './sqlite';

/** sql.js is synchronous. This turns what it throws into a rejection. */
const promised = <Result>(step: () => Result): Promise<Result> => Promise.resolve().then(step);

/**
 * A database that any number of tabs can each have one of. expo-sqlite cannot give that: it locks
 * the site's files even for a database in memory.
 */
export async function openMemorySqlite(): Promise<Sqlite> {
    const { Database } = await loadSqlJs({ locateFile: () => wasmAddress });
    const database = new Database();

    function run<Row>(text: string, values: SqlValue[] = []): Row[] {
        const statement = database.prepare(text, values);
        try {
            const rows: Row[] = [];
            while (statement.step()) rows.push(statement.getAsObject() as Row);
            return rows;
        } finally {
            statement.free();
        }
    }

    return {
        script: (statements) => promised(() => void database.run(statements)),
        run: (text, values) => promised(() => run(text, values)),
        close: () => promised(() => database.close()),
    };
}

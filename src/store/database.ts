import type { RunSql, Sqlite, SqlValue } from 'src/services/sqlite/sqlite';
import { createQueue } from 'src/utils/queue';

/** SQLite could not do what was asked, most likely because the device is full. */
export class StorageFailure extends Error {
    constructor(cause: unknown) {
        super('The device could not read or write its records', { cause });
    }
}

export interface Database {
    run: RunSql;
    transaction: <Result>(work: (run: RunSql) => Promise<Result>) => Promise<Result>;
    close: () => Promise<void>;
}

function failStorage(cause: unknown): never {
    throw new StorageFailure(cause);
}

/** Puts every use of a connection in one queue: transactions that overlap on it both fail. */
export function shareConnection(sqlite: Sqlite): Database {
    const inTurn = createQueue();
    const run: RunSql = <Row>(statement: string, values?: SqlValue[]) =>
        sqlite.run<Row>(statement, values).catch(failStorage);

    return {
        run: (statement, values) => inTurn(() => run(statement, values)),
        transaction: (work) =>
            inTurn(async () => {
                await sqlite.script('BEGIN').catch(failStorage);
                try {
                    const result = await work(run);
                    await sqlite.script('COMMIT').catch(failStorage);
                    return result;
                } catch (error) {
                    // On a full disk SQLite has rolled back already, and refuses to do so again.
                    await sqlite.script('ROLLBACK').catch(() => undefined);
                    throw error;
                }
            }),
        close: () => inTurn(sqlite.close),
    };
}

const ROWS_PER_STATEMENT = 500;

/** Completes `insert` with VALUES. Many rows to a statement are several times faster than one. */
export async function insertRows(run: RunSql, insert: string, rows: SqlValue[][]): Promise<void> {
    const slots = `(${rows[0]?.map(() => '?').join()})`;
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        const part = rows.slice(start, start + ROWS_PER_STATEMENT);
        await run(`${insert} VALUES ${part.map(() => slots).join()}`, part.flat());
    }
}

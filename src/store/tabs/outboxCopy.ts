import { dequal } from 'dequal';

import { type Database, StorageFailure } from '../database';
import { readOutbox, type Unsent } from '../outbox';

/** Has a database in memory save its outbox before each commit. If that fails, so does the write. */
export function withOutboxCopy(
    database: Database,
    save: (outbox: Unsent[]) => Promise<void>,
): Database {
    let saved: Unsent[] = [];

    const transaction: Database['transaction'] = (work) =>
        database.transaction(async (run) => {
            const result = await work(run);
            const outbox = await readOutbox(run, 'TRUE');
            if (!dequal(outbox, saved)) {
                await save(outbox).catch((cause: unknown) => {
                    throw new StorageFailure(cause);
                });
                saved = outbox;
            }
            return result;
        });

    return {
        ...database,
        transaction,
        run: (statement, values) =>
            statement.trimStart().startsWith('SELECT')
                ? database.run(statement, values)
                : transaction((run) => run(statement, values)),
    };
}

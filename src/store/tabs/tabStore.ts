import type { Actor } from 'domain/records/recordType';
import type { SqliteFiles } from 'src/services/sqlite/sqlite';
import type { SharedValues, Tabs } from 'src/services/tabs/tabs';

import { shareConnection } from '../database';
import { deviceValues, DRAFT } from '../deviceValues';
import { prepareTables } from '../migrations';
import { readOutbox, type Unsent } from '../outbox';
import { type Store, storeOn } from '../store';
import { withOutboxCopy } from './outboxCopy';

const OUTBOX = 'outbox/';

/**
 * A professional's store in one of a browser's tabs. It is in memory, and saves a copy of its outbox
 * under the name of a lock that it holds. Once that lock is free, another tab adopts the copy, so a
 * write outlasts its tab and has one sender at a time.
 */
export async function openTabStore(
    tabs: Tabs,
    owner: Actor,
    deviceTime: () => number,
): Promise<Store> {
    const values = tabs.valuesOf(owner.id);
    const newCopies = tabs.channel<string>(OUTBOX + owner.id);
    const sqlite = await tabs.openSqlite();
    await prepareTables(sqlite, owner.role);

    const own = await tabs.holdNewLock(OUTBOX);
    const database = withOutboxCopy(shareConnection(sqlite), async (outbox) => {
        newCopies.send(own.name);
        await values.set(own.name, outbox.length ? outbox : null);
    });
    const store = await storeOn(database, values, owner, deviceTime);

    const readCopy = async (name: string): Promise<Unsent[]> => (await values.get(name)) ?? [];
    // A copy that moved while the copies were being counted would be missed.
    const aloneWithCopies = <Result>(job: () => Promise<Result>): Promise<Result> =>
        tabs.withLock(OUTBOX + owner.id, job);
    const countCopies = async (): Promise<number> =>
        (await Promise.all((await values.namesFrom(OUTBOX)).map(readCopy))).flat().length;

    const awaited = new Set([own.name]);
    function adoptOnceFree(name: string): void {
        if (awaited.has(name)) return;
        awaited.add(name);
        const adopt = async (): Promise<void> => {
            await store.outbox.adopt(await readCopy(name));
            await values.set(name, null);
        };
        // After a failure the copy stays, for the next tab that opens.
        tabs.withLock(name, () => aloneWithCopies(adopt)).catch(() => undefined);
    }
    const stopAdopting = newCopies.subscribe(adoptOnceFree);
    (await values.namesFrom(OUTBOX)).forEach(adoptOnceFree);

    return {
        ...store,
        countUnsent: () => aloneWithCopies(countCopies),
        close: async () => {
            stopAdopting();
            await store.close().finally(own.release);
        },
    };
}

/**
 * Returns whether anything is left. It removes only what it has seen, because another tab may be
 * saving or adopting a write at this moment.
 */
export async function eraseAllButUnsent(values: SharedValues): Promise<boolean> {
    const isUnsent = (name: string): boolean => name.startsWith(OUTBOX) || name.startsWith(DRAFT);
    const names = await values.namesFrom('');
    await Promise.all(
        names.filter((name) => !isUnsent(name)).map((name) => values.set(name, null)),
    );
    return names.some(isUnsent);
}

const FILE_ADOPTED = 'file-adopted';

/** Release 1.0.0 kept a professional's unsent writes and drafts in a file that one tab can open. */
export async function adoptDatabaseFile(
    store: Store,
    { fileLock }: Tabs,
    files: SqliteFiles,
): Promise<void> {
    if (!(await fileLock.hasFiles()) || (await store.values.get(FILE_ADOPTED))) return;
    if (!(await fileLock.acquire())) return;

    const { id, role } = store.owner;
    const file = await files.open(id);
    try {
        await prepareTables(file, role);
        await store.outbox.adopt(await readOutbox(file.run, 'TRUE'));
        const values = deviceValues(shareConnection(file));
        for (const name of await values.namesFrom(DRAFT)) {
            await store.values.set(name, await values.get(name));
        }
    } finally {
        await file.close();
    }
    await files.erase(id);
    await store.values.set(FILE_ADOPTED, true);
}

import type { Actor } from 'domain/records/recordType';
import type { Write } from 'domain/records/writes';
import type { Sqlite } from 'src/services/sqlite/sqlite';
import { createSignal, type Subscribe } from 'src/utils/signal';

import { type Database, shareConnection } from './database';
import { type DeviceValues, deviceValues } from './deviceValues';
import { type FolderReader, folderReader } from './folderReader';
import { type MessageQueue, messageQueue } from './messages/messageQueue';
import { prepareTables } from './migrations';
import { type Outbox, outbox, showWaiting } from './outbox';
import { saveWrites } from './saveWrites';
import { openServerClock, type ServerClock } from './serverClock';
import type { StoreEvent } from './storeParts';
import { type Replica, replica } from './sync/replica';

/** One patient's records on this device. Neither reading nor saving waits for the network. */
export interface FolderRecords extends FolderReader {
    /** All of them or none. Rejects when one breaks its type's rules, or the device is full. */
    save: (...writes: Write[]) => Promise<void>;
}

/** Everything that one account keeps on this device. */
export interface Store {
    owner: Actor;
    folder: (patientId: string) => FolderRecords;
    values: DeviceValues;
    outbox: Outbox;
    /** The writes that wiping the device would lose, those of a browser's other tabs included. */
    countUnsent: () => Promise<number>;
    clockError: ServerClock['error'];
    replica: Replica;
    messageQueue: MessageQueue;
    onChange: Subscribe<StoreEvent>;
    close: () => Promise<void>;
}

export async function openStore(
    sqlite: Sqlite,
    owner: Actor,
    deviceTime: () => number,
): Promise<Store> {
    await prepareTables(sqlite, owner.role);
    const database = shareConnection(sqlite);
    if (owner.role === 'professional') await database.transaction(showWaiting);
    return storeOn(database, deviceValues(database), owner, deviceTime);
}

/** `database` has its tables already. */
export async function storeOn(
    database: Database,
    values: DeviceValues,
    owner: Actor,
    deviceTime: () => number,
): Promise<Store> {
    const serverClock = await openServerClock(values, deviceTime);
    const parts = { database, owner, serverClock, changed: createSignal<StoreEvent>() };
    return {
        owner,
        folder: (patientId) => ({
            ...folderReader(database.run, patientId),
            save: (...writes) => saveWrites(parts, patientId, writes),
        }),
        values,
        outbox: outbox(parts),
        countUnsent: async () => (await database.run('SELECT 1 FROM outbox')).length,
        clockError: serverClock.error,
        replica: replica(parts),
        messageQueue: messageQueue(parts),
        onChange: parts.changed.subscribe,
        close: database.close,
    };
}

import { getRandomBytes, randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync } from 'expo-sqlite';

import { keychain } from '../keychain';
import { openExpoConnection } from './expoConnection';
import type { SqliteFiles } from './sqlite';

/**
 * The file's name is kept with its key. A file that a backup brings to another phone comes without
 * either, so that phone starts a new one instead of failing to read it.
 */
interface LockedFile {
    file: string;
    key: string;
}

async function findFile(name: string): Promise<LockedFile | null> {
    return JSON.parse((await keychain.read(name)) ?? 'null') as LockedFile | null;
}

async function createFile(name: string): Promise<LockedFile> {
    const hex = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0'));
    const created = { file: `${randomUUID()}.db`, key: hex.join('') };
    await keychain.write(name, JSON.stringify(created));
    return created;
}

/** Databases encrypted by SQLCipher, each with a key of its own. */
export const sqliteFiles: SqliteFiles = {
    open: async (name) => {
        const { file, key } = (await findFile(name)) ?? (await createFile(name));
        const sqlite = await openExpoConnection(file);
        await sqlite.script(`PRAGMA key = "x'${key}'"`);
        return sqlite;
    },
    erase: async (name) => {
        const found = await findFile(name);
        await keychain.erase(name);
        if (found) await deleteDatabaseAsync(found.file);
    },
};

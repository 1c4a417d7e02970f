import { openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from './sqlite';

export async function openExpoConnection(name: string): Promise<Sqlite> {
    const database = await openDatabaseAsync(name);
    return {
        script: (statements) => database.execAsync(statements),
        run: (statement, values = []) => database.getAllAsync(statement, values),
        close: () => database.closeAsync(),
    };
}

import { FormatMismatch } from 'domain/records/format';
import type { Role } from 'domain/records/recordType';
import type { Sqlite } from 'src/services/sqlite/sqlite';

/** A released step never changes: add the next one below it. */
const MIGRATIONS = [
    `CREATE TABLE records (
        patient TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL,
        at TEXT, topic TEXT, body TEXT NOT NULL,
        PRIMARY KEY (id, type, patient)
    );
    CREATE INDEX records_by_time ON records (patient, type, at);
    CREATE INDEX records_by_topic ON records (patient, type, topic, at) WHERE topic IS NOT NULL;
    CREATE TABLE cursors (
        patient TEXT PRIMARY KEY, since INTEGER NOT NULL, epoch TEXT NOT NULL,
        loaded INTEGER NOT NULL
    );
    CREATE TABLE outbox (
        position INTEGER PRIMARY KEY AUTOINCREMENT,
        patient TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL,
        body TEXT NOT NULL, restored INTEGER NOT NULL DEFAULT 0, refusal TEXT,
        UNIQUE (id, type, patient)
    );
    CREATE TABLE device_values (name TEXT PRIMARY KEY, body TEXT NOT NULL);`,
    `ALTER TABLE records RENAME COLUMN topic TO group_key;
    DROP INDEX records_by_topic;
    CREATE INDEX records_by_group ON records (patient, type, group_key, at)
        WHERE group_key IS NOT NULL;
    ALTER TABLE outbox ADD COLUMN subject TEXT NOT NULL DEFAULT '{}';
    ALTER TABLE cursors ADD COLUMN stalled INTEGER NOT NULL DEFAULT 0;`,
];

async function migrate(sqlite: Sqlite): Promise<void> {
    const [row] = await sqlite.run<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new FormatMismatch('app-outdated');
    for (let done = version; done < MIGRATIONS.length; done += 1) {
        await sqlite.script(`BEGIN; ${MIGRATIONS[done]} PRAGMA user_version = ${done + 1}; COMMIT`);
    }
}

/** Hides the tables of folders behind empty twins in memory, which SQLite looks in first. */
async function keepFoldersInMemory(sqlite: Sqlite): Promise<void> {
    const definitions = await sqlite.run<{ sql: string }>(
        `SELECT sql FROM sqlite_schema
         WHERE tbl_name IN ('records', 'cursors') AND sql IS NOT NULL ORDER BY type DESC`,
    );
    const twins = definitions.map(({ sql }) => sql.replace(/^CREATE (TABLE|INDEX) /, '$&temp.'));
    await sqlite.script(['PRAGMA temp_store = MEMORY', ...twins].join(';'));
}

export async function prepareTables(sqlite: Sqlite, role: Role): Promise<void> {
    // Without this a sent write would stay readable in the file's free pages.
    await sqlite.script('PRAGMA secure_delete = ON');
    await migrate(sqlite);
    if (role === 'professional') await keepFoldersInMemory(sqlite);
}

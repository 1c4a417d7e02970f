import type { RunSql } from 'src/services/sqlite/sqlite';

/** How far the device has read a folder's changes. */
export interface Cursor {
    since: number;
    epoch?: string;
    /** A first pull has reached its last page. Until then a medicine might show without its stop. */
    loaded: boolean;
}

export async function readCursor(run: RunSql, patientId: string): Promise<Cursor> {
    const [row] = await run<{ since: number; epoch: string; loaded: number }>(
        'SELECT since, epoch, loaded FROM cursors WHERE patient = ?',
        [patientId],
    );
    return { since: row?.since ?? 0, epoch: row?.epoch, loaded: Boolean(row?.loaded) };
}

export async function writeCursor(
    run: RunSql,
    patientId: string,
    { since, epoch, loaded }: Required<Cursor>,
): Promise<void> {
    // As text, because SQLite's web build binds whole numbers in 32 bits. The column converts it.
    const values = [patientId, String(since), epoch, Number(loaded)];
    await run('REPLACE INTO cursors (patient, since, epoch, loaded) VALUES (?, ?, ?, ?)', values);
}

import type { RunSql } from 'src/services/sqlite/sqlite';

/** How far the device has read a folder's changes. */
export interface Cursor {
    since: number;
    epoch?: string;
    /** A first pull has reached its last page. Until then a medicine might show without its stop. */
    loaded: boolean;
    /** The next page holds a record that only a later release can read. */
    stalled: boolean;
}

export async function readCursor(run: RunSql, patientId: string): Promise<Cursor> {
    const [row] = await run<{ since: number; epoch: string; loaded: number; stalled: number }>(
        'SELECT since, epoch, loaded, stalled FROM cursors WHERE patient = ?',
        [patientId],
    );
    const { since = 0, epoch, loaded, stalled } = row ?? {};
    return { since, epoch, loaded: Boolean(loaded), stalled: Boolean(stalled) };
}

export async function writeCursor(
    run: RunSql,
    patientId: string,
    { since, epoch, loaded, stalled }: Required<Cursor>,
): Promise<void> {
    // As text, because SQLite's web build binds whole numbers in 32 bits. The column converts it.
    const values = [patientId, String(since), epoch, Number(loaded), Number(stalled)];
    await run(
        'REPLACE INTO cursors (patient, since, epoch, loaded, stalled) VALUES (?, ?, ?, ?, ?)',
        values,
    );
}

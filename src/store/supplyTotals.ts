import type { Supply } from 'domain/medicines/records';
import { MOST_TIMES } from 'domain/medicines/regimen';
import type { RunSql } from 'src/services/sqlite/sqlite';

import { changeIn, type ChangeRow } from './recordRows';

export interface SupplyTotal {
    supply: Supply;
    /** The amount taken since it was counted. */
    taken: number;
}

/** Doses are indexed by when they were due, and one of this many before a count may be taken after it. */
const DOSES_BEFORE_COUNT = 2 * MOST_TIMES;

const OF_MEDICINE = "patient = supply.patient AND type = 'occurrences' AND group_key = supply.id";

const TOTALS = `
    SELECT type, body, (
        SELECT total(coalesce(body ->> '$.dose.amount', 1)) FROM records
        WHERE ${OF_MEDICINE} AND body ->> 'doneAt' > supply.counted_at AND at >= coalesce((
            SELECT at FROM records WHERE ${OF_MEDICINE} AND at < supply.counted_at
            ORDER BY at DESC LIMIT 1 OFFSET ${DOSES_BEFORE_COUNT}
        ), '0')
    ) AS taken
    FROM (
        SELECT *, body ->> 'countedAt' AS counted_at FROM records
        WHERE patient = ? AND type = 'supplies' AND at IS NOT NULL
    ) AS supply`;

/** SQLite adds the doses up, so that a count made a year ago costs one row instead of hundreds. */
export async function supplyTotals(run: RunSql, patientId: string): Promise<SupplyTotal[]> {
    const rows = await run<ChangeRow & { taken: number }>(TOTALS, [patientId]);
    return rows.map((row) => ({ supply: changeIn(row).record as Supply, taken: row.taken }));
}

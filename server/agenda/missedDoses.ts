import { DAY } from 'domain/time/units';
import type { Database } from 'server/db/database';

import { AHEAD } from './generate';
import { extendOccurrences } from './extendOccurrences';

interface MissedDoses {
    patientId: string;
    count: number;
    /** Hand it back as `after` to leave these out next time. */
    lastMissedAt: Date;
    /** The latest day of the plan that has one. */
    date: string;
}

// The lateral join holds the plan to one short walk of the partial index for each patient.
const MISSED = `
    SELECT wanted.id AS "patientId", missed.*
    FROM unnest($1::uuid[], $2::timestamptz[]) AS wanted (id, after), LATERAL (
        SELECT count(*)::int, max(missed_at) AS "lastMissedAt", max(date)::text AS date
        FROM open_occurrences
        WHERE patient_id = wanted.id
            AND missed_at > coalesce(wanted.after, '-infinity') AND missed_at <= $3
    ) AS missed
    WHERE missed.count > 0`;

/** The doses that each of these patients has missed since `after`, for those who have any. */
export async function missedDoses(
    database: Database,
    now: Date,
    wanted: { patientId: string; after: Date | string | null }[],
): Promise<MissedDoses[]> {
    // This finds work only when the clock has overtaken all that the job has generated.
    await extendOccurrences({ database, clock: { now: () => now }, modules: [] }, AHEAD - DAY);
    const { rows } = await database.$client.query<MissedDoses>({
        name: 'missed_doses',
        text: MISSED,
        values: [wanted.map(({ patientId }) => patientId), wanted.map(({ after }) => after), now],
    });
    return rows;
}

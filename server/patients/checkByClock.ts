import type { Assessment } from 'domain/patients/reconcile';
import { DAY } from 'domain/time/units';
import { extendOccurrences } from 'server/agenda/extendOccurrences';
import { AHEAD } from 'server/agenda/generate';
import type { DataContext } from 'server/context';
import { type LockedFolder, withFolder } from 'server/records/folder';

import { keepAlerts } from './keepAlerts';
import { NEWLY_MISSED } from './rules/doses';
import { RULE_FAMILIES } from './rules/families';

const DUE = `
    SELECT patient_id AS id FROM folders LEFT JOIN alert_checks USING (patient_id),
        LATERAL (SELECT EXISTS (${NEWLY_MISSED('$1')}) AS has_missed) AS news
    WHERE care_team <> '{}' AND ($2::uuid[] IS NULL OR patient_id = ANY ($2))
        AND (has_missed OR coalesce(checked_at, '-infinity') <= $1::timestamptz - interval '1 day')
    ORDER BY has_missed DESC`;

const HAS_MISSED = `
    SELECT FROM folders LEFT JOIN alert_checks USING (patient_id)
    WHERE patient_id = $1 AND care_team <> '{}' AND EXISTS (${NEWLY_MISSED('$2')})`;

const NOTE_CHECK = `
    INSERT INTO alert_checks SELECT patient_id, $2, last_sync_at FROM folders WHERE patient_id = $1
    ON CONFLICT (patient_id) DO UPDATE SET checked_at = $2, synced_at = excluded.synced_at`;

async function check(folder: LockedFolder): Promise<void> {
    const { database, patientId, now } = folder;
    const assessments: Assessment[][] = [];
    for (const family of RULE_FAMILIES) assessments.push((await family.byClock?.(folder)) ?? []);
    await keepAlerts(folder, assessments.flat());
    await database.$client.query(NOTE_CHECK, [patientId, now]);
}

/** Gives what failed, so that one patient's fault holds up nobody else. */
async function checkDue(context: DataContext, among?: string[]): Promise<unknown[]> {
    const { database, clock } = context;
    const { rows } = await database.$client.query<{ id: string }>(DUE, [clock.now(), among]);
    const failures: unknown[] = [];
    for (const { id } of rows) {
        await withFolder(context, id, check).catch((error: unknown) => failures.push(error));
    }
    return failures;
}

/** Raises the alerts that follow from time passing, such as for a dose that nobody answered. */
export async function checkByClock(context: DataContext): Promise<void> {
    const failures = await checkDue(context);
    if (failures.length) throw new AggregateError(failures, 'Some patients were not checked');
}

/** The same for patients who are about to be shown, so that a dose is missed from its very minute. */
export async function checkBeforeReading(
    context: DataContext,
    patientIds: string[],
): Promise<void> {
    // This finds work only when the clock has overtaken all that the agenda's job has generated.
    await extendOccurrences(context, AHEAD - DAY);
    // The job meets the same failures within a minute, and logs them.
    await checkDue(context, patientIds);
}

/** A sync that leaves a missed dose unconfirmed makes it certain, and two of those can be urgent. */
export async function checkAfterSync(context: DataContext, patientId: string): Promise<void> {
    const { rowCount } = await context.database.$client.query({
        name: 'has_missed',
        text: HAS_MISSED,
        values: [patientId, context.clock.now()],
    });
    if (rowCount) await withFolder(context, patientId, check);
}

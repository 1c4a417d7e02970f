import { eq } from 'drizzle-orm';

import { logSpan, occurrencesOf } from 'domain/agenda/expand';
import type { Occurrence } from 'domain/agenda/occurrence';
import { OVERDUE_FROM, statusAt } from 'domain/agenda/status';
import { LOOK_BACK } from 'domain/clinical/safety';
import { currentRegimen, planOf } from 'domain/medicines/plan';
import type { Assessment } from 'domain/patients/reconcile';
import { detectMissedDoses } from 'domain/safety/missedDoses';
import { departureOf, detectOtherAmounts } from 'domain/safety/otherAmounts';
import { DAY } from 'domain/time/units';
import { AHEAD, FURTHEST_BACK } from 'server/agenda/generate';
import { identifyOnServer } from 'server/labels/labelSource';
import type { LockedFolder, StoredChange } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';
import { folders } from 'server/records/tables';

import { assessHistory, type RuleFamily, versionsIn } from './family';

/** A medicine whose doses have to be judged again, from this time on. */
interface Touched {
    medicineId: string;
    at: string;
}

const TOPIC = 'doses/';

/**
 * The open doses that have become missed since a patient was last checked, and those that their phone
 * has since synced without confirming. For a query that has `folders` and `alert_checks` in scope.
 */
export const NEWLY_MISSED = (now: string): string => `
    SELECT task_id, due_at FROM open_occurrences WHERE patient_id = folders.patient_id
        AND missed_at > coalesce(checked_at, '-infinity') AND missed_at <= ${now}
    UNION ALL
    SELECT task_id, due_at FROM open_occurrences WHERE patient_id = folders.patient_id
        AND missed_at > coalesce(synced_at, '-infinity') AND missed_at <= last_sync_at`;

const TOUCHED_BY_CLOCK = `
    SELECT task_id AS "medicineId", min(due_at) AS at
    FROM folders LEFT JOIN alert_checks USING (patient_id), LATERAL (${NEWLY_MISSED('$2')}) AS missed
    WHERE patient_id = $1 GROUP BY task_id`;

const LAST_ALERTS = `
    SELECT record_id AS "medicineId", max(at) AS at FROM alerts
    WHERE patient_id = $1 AND topic = ANY ($2) AND at >= $3 GROUP BY record_id`;

async function readTouched(
    { database, patientId }: LockedFolder,
    query: { name: string; text: string },
    ...values: unknown[]
): Promise<Touched[]> {
    const { rows } = await database.$client.query<{ medicineId: string; at: Date }>({
        ...query,
        values: [patientId, ...values],
    });
    return rows.map(({ medicineId, at }) => ({ medicineId, at: at.toISOString() }));
}

const dateAt = (ms: number): string => new Date(ms).toISOString().slice(0, 10);

const FIRST_OPEN = `SELECT min(date)::text FROM open_occurrences WHERE patient_id = $1 AND task_id = $2`;

/**
 * Every dose is either open or has a log entry, unless it was backdated beyond the folder's quota.
 * So a long look back need not begin before the first of those.
 */
async function firstDayWithDoses(
    { database, patientId, now }: LockedFolder,
    medicineId: string,
    first: string,
    [firstEntry]: Occurrence[],
): Promise<string> {
    const recent = dateAt(+now - 4 * LOOK_BACK);
    if (first >= recent) return first;
    const { rows } = await database.$client.query<{ min: string | null }>(FIRST_OPEN, [
        patientId,
        medicineId,
    ]);
    const [known = recent] = [rows[0]?.min ?? recent, firstEntry?.date ?? recent, recent].sort();
    return known > first ? known : first;
}

async function assessFrom(
    folder: LockedFolder,
    medicineId: string,
    from: string,
): Promise<Omit<Assessment, 'topic'>> {
    const { database, patientId, now } = folder;
    const first = dateAt(Math.min(Math.max(Date.parse(from), +now - FURTHEST_BACK), +now));
    const span = logSpan(first, dateAt(+now + AHEAD));
    const [[medicine], regimens, logEntries, [synced]] = await Promise.all([
        readRecords(folder, 'medicines', { ids: [medicineId] }),
        readRecords(folder, 'regimens', { groupKey: medicineId }),
        readRecords(folder, 'occurrences', { ...span, groupKey: medicineId }),
        database
            .select({ at: folders.lastSyncAt })
            .from(folders)
            .where(eq(folders.patientId, patientId)),
    ]);
    if (!medicine) return { detections: [], deleted: true };

    const plan = planOf(medicine, regimens);
    const { dosing, zone } = currentRegimen(plan, now);
    const identify = await identifyOnServer(database, [medicine]);
    const { groups } = identify({ ...medicine, form: dosing.form });
    // A dose can be skipped ahead of its time.
    const last = dateAt(Math.max(+now, Date.parse(logEntries.at(-1)?.dueAt ?? first)) + DAY);
    const start = await firstDayWithDoses(folder, medicineId, first, logEntries);
    const doses = occurrencesOf({ medicines: [plan], tasks: [], zone }, logEntries, start, last);
    folder.countWork?.(doses.length);
    return {
        detections: [
            ...detectMissedDoses(doses, { groups, now, lastSyncAt: synced?.at ?? null }),
            ...detectOtherAmounts(doses, groups),
        ],
        disproved: doses
            .filter((dose) => dose.status === 'done' || statusAt(dose, now) === 'withdrawn')
            .map(({ id }) => id),
    };
}

/** PostgreSQL reads one medicine's doses while another's are judged. More would only use memory. */
const MEDICINES_AT_A_TIME = 4;

async function assess(folder: LockedFolder, touched: Touched[]): Promise<Assessment[]> {
    const assessOne = (medicineId: string): Promise<Assessment[]> =>
        assessHistory(folder, {
            topic: TOPIC + medicineId,
            changedAt: touched.filter((one) => one.medicineId === medicineId).map(({ at }) => at),
            reach: LOOK_BACK,
            assess: (from) => assessFrom(folder, medicineId, from),
        });

    const waiting = [...new Set(touched.map(({ medicineId }) => medicineId))];
    const assessments: Assessment[][] = [];
    while (waiting.length) {
        const some = waiting.splice(0, MEDICINES_AT_A_TIME);
        assessments.push(...(await Promise.all(some.map(assessOne))));
    }
    return assessments.flat();
}

function touchedByPlan(change: StoredChange): Touched[] {
    const isRenamed = change.existing && !change.record.deleted;
    return [
        ...versionsIn(change, 'regimens').map(({ medicineId, from }) => ({ medicineId, at: from })),
        ...versionsIn(change, 'medicines').map(({ id, createdAt }) => ({
            medicineId: id,
            at: isRenamed ? change.record.updatedAt : createdAt,
        })),
    ];
}

/** A dose taken as planned can only clear an alert, and one that arrives in time not even that. */
async function touchedByAnswers(folder: LockedFolder, changes: StoredChange[]): Promise<Touched[]> {
    const offPlan: Touched[] = [];
    const confirmedLate: Touched[] = [];
    for (const dose of changes.flatMap((change) => versionsIn(change, 'occurrences'))) {
        if (dose.type !== 'dose' || (dose.dose?.asNeeded && !dose.dose.extra)) continue;
        const touched = { medicineId: dose.taskId, at: dose.dueAt };
        if (dose.status !== 'done' || departureOf(dose)) offPlan.push(touched);
        else if (+folder.now - Date.parse(dose.dueAt) >= OVERDUE_FROM) confirmedLate.push(touched);
    }
    if (!confirmedLate.length) return offPlan;

    const topics = [...new Set(confirmedLate.map(({ medicineId }) => TOPIC + medicineId))];
    const [earliest] = confirmedLate.map(({ at }) => at).sort();
    const alerted = await readTouched(
        folder,
        { name: 'last_dose_alerts', text: LAST_ALERTS },
        topics,
        earliest,
    );
    const mayClear = ({ medicineId, at }: Touched): boolean =>
        alerted.some((last) => last.medicineId === medicineId && last.at >= at);
    return [...offPlan, ...confirmedLate.filter(mayClear)];
}

export const doseRules: RuleFamily = {
    afterChanges: async (folder, changes) =>
        assess(folder, [
            ...changes.flatMap(touchedByPlan),
            ...(await touchedByAnswers(folder, changes)),
        ]),
    byClock: async (folder) =>
        assess(
            folder,
            await readTouched(folder, { name: 'newly_missed', text: TOUCHED_BY_CLOCK }, folder.now),
        ),
};

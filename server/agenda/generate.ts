import { and, eq, gte, sql } from 'drizzle-orm';

import { logSpan, type CarePlan, occurrencesOf } from 'domain/agenda/expand';
import type { Occurrence } from 'domain/agenda/occurrence';
import { OVERDUE_FROM, statusAt } from 'domain/agenda/status';
import { plansOf } from 'domain/medicines/plan';
import { DAY } from 'domain/time/units';
import type { LockedFolder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';

import { openOccurrences } from './tables';

/** Thirty days in any zone, also on the day that passes before the next roll. */
export const AHEAD = 32 * DAY;

/** No phone stays offline for longer, and a start date of 1900 must not cost a century of rows. */
const FURTHEST_BACK = 366 * DAY;

/** The part of a plan to generate again. */
export interface Scope {
    /** One medicine or task. Otherwise all of them. */
    taskId?: string;
    /** In milliseconds. Otherwise as far back as anything is generated. */
    since?: number;
}

const dateAt = (ms: number): string => new Date(ms).toISOString().slice(0, 10);

async function readCarePlan(folder: LockedFolder, taskId?: string): Promise<CarePlan> {
    const ids = taskId === undefined ? undefined : [taskId];
    const [medicines, regimens, tasks, [profile]] = await Promise.all([
        readRecords(folder, 'medicines', { ids }),
        readRecords(folder, 'regimens', { groupKey: taskId }),
        readRecords(folder, 'tasks', { ids }),
        readRecords(folder, 'profiles'),
    ]);
    return { medicines: plansOf(medicines, regimens), tasks, zone: profile?.timeZone ?? 'UTC' };
}

function rowFor(body: Occurrence, now: Date): object {
    const { id, taskId, date, dueAt, type } = body;
    const missedAt = new Date(Math.max(Date.parse(dueAt) + OVERDUE_FROM, now.getTime()));
    return { id, taskId, date, dueAt, missedAt: type === 'dose' ? missedAt : null, body };
}

/** A row that has not changed is not written, and a dose that has not moved is not missed anew. */
async function upsert(
    { database, patientId, now }: LockedFolder,
    open: Occurrence[],
): Promise<void> {
    const rows = JSON.stringify(open.map((occurrence) => rowFor(occurrence, now)));
    await database.execute(sql`
        INSERT INTO ${openOccurrences} AS existing
            (patient_id, id, task_id, date, due_at, missed_at, body)
        SELECT ${patientId}, * FROM json_to_recordset(${rows}) AS planned (
            id uuid, "taskId" uuid, date date, "dueAt" timestamptz, "missedAt" timestamptz, body jsonb
        )
        ON CONFLICT (patient_id, id) DO UPDATE
        SET date = excluded.date, due_at = excluded.due_at, body = excluded.body, missed_at =
            CASE existing.due_at WHEN excluded.due_at THEN existing.missed_at ELSE excluded.missed_at END
        WHERE existing.body <> excluded.body`);
}

/** Makes the open occurrences in `scope` what the folder's records call for. */
export async function generate(folder: LockedFolder, { taskId, since = 0 }: Scope): Promise<void> {
    const { database, patientId, now } = folder;
    const first = dateAt(Math.min(Math.max(since, +now - FURTHEST_BACK), +now + AHEAD));
    const last = dateAt(+now + AHEAD);
    const [plan, logEntries] = await Promise.all([
        readCarePlan(folder, taskId),
        readRecords(folder, 'occurrences', { ...logSpan(first, last), groupKey: taskId }),
    ]);
    const open = occurrencesOf(plan, logEntries, first, last).filter(
        (one) => one.status === 'scheduled' && statusAt(one, now) !== 'withdrawn',
    );

    const isDeleted = !plan.medicines.length && !plan.tasks.length;
    const noLongerOpen = and(
        eq(openOccurrences.patientId, patientId),
        taskId ? eq(openOccurrences.taskId, taskId) : undefined,
        isDeleted ? undefined : gte(openOccurrences.date, first),
        sql`${openOccurrences.id} <> ALL (${sql.param(open.map(({ id }) => id))})`,
    );
    await Promise.all([database.delete(openOccurrences).where(noLongerOpen), upsert(folder, open)]);
}

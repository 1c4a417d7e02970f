import { and, between, eq, gte, inArray, notInArray, sql } from 'drizzle-orm';

import { type CarePlan, logSpan, occurrencesOf } from 'domain/agenda/expand';
import type { Occurrence } from 'domain/agenda/occurrence';
import { OVERDUE_FROM, statusAt } from 'domain/agenda/status';
import { plansOf } from 'domain/medicines/plan';
import { DAY } from 'domain/time/units';
import { QUOTA } from 'server/limits';
import type { LockedFolder } from 'server/records/folder';
import { readRecords, readPatientZone } from 'server/records/readRecords';

import { idsIn, partsOf, type Span, spansOf } from './pieces';
import { openOccurrences } from './tables';

/** Thirty days in any zone, also on the day that passes before the next roll. */
export const AHEAD = 32 * DAY;

/** No phone stays offline for longer, and a start date of 1900 must not cost a century of rows. */
export const FURTHEST_BACK = 366 * DAY;

/** This much of the past is generated whatever the quota says. */
const RECENT = 2 * DAY;

/** The part of a plan to generate again. */
export interface Scope {
    /** Some medicines and tasks by id, or every task. Otherwise the whole plan. */
    only?: string[] | 'tasks';
    /** In milliseconds. Otherwise as far back as anything is generated. */
    since?: number;
}

const dateAt = (ms: number): string => new Date(ms).toISOString().slice(0, 10);

async function readCarePlan(folder: LockedFolder, only: Scope['only']): Promise<CarePlan> {
    const [medicineIds, taskIds] = only === 'tasks' ? [[], undefined] : [only, only];
    const [medicines, regimens, tasks, zone] = await Promise.all([
        readRecords(folder, 'medicines', { ids: medicineIds }),
        readRecords(folder, 'regimens', { groupKeys: medicineIds }),
        readRecords(folder, 'tasks', { ids: taskIds }),
        readPatientZone(folder),
    ]);
    return { medicines: plansOf(medicines, regimens), tasks, zone };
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

/** Stores what is open in one piece of the plan, and gives the ids. */
async function generatePiece(
    folder: LockedFolder,
    part: CarePlan,
    { first, last }: Span,
): Promise<string[]> {
    const filter = { ...logSpan(first, last), groupKeys: idsIn(part) };
    const logEntries = await readRecords(folder, 'occurrences', filter);
    const open = occurrencesOf(part, logEntries, first, last).filter(
        (one) => one.status === 'scheduled' && statusAt(one, folder.now) !== 'withdrawn',
    );
    folder.countWork?.(open.length);
    if (open.length) await upsert(folder, open);
    return open.map(({ id }) => id);
}

/** Works from the newest days back, for as long as the folder's quota has room for its past. */
async function generatePart(folder: LockedFolder, part: CarePlan, whole: Span): Promise<void> {
    const { database, patientId, now } = folder;
    const { id, taskId, date } = openOccurrences;
    const inFolder = eq(openOccurrences.patientId, patientId);
    const recent = dateAt(+now - RECENT);
    const isPast = between(date, dateAt(+now - FURTHEST_BACK), recent);

    const open: string[] = [];
    let past: number | undefined;
    for (const span of spansOf(part, whole)) {
        if (span.last < recent) {
            past ??= await database.$count(
                openOccurrences,
                and(inFolder, isPast, notInArray(taskId, idsIn(part))),
            );
            if (past >= QUOTA.pastOpenOccurrences) break;
        }
        const ids = await generatePiece(folder, part, span);
        open.push(...ids);
        if (past !== undefined) past += ids.length;
    }

    const noLongerOpen = and(gte(date, whole.first), sql`${id} <> ALL (${sql.param(open)})`);
    await database
        .delete(openOccurrences)
        .where(and(inFolder, inArray(taskId, idsIn(part)), noLongerOpen));
}

/** Makes the open occurrences in `scope` what the folder's records call for. */
export async function generate(folder: LockedFolder, { only, since = 0 }: Scope): Promise<void> {
    const { database, patientId, now } = folder;
    const first = dateAt(Math.min(Math.max(since, +now - FURTHEST_BACK), +now + AHEAD));
    const plan = await readCarePlan(folder, only);

    const existing = new Set(idsIn(plan));
    const deleted = Array.isArray(only) ? only.filter((id) => !existing.has(id)) : [];
    if (deleted.length) {
        const { patientId: owner, taskId } = openOccurrences;
        await database
            .delete(openOccurrences)
            .where(and(eq(owner, patientId), inArray(taskId, deleted)));
    }
    for (const part of partsOf(plan))
        await generatePart(folder, part, { first, last: dateAt(+now + AHEAD) });
}

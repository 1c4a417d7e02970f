import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import { z } from 'zod';

import { unplannedDose } from 'domain/agenda/asNeeded';
import { confirm, leaveOut, skip, undo } from 'domain/agenda/commands';
import { type Occurrence, occurrenceFields, UNANSWERED } from 'domain/agenda/occurrence';
import { removalsAt, unansweredStatus } from 'domain/agenda/removals';
import { statusAt } from 'domain/agenda/status';
import { id as uuid, instant } from 'domain/input/fields';
import { currentRegimen } from 'domain/medicines/plan';
import type { RecordOf } from 'domain/records/registry';
import type { Write } from 'domain/records/writes';
import { openOccurrences } from 'server/agenda/tables';
import { parse } from 'server/http/refusal';
import { readLatestPlans } from 'server/medicines/latestPlans';
import type { Folder } from 'server/records/folder';
import { readPage, readRecords, type RecordFilter } from 'server/records/readRecords';

import { asSubmission, type FlatType, type FlatWrite } from './flatType';

/** The taps that a client sends back are the ones it has seen, and so the ones it may take back. */
const sentTaps = z.object({ updatedAt: instant, confirmations: z.array(instant).default([]) });

const sentUse = z.object({ taskId: uuid, dueAt: instant, status: z.literal('done') });

async function readOpen(
    { database, patientId }: Folder,
    { ids, groupKey, from, to, after }: RecordFilter,
    limit: number,
): Promise<Occurrence[]> {
    const { id, dueAt, taskId, body } = openOccurrences;
    const rows = await database
        .select({ body })
        .from(openOccurrences)
        .where(
            and(
                eq(openOccurrences.patientId, patientId),
                ids && inArray(id, ids),
                groupKey ? sql`${taskId}::text = ${groupKey}` : undefined,
                from ? gte(dueAt, new Date(from)) : undefined,
                to ? lt(dueAt, new Date(to)) : undefined,
                after && sql`(${dueAt}, ${id}) > (${after.at}, ${after.id})`,
            ),
        )
        .orderBy(dueAt, id)
        .limit(limit);
    return rows.map((row) => row.body);
}

/** The occurrence with this id as a device would show it, whether or not it has a log entry. */
async function readCurrent({ folder, sent, existing }: FlatWrite): Promise<Occurrence | undefined> {
    const [open] = await readOpen(folder, { ids: [sent.record.id] }, 1);
    return open ?? (existing?.deleted ? undefined : (existing as Occurrence | undefined));
}

/** A dose that is in no plan, confirmed under a medicine's id, is a use of it or an extra dose. */
async function readUnplanned({
    folder,
    sent: { record },
}: FlatWrite): Promise<Occurrence | undefined> {
    const { taskId, dueAt } = sentUse.safeParse(record).data ?? {};
    if (!taskId || !dueAt) return undefined;
    const medicines = await readRecords(folder, 'medicines', { ids: [taskId] });
    const [plan] = await readLatestPlans(folder, medicines);
    if (!plan) return undefined;
    const at = new Date(dueAt);
    const { dosing, zone } = currentRegimen(plan, at);
    return unplannedDose(record.id, plan.medicine, dosing, at, zone);
}

/** The app's command that gives an occurrence the status that is `wanted`. */
function commandFor(wanted: Occurrence, current: Occurrence | undefined, at: Date): Write {
    const { status, doneAt, note, recordId, chestPain, skipReason, confirmations } = wanted;
    const seen = { ...wanted, status: current?.status ?? 'scheduled', removals: current?.removals };
    if (status === 'removed') return leaveOut(seen);
    if (status === 'skipped') return skip(seen, skipReason, note);
    if (status === 'scheduled') return undo(seen);
    const unconfirmed = {
        ...seen,
        status: unansweredStatus(removalsAt(seen.status, seen.removals)),
    };
    return confirm(confirmations.length ? wanted : unconfirmed, at, {
        doneAt,
        note,
        recordId,
        chestPain,
    });
}

/** One that was opened again is listed from the plan. One without a title was never in a plan. */
function isListed({ status, title }: Occurrence): boolean {
    return status === 'scheduled' ? title === '' : status !== 'removed';
}

/** Over plain HTTP, log entries and generated occurrences are one list. */
export const flatOccurrences: FlatType = {
    reads: ['medicines', 'regimens'],

    async list(folder, reader, query) {
        const [logEntries, open] = await Promise.all([
            readPage(folder, reader, 'occurrences', query),
            readOpen(folder, query, query.limit + 1),
        ]);
        const logEnd = logEntries.next && logEntries.next.at + logEntries.next.id;
        const merged = [
            ...(logEntries.records as RecordOf<'occurrences'>[]).filter(isListed),
            ...open,
        ]
            .filter(({ dueAt, id }) => !logEnd || dueAt + id <= logEnd)
            .sort((a, b) => (a.dueAt + a.id < b.dueAt + b.id ? -1 : 1));
        const last = merged.length > query.limit && merged[query.limit - 1];
        return {
            records: merged.slice(0, query.limit) as RecordOf<'occurrences'>[],
            next: last ? { at: last.dueAt, id: last.id } : logEntries.next,
        };
    },

    show: ({ patientId, now }, records) =>
        (records as RecordOf<'occurrences'>[])
            .filter(({ status }) => status !== 'removed')
            .map((one) => {
                const status = statusAt(one, now) === 'missed' ? 'missed' : one.status;
                return { ...one, patientId, status };
            }),

    async write(write) {
        const { record } = write.sent;
        const { updatedAt, confirmations } = parse(sentTaps, record);
        const current = await readCurrent(write);
        const whole = { ...(current ?? (await readUnplanned(write))), ...UNANSWERED, ...record };
        const wanted = { ...whole, ...parse(occurrenceFields, whole), confirmations };
        const { type, record: logEntry } = asSubmission(
            commandFor(wanted, current, new Date(updatedAt)),
            updatedAt,
        );
        // Unlike the app, the API takes a note with any status.
        return [{ type, record: { ...logEntry, note: wanted.note } }];
    },

    async remove(write) {
        const current = await readCurrent(write);
        return [
            current ? asSubmission(leaveOut(current), write.sent.record.updatedAt) : write.sent,
        ];
    },
};

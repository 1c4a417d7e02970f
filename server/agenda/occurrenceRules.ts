import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';

import { UNANSWERED, type Occurrence } from 'domain/agenda/occurrence';
import { statusAt } from 'domain/agenda/status';
import type { RecordOf } from 'domain/records/registry';
import type { TypeRules } from 'server/module';
import type { Folder } from 'server/records/folder';
import { readPage, readRecords, type RecordFilter } from 'server/records/readRecords';

import { openOccurrences } from './tables';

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
async function readCurrent(folder: Folder, id: string): Promise<Occurrence | undefined> {
    const [[open], [logEntry]] = await Promise.all([
        readOpen(folder, { ids: [id] }, 1),
        readRecords(folder, 'occurrences', { ids: [id] }),
    ]);
    return open ?? logEntry;
}

/** One that was opened again is listed from the plan. One without a title was never in a plan. */
function isListed({ status, title }: Occurrence): boolean {
    return status === 'scheduled' ? title === '' : status !== 'removed';
}

/** Over plain HTTP, log entries and generated occurrences are one list. */
export const occurrenceRules: TypeRules = {
    async page(folder, reader, query) {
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

    get: ({ patientId, now }, records) =>
        (records as RecordOf<'occurrences'>[])
            .filter(({ status }) => status !== 'removed')
            .map((one) => {
                const status = statusAt(one, now) === 'missed' ? 'missed' : one.status;
                return { ...one, patientId, status };
            }),

    async put(folder, sent) {
        const current = await readCurrent(folder, sent.id);
        // The taps that it sends back are the ones it has seen, and so the ones it may take back.
        const seen = Array.isArray(sent.confirmations) ? (sent.confirmations as unknown[]) : [];
        const taps =
            sent.status === 'done'
                ? { confirmations: seen.length ? seen : [sent.updatedAt] }
                : { undone: seen };
        return [{ type: 'occurrences', record: { ...current, ...UNANSWERED, ...sent, ...taps } }];
    },

    async remove(folder, { id, updatedAt }) {
        const current = await readCurrent(folder, id);
        const record = { ...current, ...UNANSWERED, id, updatedAt, status: 'removed' };
        return current ? [{ type: 'occurrences', record }] : [];
    },
};

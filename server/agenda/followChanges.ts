import { and, eq, sql } from 'drizzle-orm';

import type { Profile } from 'domain/account/records';
import type { Entry } from 'domain/records/registry';
import { DAY } from 'domain/time/units';
import { prepared } from 'server/db/database';
import type { LockedFolder, StoredChange } from 'server/records/folder';

import { generate, type Scope } from './generate';
import { startRolling } from './extendOccurrences';
import { openOccurrences } from './tables';

/** A change touches the doses of its own day, whose date may begin this long before it. */
const DAY_BEFORE = 2 * DAY;

const closeQuery = prepared((database) =>
    database
        .delete(openOccurrences)
        .where(
            and(
                eq(openOccurrences.patientId, sql.placeholder('patientId')),
                sql`${openOccurrences.id} = ANY (${sql.placeholder('ids')})`,
            ),
        )
        .prepare('close_occurrences'),
);

/** What a change gives cause to generate again. A confirmation, skip or removal gives none. */
function scopeOf({ type, record, existing }: StoredChange): Scope | undefined {
    const content = record.deleted ? existing : record;
    if (!content || content.deleted) return undefined;
    const entry = { type, record: content } as Entry;
    switch (entry.type) {
        case 'medicines':
        case 'tasks':
            return { taskId: record.id };
        case 'regimens':
            return {
                taskId: entry.record.medicineId,
                since: Date.parse(entry.record.from) - DAY_BEFORE,
            };
        case 'profiles':
            return entry.record.timeZone === (existing as Profile | undefined)?.timeZone
                ? undefined
                : {};
        case 'occurrences':
            if (!record.deleted && entry.record.status !== 'scheduled') return undefined;
            return {
                taskId: entry.record.taskId,
                since: Date.parse(entry.record.dueAt) - DAY_BEFORE,
            };
        default:
            return undefined;
    }
}

/** For each medicine or task, the scope that reaches furthest back. */
function widest(scopes: Scope[]): Scope[] {
    const latestFirst = [...scopes].sort((a, b) => (b.since ?? 0) - (a.since ?? 0));
    const byTask = new Map(latestFirst.map((scope) => [scope.taskId, scope]));
    return byTask.has(undefined) ? [{}] : [...byTask.values()];
}

/** Keeps the open occurrences true to a write. A plain confirmation costs one delete by key. */
export async function followChanges(folder: LockedFolder, changes: StoredChange[]): Promise<void> {
    const { database, patientId } = folder;
    const ids = changes
        .filter(
            (change) => change.type === 'occurrences' && !change.record.deleted && !scopeOf(change),
        )
        .map(({ record }) => record.id);
    if (ids.length) await closeQuery(database).execute({ patientId, ids });

    const scopes = widest(changes.flatMap((change) => scopeOf(change) ?? []));
    for (const scope of scopes) await generate(folder, scope);
    if (scopes.length) await startRolling(folder);
}

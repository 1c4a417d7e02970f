import { and, eq, sql } from 'drizzle-orm';

import type { Profile } from 'domain/account/records';
import type { Entry } from 'domain/records/registry';
import { DAY } from 'domain/time/units';
import { prepared } from 'server/db/database';
import type { LockedFolder, StoredChange } from 'server/records/folder';

import { generate, type Scope } from './generate';
import { noteGenerated } from './extendOccurrences';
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

/** One medicine or task, from an instant on. */
interface Affected {
    id: string;
    since: number;
}

/** What a change gives cause to generate again. A confirmation, skip or removal gives none. */
function affectedBy({ type, record, existing }: StoredChange): Affected | undefined {
    const content = record.deleted ? existing : record;
    if (!content || content.deleted) return undefined;
    const entry = { type, record: content } as Entry;
    switch (entry.type) {
        case 'medicines':
        case 'tasks':
            return { id: record.id, since: 0 };
        case 'regimens':
            return {
                id: entry.record.medicineId,
                since: Date.parse(entry.record.from) - DAY_BEFORE,
            };
        case 'occurrences':
            if (!record.deleted && entry.record.status !== 'scheduled') return undefined;
            return {
                id: entry.record.taskId,
                since: Date.parse(entry.record.dueAt) - DAY_BEFORE,
            };
        default:
            return undefined;
    }
}

/** Tasks follow the profile's zone. A regimen has a zone of its own. */
function changesZone({ type, record, existing }: StoredChange): boolean {
    const [before, after] = [existing, record] as (Profile | undefined)[];
    return type === 'profiles' && before?.timeZone !== after?.timeZone;
}

/** Each medicine or task once, from the earliest day affected. Those of one day go together. */
function scopesOf(changes: StoredChange[]): Scope[] {
    const earliest = new Map<string, number>();
    for (const { id, since } of changes.flatMap((change) => affectedBy(change) ?? [])) {
        earliest.set(id, Math.min(Math.floor(since / DAY) * DAY, earliest.get(id) ?? Infinity));
    }
    const scopes = [...new Set(earliest.values())].map((since) => ({
        since,
        only: [...earliest.keys()].filter((id) => earliest.get(id) === since),
    }));
    return changes.some(changesZone) ? [...scopes, { only: 'tasks' }] : scopes;
}

/** Keeps the open occurrences true to a write. A plain confirmation costs one delete by key. */
export async function followChanges(folder: LockedFolder, changes: StoredChange[]): Promise<void> {
    const { database, patientId } = folder;
    const ids = changes
        .filter(
            (change) =>
                change.type === 'occurrences' && !change.record.deleted && !affectedBy(change),
        )
        .map(({ record }) => record.id);
    if (ids.length) await closeQuery(database).execute({ patientId, ids });

    const scopes = scopesOf(changes);
    for (const scope of scopes) await generate(folder, scope);
    if (scopes.length) await noteGenerated(folder);
}

import type { Actor } from 'domain/records/recordType';
import { recordType, TYPE_NAMES, type TypeName } from 'domain/records/registry';
import type { Database } from 'server/db/database';
import { noAccess } from 'server/http/refusal';
import { LIMITS } from 'server/limits';
import { mayOpen } from 'server/records/folder';
import { tableName } from 'server/records/rows';

/** The stamps above `after`, up to and with `until`. */
export interface Stamps {
    after: number;
    until: number;
}

export interface Page {
    /** The changes as JSON text, with commas between them. */
    changes: string | null;
    lastStamp: number | null;
    more: boolean;
}

const { records, bytes } = LIMITS.pullPage;

/** `mayRead` of domain/records/access. */
const readable = (type: TypeName): string =>
    'privateTo' in recordType(type)
        ? '(private_to IS NULL OR $2 IN (patient_id, private_to))'
        : 'true';

// Given a limit that it cannot see, the planner walks the index instead of sorting a whole history.
const OLDEST_FIRST = `ORDER BY stamp LIMIT (SELECT ${records})`;

const changesTo = (type: TypeName): string => `(
    SELECT '${type}' AS type, stamp, bytes, body FROM ${tableName(type)}
    WHERE patient_id = $1 AND stamp > $3 AND NOT (stamp > $4 AND stamp <= $5) AND ${readable(type)}
    ${OLDEST_FIRST}
)`;

// One statement is one snapshot. Read table by table, a write could fall between two of them.
const PULL = `
    SELECT string_agg('{"type":"' || type || '","record":' || body || '}', ',') AS changes,
           max(stamp)::float8 AS "lastStamp",
           count(*) = ${records} OR coalesce(sum(bytes), 0) >= ${bytes} AS more,
           (SELECT care_team FROM folders WHERE patient_id = $1) AS "careTeam"
    FROM (
        SELECT *, sum(bytes) OVER (ORDER BY stamp ROWS UNBOUNDED PRECEDING) - bytes AS bytes_before
        FROM (${TYPE_NAMES.map(changesTo).join(' UNION ALL ')}) AS every_type
        ${OLDEST_FIRST}
    ) AS page
    WHERE bytes_before < ${bytes}`;

/** The oldest changes after `since` that `reader` may see, less those that they have just made. */
export async function pull(
    database: Database,
    patientId: string,
    reader: Actor,
    since: number,
    own: Stamps,
): Promise<Page> {
    const values = [patientId, reader.id, since, own.after, own.until];
    const query = { name: 'pull', text: PULL, values };
    const [page] = (await database.$client.query<Page & { careTeam: string[] | null }>(query)).rows;
    // Asked again in this snapshot, because the link may have been revoked since the request came.
    if (page?.careTeam && mayOpen(reader, { patientId, careTeam: page.careTeam })) return page;
    throw noAccess();
}

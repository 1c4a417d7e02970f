import { type Alert, type Finding, gravestFirst, UNREAD_MESSAGES } from 'domain/patients/alert';
import type { ListedPatient } from 'domain/patients/patientList';
import type { Database } from 'server/db/database';

import { UNREAD_BY_PATIENT } from './inbox';

interface Asked {
    database: Database;
    professionalId: string;
    patientIds: string[];
}

export type Waiting = Pick<ListedPatient, 'alerts' | 'waiting'>;

/** As `toISOString` gives it. Parsing thousands of times only to print them again is slower. */
const asText = (column: string): string =>
    `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS ${column}`;

const COLUMNS = `
    id, record_id AS "recordId", severity, ${asText('since')}, ${asText('at')},
    revision, retracted, reviews, finding`;

/** The first test is what lets PostgreSQL use the partial index. */
const IS_WAITING = `waiting_for <> '{}' AND $1 = ANY (waiting_for) AND patient_id = wanted`;

// Each patient's alerts are counted from the index alone, and only the gravest are read whole.
const WAITING = `
    SELECT wanted AS "patientId", total, urgent, warning, gravest.* FROM unnest($2::uuid[]) AS wanted,
    LATERAL (
        SELECT kind, count(*)::int AS total,
            count(*) FILTER (WHERE severity = 'urgent')::int AS urgent,
            count(*) FILTER (WHERE severity = 'warning')::int AS warning
        FROM alerts WHERE ${IS_WAITING} GROUP BY kind
    ) AS counted,
    LATERAL (
        SELECT ${COLUMNS} FROM alerts
        WHERE ${IS_WAITING} AND kind = counted.kind ORDER BY severity, alerts.at DESC LIMIT $3
    ) AS gravest`;

const REVIEWED = `
    SELECT ${COLUMNS} FROM alerts, jsonb_array_elements(reviews) AS review
    WHERE patient_id = ANY ($2) AND review->>'professionalId' = $1
    ORDER BY review->>'at' DESC NULLS LAST, alerts.at DESC, id LIMIT $3`;

const UNREAD = `
    SELECT patient_id AS "patientId", count, at, coalesce(at <= until, false) AS "isReviewed",
        reviewed_at AS "reviewedAt"
    FROM (${UNREAD_BY_PATIENT}) AS unread LEFT JOIN LATERAL (
        SELECT until, reviewed_at FROM tally_reviews
        WHERE patient_id = unread.patient_id AND professional_id = $1::uuid ORDER BY until DESC LIMIT 1
    ) AS review ON true
    WHERE patient_id = ANY ($2)`;

interface Row extends Omit<Alert, 'kind' | 'count' | 'more'> {
    recordId: string;
    finding: Finding;
}

/** With the numbers of its kind that are waiting. */
interface WaitingRow extends Row {
    patientId: string;
    total: number;
    urgent: number;
    warning: number;
}

interface UnreadRow {
    patientId: string;
    count: number;
    at: Date;
    isReviewed: boolean;
    reviewedAt: Date | null;
}

function alertOf(row: Row, count = 1): Alert {
    const { id, recordId, severity, since, at, revision, retracted, reviews, finding } = row;
    const more = count - 1;
    return {
        id,
        recordId,
        severity,
        since,
        at,
        revision,
        retracted,
        reviews,
        count,
        more,
        ...finding,
    };
}

async function readUnread(asked: Asked): Promise<{ patientId: string; alert: Alert }[]> {
    const { database, professionalId, patientIds } = asked;
    const { rows } = await database.$client.query<UnreadRow>(UNREAD, [professionalId, patientIds]);
    return rows.map(({ patientId, count, at, isReviewed, reviewedAt }) => ({
        patientId,
        alert: {
            id: UNREAD_MESSAGES,
            kind: UNREAD_MESSAGES,
            severity: 'notice',
            since: at.toISOString(),
            at: at.toISOString(),
            revision: 1,
            count,
            more: 0,
            retracted: null,
            reviews: isReviewed ? [{ professionalId, at: reviewedAt?.toISOString() ?? null }] : [],
        },
    }));
}

/** Gives a look-up of what this professional has not reviewed, with `perKind` alerts of a kind at most. */
export async function readWaiting(
    asked: Asked,
    perKind: number,
): Promise<(patientId: string) => Waiting> {
    const { database, professionalId, patientIds } = asked;
    const [{ rows }, unread] = await Promise.all([
        database.$client.query<WaitingRow>(WAITING, [professionalId, patientIds, perKind]),
        readUnread(asked),
    ]);

    const byPatient = new Map<string, Waiting>();
    function of(patientId: string): Waiting {
        const found = byPatient.get(patientId) ?? {
            alerts: [],
            waiting: { urgent: 0, warning: 0, notice: 0 },
        };
        byPatient.set(patientId, found);
        return found;
    }
    for (const row of rows) {
        const { patientId, total, urgent, warning } = row;
        const { alerts, waiting } = of(patientId);
        if (!alerts.some(({ kind }) => kind === row.finding.kind)) {
            waiting.urgent += urgent;
            waiting.warning += warning;
            waiting.notice += total - urgent - warning;
        }
        alerts.push(alertOf(row, total));
    }
    for (const { patientId, alert } of unread.filter((one) => !one.alert.reviews.length)) {
        of(patientId).alerts.push(alert);
        of(patientId).waiting.notice += 1;
    }
    for (const { alerts } of byPatient.values()) alerts.sort(gravestFirst);
    return of;
}

/** The `most` alerts that this professional reviewed last, the latest first. */
export async function readReviewed(asked: Asked, most: number): Promise<Alert[]> {
    const { database, professionalId, patientIds } = asked;
    const [{ rows }, unread] = await Promise.all([
        database.$client.query<Row>(REVIEWED, [professionalId, patientIds, most]),
        readUnread(asked),
    ]);
    const messages = unread.map(({ alert }) => alert).filter(({ reviews }) => reviews.length);
    return [...messages, ...rows.map((row) => alertOf(row))];
}

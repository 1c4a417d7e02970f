import { dequal } from 'dequal';

import { type Assessment, type KeptAlert, reconcile } from 'domain/patients/reconcile';
import { notification } from 'server/live/events';
import type { LockedFolder } from 'server/records/folder';

import { MOST_WAITING } from './tables';

const READ = `
    SELECT id, topic, record_id AS "recordId", severity, alerts.since, at, evidence, finding,
        revision, raised_at AS "raisedAt", retracted, reviews, overtaken
    FROM unnest($2::text[], $3::timestamptz[]) AS assessed (topic, since) JOIN alerts USING (topic)
    WHERE patient_id = $1 AND at >= coalesce(assessed.since, '-infinity')`;

const WRITE = `
    WITH gone AS (DELETE FROM alerts WHERE patient_id = $1 AND id = ANY ($2))
    INSERT INTO alerts (patient_id, id, topic, record_id, severity, since, at, evidence, finding,
        revision, raised_at, retracted, reviews, overtaken, kind, waiting_for)
    SELECT $1, raised.*, finding->>'kind', ARRAY(
        SELECT group_key::uuid FROM care_links
        WHERE patient_id = $1 AND NOT deleted
            AND NOT reviews @> jsonb_build_array(jsonb_build_object('professionalId', group_key))
        ORDER BY body->>'status' <> 'active' LIMIT ${MOST_WAITING}
    )
    FROM json_to_recordset($3) AS raised (
        id uuid, topic text, "recordId" uuid, severity severity, since timestamptz, at timestamptz,
        evidence text[], finding jsonb, revision int, "raisedAt" timestamptz, retracted text,
        reviews jsonb, overtaken jsonb
    )
    ON CONFLICT (patient_id, id) DO UPDATE
    SET record_id = excluded.record_id, severity = excluded.severity, since = excluded.since,
        at = excluded.at, evidence = excluded.evidence, finding = excluded.finding, kind = excluded.kind,
        revision = excluded.revision, raised_at = excluded.raised_at, retracted = excluded.retracted,
        reviews = excluded.reviews, overtaken = excluded.overtaken, waiting_for = excluded.waiting_for`;

type Row = Omit<KeptAlert, 'since' | 'at' | 'raisedAt'> & {
    since: Date;
    at: Date;
    raisedAt: Date | null;
};

async function readKept(
    { database, patientId }: LockedFolder,
    assessments: Assessment[],
): Promise<KeptAlert[]> {
    const { rows } = await database.$client.query<Row>({
        name: 'read_alerts',
        text: READ,
        values: [
            patientId,
            assessments.map(({ topic }) => topic),
            assessments.map(({ since }) => since),
        ],
    });
    return rows.map((row) => ({
        ...row,
        since: row.since.toISOString(),
        at: row.at.toISOString(),
        raisedAt: row.raisedAt?.toISOString() ?? null,
    }));
}

/** Has the care team's open lists read this patient again, once the transaction has committed. */
export function tellCareTeam({ patientId, careTeam, afterCommit }: LockedFolder): void {
    const statement = notification({ type: 'patient.changed', patientId, to: careTeam });
    if (careTeam.length && !afterCommit.includes(statement)) afterCommit.push(statement);
}

/** Makes the stored alerts what these assessments call for, and writes only those that differ. */
export async function keepAlerts(folder: LockedFolder, assessments: Assessment[]): Promise<void> {
    if (!assessments.length) return;
    const kept = await readKept(folder, assessments);
    const byTopic = new Map(assessments.map(({ topic }) => [topic, [] as KeptAlert[]]));
    for (const alert of kept) byTopic.get(alert.topic)?.push(alert);
    // As PostgreSQL would give them back: without the fields that are undefined.
    const wanted = JSON.parse(
        JSON.stringify(
            assessments.flatMap((one) => reconcile(byTopic.get(one.topic) ?? [], one, folder.now)),
        ),
    ) as KeptAlert[];

    const gone = new Map(kept.map((alert) => [alert.id, alert]));
    const changed = wanted.filter((alert) => !dequal(alert, gone.get(alert.id)));
    for (const { id } of wanted) gone.delete(id);
    if (!changed.length && !gone.size) return;

    await folder.database.$client.query({
        name: 'write_alerts',
        text: WRITE,
        values: [folder.patientId, [...gone.keys()], JSON.stringify(changed)],
    });
    tellCareTeam(folder);
}

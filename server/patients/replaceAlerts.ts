import type { Finding } from 'domain/patients/alert';
import { severityOf } from 'domain/patients/findings';
import type { LockedFolder } from 'server/records/folder';

import { MOST_WAITING } from './tables';

/** All the alerts that one record now calls for, which may be none. */
export interface RecordAlerts {
    recordId: string;
    alerts: { id: string; at: string; finding: Finding }[];
}

const REPLACE = `
    WITH raised AS (
        SELECT * FROM json_to_recordset($3)
            AS sent (id uuid, "recordId" uuid, severity severity, at timestamptz, finding jsonb)
    ), cleared AS (
        DELETE FROM alerts
        WHERE patient_id = $1 AND record_id = ANY($2) AND id NOT IN (SELECT id FROM raised)
    )
    INSERT INTO alerts (patient_id, id, record_id, kind, severity, at, finding, waiting_for)
    SELECT $1, id, "recordId", finding->>'kind', severity, at, finding,
        ARRAY(
            SELECT group_key::uuid FROM care_links WHERE patient_id = $1 AND NOT deleted
            ORDER BY body->>'status' <> 'active' LIMIT ${MOST_WAITING}
        )
    FROM raised
    ON CONFLICT (patient_id, id) DO UPDATE
    SET severity = excluded.severity, at = excluded.at, finding = excluded.finding,
        waiting_for = CASE WHEN excluded.severity < alerts.severity
            THEN excluded.waiting_for ELSE alerts.waiting_for END`;

/** An alert that keeps its id stays reviewed, unless it has become graver. */
export async function replaceAlerts(
    { database, patientId }: LockedFolder,
    records: RecordAlerts[],
): Promise<void> {
    const raised = records.flatMap(({ recordId, alerts }) =>
        alerts.map((alert) => ({ ...alert, recordId, severity: severityOf(alert.finding) })),
    );
    await database.$client.query({
        name: 'replace_alerts',
        text: REPLACE,
        values: [patientId, records.map(({ recordId }) => recordId), JSON.stringify(raised)],
    });
}

import { ALERT_SEVERITY } from 'domain/clinical/patients';
import {
    type Alert,
    type Finding,
    gravestFirst,
    type Severity,
    type TallyKind,
} from 'domain/patients/alert';
import { missedDoses } from 'server/agenda/missedDoses';
import type { DataContext } from 'server/context';

import { UNREAD_BY_PATIENT } from './inbox';

/** A patient, with how far one professional has reviewed each tally. */
export interface Watched {
    id: string;
    dosesReviewed: Date | null;
    messagesReviewed: Date | null;
}

interface Asked extends DataContext {
    professionalId: string;
    patients: Watched[];
    /** The most to give of each kind, for each patient. */
    perKind: number;
}

type Found = [patientId: string, alert: Alert];

/** The first test is what lets PostgreSQL use the partial index. */
const WAITING = `waiting_for <> '{}' AND $1 = ANY (waiting_for) AND patient_id = wanted`;

// Each patient's alerts are counted from the index alone, and only the gravest are read whole.
const RAISED = `
    SELECT wanted AS "patientId", count, gravest.* FROM unnest($2::uuid[]) AS wanted,
    LATERAL (SELECT kind, count(*)::int FROM alerts WHERE ${WAITING} GROUP BY kind) AS counted,
    LATERAL (
        SELECT id, record_id AS "recordId", severity, at, finding FROM alerts
        WHERE ${WAITING} AND kind = counted.kind ORDER BY severity, at DESC LIMIT $3
    ) AS gravest`;

const UNREAD = `
    SELECT patient_id AS "patientId", count, at FROM (${UNREAD_BY_PATIENT}) AS unread
    JOIN unnest($2::uuid[], $3::timestamptz[]) AS watched (patient_id, reviewed) USING (patient_id)
    WHERE at > coalesce(reviewed, '-infinity')`;

interface Counted {
    patientId: string;
    count: number;
    at: Date;
}

interface Raised extends Counted {
    id: string;
    recordId: string;
    severity: Severity;
    finding: Finding;
}

async function raised({ database, professionalId, patients, perKind }: Asked): Promise<Found[]> {
    const values = [professionalId, patients.map(({ id }) => id), perKind];
    const { rows } = await database.$client.query<Raised>(RAISED, values);
    return rows.map(({ patientId, finding, id, recordId, severity, at, count }) => [
        patientId,
        { id, recordId, severity, at: at.toISOString(), count, ...finding },
    ]);
}

function tally<Kind extends TallyKind>(kind: Kind, count: number, at: Date) {
    return { kind, id: kind, severity: ALERT_SEVERITY[kind], at: at.toISOString(), count };
}

async function unread({ database, professionalId, patients }: Asked): Promise<Found[]> {
    const { rows } = await database.$client.query<Counted>(UNREAD, [
        professionalId,
        patients.map(({ id }) => id),
        patients.map(({ messagesReviewed }) => messagesReviewed),
    ]);
    return rows.map(({ patientId, count, at }) => [patientId, tally('unread-messages', count, at)]);
}

async function missed({ database, clock, patients }: Asked): Promise<Found[]> {
    const wanted = patients.map(({ id, dosesReviewed }) => ({
        patientId: id,
        after: dosesReviewed,
    }));
    const rows = await missedDoses(database, clock.now(), wanted);
    return rows.map(({ patientId, count, lastMissedAt, date }) => [
        patientId,
        { date, ...tally('missed-doses', count, lastMissedAt) },
    ]);
}

/** By patient, gravest first: the alerts that this professional has not reviewed. */
export async function readAlerts(asked: Asked): Promise<Map<string, Alert[]>> {
    const found = (await Promise.all([raised(asked), unread(asked), missed(asked)])).flat();
    const byPatient = new Map(asked.patients.map(({ id }) => [id, [] as Alert[]]));
    for (const [patientId, alert] of found) byPatient.get(patientId)?.push(alert);
    for (const alerts of byPatient.values()) alerts.sort(gravestFirst);
    return byPatient;
}

import type { Profile } from 'domain/account/records';
import {
    inCallingOrder,
    type ListedPatient,
    type PatientOverview,
    recoveryWeek,
} from 'domain/patients/patientList';
import { localDate } from 'domain/time/zone';
import type { DataContext } from 'server/context';

import { checkBeforeReading } from './checkByClock';
import { readReviewed, readWaiting } from './readAlerts';

interface Linked extends Pick<
    ListedPatient,
    'id' | 'displayName' | 'changeUndelivered' | 'appOutdated'
> {
    lastSyncAt: Date | null;
    profile: Profile | null;
}

const LINKED = `
    SELECT users.id, display_name AS "displayName", last_sync_at AS "lastSyncAt",
        plan_stamp > pulled_until AS "changeUndelivered", app_outdated AS "appOutdated",
        profiles.body AS profile
    FROM folders JOIN users ON users.id = patient_id LEFT JOIN profiles USING (patient_id)
    WHERE care_team @> ARRAY[$1::uuid] AND ($2::uuid[] IS NULL OR patient_id = ANY ($2))`;

/** An overview shows this many of a kind at a time. Reviewing them brings up the next. */
const OVERVIEW_PER_KIND = 50;

const MOST_REVIEWED = 200;

/** A professional's patients, or `only` some of them, with the gravest alerts of each kind. */
export async function listPatients(
    context: DataContext,
    professionalId: string,
    only?: string[],
    perKind = 1,
): Promise<ListedPatient[]> {
    const { database, clock } = context;
    const { rows } = await database.$client.query<Linked>(LINKED, [professionalId, only]);
    const patientIds = rows.map(({ id }) => id);
    await checkBeforeReading(context, patientIds);
    const waitingFor = await readWaiting({ database, professionalId, patientIds }, perKind);

    const now = clock.now();
    return inCallingOrder(
        rows.map(({ lastSyncAt, profile, ...patient }) => ({
            ...patient,
            birthYear: profile?.birthYear ?? null,
            week: profile && recoveryWeek(profile.eventDate, localDate(now, profile.timeZone)),
            lastSyncAt: lastSyncAt?.toISOString() ?? null,
            ...waitingFor(patient.id),
        })),
    );
}

export async function readOverview(
    context: DataContext,
    professionalId: string,
    patientId: string,
): Promise<PatientOverview | undefined> {
    const patientIds = [patientId];
    const [patient] = await listPatients(context, professionalId, patientIds, OVERVIEW_PER_KIND);
    const asked = { database: context.database, professionalId, patientIds };
    return patient && { ...patient, reviewed: await readReviewed(asked, MOST_REVIEWED) };
}

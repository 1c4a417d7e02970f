import type { Profile } from 'domain/account/records';
import { inCallingOrder, type ListedPatient, recoveryWeek } from 'domain/patients/patientList';
import { localDate } from 'domain/time/zone';
import type { DataContext } from 'server/context';

import { readAlerts, type Watched } from './readAlerts';

interface Linked extends Watched {
    displayName: string;
    lastSyncAt: Date | null;
    changeUndelivered: boolean;
    profile: Profile | null;
}

const reviewedUntil = (kind: string): string => `(
    SELECT max(until) FROM tally_reviews
    WHERE patient_id = folders.patient_id AND professional_id = $1 AND kind = '${kind}')`;

const LINKED = `
    SELECT users.id, display_name AS "displayName", last_sync_at AS "lastSyncAt",
        plan_stamp > pulled_until AS "changeUndelivered", profiles.body AS profile,
        ${reviewedUntil('missed-doses')} AS "dosesReviewed",
        ${reviewedUntil('unread-messages')} AS "messagesReviewed"
    FROM folders JOIN users ON users.id = patient_id LEFT JOIN profiles USING (patient_id)
    WHERE care_team @> ARRAY[$1::uuid] AND ($2::uuid IS NULL OR patient_id = $2)`;

/** An overview shows this many of a kind at a time. Reviewing them brings up the next. */
const OVERVIEW_PER_KIND = 50;

/** A professional's patients with the gravest alert of each kind, or `only` one with the rest too. */
export async function listPatients(
    context: DataContext,
    professionalId: string,
    only?: string,
): Promise<ListedPatient[]> {
    const now = context.clock.now();
    const { rows: patients } = await context.database.$client.query<Linked>(LINKED, [
        professionalId,
        only,
    ]);
    const perKind = only ? OVERVIEW_PER_KIND : 1;
    const alerts = await readAlerts({ ...context, professionalId, patients, perKind });

    return inCallingOrder(
        patients.map(({ id, displayName, lastSyncAt, changeUndelivered, profile }) => ({
            id,
            displayName,
            birthYear: profile?.birthYear ?? null,
            week: profile && recoveryWeek(profile.eventDate, localDate(now, profile.timeZone)),
            lastSyncAt: lastSyncAt?.toISOString() ?? null,
            changeUndelivered,
            alerts: alerts.get(id) ?? [],
        })),
    );
}

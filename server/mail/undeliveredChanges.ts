import { and, eq, lte, or, sql } from 'drizzle-orm';

import { MAIL_UNDELIVERED_AFTER } from 'domain/clinical/mail';
import { users } from 'server/account/tables';
import { fromNow, type ServerContext } from 'server/context';
import { folders } from 'server/records/tables';
import type { Settings } from 'server/settings';

import type { DueMail } from './dueMail';

function textFor(
    { clinicPhone }: Settings,
    { undelivered, appOutdated }: { undelivered: boolean; appOutdated: boolean },
): string {
    const cause = undelivered
        ? 'Your care team has changed your plan, and the change has not reached your phone yet.'
        : 'The Mendbeat app on your phone is too old to work with your clinic.';
    const action = appOutdated
        ? 'Please update the Mendbeat app on your phone, and then open it while you are connected to the internet. Until you do, its reminders may be out of date, and your care team cannot see what you enter.'
        : 'Please open Mendbeat on your phone now, while you are connected to the internet. Until you do, its reminders may be out of date.';
    return [
        cause,
        action,
        `If you cannot, phone your care team${clinicPhone ? ` on ${clinicPhone}` : ''}.`,
    ].join('\n\n');
}

/** One for each patient, however many changes are waiting for them, or whose phone's app is too old. */
export async function undeliveredChangeMails(context: ServerContext): Promise<DueMail[]> {
    const { database, clock, settings } = context;
    const { patientId, unmailedChangeAt, appOutdated } = folders;
    const isOverdue = lte(unmailedChangeAt, fromNow(clock, -MAIL_UNDELIVERED_AFTER));
    const undelivered = sql<boolean>`${folders.planStamp} > ${folders.pulledUntil}`;
    const hasOutdatedPhone = sql`${folders.phones} @> '[{"outdated": true}]'`;
    const patients = await database
        .select({ id: patientId, email: users.email, undelivered, appOutdated })
        .from(folders)
        .innerJoin(users, eq(users.id, patientId))
        .where(and(isOverdue, or(undelivered, hasOutdatedPhone)))
        .orderBy(sql`random()`);

    return patients.map((patient) => ({
        to: patient.email,
        subject: patient.appOutdated ? 'Please update Mendbeat' : 'Please open Mendbeat',
        text: textFor(settings, patient),
        markSent: () =>
            database
                .update(folders)
                .set({ unmailedChangeAt: null })
                .where(and(eq(patientId, patient.id), isOverdue)),
    }));
}

import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { MAIL_UNDELIVERED_AFTER } from 'domain/clinical/mail';
import { users } from 'server/account/tables';
import { fromNow, type ServerContext } from 'server/context';
import { folders } from 'server/records/tables';
import type { Settings } from 'server/settings';

import type { DueMail } from './dueMail';

function textFor({ clinicPhone }: Settings, appOutdated: boolean): string {
    const action = appOutdated
        ? 'Please update the Mendbeat app on your phone, and then open it'
        : 'Please open Mendbeat on your phone now';
    return [
        'Your care team has changed your plan, and the change has not reached your phone yet.',
        `${action}, while you are connected to the internet. Until you do, its reminders may be out of date.`,
        `If you cannot, phone your care team${clinicPhone ? ` on ${clinicPhone}` : ''}.`,
    ].join('\n\n');
}

/** One for each patient, however many changes are waiting for them. */
export async function undeliveredChangeMails(context: ServerContext): Promise<DueMail[]> {
    const { database, clock, settings } = context;
    const { patientId, unmailedChangeAt, appOutdated } = folders;
    const isOverdue = lte(unmailedChangeAt, fromNow(clock, -MAIL_UNDELIVERED_AFTER));
    const patients = await database
        .select({ id: patientId, email: users.email, appOutdated })
        .from(folders)
        .innerJoin(users, eq(users.id, patientId))
        .where(and(isOverdue, gt(folders.planStamp, folders.pulledUntil)))
        .orderBy(sql`random()`);

    return patients.map((patient) => ({
        to: patient.email,
        subject: 'Please open Mendbeat',
        text: textFor(settings, patient.appOutdated),
        markSent: () =>
            database
                .update(folders)
                .set({ unmailedChangeAt: null })
                .where(and(eq(patientId, patient.id), isOverdue)),
    }));
}

import { sql } from 'drizzle-orm';

import { MAIL_UNREVIEWED_AFTER } from 'domain/clinical/mail';
import { MINUTE } from 'domain/time/units';
import { fromNow, type ServerContext } from 'server/context';
import { UNREVIEWED_URGENT } from 'server/patients/tables';

import type { DueMail } from './dueMail';
import { alertMails } from './tables';

interface Recipient extends Record<string, unknown> {
    professionalId: string;
    email: string;
    patientIds: string[];
}

/** One for each professional, however many of their patients have such an alert. */
export async function unreviewedAlertMails(context: ServerContext): Promise<DueMail[]> {
    const { database, clock, settings } = context;
    const until = fromNow(clock, -MAIL_UNREVIEWED_AFTER);
    const { rows } = await database.execute<Recipient>(sql`
        SELECT users.id AS "professionalId", email, array_agg(DISTINCT folders.patient_id) AS "patientIds"
        FROM alerts JOIN folders USING (patient_id) JOIN users ON users.id = ANY (care_team)
        WHERE ${UNREVIEWED_URGENT} AND raised_at <= ${until} AND NOT EXISTS (
            SELECT FROM ${alertMails} AS sent
            WHERE (sent.patient_id, sent.professional_id) = (folders.patient_id, users.id)
                AND sent.until >= raised_at
        )
        GROUP BY users.id ORDER BY random()`);

    const text = [
        `Nobody has reviewed an urgent alert about one of your patients for ${MAIL_UNREVIEWED_AFTER / MINUTE} minutes or more.`,
        `Please open your Patient List now:\n${new URL('/patients', settings.publicUrl).href}`,
    ].join('\n\n');

    return rows.map(({ professionalId, email, patientIds }) => ({
        to: email,
        subject: 'An urgent alert is waiting in Mendbeat',
        text,
        markSent: () =>
            database
                .insert(alertMails)
                .values(patientIds.map((patientId) => ({ patientId, professionalId, until })))
                .onConflictDoUpdate({
                    target: [alertMails.patientId, alertMails.professionalId],
                    set: { until },
                }),
    }));
}

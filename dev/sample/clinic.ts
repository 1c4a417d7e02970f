import type { Role } from 'domain/records/recordType';
import { put } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';
import { hashPassword } from 'server/account/secrets';
import { createUser, findUser } from 'server/account/users';
import { grantAccess } from 'server/care-links/consent';
import type { DataContext } from 'server/context';
import { withFolder } from 'server/records/folder';
import { storeChanges } from 'server/records/storeRows';

import { storeHistory } from './history';
import { sampleChange } from './samplePatient';

export const SAMPLE_PASSWORD = 'sample-clinic';

export const NURSE = { email: 'nurse@example.org', displayName: 'Sample Nurse' };

export const PATIENTS = [
    { email: 'patient@example.org', displayName: 'Sample Patient A', birthYear: 1955, days: 84 },
    { email: 'patient-b@example.org', displayName: 'Sample Patient B', birthYear: 1948, days: 38 },
    { email: 'patient-c@example.org', displayName: 'Sample Patient C', birthYear: 1961, days: 6 },
];

/** Fills a new database with a nurse and three patients. One that has them is left as it is. */
export async function loadSampleClinic(context: DataContext, zone: string): Promise<void> {
    const { database, clock } = context;
    if (await findUser(database, NURSE.email)) return;

    const now = clock.now();
    const passwordHash = await hashPassword(SAMPLE_PASSWORD);
    const enrol = async (person: typeof NURSE, role: Role): Promise<string> =>
        (await createUser(database, { ...person, role, passwordHash }, now)).id;

    const professionalId = await enrol(NURSE, 'professional');
    for (const { days, ...person } of PATIENTS) {
        const patientId = await enrol(person, 'patient');
        const eventDate = addDays(localDate(now, zone), -days - 4);
        const profile = put('profiles', patientId, { ...person, eventDate, timeZone: zone });
        await withFolder(context, patientId, async (folder) => {
            await storeChanges(folder, [sampleChange({ patientId }, profile, now)]);
            await grantAccess(folder, professionalId);
        });
        await storeHistory(context, { patientId, professionalId, zone, days });
    }
}

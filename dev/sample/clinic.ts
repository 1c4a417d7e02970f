import { eq } from 'drizzle-orm';

import { put } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { HOUR, MINUTE } from 'domain/time/units';
import { instantAt, localDate } from 'domain/time/zone';
import { hashPassword } from 'server/account/secrets';
import { createUser, findUser } from 'server/account/users';
import { grantAccess } from 'server/care-links/consent';
import type { DataContext } from 'server/context';
import { setReviewed } from 'server/patients/review';
import { withFolder } from 'server/records/folder';
import { storeChanges } from 'server/records/storeRows';
import { folders } from 'server/records/tables';

import { storeHistory } from './history';
import { addedIbuprofen, type Scenario, question, urgentPressure } from './scenarios';
import { sampleChange } from './samplePatient';

export const SAMPLE_PASSWORD = 'sample-clinic';

export const NURSE = { email: 'nurse@example.org', displayName: 'Sample Nurse' };

interface Story {
    letter: string;
    birthYear: number;
    days: number;
    syncedAgo: number;
    scenario?: Scenario;
    /** Has confirmed nothing since that sync. */
    silent?: boolean;
}

const STORIES: Story[] = [
    { letter: 'A', birthYear: 1955, days: 84, syncedAgo: 25 * MINUTE, scenario: question },
    { letter: 'B', birthYear: 1948, days: 17, syncedAgo: 4 * MINUTE, scenario: urgentPressure },
    { letter: 'C', birthYear: 1961, days: 4, syncedAgo: 26 * HOUR, silent: true },
    { letter: 'D', birthYear: 1952, days: 38, syncedAgo: 50 * MINUTE, scenario: addedIbuprofen },
    { letter: 'E', birthYear: 1944, days: 59, syncedAgo: 2 * HOUR },
    { letter: 'F', birthYear: 1967, days: 26, syncedAgo: 3 * HOUR },
];

export const PATIENTS = STORIES.map(({ letter, ...story }, place) => ({
    ...story,
    displayName: `Sample Patient ${letter}`,
    email: `patient${place ? `-${letter.toLowerCase()}` : ''}@example.org`,
}));

interface Clinic {
    context: DataContext;
    zone: string;
    professionalId: string;
    passwordHash: string;
}

const asOf = (context: DataContext, time: Date): DataContext => ({
    ...context,
    clock: { now: () => time },
});

/** Registers a patient and links the nurse, on the afternoon before their history starts. */
async function enrol(clinic: Clinic, person: (typeof PATIENTS)[number]): Promise<string> {
    const { context, zone, professionalId, passwordHash } = clinic;
    const date = addDays(localDate(context.clock.now(), zone), -person.days - 1);
    const at = instantAt(date, '16:45', zone);
    const account = { ...person, role: 'patient', passwordHash } as const;
    const { id: patientId } = await createUser(context.database, account, at);

    const profile = { ...person, eventDate: addDays(date, -3), timeZone: zone };
    await withFolder(asOf(context, at), patientId, async (folder) => {
        await storeChanges(folder, [sampleChange(folder, put('profiles', patientId, profile), at)]);
        await grantAccess(folder, professionalId);
    });
    return patientId;
}

/** Gives a patient a history that the nurse has reviewed, and then their news. */
async function loadPatient(clinic: Clinic, person: (typeof PATIENTS)[number]): Promise<void> {
    const { zone, professionalId } = clinic;
    const at = new Date(clinic.context.clock.now().getTime() - person.syncedAgo);
    const context = person.silent ? asOf(clinic.context, at) : clinic.context;
    const patientId = await enrol({ ...clinic, context }, person);
    const who = { patientId, professionalId, zone, days: person.days };
    const history = await storeHistory(context, who);
    const lastWritten = Math.max(...history.map(({ record }) => Date.parse(record.updatedAt)));

    await withFolder(context, patientId, async (folder) => {
        await setReviewed(folder, professionalId, true);

        const scenario = person.scenario?.(who, at).map((write) => sampleChange(who, write, at));
        await storeChanges(folder, scenario ?? []);
        await folder.database
            .update(folders)
            .set({ lastSyncAt: new Date(Math.max(+at, lastWritten)), pulledUntil: folder.stamp })
            .where(eq(folders.patientId, patientId));
    });
}

/** Fills a new database with a nurse and six patients. One that has them is left as it is. */
export async function loadSampleClinic(context: DataContext, zone: string): Promise<void> {
    const { database, clock } = context;
    if (await findUser(database, NURSE.email)) return;

    const passwordHash = await hashPassword(SAMPLE_PASSWORD);
    const nurse = { ...NURSE, role: 'professional', passwordHash } as const;
    const { id: professionalId } = await createUser(database, nurse, clock.now());
    const clinic = { context, zone, professionalId, passwordHash };
    await Promise.all(PATIENTS.map((person) => loadPatient(clinic, person)));
}

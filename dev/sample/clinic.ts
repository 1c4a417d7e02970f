import { and, eq, lte } from 'drizzle-orm';

import { confirm } from 'domain/agenda/commands';
import { put } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { HOUR, MINUTE } from 'domain/time/units';
import { instantAt, localDate } from 'domain/time/zone';
import { hashPassword } from 'server/account/secrets';
import { createUser, findUser } from 'server/account/users';
import { openOccurrences } from 'server/agenda/tables';
import { grantAccess } from 'server/care-links/consent';
import type { DataContext } from 'server/context';
import { checkBeforeReading } from 'server/patients/checkByClock';
import { setReviewed } from 'server/patients/review';
import { withFolder } from 'server/records/folder';
import { storeChanges } from 'server/records/storeRows';
import { folders } from 'server/records/tables';

import { seededRandom } from '../seededRandom';
import { storeHistory } from './history';
import {
    addedIbuprofen,
    highPotassium,
    question,
    ranOutOfTicagrelor,
    type Scenario,
    secondSpray,
    urgentPressure,
} from './scenarios';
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
    daysDiffer?: boolean;
}

const STORIES: Story[] = [
    { letter: 'A', birthYear: 1955, days: 84, syncedAgo: 25 * MINUTE, scenario: question },
    { letter: 'B', birthYear: 1948, days: 17, syncedAgo: 4 * MINUTE, scenario: urgentPressure },
    { letter: 'C', birthYear: 1961, days: 4, syncedAgo: 26 * HOUR, silent: true },
    { letter: 'D', birthYear: 1952, days: 38, syncedAgo: 50 * MINUTE, scenario: addedIbuprofen },
    { letter: 'E', birthYear: 1944, days: 59, syncedAgo: 2 * HOUR, daysDiffer: true },
    { letter: 'F', birthYear: 1967, days: 26, syncedAgo: 3 * HOUR },
    { letter: 'G', birthYear: 1950, days: 21, syncedAgo: HOUR, scenario: ranOutOfTicagrelor },
    { letter: 'H', birthYear: 1958, days: 8, syncedAgo: 12 * MINUTE, scenario: secondSpray },
    { letter: 'I', birthYear: 1946, days: 31, syncedAgo: 90 * MINUTE, scenario: highPotassium },
];

export const PATIENTS = STORIES.map(({ letter, ...story }, place) => ({
    ...story,
    displayName: `Sample Patient ${letter}`,
    // From the range that is kept for fiction in Britain.
    phone: `07700 90010${place}`,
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
    const who = {
        patientId,
        professionalId,
        zone,
        days: person.days,
        daysDiffer: person.daysDiffer,
    };
    const history = await storeHistory(context, who);
    const lastWritten = Math.max(...history.map(({ record }) => Date.parse(record.updatedAt)));
    await context.database
        .update(folders)
        .set({ lastSyncAt: new Date(Math.max(+at, lastWritten)), pulledUntil: folders.stamp })
        .where(eq(folders.patientId, patientId));
    await checkBeforeReading(context, [patientId]);

    await withFolder(context, patientId, async (folder) => {
        await setReviewed(folder, professionalId, true);
        const { now } = folder;
        const patient = { ...who, now, today: localDate(now, zone), random: seededRandom(1) };
        const scenarioWrites = person.scenario?.(patient, at) ?? [];
        await storeChanges(
            folder,
            scenarioWrites.map((write) => sampleChange(who, write, at)),
        );
    });
}

/**
 * Does what the sample patients' phones would: takes the doses that are due, and syncs. Otherwise
 * they would all be flagged within hours. The first patient's doses are left for whoever signs in.
 */
export async function takeSampleDoses(context: DataContext): Promise<void> {
    for (const { email } of PATIENTS.slice(1).filter(({ silent }) => !silent)) {
        const user = await findUser(context.database, email);
        if (!user) continue;
        await withFolder(context, user.id, async (folder) => {
            const { database, patientId, now } = folder;
            const due = await database
                .select()
                .from(openOccurrences)
                .where(
                    and(eq(openOccurrences.patientId, patientId), lte(openOccurrences.dueAt, now)),
                );
            const taken = due
                .filter(({ body }) => body.type === 'dose')
                .map(({ body, dueAt }) => sampleChange(folder, confirm(body, dueAt), dueAt));
            await storeChanges(folder, taken);
            await database
                .update(folders)
                .set({ lastSyncAt: now })
                .where(eq(folders.patientId, patientId));
        });
    }
}

/** Fills a new database with a nurse and nine patients. One that has them is left as it is. */
export async function loadSampleClinic(context: DataContext, zone: string): Promise<void> {
    const { database, clock } = context;
    if (await findUser(database, NURSE.email)) return;

    const passwordHash = await hashPassword(SAMPLE_PASSWORD);
    const nurse = { ...NURSE, role: 'professional', passwordHash } as const;
    const { id: professionalId } = await createUser(database, nurse, clock.now());
    const clinic = { context, zone, professionalId, passwordHash };
    await Promise.all(PATIENTS.map((person) => loadPatient(clinic, person)));
}

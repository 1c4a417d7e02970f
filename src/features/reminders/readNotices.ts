import type { Identify } from 'domain/labels/identify';
import { planReminders, type Snoozes } from 'domain/reminders/plan';
import { refillDays } from 'domain/reminders/refills';
import { addDays } from 'domain/time/calendar';
import { instantAt, localDate } from 'domain/time/zone';
import type { OpenFolder } from 'src/context/folder';
import { readCarePlan, readOccurrencesAround } from 'src/features/agenda/readOccurrences';
import type { Clock } from 'src/features/agenda/words';
import { readSupplies } from 'src/features/medicines/useSupplies';
import type { Notice } from 'src/services/notifier/notifier';

import { noticeFor } from './noticeFor';

const DAYS_AHEAD = 30;

/** For the reminders that have a day but no time of their own. */
const MID_MORNING = '10:30';

/** What this device knows beside the patient's records. */
export interface DeviceFacts {
    snoozes: Snoozes;
    identify: Identify;
    localClock: (planZone: string) => Clock;
}

/** The notices that the patient's records call for at this moment. */
export async function readNotices(
    { patientId, records }: Pick<OpenFolder, 'patientId' | 'records'>,
    { snoozes, identify, localClock }: DeviceFacts,
    now: Date,
): Promise<Notice[]> {
    const profile = await records.get('profiles', patientId);
    if (!profile) return [];

    const zone = profile.timeZone;
    const morningOf = (date: string): string => instantAt(date, MID_MORNING, zone).toISOString();
    const today = localDate(now, zone);
    const last = addDays(today, DAYS_AHEAD);
    const plan = await readCarePlan(records, zone);
    const sources = {
        occurrences: await readOccurrencesAround(records, plan, today, addDays(last, 1)),
        snoozes,
        plans: plan.medicines,
        identify,
        refills: refillDays(plan.medicines, await readSupplies(records), now).map(
            ({ date, ...refill }) => ({ ...refill, at: morningOf(date) }),
        ),
        knownUntil: plan.medicines.length || plan.tasks.length ? morningOf(last) : null,
    };
    const clock = localClock(zone);
    return planReminders(sources, now).map((one) =>
        noticeFor(one, profile.remindersNameMedicines, clock),
    );
}

import { checkTimeOf, latestNitrateUse } from 'domain/agenda/chestPain';
import { takenTooClose } from 'domain/agenda/doseChecks';
import { cautionFor, type DoseContext } from 'domain/agenda/doseSafety';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isOpen } from 'domain/agenda/status';
import { FOLLOW_UP_AFTER } from 'domain/clinical/agenda';
import { addDays, datesFrom } from 'domain/time/calendar';
import { DAY } from 'domain/time/units';
import { instantAt, localDate, localTime } from 'domain/time/zone';

/** iOS keeps 64 waiting notifications, and not the soonest 64. */
const MOST_WAITING = 60;

/** Confirming a dose plans afresh, so further out the places go to first reminders instead. */
const FOLLOW_UPS_AHEAD = 3 * DAY;

/** Until when each occurrence is snoozed, by its id. */
export type Snoozes = Record<string, string>;

interface Refill {
    kind: 'refill' | 'expiry';
    medicineId: string;
    name: string;
    at: string;
}

export interface SharedReminder {
    kind: 'due' | 'follow-up' | 'snoozed' | 'overdue';
    at: string;
    occurrences: [Occurrence, ...Occurrence[]];
    /** What was taken too shortly before: a late dose, or a medicine that clashes. */
    justTaken: Occurrence[];
}

export type Reminder = { id: string } & (
    | SharedReminder
    | Refill
    | { kind: 'chest-pain'; at: string; use: Occurrence }
    | { kind: 'open-app'; at: string }
);

interface ReminderSources extends Pick<DoseContext, 'plans' | 'identify'> {
    occurrences: Occurrence[];
    snoozes: Snoozes;
    refills: Refill[];
    /** When `occurrences` run out, if the plan may go on after them. */
    knownUntil: string | null;
}

type Timing = [SharedReminder['kind'], string];

function timesFor({ id, type, dueAt }: Occurrence, snoozes: Snoozes, followsUp: boolean): Timing[] {
    const times: Timing[] = [['due', dueAt]];
    const snoozedUntil = snoozes[id] ?? dueAt;
    if (snoozedUntil > dueAt) times.push(['snoozed', snoozedUntil]);

    const followUp = Date.parse(dueAt) + FOLLOW_UP_AFTER;
    if (type === 'dose' && followsUp && Date.parse(snoozedUntil) < followUp) {
        times.push(['follow-up', new Date(followUp).toISOString()]);
    }
    return times;
}

/** At the dose's own time, on each later day on which it can still be taken. */
function overdueTimes({ date, dueAt, timeZone, lateUntil }: Occurrence): Timing[] {
    if (!lateUntil) return [];
    return datesFrom(addDays(date, 1), localDate(lateUntil, timeZone))
        .map((day) => instantAt(day, localTime(dueAt, timeZone), timeZone).toISOString())
        .filter((at) => at < lateUntil)
        .map((at) => ['overdue', at]);
}

function sharedReminders(sources: ReminderSources, now: Date): Reminder[] {
    const { occurrences, snoozes, plans, identify } = sources;
    const taken = occurrences.filter(({ status }) => status === 'done');
    const byId = new Map<string, SharedReminder & { id: string }>();
    for (const occurrence of occurrences.filter(isOpen)) {
        const dueAt = new Date(occurrence.dueAt);
        const isNear = +dueAt + FOLLOW_UP_AFTER - +now <= FOLLOW_UPS_AHEAD;
        // Further out, only a weekly or rarer dose can still be too close to one already taken.
        const justTaken =
            isNear || occurrence.lateUntil
                ? cautionFor(occurrence, { nearby: taken, plans, identify, now: dueAt })?.other
                : undefined;
        // Nobody is pressed to take a dose that the app warns against.
        const times = timesFor(occurrence, snoozes, isNear && !justTaken);
        const overdue = overdueTimes(occurrence).filter(
            ([, at]) => !justTaken || !takenTooClose(occurrence, new Date(at), taken),
        );
        for (const [kind, at] of [...times, ...overdue]) {
            const id = `${kind}/${at}`;
            const shared = byId.get(id);
            byId.set(id, {
                id,
                kind,
                at,
                occurrences: shared ? [...shared.occurrences, occurrence] : [occurrence],
                justTaken: (shared?.justTaken ?? []).concat(justTaken ?? []),
            });
        }
    }
    return [...byId.values()];
}

function chestPainChecks(occurrences: Occurrence[]): Reminder[] {
    const use = latestNitrateUse(occurrences);
    if (!use || use.chestPain?.gone !== undefined) return [];
    const at = checkTimeOf(use).toISOString();
    return [{ id: `chest-pain/${at}`, kind: 'chest-pain', at, use }];
}

/**
 * Every reminder that should be on the device, in order of time. Those whose time has passed are
 * for things still open: they stay if they are showing or on their way, and are never sent again.
 */
export function planReminders(sources: ReminderSources, now: Date): Reminder[] {
    const refills = sources.refills.map((refill): Reminder => ({
        ...refill,
        id: `${refill.kind}/${refill.medicineId}/${refill.at}`,
    }));
    const all = [
        ...chestPainChecks(sources.occurrences),
        ...sharedReminders(sources, now),
        ...refills,
    ]
        .filter(({ at }) => sources.knownUntil === null || at < sources.knownUntil)
        .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

    const passed = all.filter(({ at }) => new Date(at) <= now).length;
    const kept = all.slice(0, passed + MOST_WAITING - 1);
    // It takes the time of the first reminder that has no room, so that one is not silent either.
    const at = all[kept.length]?.at ?? sources.knownUntil;
    return at === null ? kept : [...kept, { id: `open-app/${at}`, kind: 'open-app', at }];
}

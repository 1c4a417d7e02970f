import type { Occurrence } from 'domain/agenda/occurrence';
import { isOpen } from 'domain/agenda/status';
import { FOLLOW_UP_AFTER } from 'domain/clinical/agenda';
import { DAY } from 'domain/time/units';

/** iOS keeps 64 waiting notifications, and not the soonest 64. */
const MOST_WAITING = 60;

/** Confirming a dose plans afresh, so further out the places go to first reminders instead. */
const FOLLOW_UPS_AHEAD = 3 * DAY;

/** Until when each occurrence is snoozed, by its id. */
export type Snoozes = Record<string, string>;

interface Refill {
    medicineId: string;
    name: string;
    at: string;
}

interface Shared {
    kind: 'due' | 'follow-up' | 'snoozed';
    at: string;
    occurrences: [Occurrence, ...Occurrence[]];
}

export type Reminder = { id: string } & (
    Shared | ({ kind: 'refill' } & Refill) | { kind: 'open-app'; at: string }
);

interface ReminderSources {
    occurrences: Occurrence[];
    snoozes: Snoozes;
    refills: Refill[];
    /** When `occurrences` run out, if the plan may go on after them. */
    knownUntil: string | null;
}

function timesFor(
    { id, type, dueAt }: Occurrence,
    snoozes: Snoozes,
    now: Date,
): [Shared['kind'], string][] {
    const times: [Shared['kind'], string][] = [['due', dueAt]];
    const snoozedUntil = snoozes[id] ?? dueAt;
    if (snoozedUntil > dueAt) times.push(['snoozed', snoozedUntil]);

    const followUp = Date.parse(dueAt) + FOLLOW_UP_AFTER;
    const isNear = followUp - now.getTime() <= FOLLOW_UPS_AHEAD;
    if (type === 'dose' && isNear && Date.parse(snoozedUntil) < followUp) {
        times.push(['follow-up', new Date(followUp).toISOString()]);
    }
    return times;
}

function sharedReminders({ occurrences, snoozes }: ReminderSources, now: Date): Reminder[] {
    const byId = new Map<string, Shared & { id: string }>();
    for (const occurrence of occurrences.filter(isOpen)) {
        for (const [kind, at] of timesFor(occurrence, snoozes, now)) {
            const id = `${kind}/${at}`;
            const shared = byId.get(id);
            if (shared) shared.occurrences.push(occurrence);
            else byId.set(id, { id, kind, at, occurrences: [occurrence] });
        }
    }
    return [...byId.values()];
}

/**
 * Every reminder that should be on the device, in order of time. Those whose time has passed are
 * for things still open: they stay if they are showing or on their way, and are never sent again.
 */
export function planReminders(sources: ReminderSources, now: Date): Reminder[] {
    const refills = sources.refills.map((refill): Reminder => ({
        ...refill,
        id: `refill/${refill.medicineId}/${refill.at}`,
        kind: 'refill',
    }));
    const all = [...sharedReminders(sources, now), ...refills]
        .filter(({ at }) => sources.knownUntil === null || at < sources.knownUntil)
        .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

    const passed = all.filter(({ at }) => new Date(at) <= now).length;
    const kept = all.slice(0, passed + MOST_WAITING - 1);
    // It takes the time of the first reminder that has no room, so that one is not silent either.
    const at = all[kept.length]?.at ?? sources.knownUntil;
    return at === null ? kept : [...kept, { id: `open-app/${at}`, kind: 'open-app', at }];
}

import { dequal } from 'dequal';

import { localDate } from 'domain/time/zone';

import { crossedRegimen, prevailing, setsSchedule } from './crossedChanges';
import { mergeByField } from './mergeByField';
import type { RegimenChange } from './records';
import type { Regimen } from './regimen';
import { scheduleIn, seenOn } from './schedule';

/** The time from one change to the next, in which one regimen applies. */
export interface Period {
    change: RegimenChange;
    /** What applied just before, which the change's author may not have seen. */
    before: Regimen | null;
    regimen: Regimen;
    /** Two people changed the medicine in different ways, neither knowing of the other. */
    conflict: boolean;
    /** The earlier of those two changes. */
    crossedWith?: RegimenChange;
    /** If both set a schedule, the id of the one whose schedule gave way. */
    setAside?: string;
    /** Doses still ahead that this change or an earlier one left out. */
    leftOut: RegimenChange['leftOut'];
}

/** What a change meets. */
interface History {
    periods: Period[];
    previous: Period;
    /** The period of the change whose schedule is in force. */
    chosen: Period;
}

/** A change's regimens and the one in force, each as it stood on the day of the change. */
interface Versions {
    today: string;
    before: Regimen;
    seen: Regimen;
    wanted: Regimen;
}

type Outcome = Pick<Period, 'regimen' | 'conflict' | 'crossedWith' | 'setAside'>;

/** Oldest first. However two clocks differ, a change comes after each one that its author saw. */
function inOrder(changes: RegimenChange[]): RegimenChange[] {
    const byId = new Map(changes.map((change) => [change.id, change]));
    for (const { from, follows } of changes) {
        for (const [index, id] of follows.entries()) {
            const seen = byId.get(id);
            const atLatest = new Date(Date.parse(from) - follows.length + index).toISOString();
            if (seen && seen.from > atLatest) byId.set(id, { ...seen, from: atLatest });
        }
    }
    return [...byId.values()].sort((a, b) => (a.from + a.id < b.from + b.id ? -1 : 1));
}

function agree({ before, wanted }: Versions): boolean {
    return dequal(before, wanted) || (before.stops.length > 0 && wanted.stops.length > 0);
}

/** The last change by someone else since the two sides parted, or else just the last change. */
function missedBy(change: RegimenChange, { periods, previous }: History): RegimenChange {
    const sinceParting = periods.slice(periods.findLastIndex(({ conflict }) => !conflict));
    const others = sinceParting.findLast((one) => one.change.createdBy !== change.createdBy);
    return (others ?? previous).change;
}

/** Release 1.0.0 merged crossed changes field by field. The doses that came of it must not shift. */
function outcomeInFirstRelease(versions: Versions): Outcome {
    const { before, seen, wanted } = versions;
    if (dequal(before, seen)) return { regimen: wanted, conflict: false };
    if (dequal(seen, wanted)) return { regimen: before, conflict: false };
    return { regimen: mergeByField(before, seen, wanted), conflict: !agree(versions) };
}

function outcomeOf(change: RegimenChange, versions: Versions, history: History): Outcome {
    const { today, before, seen, wanted } = versions;
    const { periods, chosen } = history;
    const knewAll = (change.knownChanges ?? Infinity) >= periods.length;
    if (knewAll && dequal(before, seen)) return { regimen: wanted, conflict: false };

    // A stop takes away the steps, which are wanted again if it turns out to be lifted.
    const inForce = scheduleIn(seenOn(chosen.regimen, today));
    const sawSchedule = dequal(scheduleIn(seen), {
        ...inForce,
        steps: seen.stops.length ? seen.steps : inForce.steps,
    });
    const isContested =
        setsSchedule(change) && !sawSchedule && !dequal(inForce, scheduleIn(wanted));
    const givesWay = isContested && prevailing(chosen.change, change) !== change;
    const schedule = setsSchedule(change) ? (givesWay ? inForce : wanted) : before;
    const regimen = crossedRegimen(scheduleIn(schedule), before, seen, wanted);
    if (isContested) {
        const setAside = (givesWay ? change : chosen.change).id;
        return { regimen, conflict: true, crossedWith: chosen.change, setAside };
    }

    const crossedWith = missedBy(change, history);
    const details = ({ renamed, purpose }: RegimenChange): unknown[] => [renamed, purpose];
    return agree(versions) && dequal(details(change), details(crossedWith))
        ? { regimen, conflict: false }
        : { regimen, conflict: true, crossedWith };
}

const isFromFirstRelease = ({ knownChanges }: RegimenChange): boolean => knownChanges === undefined;

function periodAfter(history: History, change: RegimenChange): Period {
    const { periods, previous } = history;
    const today = localDate(change.from, previous.regimen.zone);
    const versions = {
        today,
        before: seenOn(previous.regimen, today),
        seen: seenOn(change.replaces ?? change.regimen, today),
        wanted: seenOn(change.regimen, today),
    };
    const outcome =
        isFromFirstRelease(change) && periods.every((one) => isFromFirstRelease(one.change))
            ? outcomeInFirstRelease(versions)
            : outcomeOf(change, versions, history);

    // What its author chose to add today or to leave out belonged to the schedule that gave way.
    const applied =
        outcome.setAside === change.id
            ? { ...change, addsFrom: previous.change.addsFrom, leftOut: [] }
            : change;
    const stillLeftOut = previous.leftOut.filter(({ dueAt }) => dueAt > change.from);
    const leftOut = [...stillLeftOut, ...applied.leftOut];
    return { ...outcome, change: applied, before: versions.before, leftOut };
}

/** The same changes give the same periods, in whatever order they arrived. */
export function periodsOf(changes: RegimenChange[]): Period[] {
    const [change, ...later] = inOrder(changes);
    if (!change) return [];
    const { regimen, leftOut } = change;
    const first = { change, before: null, regimen, conflict: false, leftOut };
    const history: History = { periods: [first], previous: first, chosen: first };
    for (const next of later) {
        const period = periodAfter(history, next);
        history.periods.push(period);
        history.previous = period;
        // A patient who asks for what a professional has already set does not take it over.
        const isNew =
            !period.before || !dequal(scheduleIn(period.before), scheduleIn(period.regimen));
        if (isNew && setsSchedule(next) && period.setAside !== next.id) history.chosen = period;
    }
    return history.periods;
}

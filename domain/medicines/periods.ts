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
    /** If two changes that crossed both set a schedule, the id of the one that gave way. */
    setAside?: string;
    /** Doses still ahead that this change or an earlier one left out. */
    leftOut: RegimenChange['leftOut'];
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

/** The period of the change whose schedule is in force after all of these. */
export function scheduleOrigin(periods: Period[]): Period | undefined {
    return periods.findLast(
        ({ change, setAside }) => setsSchedule(change) && setAside !== change.id,
    );
}

/** The last change by someone else since the two sides parted, or else just the last change. */
function missedBy(change: RegimenChange, periods: Period[]): RegimenChange | undefined {
    const sinceParting = periods.slice(periods.findLastIndex(({ conflict }) => !conflict));
    const others = sinceParting.findLast((one) => one.change.createdBy !== change.createdBy);
    return (others ?? periods.at(-1))?.change;
}

/** Release 1.0.0 merged crossed changes field by field. The doses that came of it must not shift. */
function outcomeInFirstRelease(versions: Versions): Outcome {
    const { before, seen, wanted } = versions;
    if (dequal(before, seen)) return { regimen: wanted, conflict: false };
    if (dequal(seen, wanted)) return { regimen: before, conflict: false };
    return { regimen: mergeByField(before, seen, wanted), conflict: !agree(versions) };
}

/** The period that set the schedule in force, if this change set one too without knowing of it. */
function rivalOf(
    change: RegimenChange,
    { before, seen }: Versions,
    periods: Period[],
): Period | undefined {
    const origin = setsSchedule(change) ? scheduleOrigin(periods) : undefined;
    const knewOfIt = change.basedOn
        ? change.basedOn === origin?.change.id
        : dequal(scheduleIn(seen), scheduleIn(before));
    return knewOfIt ? undefined : origin;
}

/** A change, and each earlier schedule that led up to it. */
function lineageOf(change: RegimenChange, periods: Period[]): RegimenChange[] {
    const lineage = [change];
    for (const { change: earlier } of [...periods].reverse()) {
        if (earlier.id === lineage.at(-1)?.basedOn) lineage.push(earlier);
    }
    return lineage;
}

/** A patient's schedule also gives way to one that was built on an order that it knew nothing of. */
function givesWayTo(rival: RegimenChange, change: RegimenChange, periods: Period[]): boolean {
    const known = lineageOf(change, periods);
    const missed = change.basedOn ? lineageOf(rival, periods) : [rival];
    return missed.some((one) => !known.includes(one) && prevailing(one, change) === one);
}

function outcomeOf(change: RegimenChange, versions: Versions, periods: Period[]): Outcome {
    const { today, before, seen, wanted } = versions;
    const knewAll = (change.knownChanges ?? Infinity) >= periods.length;
    if (knewAll && dequal(before, seen)) return { regimen: wanted, conflict: false };

    const rival = rivalOf(change, versions, periods);
    const givesWay = rival && givesWayTo(rival.change, change, periods);
    // What the rival asked for still has its steps, which a stop that has since been lifted took away.
    const standing = givesWay
        ? seenOn(rival.change.regimen, today)
        : setsSchedule(change)
          ? wanted
          : before;
    const crossedWith = rival?.change ?? missedBy(change, periods);
    const details = (one?: RegimenChange): unknown[] => [one?.renamed, one?.purpose];
    const conflict = !agree(versions) || !dequal(details(change), details(crossedWith));
    return {
        regimen: crossedRegimen(scheduleIn(standing), before, seen, wanted),
        conflict,
        ...(conflict && { crossedWith }),
        ...(rival && { setAside: (givesWay ? change : rival.change).id }),
    };
}

const isFromFirstRelease = ({ knownChanges }: RegimenChange): boolean => knownChanges === undefined;

function periodAfter(periods: Period[], change: RegimenChange): Period {
    const previous = periods.at(-1);
    if (!previous) {
        return {
            change,
            before: null,
            regimen: change.regimen,
            conflict: false,
            leftOut: change.leftOut,
        };
    }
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
            : outcomeOf(change, versions, periods);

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
    const periods: Period[] = [];
    for (const change of inOrder(changes)) periods.push(periodAfter(periods, change));
    return periods;
}

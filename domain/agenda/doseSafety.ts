import { SHOW_NITRATE_CLASH_FOR } from 'domain/clinical/agenda';
import type { MissedDoseRule } from 'domain/clinical/missedDoses';
import type { Identify, MedicineIdentity } from 'domain/labels/identify';
import { plannedDoses } from 'domain/medicines/doses';
import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import { daysInRound } from 'domain/medicines/repeat';
import {
    type MissedDoseAdvice,
    missedDoseAdvice,
    missedDoseRule,
} from 'domain/safety/missedDoseAdvice';
import { type ReasonToCall, reasonToCall } from 'domain/safety/missedDoses';
import {
    bearsOnNitrates,
    episodeOf,
    isUrgentEpisode,
    type NitrateClash,
    nitrateClash,
    relievesChestPain,
    type Taken,
    takenAmong,
} from 'domain/safety/nitrates';
import { detectOtherAmounts } from 'domain/safety/otherAmounts';
import { addDays } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';

import { isEarly, isPartOf, takenTooClose } from './doseChecks';
import { doseOccurrence } from './expand';
import type { Occurrence } from './occurrence';
import { isAhead, isDrug, isOpen, isPlannedDrug, isWithdrawn, statusAt } from './status';

/** What the safety rules need in order to speak about one dose on the patient's screens. */
export interface DoseContext {
    /** The occurrences from two days before the dose to the day after, in order of time. */
    nearby: Occurrence[];
    plans: MedicinePlan[];
    identify: Identify;
    now: Date;
}

export function planFor({ taskId }: Occurrence, { plans }: DoseContext): MedicinePlan | undefined {
    return plans.find(({ medicine }) => medicine.id === taskId);
}

function identityOf(occurrence: Occurrence, context: DoseContext): MedicineIdentity {
    const { title: name, dose } = occurrence;
    const medicine = planFor(occurrence, context)?.medicine ?? { name, kind: dose?.kind };
    return context.identify({ ...medicine, form: dose?.form });
}

export function takenIn({ nearby, plans, identify }: DoseContext): Taken[] {
    return takenAmong(
        nearby,
        plans.map(({ medicine }) => medicine),
        identify,
    );
}

function ruleFor(dose: Occurrence, context: DoseContext): MissedDoseRule | undefined {
    const plan = planFor(dose, context);
    return (
        plan && missedDoseRule(identityOf(dose, context), currentRegimen(plan, context.now).dosing)
    );
}

/** The medicine's planned doses after this one, as far as the first that is still to come. */
export function laterDoses(dose: Occurrence, context: DoseContext): Occurrence[] {
    const plan = planFor(dose, context);
    if (!plan) return [];
    const round = daysInRound(currentRegimen(plan, context.now).dosing.repeat);
    return plannedDoses(plan, dose.date, addDays(dose.date, round + 1))
        .filter(({ dueAt }) => dueAt > dose.dueAt)
        .map(
            (later) =>
                context.nearby.find(({ id }) => id === later.id) ??
                doseOccurrence(plan.medicine, later),
        );
}

/** A label has nothing to add for someone who was told to skip a dose, or whom it makes unwell. */
function wantsAdvice(dose: Occurrence, now: Date): boolean {
    if (!isPlannedDrug(dose) || new Date(dose.dueAt) > now) return false;
    if (dose.status === 'skipped')
        return dose.skipReason !== 'told-to' && dose.skipReason !== 'side-effects';
    return isOpen(dose) && statusAt(dose, now) === 'missed';
}

/** For a missed or skipped dose. A label's advice holds only while the medicine goes on as it was. */
export function adviceFor(dose: Occurrence, context: DoseContext): MissedDoseAdvice | undefined {
    const { now } = context;
    if (!wantsAdvice(dose, now)) return undefined;
    const plan = planFor(dose, context);
    const [next] = laterDoses(dose, context);
    const goesOn =
        plan &&
        currentState(plan, now) === 'taking' &&
        isPartOf(dose, currentRegimen(plan, now).dosing) &&
        !(next && isWithdrawn(next));
    const hadExtra = context.nearby.some(
        (other) => other.taskId === dose.taskId && other.dose?.extra && other.date >= dose.date,
    );
    if (!goesOn || hadExtra) return 'ask';
    const nextAt = next && [next.dueAt, next.doneAt ?? next.dueAt].sort()[0];
    const advice = missedDoseAdvice(ruleFor(dose, context), dose, nextAt, now);
    return advice === 'take' && takenTooClose(dose, now, context.nearby) ? 'ask' : advice;
}

/** A reason to think twice before taking a dose. */
export type Caution =
    { kind: 'just-taken'; other: Occurrence } | ({ kind: 'nitrate-clash' } & NitrateClash);

/** The nitrate or erection medicine that makes it dangerous to take this dose at `at`. */
export function clashAt(
    dose: Occurrence,
    at: Date,
    context: DoseContext,
): NitrateClash | undefined {
    const identity = identityOf(dose, context);
    return bearsOnNitrates(identity) ? nitrateClash(identity, at, takenIn(context)) : undefined;
}

/** The occurrences that these doses must keep their distance from. One label lets a day's two meet. */
export function mustKeepFrom(doses: Occurrence[], context: DoseContext): Occurrence[] {
    const mayMeet = doses.filter((dose) => ruleFor(dose, context)?.take === 'with-next');
    return context.nearby.filter(
        (other) =>
            other.dose?.extra ||
            !mayMeet.some(({ taskId, date }) => taskId === other.taskId && date === other.date),
    );
}

/** What speaks against taking an open dose now or, if it is hours away, at its time. */
export function cautionFor(dose: Occurrence, context: DoseContext): Caution | undefined {
    if (!isOpen(dose) || !isDrug(dose)) return undefined;
    const at = isEarly(dose, context.now) ? new Date(dose.dueAt) : context.now;
    const clash = clashAt(dose, at, context);
    if (clash) return { kind: 'nitrate-clash', ...clash };
    if (!takenTooClose(dose, at, context.nearby)) return undefined;
    const other = takenTooClose(dose, at, mustKeepFrom([dose], context));
    return other && { kind: 'just-taken', other };
}

/** The latest of these doses that was taken despite such a clash in the last few hours, and the other. */
export function recentClash(
    doses: Occurrence[],
    context: DoseContext,
): [Occurrence, Occurrence] | undefined {
    for (const dose of [...doses].reverse()) {
        const takenAt = isDrug(dose) && dose.doneAt && new Date(dose.doneAt);
        if (!takenAt || +context.now - +takenAt >= SHOW_NITRATE_CLASH_FOR) continue;
        const clash = clashAt(dose, takenAt, context);
        if (clash) return [dose, clash.other];
    }
    return undefined;
}

/** An unplanned dose of a short-acting nitrate is asked about, and any other is left as it is. */
export function withChestPainQuestions(dose: Occurrence, context: DoseContext): Occurrence {
    return relievesChestPain(identityOf(dose, context), dose) ? { ...dose, chestPain: {} } : dose;
}

export interface CallToday {
    dose: Occurrence;
    reason: ReasonToCall;
}

/** Those of these missed or skipped doses that the care team should hear of today. */
export function callsAbout(doses: Occurrence[], context: DoseContext): CallToday[] {
    return doses.filter(isPlannedDrug).flatMap((dose) => {
        const { groups } = identityOf(dose, context);
        const reason = reasonToCall(dose, context.nearby, groups, context.now);
        return reason ? { dose, reason } : [];
    });
}

/**
 * At most one call for each medicine. One about a clot medicine stands until a dose is taken again,
 * and any other for the day of its skip.
 */
export function callsToday(context: DoseContext): CallToday[] {
    const { nearby, plans, now } = context;
    return plans.flatMap((plan) => {
        const own = nearby.filter(({ taskId }) => taskId === plan.medicine.id);
        const without = own
            .slice(own.findLastIndex(({ status }) => status === 'done') + 1)
            .filter((dose) => !isAhead(dose, now) && !isWithdrawn(dose));
        if (!without.length || currentState(plan, now) !== 'taking') return [];
        return callsAbout(without, context)
            .filter(
                ({ dose, reason }) =>
                    reason !== 'dose-skipped' || dose.date >= localDate(now, dose.timeZone),
            )
            .slice(-1);
    });
}

/** Whether this confirmation or skip is behind an urgent alert for the care team. */
export function raisedUrgentAlert(dose: Occurrence, context: DoseContext): boolean {
    if (!dose.doneAt)
        return callsAbout([dose], context).some(({ reason }) => reason !== 'dose-skipped');
    const own = context.nearby.filter(({ taskId }) => taskId === dose.taskId);
    const isInUrgentRun = detectOtherAmounts(own, identityOf(dose, context).groups).some(
        ({ severity, since = '', at }) =>
            severity === 'urgent' && since <= dose.dueAt && dose.dueAt <= at,
    );
    const episode = episodeOf(dose.id, takenIn(context));
    if (isInUrgentRun || (episode && isUrgentEpisode(episode))) return true;
    return clashAt(dose, new Date(dose.doneAt), context) !== undefined;
}

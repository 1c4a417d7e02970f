import { findAllergyConflicts } from 'domain/allergies/allergies';
import type { AllergyRecord } from 'domain/allergies/records';
import { UNSEEN_FOR } from 'domain/clinical/safety';
import type { MedicineCheck } from 'domain/labels/checkMedicines';
import type { Identify, MedicineIdentity } from 'domain/labels/identify';
import type { OwnWarning } from 'domain/labels/vocabulary';
import { changeKind } from 'domain/medicines/changes';
import { currentState, type MedicinePlan, type Period } from 'domain/medicines/plan';
import type { RegimenChange } from 'domain/medicines/records';
import { isActive } from 'domain/medicines/schedule';

import type { Detection } from './detection';
import { timeBetween } from './stretches';

/** Alerts from before the optional fields were added have none of them. */
export interface AddedMedicineFinding {
    kind: 'medicine-added';
    medicineId: string;
    name: string;
    /** The names of the patient's other medicines that it should not simply join. */
    clashesWith: string[];
    /** Those among them that it should not be taken with at all. */
    avoidWith?: string[];
    /** The allergies that speak against it, as they were typed. */
    allergies?: string[];
    /** How much of its name could be checked. */
    understood?: MedicineIdentity['understood'];
    /** The words of its name that could not be, as they were typed. */
    unknownWords?: string[];
    /** What speaks against it whatever else is taken. */
    warnings?: OwnWarning['kind'][];
}

/** What a patient takes, and must not take. */
export interface MedicineList {
    plans: MedicinePlan[];
    allergies: AllergyRecord[];
    identify: Identify;
    /** The check for interactions, of medicines that are taken together at that moment. */
    check: (plans: MedicinePlan[], at: Date) => Map<string, MedicineCheck>;
}

function isStart(change: RegimenChange): boolean {
    return ['added', 'restarted'].includes(changeKind(change));
}

function asOf(plan: MedicinePlan, at: string): MedicinePlan {
    const last = plan.periods.findLastIndex(({ change }) => change.from <= at);
    return { ...plan, periods: plan.periods.slice(0, last + 1) };
}

function isListedAt(plan: MedicinePlan, at: string): boolean {
    const then = asOf(plan, at);
    return then.periods.length > 0 && isActive(currentState(then, new Date(at)));
}

/** The list that a medicine joined, with what the care team added before they may have seen it. */
export function listJoined(added: MedicinePlan, at: string, plans: MedicinePlan[]): MedicinePlan[] {
    return plans.flatMap((plan) => {
        const crossed = plan.periods.find(
            ({ change }) =>
                change.createdBy !== plan.medicine.patientId &&
                change.from > at &&
                timeBetween(at, change.from) < UNSEEN_FOR &&
                isStart(change) &&
                isListedAt(added, change.from),
        );
        // One that has just been stopped still counts where a gap is needed.
        const then = asOf(plan, crossed?.change.from ?? at);
        return then.periods.length ? then : [];
    });
}

function detectAddition(
    plan: MedicinePlan,
    { change, regimen }: Period,
    { plans, allergies, identify, check }: MedicineList,
): Detection<AddedMedicineFinding> {
    const medicine = { ...plan.medicine, form: regimen.dosing.form };
    const checked = check(listJoined(plan, change.from, plans), new Date(change.from));
    const {
        clashes: all = [],
        warnings = [],
        unknownWords,
        understood = identify(medicine).understood,
    } = checked.get(medicine.id) ?? {};
    const clashes = all.filter(({ level }) => level !== 'expected');
    const concerns = [...clashes, ...warnings];
    const toAvoid = clashes.filter(({ level }) => level === 'avoid');
    const conflicts = findAllergyConflicts(medicine, allergies, identify);
    const namesIn = (some: typeof clashes): string[] => [
        ...new Set(some.map(({ other }) => other.name)),
    ];

    const isUrgent =
        concerns.some(({ level }) => level === 'avoid') ||
        conflicts.some(({ match }) => match !== 'related');
    const key = `${change.id}/medicine-added`;
    return {
        key,
        severity: isUrgent ? 'urgent' : clashes.length || conflicts.length ? 'warning' : 'notice',
        at: change.from,
        recordId: medicine.id,
        evidence: isUrgent
            ? [
                  key,
                  ...toAvoid.map(({ other }) => other.id),
                  ...conflicts.map(({ allergy }) => allergy.id),
              ]
            : undefined,
        finding: {
            kind: 'medicine-added',
            medicineId: medicine.id,
            name: medicine.name,
            clashesWith: namesIn(clashes),
            avoidWith: namesIn(toAvoid),
            allergies: conflicts.map(({ allergy }) => allergy.substance),
            understood: medicine.kind === 'drug' ? understood : undefined,
            unknownWords,
            warnings: warnings.map(({ kind }) => kind),
        },
    };
}

/** One for each time, from `since` on, that the patient added or restarted this medicine. */
export function detectAdditions(
    plan: MedicinePlan,
    list: MedicineList,
    since = '',
): Detection<AddedMedicineFinding>[] {
    return plan.periods
        .filter(
            ({ change }) =>
                change.createdBy === plan.medicine.patientId &&
                change.from >= since &&
                isStart(change),
        )
        .map((period) => detectAddition(plan, period, list));
}

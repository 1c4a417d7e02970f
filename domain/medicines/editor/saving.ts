import type { Identify } from 'domain/labels/identify';
import type { CutBack } from 'domain/safety/cutBacks';
import { localDate } from 'domain/time/zone';

import { type PlannedDose, plannedDoses } from '../doses';
import type { GapQuestion } from '../gaps';
import type { MedicinePlan } from '../plan';
import type { Reason, RegimenChange } from '../records';
import type { Dosing, Regimen, Schedule, Step } from '../regimen';
import type { SkippedRound } from '../skippedRound';
import type { MedicineDraft } from './medicineForm';

/** What saving may have to ask. No answer means that the person went back to the form. */
export interface SaveQuestions {
    unusualAmount(dosing: Dosing, amount: number): Promise<boolean>;
    pastDoses(doses: PlannedDose[]): Promise<'taken' | 'notTaken' | 'startWithNext' | undefined>;
    laterSteps(steps: Step[]): Promise<'keep' | 'drop' | undefined>;
    /** `today` is the whole day as it would be, if the change applied now. */
    fewerTimes(today: PlannedDose[]): Promise<'now' | 'tomorrow' | undefined>;
    addedToday(doses: PlannedDose[]): Promise<'now' | 'tomorrow' | undefined>;
    shorterGap: GapQuestion;
    skipsRound(skipped: SkippedRound): Promise<boolean>;
    /** A change from a later day would replace what a step has brought in by then. */
    replacesStep(planned: Step, wanted: Step): Promise<boolean>;
    /** Someone else changed the schedule while the editor was open. */
    changedMeanwhile(theirs: RegimenChange, mine: Schedule): Promise<'mine' | 'theirs' | undefined>;
}

export type CutBackQuestion = (how: CutBack) => Promise<Reason | undefined>;

export interface Saving {
    mode: 'add' | 'edit' | 'restart';
    /** As it stands at the moment of saving. */
    plan: MedicinePlan;
    /** What the editor opened with. A change may have arrived from elsewhere since. */
    opened?: { details: MedicineDraft['details']; regimen: Regimen };
    zone: string;
    now: Date;
    ask: SaveQuestions;
    /** Given when a patient is saving, who is asked before cutting back a heart medicine. */
    cutBacks?: { identify: Identify; askWhy: CutBackQuestion };
}

export function dosesToday({ plan }: { plan: MedicinePlan }, { zone, now }: Saving): PlannedDose[] {
    return plannedDoses(plan, localDate(now, zone), localDate(now, zone));
}

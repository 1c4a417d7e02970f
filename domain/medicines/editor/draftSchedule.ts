import { dequal } from 'dequal';

import type { Dosing, Regimen, Schedule, Step } from '../regimen';
import { dosingOn, realSteps } from '../schedule';
import { identifySlots, withMovedTimes } from '../slots';
import type { MedicineDraft } from './medicineForm';
import { type DraftStep, plainStep } from './stepForm';

type ScheduleDraft = Omit<MedicineDraft, 'details'>;

export function continuing(dosing: Dosing, former: Dosing | undefined): Dosing {
    return { ...dosing, slots: identifySlots(dosing.slots, former?.slots ?? []) };
}

/** A step keeps its own strength and amounts, whatever happens to the dosing before it. */
function movedAlong({ sharesTimes, ...step }: DraftStep, first: Dosing): Step {
    const { dosing } = step;
    const moves = sharesTimes ? continuing(first, dosing) : dosing;
    return { ...step, dosing: withMovedTimes(dosing, dosing, moves) };
}

export function laterSteps({ steps, changeFrom }: ScheduleDraft): DraftStep[] {
    return steps.filter(({ from }) => from > (changeFrom ?? ''));
}

/** Whether the draft leaves today's strength, amounts, days and number of doses as they are. */
export function movesOnlyTimes({ dosing }: ScheduleDraft, seen: Regimen): boolean {
    const typed = continuing(dosing, seen.dosing);
    return dequal(withMovedTimes(seen.dosing, seen.dosing, typed), typed);
}

/**
 * The step that a change from a later day makes. The editor shows today's dosing, which a planned
 * step may have replaced by then, so moving a time moves it in the dosing of that day.
 */
function waitingChange(draft: ScheduleDraft, from: string, seen: Regimen): Step {
    const planned = dosingOn({ dosing: seen.dosing, steps: draft.steps }, from);
    const typed = continuing(draft.dosing, seen.dosing);
    const dosing = movesOnlyTimes(draft, seen)
        ? withMovedTimes(continuing(planned, seen.dosing), seen.dosing, typed)
        : typed;
    const instructions =
        draft.instructions === seen.instructions
            ? draft.steps.find((step) => step.from === from)?.instructions
            : draft.instructions;
    return { from, dosing, ...(instructions !== undefined && { instructions }) };
}

/** The schedule that a draft asks for. Each of its times carries on one that went before. */
export function scheduleOf(draft: ScheduleDraft, seen: Regimen | undefined): Schedule {
    const { changeFrom, startDate, endDate } = draft;
    const waits = changeFrom && seen;
    const dosing = waits ? seen.dosing : continuing(draft.dosing, seen?.dosing);
    const { instructions } = waits ? seen : draft;
    const stages = [
        ...(waits ? draft.steps.filter(({ from }) => from < changeFrom).map(plainStep) : []),
        ...(waits ? [waitingChange(draft, changeFrom, seen)] : []),
        ...laterSteps(draft).map((step) => movedAlong(step, draft.dosing)),
    ];

    const steps: Step[] = [];
    for (const stage of stages) {
        const former = steps.at(-1)?.dosing ?? dosing;
        steps.push({ ...stage, dosing: continuing(stage.dosing, former) });
    }
    return { dosing, steps: realSteps(dosing, steps), instructions, startDate, endDate };
}

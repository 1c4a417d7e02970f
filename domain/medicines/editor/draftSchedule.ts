import type { Dosing, Regimen, Schedule, Step } from '../regimen';
import { realSteps } from '../schedule';
import { identifySlots, withMovedTimes } from '../slots';
import type { MedicineDraft } from './medicineForm';
import type { DraftStep } from './stepForm';

type ScheduleDraft = Omit<MedicineDraft, 'details'>;

export function continuing(dosing: Dosing, former: Dosing | undefined): Dosing {
    return { ...dosing, slots: identifySlots(dosing.slots, former?.slots ?? []) };
}

/** A step keeps its own strength and amounts, whatever happens to the dosing before it. */
function movedAlong({ from, dosing, sharesTimes }: DraftStep, first: Dosing): Step {
    const moves = sharesTimes ? continuing(first, dosing) : dosing;
    return { from, dosing: withMovedTimes(dosing, dosing, moves) };
}

export function laterSteps({ steps, changeFrom }: ScheduleDraft): DraftStep[] {
    return steps.filter(({ from }) => from > (changeFrom ?? ''));
}

/** The schedule that a draft asks for. Each of its times carries on one that went before. */
export function scheduleOf(draft: ScheduleDraft, seen: Regimen | undefined): Schedule {
    const { changeFrom, instructions, startDate, endDate } = draft;
    const waits = changeFrom && seen;
    const dosing = waits ? seen.dosing : continuing(draft.dosing, seen?.dosing);
    const stages = [
        ...(waits ? draft.steps.filter(({ from }) => from < changeFrom) : []),
        ...(waits ? [{ from: changeFrom, dosing: draft.dosing }] : []),
        ...laterSteps(draft).map((step) => movedAlong(step, draft.dosing)),
    ];

    const steps: Step[] = [];
    for (const stage of stages) {
        const former = steps.at(-1)?.dosing ?? dosing;
        steps.push({ from: stage.from, dosing: continuing(stage.dosing, former) });
    }
    return { dosing, steps: realSteps(dosing, steps), instructions, startDate, endDate };
}

import { dequal } from 'dequal';

import { confirm } from 'domain/agenda/commands';
import { doseOccurrence } from 'domain/agenda/expand';
import { put, type Write } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';

import { type PlannedDose, plannedDoses } from '../doses';
import { changedGaps, type GapQuestion } from '../gaps';
import { pauseFields } from '../pauses';
import type { MedicinePlan } from '../plan';
import { medicineFields } from '../records';
import type { Dosing, Regimen, Step } from '../regimen';
import { revise, type Revision, type RevisionOptions } from '../revise';
import { continuing, laterSteps, scheduleOf } from './draftSchedule';
import type { MedicineDraft } from './medicineForm';
import { unusualAmount } from './unusualAmount';

/** What saving may have to ask. No answer means that the person went back to the form. */
export interface SaveQuestions {
    unusualAmount(dosing: Dosing, amount: number): Promise<boolean>;
    pastDoses(doses: PlannedDose[]): Promise<'taken' | 'notTaken' | 'startWithNext' | undefined>;
    laterSteps(steps: Step[]): Promise<'keep' | 'drop' | undefined>;
    /** `today` is the whole day as it would be, if the change applied now. */
    fewerTimes(today: PlannedDose[]): Promise<'now' | 'tomorrow' | undefined>;
    addedToday(doses: PlannedDose[]): Promise<'now' | 'tomorrow' | undefined>;
    shorterGap: GapQuestion;
}

export interface Saving {
    mode: 'add' | 'edit' | 'restart';
    /** As it stands at the moment of saving. */
    plan: MedicinePlan;
    /** What the editor opened with. A change may have arrived from elsewhere since. */
    opened?: { details: MedicineDraft['details']; regimen: Regimen };
    zone: string;
    now: Date;
    ask: SaveQuestions;
}

function dosesToday({ plan }: { plan: MedicinePlan }, { zone, now }: Saving): PlannedDose[] {
    return plannedDoses(plan, localDate(now, zone), localDate(now, zone));
}

async function amountsAreMeant(draft: MedicineDraft, { opened, ask }: Saving): Promise<boolean> {
    const known = opened ? [opened.regimen, ...opened.regimen.steps] : [];
    const accepted = new Set(known.map(({ dosing }) => unusualAmount(dosing)));
    for (const { dosing } of [draft, ...draft.steps]) {
        const amount = unusualAmount(dosing);
        if (amount === undefined || accepted.has(amount)) continue;
        if (!(await ask.unusualAmount(dosing, amount))) return false;
        accepted.add(amount);
    }
    return true;
}

async function firstRegimen(draft: MedicineDraft, saving: Saving): Promise<Write[] | undefined> {
    const { plan, zone, now, ask } = saving;
    const wanted = { ...scheduleOf(draft, undefined), zone };
    const wholeDay = revise(plan, wanted, now, { adds: 'today' });
    const past = dosesToday(wholeDay, saving).filter(({ dueAt }) => dueAt < now.toISOString());
    const medicine = { ...plan.medicine, ...draft.details };
    const confirmOnTime = (dose: PlannedDose): Write =>
        confirm(doseOccurrence(medicine, dose), now, { doneAt: dose.dueAt });

    const answer = past.length ? await ask.pastDoses(past) : 'notTaken';
    if (answer === 'startWithNext') return [revise(plan, wanted, now, { adds: 'now' }).write];
    return answer && [wholeDay.write, ...(answer === 'taken' ? past.map(confirmOnTime) : [])];
}

/** Half a day of two small doses, then one large dose, is a day that neither schedule meant. */
async function withStartSettled(
    draft: MedicineDraft,
    seen: Regimen,
    saving: Saving,
): Promise<MedicineDraft | undefined> {
    const { mode, plan, zone, now, ask } = saving;
    if (mode !== 'edit' || draft.dosing.slots.length >= seen.dosing.slots.length) return draft;
    const today = dosesToday(revise(plan, scheduleOf(draft, seen), now, { seen }), saving);
    const isBegun = today.some(({ dueAt }) => dueAt <= now.toISOString());
    if (draft.changeFrom || !isBegun || dequal(today, dosesToday(saving, saving))) return draft;

    const answer = await ask.fewerTimes(today);
    const changeFrom = answer === 'tomorrow' ? addDays(localDate(now, zone), 1) : null;
    return answer && { ...draft, changeFrom };
}

/** Steps were planned on top of the old dosing, so a new one may have overtaken them. */
async function withStepsSettled(
    draft: MedicineDraft,
    seen: Regimen,
    ask: SaveQuestions,
): Promise<MedicineDraft | undefined> {
    const untouched = laterSteps(draft).filter(({ from, dosing }) =>
        seen.steps.some((step) => dequal(step, { from, dosing })),
    );
    const isSameDosing = dequal(continuing(draft.dosing, seen.dosing), seen.dosing);
    const answer = untouched.length && !isSameDosing ? await ask.laterSteps(untouched) : 'keep';
    const steps = draft.steps.filter((step) => answer === 'keep' || !untouched.includes(step));
    return answer && { ...draft, steps };
}

async function nextRegimen(
    draft: MedicineDraft,
    { details, regimen: seen }: NonNullable<Saving['opened']>,
    saving: Saving,
): Promise<Write[] | undefined> {
    const { mode, plan, zone, now, ask } = saving;
    const started = await withStartSettled(draft, seen, saving);
    const settled = started && (await withStepsSettled(started, seen, ask));
    if (!settled) return undefined;
    const lifted = mode === 'restart' && { stops: [], ...pauseFields([]) };
    const wanted = { ...seen, ...scheduleOf(settled, seen), zone, ...lifted };
    const { name } = draft.details;
    const renamed = name === details.name ? null : { before: plan.medicine.name, after: name };
    if (!renamed && dequal(wanted, seen)) return [];
    const revised = (options: RevisionOptions): Revision =>
        revise(plan, wanted, now, { seen, renamed, ...options });

    const anyway = dosesToday(revised({ adds: 'tomorrow' }), saving).map(({ id }) => id);
    const added = dosesToday(revised({ adds: 'now' }), saving).filter(
        ({ id }) => !anyway.includes(id),
    );
    const unasked = mode === 'restart' ? 'now' : 'tomorrow';
    const adds = added.length && mode === 'edit' ? await ask.addedToday(added) : unasked;
    if (!adds) return undefined;

    const { shortened, crowded } = changedGaps(plan, revised({ adds }).plan, now);
    const answer = shortened ? await ask.shorterGap(shortened, crowded) : 'keep';
    return answer && [revised({ adds, leftOut: answer === 'leaveOut' ? crowded : [] }).write];
}

/** The writes that save a draft, or nothing when the person backs out of a question. */
export async function saveDraft(
    draft: MedicineDraft,
    saving: Saving,
): Promise<Write[] | undefined> {
    const { plan, opened } = saving;
    if (!(await amountsAreMeant(draft, saving))) return undefined;
    const writes = await (opened
        ? nextRegimen(draft, opened, saving)
        : firstRegimen(draft, saving));
    if (!writes || (opened && dequal(medicineFields.parse(opened.details), draft.details))) {
        return writes;
    }
    return [put('medicines', plan.medicine.id, draft.details), ...writes];
}

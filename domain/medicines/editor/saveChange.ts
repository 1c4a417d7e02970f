import { dequal } from 'dequal';

import type { Write } from 'domain/records/writes';
import { heartCutBack } from 'domain/safety/cutBacks';
import { addDays } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';

import { changedGaps } from '../gaps';
import { pauseFields } from '../pauses';
import { scheduleOrigin } from '../periods';
import { currentRegimen } from '../plan';
import type { Regimen } from '../regimen';
import { revise, type Revision, type RevisionOptions } from '../revise';
import { scheduleIn, seenOn } from '../schedule';
import { skippedByChange } from '../skippedRound';
import { continuing, laterSteps, movesOnlyTimes, scheduleOf } from './draftSchedule';
import type { MedicineDraft } from './medicineForm';
import { dosesToday, type SaveQuestions, type Saving } from './saving';
import { plainStep } from './stepForm';

type Opened = NonNullable<Saving['opened']>;

/** Half a day of two small doses, then one large dose, is a day that neither schedule meant. */
async function askWhenToStart(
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
async function askAboutSteps(
    draft: MedicineDraft,
    seen: Regimen,
    ask: SaveQuestions,
): Promise<MedicineDraft | undefined> {
    const untouched = laterSteps(draft).filter((one) =>
        seen.steps.some((step) => dequal(step, plainStep(one))),
    );
    const isSameDosing = dequal(continuing(draft.dosing, seen.dosing), seen.dosing);
    const answer = untouched.length && !isSameDosing ? await ask.laterSteps(untouched) : 'keep';
    const steps = draft.steps.filter((step) => answer === 'keep' || !untouched.includes(step));
    return answer && { ...draft, steps };
}

/** The editor shows today's dosing, so its user may have forgotten a step that comes first. */
async function mayReplaceStep(
    draft: MedicineDraft,
    seen: Regimen,
    ask: SaveQuestions,
): Promise<boolean> {
    const { changeFrom, dosing, steps } = draft;
    const planned = changeFrom && steps.findLast(({ from }) => from <= changeFrom);
    if (!planned || movesOnlyTimes(draft, seen)) return true;
    return ask.replacesStep(planned, { from: changeFrom, dosing });
}

/** What the person wants, and the regimen that they knew of when they said so. */
async function askForRegimen(
    draft: MedicineDraft,
    { regimen: opened }: Opened,
    saving: Saving,
): Promise<{ seen: Regimen; wanted: Regimen } | undefined> {
    const { mode, plan, zone, now, ask } = saving;
    const started = await askWhenToStart(draft, opened, saving);
    if (!started || !(await mayReplaceStep(started, opened, ask))) return undefined;
    const answered = await askAboutSteps(started, opened, ask);
    if (!answered) return undefined;

    const today = localDate(now, zone);
    const lifted = mode === 'restart' && { stops: [], ...pauseFields([]) };
    const wanted = { ...opened, ...scheduleOf(answered, opened), zone, ...lifted };
    const [shown, mine] = [opened, wanted].map((one) => scheduleIn(seenOn(one, today)));
    const current = currentRegimen(plan, now);
    const inForce = scheduleIn(current);
    const theirs = scheduleOrigin(plan.periods)?.change;
    if (!theirs || current.stops.length || dequal(inForce, shown)) return { seen: opened, wanted };

    const isContested = !dequal(mine, shown) && !dequal(mine, inForce);
    const answer = isContested ? await ask.changedMeanwhile(theirs, scheduleIn(wanted)) : 'theirs';
    const seen = { ...opened, ...inForce };
    return answer && { seen, wanted: answer === 'mine' ? wanted : { ...wanted, ...inForce } };
}

/** A new name or purpose is noted with the changes, so that the other side hears of it. */
function detailEdits(
    { details }: MedicineDraft,
    opened: Opened,
    { plan }: Saving,
): Pick<RevisionOptions, 'renamed' | 'purpose'> {
    const edit = (field: 'name' | 'reason'): RevisionOptions['purpose'] =>
        details[field] === opened.details[field]
            ? undefined
            : { before: plan.medicine[field], after: details[field] };
    return { renamed: edit('name'), purpose: edit('reason') };
}

/** The change that an edit or a restart makes, if any, once every question about it is answered. */
export async function saveChange(
    draft: MedicineDraft,
    opened: Opened,
    saving: Saving,
): Promise<Write[] | undefined> {
    const { mode, plan, now, ask, cutBacks } = saving;
    const answered = await askForRegimen(draft, opened, saving);
    if (!answered) return undefined;
    const { seen, wanted } = answered;
    const edits = detailEdits(draft, opened, saving);
    if (!edits.renamed && !edits.purpose && dequal(wanted, seen)) return [];

    const { name, labelSetId } = draft.details;
    const intended = { regimen: wanted, name, labelSetId };
    const cutBack = cutBacks && heartCutBack(plan, intended, cutBacks.identify, now);
    const why = cutBack ? await cutBacks.askWhy(cutBack.how) : {};
    if (!why) return undefined;
    const revised = (options: RevisionOptions): Revision =>
        revise(plan, wanted, now, { seen, ...edits, ...why, ...options });

    const anyway = dosesToday(revised({ adds: 'tomorrow' }), saving).map(({ id }) => id);
    const added = dosesToday(revised({ adds: 'now' }), saving).filter(
        ({ id }) => !anyway.includes(id),
    );
    const unasked = mode === 'restart' ? 'now' : 'tomorrow';
    const adds = added.length && mode === 'edit' ? await ask.addedToday(added) : unasked;
    if (!adds) return undefined;

    const changed = revised({ adds }).plan;
    const skipped = skippedByChange(plan, changed, now);
    if (skipped && !(await ask.skipsRound(skipped))) return undefined;

    const { shortened, crowded } = changedGaps(plan, changed, now);
    const answer = shortened ? await ask.shorterGap(shortened, crowded) : 'keep';
    return answer && [revised({ adds, leftOut: answer === 'leaveOut' ? crowded : [] }).write];
}

import { dequal } from 'dequal';

import { confirm } from 'domain/agenda/commands';
import { doseOccurrence } from 'domain/agenda/expand';
import { put, type Write } from 'domain/records/writes';

import type { PlannedDose } from '../doses';
import { detailSetAt, type Medicine, medicineFields } from '../records';
import { revise } from '../revise';
import { scheduleOf } from './draftSchedule';
import type { MedicineDraft } from './medicineForm';
import { saveChange } from './saveChange';
import { dosesToday, type Saving } from './saving';
import { unusualAmount } from './unusualAmount';

type Details = MedicineDraft['details'];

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

/** Writes only what the person edited, since a change may have arrived while the editor was open. */
function editedDetails(typed: Details, opened: Details, current: Medicine): Write[] {
    if (dequal(typed, medicineFields.parse(opened))) return [];
    const keepsName = typed.name === opened.name && typed.labelSetId === opened.labelSetId;
    const keepsReason = typed.reason === opened.reason;
    const fields = {
        ...medicineFields.parse(keepsName ? current : typed),
        reason: (keepsReason ? current : typed).reason,
        unchangedSince: {
            ...(keepsName && { name: detailSetAt(current, 'name') }),
            ...(keepsReason && { reason: detailSetAt(current, 'reason') }),
        },
    };
    return [put('medicines', current.id, fields)];
}

/** The writes that save a draft, or nothing when the person backs out of a question. */
export async function saveDraft(
    draft: MedicineDraft,
    saving: Saving,
): Promise<Write[] | undefined> {
    const { plan, opened } = saving;
    if (!(await amountsAreMeant(draft, saving))) return undefined;
    if (!opened) {
        const writes = await firstRegimen(draft, saving);
        return writes && [put('medicines', plan.medicine.id, draft.details), ...writes];
    }
    const writes = await saveChange(draft, opened, saving);
    return writes && [...editedDetails(draft.details, opened.details, plan.medicine), ...writes];
}

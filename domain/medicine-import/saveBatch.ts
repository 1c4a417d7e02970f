import type { PlannedDose } from 'domain/medicines/doses';
import type { MedicineDraft } from 'domain/medicines/editor/medicineForm';
import { saveDraft, type SaveQuestions, type Saving } from 'domain/medicines/editor/saveDraft';
import { unsavedPlan } from 'domain/medicines/plan';
import type { Write } from 'domain/records/writes';

export interface NewMedicine {
    id: string;
    draft: MedicineDraft;
}

interface BatchSaving extends Pick<Saving, 'zone' | 'now'> {
    /** The questions about one medicine. */
    askAbout: (draft: MedicineDraft) => SaveQuestions;
    /** Asked once, about the doses of them all that have passed today. */
    askPastDoses: SaveQuestions['pastDoses'];
}

/** The writes that add every medicine, or nothing when the person backs out of any question. */
export async function saveBatch(
    medicines: NewMedicine[],
    { zone, now, askAbout, askPastDoses }: BatchSaving,
): Promise<Write[] | undefined> {
    const past: PlannedDose[] = [];
    let answerAll: (answer: Awaited<ReturnType<typeof askPastDoses>>) => void = () => undefined;
    const sharedAnswer: ReturnType<typeof askPastDoses> = new Promise(
        (resolve) => (answerAll = resolve),
    );

    // Each is saved in turn until it is done, or has to wait for the answer that all of them share.
    const savings: Promise<Write[] | undefined>[] = [];
    for (const { id, draft } of medicines) {
        const goesOn = await new Promise<boolean>((resolve, reject) => {
            const pastDoses: typeof askPastDoses = (doses) => {
                past.push(...doses);
                resolve(true);
                return sharedAnswer;
            };
            const ask = { ...askAbout(draft), pastDoses };
            const saving = saveDraft(draft, {
                mode: 'add',
                plan: unsavedPlan(id, now),
                zone,
                now,
                ask,
            });
            savings.push(saving);
            saving.then((writes) => resolve(writes !== undefined), reject);
        });
        if (!goesOn) return undefined;
    }

    if (past.length) answerAll(await askPastDoses(past));
    const writes = await Promise.all(savings);
    return writes.every((own) => own !== undefined) ? writes.flat() : undefined;
}

import type { PlannedDose } from 'domain/medicines/doses';
import type { MedicineDraft } from 'domain/medicines/editor/medicineForm';
import { saveDraft } from 'domain/medicines/editor/saveDraft';
import type { SaveQuestions, Saving } from 'domain/medicines/editor/saving';
import { unsavedPlan } from 'domain/medicines/plan';
import type { Write } from 'domain/records/writes';

export interface NewMedicine {
    id: string;
    draft: MedicineDraft;
}

export interface BatchQuestions {
    /** The questions about one medicine. */
    askAbout: (draft: MedicineDraft) => SaveQuestions;
    /** Asked once, about the doses of them all that have passed today. */
    askPastDoses: SaveQuestions['pastDoses'];
}

/** The writes that add every medicine, or nothing when the person backs out of any question. */
export async function saveBatch(
    medicines: NewMedicine[],
    { zone, now, askAbout, askPastDoses }: BatchQuestions & Pick<Saving, 'zone' | 'now'>,
): Promise<Write[] | undefined> {
    async function saveEach(answered: Partial<SaveQuestions>): Promise<Write[] | undefined> {
        const all: Write[] = [];
        for (const { id, draft } of medicines) {
            const ask = { ...askAbout(draft), ...answered };
            const writes = await saveDraft(draft, {
                mode: 'add',
                plan: unsavedPlan(id, now),
                zone,
                now,
                ask,
            });
            if (!writes) return undefined;
            all.push(...writes);
        }
        return all;
    }

    // A first round puts each medicine's own questions, and gathers the doses that have passed.
    const past: PlannedDose[] = [];
    const writes = await saveEach({
        pastDoses: (doses) => {
            past.push(...doses);
            return Promise.resolve('notTaken');
        },
    });
    if (!writes || !past.length) return writes;
    const answer = askPastDoses(past);
    return saveEach({ unusualAmount: () => Promise.resolve(true), pastDoses: () => answer });
}

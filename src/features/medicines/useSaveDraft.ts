import type { MedicineDraft } from 'domain/medicines/editor/medicineForm';
import { saveDraft } from 'domain/medicines/editor/saveDraft';
import type { CutBackQuestion, Saving } from 'domain/medicines/editor/saving';
import type { Write } from 'domain/records/writes';
import { MINUTE } from 'domain/time/units';
import { useFolder } from 'src/context/folder';
import { useIdentify } from 'src/features/labels/useIdentify';

/** A question left open for longer was about a day that has moved on, so it is put afresh. */
const ANSWERS_HOLD = 5 * MINUTE;

type Prepare = (now: Date) => Promise<Write[] | undefined>;

/** Saves the writes that `prepare` gives once its questions are answered. Resolves to whether it did. */
export function useSaveAnswered(): (prepare: Prepare) => Promise<boolean> {
    const { records } = useFolder();
    return async function save(prepare): Promise<boolean> {
        const now = new Date();
        const writes = await prepare(now);
        if (!writes) return false;
        if (Date.now() - now.getTime() > ANSWERS_HOLD) return save(prepare);
        await records.save(...writes);
        return true;
    };
}

type Save = (draft: MedicineDraft, saving: Omit<Saving, 'zone' | 'now'>) => Promise<boolean>;

/** Resolves to whether the draft was saved. */
export function useSaveDraft(askWhy: CutBackQuestion): Save {
    const { viewer, zone } = useFolder();
    const identify = useIdentify();
    const cutBacks = viewer.role === 'patient' && identify ? { identify, askWhy } : undefined;
    const save = useSaveAnswered();
    return (draft, saving) => save((now) => saveDraft(draft, { ...saving, zone, now, cutBacks }));
}

import type { MedicineDraft } from 'domain/medicines/editor/medicineForm';
import { saveDraft, type Saving } from 'domain/medicines/editor/saveDraft';
import { MINUTE } from 'domain/time/units';
import { useFolder } from 'src/context/folder';

/** A question left open for longer was about a day that has moved on, so it is put afresh. */
const ANSWERS_HOLD = 5 * MINUTE;

type Save = (draft: MedicineDraft, saving: Omit<Saving, 'zone' | 'now'>) => Promise<boolean>;

/** Resolves to whether the draft was saved. */
export function useSaveDraft(): Save {
    const { records, zone } = useFolder();
    return async function save(draft, saving): Promise<boolean> {
        const now = new Date();
        const writes = await saveDraft(draft, { ...saving, zone, now });
        if (!writes) return false;
        if (Date.now() - now.getTime() > ANSWERS_HOLD) return save(draft, saving);
        await records.save(...writes);
        return true;
    };
}

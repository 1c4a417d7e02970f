import type { MedicineDraft } from 'domain/medicines/editor/medicineForm';
import { saveDraft } from 'domain/medicines/editor/saveDraft';
import type { CutBackQuestion, Saving } from 'domain/medicines/editor/saving';
import { MINUTE } from 'domain/time/units';
import { useSession } from 'src/context/account/AccountProvider';
import { useFolder } from 'src/context/folder';
import { readIdentify } from 'src/features/labels/useIdentify';

/** A question left open for longer was about a day that has moved on, so it is put afresh. */
const ANSWERS_HOLD = 5 * MINUTE;

type Save = (draft: MedicineDraft, saving: Omit<Saving, 'zone' | 'now'>) => Promise<boolean>;

/** Resolves to whether the draft was saved. */
export function useSaveDraft(askWhy: CutBackQuestion): Save {
    const { store } = useSession();
    const { records, viewer, zone } = useFolder();
    return async function save(draft, saving): Promise<boolean> {
        const cutBacks =
            viewer.role === 'patient' ? { identify: await readIdentify(store), askWhy } : undefined;
        const now = new Date();
        const writes = await saveDraft(draft, { ...saving, zone, now, cutBacks });
        if (!writes) return false;
        if (Date.now() - now.getTime() > ANSWERS_HOLD) return save(draft, saving);
        await records.save(...writes);
        return true;
    };
}

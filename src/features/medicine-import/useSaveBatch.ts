import { type BatchQuestions, type NewMedicine, saveBatch } from 'domain/medicine-import/saveBatch';
import { useFolder } from 'src/context/folder';
import { useSaveAnswered } from 'src/features/medicines/useSaveDraft';

/** Adds all of the medicines in one transaction, or none. Resolves to whether they were saved. */
export function useSaveBatch(): (
    medicines: NewMedicine[],
    ask: BatchQuestions,
) => Promise<boolean> {
    const { zone } = useFolder();
    const save = useSaveAnswered();
    return (medicines, ask) => save((now) => saveBatch(medicines, { ...ask, zone, now }));
}

import { useTranslation } from 'react-i18next';

import { haveSameIngredients, type NamedMedicine } from 'domain/labels/checkMedicines';
import type { MedicineDraft } from 'domain/medicines/editor/medicineForm';
import type { Saving } from 'domain/medicines/editor/saving';
import { currentRegimen, currentState } from 'domain/medicines/plan';
import { haveSameName, isSameMedicine } from 'domain/medicines/sameMedicine';
import { isActive } from 'domain/medicines/schedule';
import { useDialog } from 'src/components/ui';
import { useCatalogue } from 'src/features/labels/useCatalogue';
import { capitalised, strengthAndDosingWords } from 'src/features/medicines/scheduleWords';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';

type Details = MedicineDraft['details'];
type Entry = Details & NamedMedicine;

/**
 * Keeps one medicine from being listed twice, and another from taking over its schedule and
 * history. What it returns resolves to whether saving may go on.
 */
export function useNameQuestions({
    mode,
    plan,
    opened,
}: Pick<Saving, 'mode' | 'plan' | 'opened'>): (details: Details) => Promise<boolean> {
    const { t } = useTranslation('medicines');
    const dialog = useDialog();
    const catalogue = useCatalogue();
    const plans = useMedicinePlans().data ?? [];
    const cancel = t('ask.goBack');
    const { id } = plan.medicine;
    const areAlike = (one: Entry, other: Entry): boolean | undefined =>
        catalogue && one.kind === 'drug' ? haveSameIngredients(one, other, catalogue) : undefined;

    async function mayRename(before: Entry, after: Entry): Promise<boolean> {
        if (haveSameName(before, after)) return true;
        const names = { returnObjects: true, before: before.name, after: after.name } as const;
        if (areAlike(before, after) !== false) {
            return dialog.confirm({ ...t('ask.renamed', names), cancel });
        }
        await dialog.tell({ ...t('ask.different', names), cancel });
        return false;
    }

    async function mayList(entry: Entry): Promise<boolean> {
        const now = new Date();
        const twin = plans
            .filter((one) => one.medicine.id !== id && isActive(currentState(one, now)))
            .find(({ medicine }) => isSameMedicine(medicine, entry, catalogue));
        if (!twin) return true;
        const question = t('ask.listed', {
            returnObjects: true,
            name: twin.medicine.name,
            schedule: capitalised(strengthAndDosingWords(currentRegimen(twin, now).dosing)),
        });
        return dialog.confirm({ ...question, cancel, danger: true });
    }

    return async (details) => {
        const entry = { ...details, id };
        if (opened && !(await mayRename({ ...opened.details, id }, entry))) return false;
        return mode === 'edit' || mayList(entry);
    };
}

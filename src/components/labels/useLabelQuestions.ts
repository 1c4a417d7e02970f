import { useTranslation } from 'react-i18next';

import { checkMedicines, type MedicineCheck } from 'domain/labels/checkMedicines';
import type { DescribedMedicine } from 'domain/labels/identify';
import type { Dosing } from 'domain/medicines/regimen';
import { useDialog } from 'src/components/ui';
import { useCatalogue } from 'src/features/labels/useCatalogue';

/**
 * Asks which medicine a name with several meanings stands for, and whether a weekly medicine is
 * really taken more often. What it returns resolves to the name to save, or to `null` to go back.
 */
export function useLabelQuestions(): (
    medicine: DescribedMedicine,
    dosings: Dosing[],
) => Promise<string | null> {
    const { t } = useTranslation('labels');
    const dialog = useDialog();
    const catalogue = useCatalogue();
    const cancel = t('ask.goBack');

    async function exactName({ name, couldBe }: MedicineCheck): Promise<string | undefined> {
        if (!couldBe.length) return name;
        const meanings = couldBe.map((title) => ({ value: `${name} (${title})`, label: title }));
        return dialog.choose({
            title: t('ask.which.title', { name }),
            message: t('ask.which.message'),
            choices: [...meanings, { value: name, label: t('ask.which.unsure') }].map((choice) => ({
                ...choice,
                kind: 'secondary' as const,
            })),
            cancel,
        });
    }

    async function isMeantSoOften({ name, warnings }: MedicineCheck): Promise<boolean> {
        const warning = warnings.find(({ kind }) => kind === 'tooOften');
        if (!warning) return true;
        return dialog.confirm({
            title: t('ask.often.title', { name }),
            message: t('ask.often.message', { reason: warning.reason }),
            confirm: t('ask.often.confirm'),
            cancel,
            danger: true,
        });
    }

    return async (medicine, dosings) => {
        const check = (name: string): MedicineCheck | undefined => {
            const draft = { ...medicine, id: '', name, dosings, form: dosings[0]?.form };
            return catalogue && checkMedicines([draft], catalogue).get(draft.id);
        };
        const typed = check(medicine.name);
        if (!typed) return medicine.name;
        const name = await exactName(typed);
        const exact = name === undefined ? undefined : check(name);
        return exact && (await isMeantSoOften(exact)) ? exact.name : null;
    };
}

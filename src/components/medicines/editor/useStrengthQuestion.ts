import { useTranslation } from 'react-i18next';

import { medicineNamed } from 'domain/labels/identify';
import type { MedicineFacts } from 'domain/labels/label';
import type { MedicineDraft } from 'domain/medicines/editor/medicineForm';
import type { Saving } from 'domain/medicines/editor/saving';
import { unlistedStrengths } from 'domain/medicines/editor/unlistedStrengths';
import { useDialog } from 'src/components/ui';
import { useCatalogue } from 'src/features/labels/useCatalogue';
import { medicineTitle, strengthWords } from 'src/features/medicines/doseWords';
import { formatList } from 'src/locales/format';

/** Queries a strength that the label lacks. What it returns resolves to whether saving may go on. */
export function useStrengthQuestion(
    opened: Saving['opened'],
): (draft: MedicineDraft, label: MedicineFacts | undefined) => Promise<boolean> {
    const { t } = useTranslation('medicines');
    const dialog = useDialog();
    const catalogue = useCatalogue();
    return async (draft, label) => {
        const known = label ?? (catalogue && medicineNamed(draft.details.name, catalogue));
        const listed = known?.strengths ?? [];
        for (const strength of unlistedStrengths(draft, listed, opened?.regimen)) {
            const question = t('ask.strength', {
                returnObjects: true,
                title: medicineTitle(draft.details.name, strength),
                strength: strengthWords(strength),
                listed: formatList(listed.map(strengthWords)),
            });
            const isMeant = await dialog.confirm({
                ...question,
                cancel: t('ask.goBack'),
                danger: true,
            });
            if (!isMeant) return false;
        }
        return true;
    };
}

import { useTranslation } from 'react-i18next';

import type { NewMedicine } from 'domain/medicine-import/saveBatch';
import { useLabelQuestions } from 'src/components/labels/useLabelQuestions';
import { useSaveQuestions } from 'src/components/medicines/useSaveQuestions';
import { useDialog, useToast } from 'src/components/ui';
import type { CheckedRow } from 'src/features/medicine-import/useCheckedRows';
import { useSaveBatch } from 'src/features/medicine-import/useSaveBatch';
import { formatList } from 'src/locales/format';

const namesOf = (rows: CheckedRow[]): string =>
    formatList(rows.map(({ values, row }) => values.name || row.typed));

/** Puts what is still to be asked, and saves. What it returns resolves to whether it did. */
export function useSaveRows(): (rows: CheckedRow[]) => Promise<boolean> {
    const { t } = useTranslation(['medicine-import', 'common']);
    const dialog = useDialog();
    const toast = useToast();
    const questionsFor = useSaveQuestions();
    const askOfLabel = useLabelQuestions();
    const saveBatch = useSaveBatch();

    return async (rows) => {
        const open = rows.filter(({ question, twin }) => question ?? twin);
        if (open.length) {
            await dialog.tell({
                title: t('check.open', { count: open.length }),
                message: t('check.answerFirst', { names: namesOf(open) }),
                cancel: t('common:ok'),
            });
            return false;
        }

        // In a long list a warning may never have been on screen.
        const names = namesOf(rows.filter(({ isSerious }) => isSerious));
        if (
            names &&
            !(await dialog.confirm({
                ...t('serious', { returnObjects: true, names }),
                danger: true,
            }))
        )
            return false;

        const medicines: NewMedicine[] = [];
        for (const { row, draft } of rows.filter((one) => one.draft !== undefined)) {
            const name = await askOfLabel(
                draft.details,
                [draft, ...draft.steps].map(({ dosing }) => dosing),
            );
            if (name === null) return false;
            medicines.push({
                id: row.id,
                draft: { ...draft, details: { ...draft.details, name } },
            });
        }

        const saved = await saveBatch(medicines, {
            askAbout: ({ details }) => questionsFor(details.kind, details.name),
            askPastDoses: (doses) => {
                const ids = doses.map(({ medicineId }) => medicineId);
                const concerned = rows.filter(({ row }) => ids.includes(row.id));
                return questionsFor('drug', namesOf(concerned)).pastDoses(doses);
            },
        });
        if (saved) toast(t('check.saved', { count: medicines.length }));
        return saved;
    };
}

import { type ReactNode, useMemo } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { medicineForm, type MedicineValues } from 'domain/medicines/editor/medicineForm';
import type { Saving } from 'domain/medicines/editor/saving';
import { useLabelQuestions } from 'src/components/labels/useLabelQuestions';
import { SaveButton, Screen, useSaveForm, useToast } from 'src/components/ui';
import { useCatalogue } from 'src/features/labels/useCatalogue';
import { useLabelFacts } from 'src/features/labels/useLabelFacts';
import { useSaveDraft } from 'src/features/medicines/useSaveDraft';
import type { Path } from 'src/features/navigation/path';
import { useToday } from 'src/features/records/useToday';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { useSaveQuestions } from '../useSaveQuestions';
import { MedicineFields } from './MedicineFields';
import { ReadBack } from './ReadBack';
import { useCutBackQuestion } from './useCutBackQuestion';
import { useNameQuestions } from './useNameQuestions';
import { useStrengthQuestion } from './useStrengthQuestion';

interface Props extends Pick<Saving, 'mode' | 'plan' | 'opened'> {
    values: MedicineValues;
    /** Where Back leads when the page was opened by its address. */
    parent: Path;
}

export function MedicineEditor({ values, parent, ...editing }: Props): ReactNode {
    const { mode, plan, opened } = editing;
    const { t } = useTranslation('medicines');
    const router = useFolderRouter();
    const toast = useToast();
    const today = useToday();
    const questionsFor = useSaveQuestions();
    const exactName = useLabelQuestions();
    const isNameMeant = useNameQuestions(editing);
    const isStrengthMeant = useStrengthQuestion(opened);
    // The checks before saving need the catalogue, so saving waits until it has loaded or failed.
    const isReady = useCatalogue() !== undefined;
    const cutBack = useCutBackQuestion(plan);
    const saveDraft = useSaveDraft(cutBack.ask);
    const schema = useMemo(() => medicineForm(today, mode === 'edit'), [today, mode]);
    const form = useSaveForm({
        schema,
        defaultValues: values,
        onSave: async (typed): Promise<false | void> => {
            const dosings = [typed, ...typed.steps].map(({ dosing }) => dosing);
            const name = await exactName(typed.details, dosings);
            if (name === null) return false;
            const draft = { ...typed, details: { ...typed.details, name } };
            if (!(await isNameMeant(draft.details))) return false;
            if (!(await isStrengthMeant(draft, label))) return false;
            const ask = questionsFor(draft.details.kind);
            if (!(await saveDraft(draft, { ...editing, ask }))) return false;
            toast(t('editor.saved', { name: draft.details.name }));
            router.back(parent);
        },
    });
    const { control } = form;
    const [kind, labelSetId] = useWatch({ control, name: ['kind', 'labelSetId'] });
    const label = useLabelFacts(labelSetId);

    return (
        <FormProvider {...form}>
            <Screen
                title={t(`editor.title.${mode}.${kind}`)}
                subtitle={opened?.details.name}
                onBack={() => router.back(parent)}
                footer={
                    <>
                        <ReadBack schema={schema} seen={opened?.regimen} today={today} />
                        <SaveButton
                            form={form}
                            disabled={!isReady}
                            label={t(`editor.save.${kind}`)}
                        />
                    </>
                }
            >
                <MedicineFields medicineId={plan.medicine.id} mode={mode} today={today} />
                {cutBack.sheet}
            </Screen>
        </FormProvider>
    );
}

import { type ReactNode, useMemo, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { medicineForm, type MedicineValues } from 'domain/medicines/editor/medicineForm';
import type { Saving } from 'domain/medicines/editor/saveDraft';
import { InputField, Row, SaveButton, Screen, useSaveForm, useToast } from 'src/components/ui';
import { useSaveDraft } from 'src/features/medicines/useSaveDraft';
import type { Path } from 'src/features/navigation/path';
import { useToday } from 'src/features/records/useToday';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { useSaveQuestions } from '../useSaveQuestions';
import { DateFields } from './DateFields';
import { DaysFields } from './DaysFields';
import { NameFields } from './NameFields';
import { ReadBack } from './ReadBack';
import { StepsField } from './StepsField';
import { StrengthFields } from './StrengthFields';
import { TimesFields } from './TimesFields';
import { useNameQuestions } from './useNameQuestions';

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
    const saveDraft = useSaveDraft();
    const questionsFor = useSaveQuestions();
    const isNameMeant = useNameQuestions(editing);
    const schema = useMemo(() => medicineForm(today, mode === 'edit'), [today, mode]);
    const form = useSaveForm({
        schema,
        defaultValues: values,
        onSave: async (draft) => {
            if (!(await isNameMeant(draft.details))) return false;
            const ask = questionsFor(draft.details.kind);
            if (!(await saveDraft(draft, { ...editing, ask }))) return false;
            toast(t('editor.saved', { name: draft.details.name }));
            router.back(parent);
        },
    });
    const { control } = form;
    const [kind, labelSetId] = useWatch({ control, name: ['kind', 'labelSetId'] });
    const [unfolded, setUnfolded] = useState(
        values.repeat !== 'daily' || values.steps.length > 0 || values.instructions !== '',
    );
    const instructions = (
        <InputField
            optional
            multiline
            control={control}
            name="instructions"
            label={t('editor.instructions')}
            hint={t(`editor.instructionsHint.${kind}`)}
        />
    );

    return (
        <FormProvider {...form}>
            <Screen
                title={t(`editor.title.${mode}.${kind}`)}
                subtitle={opened?.details.name}
                onBack={() => router.back(parent)}
                footer={
                    <>
                        <ReadBack schema={schema} seen={opened?.regimen} today={today} />
                        <SaveButton form={form} label={t(`editor.save.${kind}`)} />
                    </>
                }
            >
                <NameFields medicineId={plan.medicine.id} mode={mode} />
                {kind === 'drug' ? <StrengthFields labelSetId={labelSetId} /> : instructions}
                <TimesFields />
                <DateFields isUnderWay={mode === 'edit'} today={today} />
                <InputField
                    optional
                    control={control}
                    name="reason"
                    label={t('editor.reason')}
                    hint={t('editor.reasonHint')}
                />
                {unfolded ? (
                    <>
                        <DaysFields />
                        <StepsField today={today} />
                        {kind === 'drug' && instructions}
                    </>
                ) : (
                    <Row
                        title={t('editor.more')}
                        detail={t('editor.moreDetail')}
                        onPress={() => setUnfolded(true)}
                    />
                )}
            </Screen>
        </FormProvider>
    );
}

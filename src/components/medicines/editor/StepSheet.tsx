import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { stepForm, type StepValues } from 'domain/medicines/editor/stepForm';
import type { Step } from 'domain/medicines/regimen';
import { addDays } from 'domain/time/calendar';
import { DateField, SaveButton, Sheet, useSaveForm } from 'src/components/ui';

import { InstructionsField } from './InstructionsField';
import { StrengthFields } from './StrengthFields';
import { TimesFields } from './TimesFields';

interface Props {
    values: StepValues;
    labelSetId: string | null;
    today: string;
    others: Step[];
    /** The instructions that apply just before it. */
    inherited: string;
    onDone: (step: Step) => void;
    onClose: () => void;
}

export function StepSheet({
    values,
    labelSetId,
    today,
    others,
    inherited,
    onDone,
    onClose,
}: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const form = useSaveForm({
        schema: stepForm(today, others, inherited),
        defaultValues: values,
        onSave: (step) => Promise.resolve(onDone(step)),
    });
    return (
        <Sheet
            title={t('steps.sheet')}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} label={t('steps.keep')} />}
        >
            <FormProvider {...form}>
                <DateField
                    control={form.control}
                    name="from"
                    label={t('steps.begins')}
                    min={addDays(today, 1)}
                />
                {values.kind === 'drug' && <StrengthFields labelSetId={labelSetId} />}
                <TimesFields />
                <InstructionsField />
            </FormProvider>
        </Sheet>
    );
}

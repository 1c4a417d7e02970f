import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import type { MedicinePlan } from 'domain/medicines/plan';
import type { Reason } from 'domain/medicines/records';
import { reasonForm, type REASONS_FOR } from 'domain/medicines/stopOrPauseForm';
import { SaveButton, Sheet, Text, useSaveForm } from 'src/components/ui';

import { CutBackWarning } from './CutBackWarning';
import { ReasonFields } from './ReasonFields';

interface Props {
    plan: MedicinePlan;
    action: keyof typeof REASONS_FOR;
    title: string;
    /** What to know before answering. */
    caution?: string;
    /** What going on will do. */
    effect?: string;
    confirm: string;
    onConfirm: (why: Reason) => Promise<unknown>;
    onClose: () => void;
}

/** Warns of going without a medicine, and asks why. */
export function ReasonSheet(props: Props): ReactNode {
    const { plan, action, title, caution, effect, confirm, onConfirm, onClose } = props;
    const form = useSaveForm({
        schema: reasonForm,
        defaultValues: { reason: '' },
        onSave: onConfirm,
    });
    return (
        <Sheet
            title={title}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} label={confirm} />}
        >
            <CutBackWarning plan={plan} />
            {caution ? <Text>{caution}</Text> : null}
            <FormProvider {...form}>
                <ReasonFields action={action} />
            </FormProvider>
            {effect ? <Text variant="caption">{effect}</Text> : null}
        </Sheet>
    );
}

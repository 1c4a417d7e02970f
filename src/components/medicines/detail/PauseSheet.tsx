import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { currentState, type MedicinePlan } from 'domain/medicines/plan';
import type { Pause } from 'domain/medicines/regimen';
import { pauseForm } from 'domain/medicines/stopOrPauseForm';
import { addDays } from 'domain/time/calendar';
import {
    Button,
    DateField,
    SaveButton,
    Sheet,
    Text,
    useCommand,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useChangePauses } from 'src/features/medicines/useInterruptions';
import { useToday } from 'src/features/records/useToday';

import { CutBackWarning } from '../CutBackWarning';
import { ReasonFields } from '../ReasonFields';
import { useSaveQuestions } from '../useSaveQuestions';
import { SkippedRoundWarning } from './SkippedRoundWarning';

interface Props {
    plan: MedicinePlan;
    /** The pause to change. Without one, another is added. */
    pause?: Pause;
    onClose: () => void;
}

export function PauseSheet({ plan, pause, onClose }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const toast = useToast();
    // Held still, so that the form's dates do not turn invalid when midnight passes.
    const [today] = useState(useToday());
    const { name, kind } = plan.medicine;
    const changePauses = useChangePauses(plan, useSaveQuestions()(kind).shorterGap);
    const end = pause ? [pause] : [];
    const hasBegun = pause !== undefined && pause.from < today;
    const form = useSaveForm({
        schema: pauseForm(today, hasBegun ? pause.from : today),
        defaultValues: {
            from: pause?.from ?? (currentState(plan, new Date()) === 'paused' ? '' : today),
            resumeOn: pause?.resumeOn ?? '',
            reason: '',
        },
        onSave: async ({ from, resumeOn, ...why }) => {
            if (!(await changePauses({ add: { from, resumeOn }, end, ...why }))) return false;
            toast(t('stopOrPause.pause.done', { name }));
            onClose();
        },
    });
    const cancel = useCommand(async () => {
        if (!(await changePauses({ end }))) return;
        toast(t('actions.pauseCancelled'));
        onClose();
    });

    return (
        <Sheet
            title={t('stopOrPause.pause.title', { name })}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} icon="pause" label={t(`stopOrPause.pause.${kind}`)} />}
        >
            {pause && pause.from > today && (
                <Button kind="secondary" label={t('actions.cancelPause')} onPress={cancel.run} />
            )}
            <CutBackWarning plan={plan} />
            {!hasBegun && (
                <DateField
                    control={form.control}
                    name="from"
                    label={t('stopOrPause.from')}
                    min={today}
                />
            )}
            <DateField
                optional
                control={form.control}
                name="resumeOn"
                label={t('stopOrPause.resumeOn')}
                hint={t('stopOrPause.resumeOnHint')}
                min={addDays(today, 1)}
            />
            <FormProvider {...form}>
                <SkippedRoundWarning plan={plan} />
                <ReasonFields action="pause" />
            </FormProvider>
            <Text variant="caption">{t('stopOrPause.pause.effect')}</Text>
        </Sheet>
    );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERRUPTION_REASONS, stopOrPauseForm } from 'domain/medicines/stopOrPauseForm';
import { setPause, stopMedicine } from 'domain/medicines/stopOrPause';
import { currentRegimen, type MedicinePlan } from 'domain/medicines/plan';
import { addDays } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';
import {
    Banner,
    DateField,
    InputField,
    RadioField,
    SaveButton,
    Sheet,
    Text,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { formatFacts } from 'src/locales/format';

import { useSaveQuestions } from '../useSaveQuestions';

interface Props {
    interruption: 'pause' | 'stop';
    plan: MedicinePlan;
    onClose: () => void;
}

/** Pauses or stops a medicine, with a warning and a reason. */
export function StopOrPauseSheet({ interruption, plan, onClose }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { records, viewer, zone } = useFolder();
    const toast = useToast();
    // Held still, so that the form's dates do not turn invalid when midnight passes.
    const [now] = useState(() => new Date());
    const today = localDate(now, zone);
    const { name, kind } = plan.medicine;
    const { shorterGap } = useSaveQuestions()(kind);
    const planned = interruption === 'pause' ? currentRegimen(plan, now).pause : null;
    const form = useSaveForm({
        schema: stopOrPauseForm(today),
        defaultValues: {
            from: planned && planned.from > today ? planned.from : today,
            resumeOn: planned?.resumeOn ?? '',
            note: '',
        },
        onSave: async ({ why, note, ...pause }) => {
            const reason = formatFacts(why !== 'other' && t(`stopOrPause.reason.${why}`), note);
            const write =
                interruption === 'stop'
                    ? stopMedicine(plan, reason, new Date())
                    : await setPause(plan, { pause, reason }, new Date(), shorterGap);
            if (!write) return false;
            await records.save(write);
            toast(t(`stopOrPause.${interruption}.done`, { name }));
            onClose();
        },
    });
    const { control } = form;
    const isTeams = plan.periods.some(({ change }) => change.createdBy !== viewer.id);

    return (
        <Sheet
            title={t(`stopOrPause.${interruption}.title`, { name })}
            onClose={() => form.leave(onClose)}
            footer={
                <SaveButton
                    form={form}
                    icon={interruption}
                    label={t(`stopOrPause.${interruption}.${kind}`)}
                />
            }
        >
            {viewer.role === 'patient' && (isTeams || kind === 'drug') && (
                <Banner
                    tone="warning"
                    title={t('stopOrPause.warning.title')}
                    message={t(isTeams ? 'stopOrPause.warning.team' : 'stopOrPause.warning.own')}
                />
            )}
            {interruption === 'pause' && (
                <>
                    <DateField
                        control={control}
                        name="from"
                        label={t('stopOrPause.from')}
                        min={today}
                    />
                    <DateField
                        optional
                        control={control}
                        name="resumeOn"
                        label={t('stopOrPause.resumeOn')}
                        hint={t('stopOrPause.resumeOnHint')}
                        min={addDays(today, 1)}
                    />
                </>
            )}
            <RadioField
                control={control}
                name="why"
                label={t('stopOrPause.why')}
                options={INTERRUPTION_REASONS[interruption].map((value) => ({
                    value,
                    label: t(`stopOrPause.reason.${value}`),
                }))}
            />
            <InputField control={control} name="note" label={t('stopOrPause.note')} />
            <Text variant="caption">{t(`stopOrPause.${interruption}.effect`)}</Text>
        </Sheet>
    );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HALT_REASONS, haltForm } from 'domain/medicines/haltForm';
import { setPause, stopMedicine } from 'domain/medicines/halts';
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
    halt: 'pause' | 'stop';
    plan: MedicinePlan;
    onClose: () => void;
}

/** Pauses or stops a medicine, with a warning and a reason. */
export function HaltSheet({ halt, plan, onClose }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { records, viewer, zone } = useFolder();
    const toast = useToast();
    // Held still, so that the form's dates do not turn invalid when midnight passes.
    const [now] = useState(() => new Date());
    const today = localDate(now, zone);
    const { name, kind } = plan.medicine;
    const { shorterGap } = useSaveQuestions()(kind);
    const planned = halt === 'pause' ? currentRegimen(plan, now).pause : null;
    const form = useSaveForm({
        schema: haltForm(today),
        defaultValues: {
            from: planned && planned.from > today ? planned.from : today,
            resumeOn: planned?.resumeOn ?? '',
            note: '',
        },
        onSave: async ({ why, note, ...pause }) => {
            const reason = formatFacts(why !== 'other' && t(`halt.reason.${why}`), note);
            const write =
                halt === 'stop'
                    ? stopMedicine(plan, reason, new Date())
                    : await setPause(plan, { pause, reason }, new Date(), shorterGap);
            if (!write) return false;
            await records.save(write);
            toast(t(`halt.${halt}.done`, { name }));
            onClose();
        },
    });
    const { control } = form;
    const isTeams = plan.periods.some(({ change }) => change.createdBy !== viewer.id);

    return (
        <Sheet
            title={t(`halt.${halt}.title`, { name })}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} icon={halt} label={t(`halt.${halt}.${kind}`)} />}
        >
            {viewer.role === 'patient' && (isTeams || kind === 'drug') && (
                <Banner
                    tone="warning"
                    title={t('halt.warning.title')}
                    message={t(isTeams ? 'halt.warning.team' : 'halt.warning.own')}
                />
            )}
            {halt === 'pause' && (
                <>
                    <DateField control={control} name="from" label={t('halt.from')} min={today} />
                    <DateField
                        optional
                        control={control}
                        name="resumeOn"
                        label={t('halt.resumeOn')}
                        hint={t('halt.resumeOnHint')}
                        min={addDays(today, 1)}
                    />
                </>
            )}
            <RadioField
                control={control}
                name="why"
                label={t('halt.why')}
                options={HALT_REASONS[halt].map((value) => ({
                    value,
                    label: t(`halt.reason.${value}`),
                }))}
            />
            <InputField control={control} name="note" label={t('halt.note')} />
            <Text variant="caption">{t(`halt.${halt}.effect`)}</Text>
        </Sheet>
    );
}

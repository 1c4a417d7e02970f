import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { put } from 'domain/records/writes';
import { sessionRemovals } from 'domain/training/finish';
import { feedbackFields, type TrainingSession } from 'domain/training/records';
import {
    Banner,
    Button,
    ChecksField,
    goBack,
    InputField,
    RadioField,
    SaveButton,
    useCommand,
    useDialog,
    useSaveForm,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useTrainingOptions } from 'src/features/training/useTrainingOptions';

import { SummaryFrame } from './SummaryFrame';

interface Props {
    session: TrainingSession;
}

/** The session is saved already. Every question here may go unanswered. */
export function OwnSummary({ session }: Props): ReactNode {
    const { t } = useTranslation(['training', 'common']);
    const { records } = useFolder();
    const dialog = useDialog();
    const { efforts, symptoms } = useTrainingOptions();
    const form = useSaveForm({
        schema: feedbackFields,
        defaultValues: feedbackFields.parse(session),
        onSave: async (feedback) => {
            if (form.formState.isDirty) {
                await records.save(
                    put('training-sessions', session.id, { ...session, ...feedback }),
                );
            }
            goBack('/training');
        },
    });
    const { control } = form;
    const hasSymptoms = Boolean(useWatch({ control, name: 'symptoms' })?.length);

    const remove = useCommand(async () => {
        const question = t('summary.deleteQuestion', { returnObjects: true });
        if (!(await dialog.confirm({ ...question, danger: true }))) return;
        form.reset();
        await records.save(...sessionRemovals(session.id, session));
        goBack('/training');
    });

    return (
        <SummaryFrame
            session={session}
            footer={<SaveButton form={form} label={t('common:done')} />}
        >
            <RadioField
                control={control}
                name="effort"
                label={t('feedback.effort')}
                options={efforts}
            />
            <ChecksField
                control={control}
                name="symptoms"
                label={t('feedback.symptoms')}
                options={symptoms}
            />
            {hasSymptoms && (
                <Banner
                    tone="warning"
                    title={t('feedback.advice.title')}
                    message={t('feedback.advice.message')}
                    action={{
                        label: t('feedback.advice.action'),
                        onPress: () => router.push('/help'),
                    }}
                />
            )}
            <InputField
                control={control}
                name="note"
                label={t('feedback.note')}
                optional
                multiline
            />
            <Button
                kind="link"
                compact
                icon="trash-outline"
                label={t('summary.delete')}
                onPress={remove.run}
            />
        </SummaryFrame>
    );
}

import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { concernSeverity } from 'domain/safety/training';
import type { TrainingSession } from 'domain/training/records';
import {
    Banner,
    Button,
    goBack,
    Grid,
    InputField,
    NumberField,
    Radios,
    Row,
    SaveButton,
    useCommand,
    useDialog,
    useSaveForm,
} from 'src/components/ui';
import { useAlertStaysNote } from 'src/features/patients/useAlertStaysNote';
import { useNow } from 'src/features/records/useNow';
import { detailsForm, detailsValues } from 'src/features/training/sessionForms';
import {
    PRESSURE_WITHIN,
    useDeleteSession,
    useSavedAnswer,
    useUpdateSession,
} from 'src/features/training/useSavedSessions';
import { useSessionFindings } from 'src/features/training/useSessionFindings';
import { useTraining } from 'src/features/training/useTrainer';
import { useTrainingOptions } from 'src/features/training/useTrainingOptions';

import { RecoveryRow } from './RecoveryRow';
import { SummaryFrame } from './SummaryFrame';
import { SymptomChecks } from './SymptomChecks';

interface Props {
    session: TrainingSession;
}

function HowItFelt({ session }: Props): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'feedback' });
    const { failed, ...effort } = useSavedAnswer(session, 'effort');
    return (
        <>
            <Radios
                {...effort}
                label={t('effort')}
                options={useTrainingOptions().efforts}
                error={failed ? t('notSaved') : undefined}
            />
            <SymptomChecks session={session} label={t('symptoms')} />
            {session.symptoms.length > 0 && (
                <Banner
                    tone="warning"
                    title={t('advice.title')}
                    message={t('advice.message')}
                    action={{ label: t('advice.action'), onPress: () => router.push('/help') }}
                />
            )}
        </>
    );
}

/** The session is saved already. Every question here may go unanswered. */
export function OwnSummary({ session }: Props): ReactNode {
    const { t } = useTranslation(['training', 'common']);
    const dialog = useDialog();
    const alertStaysNote = useAlertStaysNote();
    const update = useUpdateSession(session.id);
    const deleteSession = useDeleteSession();
    const { concerns } = useSessionFindings(session);
    const justEnded =
        +useNow() - Date.parse(session.endedAt ?? session.startedAt) < PRESSURE_WITHIN;
    const form = useSaveForm({
        schema: detailsForm(session),
        defaultValues: detailsValues(session),
        onSave: async (changes) => {
            if (form.formState.isDirty) await update(changes);
            goBack('/training');
        },
    });
    const { control } = form;

    const remove = useCommand(async () => {
        const question = t('summary.deleteQuestion', { returnObjects: true });
        const isUrgent = concerns.some((concern) => concernSeverity(concern) === 'urgent');
        const message = [question.message, alertStaysNote(isUrgent, 'deleted')].join(' ').trim();
        if (!(await dialog.confirm({ ...question, message, danger: true }))) return;
        form.reset();
        await deleteSession(session);
        goBack('/training');
    });

    // An episode puts a session in the list before it is over. Answers given now would be overwritten.
    const isUnderWay = useTraining((training) => training.session?.id === session.id);
    if (isUnderWay && session.state === 'running') return <Redirect href="/training/start" />;

    const details = (
        <>
            <Grid minWidth={150}>
                <NumberField
                    control={control}
                    name="minutes"
                    label={t('details.minutes')}
                    unit={t('plan.minutes')}
                    whole
                />
                <NumberField
                    control={control}
                    name="kilometres"
                    label={t('details.distance')}
                    unit={t('details.km')}
                    optional
                />
            </Grid>
            <InputField
                control={control}
                name="note"
                label={t('feedback.note')}
                optional
                multiline
            />
            {justEnded && (
                <Row
                    icon="speedometer-outline"
                    title={t('pressure.add')}
                    detail={t('pressure.optional')}
                    onPress={() => router.push('/measurements/bp/new')}
                />
            )}
            <Button
                kind="link"
                compact
                icon="trash-outline"
                label={t('summary.delete')}
                onPress={remove.run}
            />
        </>
    );
    return (
        <SummaryFrame
            session={session}
            lead={<RecoveryRow session={session} />}
            details={details}
            footer={<SaveButton form={form} label={t('common:done')} />}
        >
            <HowItFelt session={session} />
        </SummaryFrame>
    );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { localTime } from 'domain/time/zone';
import {
    DateField,
    goBack,
    Grid,
    NumberField,
    RadioField,
    SaveButton,
    Screen,
    TimeField,
    useSaveForm,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useNow } from 'src/features/records/useNow';
import { useToday } from 'src/features/records/useToday';
import { addedSessionForm } from 'src/features/training/sessionForms';
import { useAddSession } from 'src/features/training/useSavedSessions';
import { useTrainingOptions } from 'src/features/training/useTrainingOptions';

/** For training done without the app. Its summary then asks how it felt, as any other does. */
export function AddSessionScreen(): ReactNode {
    const { t } = useTranslation('training');
    const { zone } = useFolder();
    const today = useToday();
    const addSession = useAddSession();
    const form = useSaveForm({
        schema: addedSessionForm(zone),
        defaultValues: {
            activity: 'walk',
            minutes: '',
            date: today,
            time: localTime(useNow(), zone),
        },
        onSave: async (session) =>
            router.replace(`/training/sessions/${await addSession(session)}`),
    });
    const { control } = form;
    return (
        <Screen
            title={t('add.title')}
            onBack={() => goBack('/training')}
            footer={<SaveButton form={form} label={t('live.save')} />}
        >
            <RadioField
                control={control}
                name="activity"
                label={t('before.activity')}
                options={useTrainingOptions().activities}
                compact
            />
            <NumberField
                control={control}
                name="minutes"
                label={t('details.minutes')}
                unit={t('plan.minutes')}
                whole
            />
            <Grid minWidth={150}>
                <DateField control={control} name="date" label={t('add.date')} max={today} />
                <TimeField control={control} name="time" label={t('add.time')} />
            </Grid>
        </Screen>
    );
}

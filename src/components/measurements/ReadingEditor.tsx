import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formOf, readingFormSchema, type TimedReading } from 'domain/measurements/readingForm';
import type { MeasurementKind } from 'domain/measurements/readings';
import type { Measurement } from 'domain/measurements/records';
import { readingConcern } from 'domain/safety/readings';
import { localDate } from 'domain/time/zone';
import { useFolder } from 'src/context/folder';
import { useAlertStaysNote } from 'src/features/patients/useAlertStaysNote';
import { useNow } from 'src/features/records/useNow';

import {
    Banner,
    Column,
    DateField,
    goBack,
    Grid,
    SaveButton,
    Screen,
    TimeField,
    useSaveForm,
} from '../ui';
import { OutOfRangeBanner } from './OutOfRangeBanner';
import { ReadingNotice } from './ReadingNotice';
import { useLabQuestion } from './useLabQuestion';
import { ValueFields } from './ValueFields';

interface Props {
    kind: MeasurementKind;
    /** The reading to correct. */
    existing?: Measurement;
    onSave: (reading: TimedReading) => Promise<void>;
}

export function ReadingEditor({ kind, existing, onSave }: Props): ReactNode {
    const { t } = useTranslation('measurements');
    const { zone, profile } = useFolder();
    const now = useNow();
    const checkLabResult = useLabQuestion();
    const wasUrgent = existing !== undefined && readingConcern(existing)?.severity === 'urgent';
    const alertStays = useAlertStaysNote()(wasUrgent, 'corrected');
    const isNew = !existing;
    const start = existing ?? { kind, takenAt: now.toISOString() };
    const defaultValues = formOf(start, zone);
    const { birthYear } = profile;
    const schema = readingFormSchema({ ...start, zone, isNew, birthYear, now: () => new Date() });

    // A dangerous reading needs its notice even when the device cannot store it.
    const [unsaved, setUnsaved] = useState<TimedReading>();
    const form = useSaveForm({
        schema,
        defaultValues,
        onSave: async (typed) => {
            const reading = await checkLabResult(typed);
            if (!reading) return false;
            await onSave(reading).catch((error: unknown) => {
                setUnsaved(reading);
                throw error;
            });
        },
    });

    // A new reading's time keeps up with the clock until the patient sets one.
    const { date, time } = defaultValues;
    const { resetField, formState } = form;
    const followsClock = isNew && !formState.dirtyFields.date && !formState.dirtyFields.time;
    useEffect(() => {
        if (!followsClock) return;
        resetField('date', { defaultValue: date });
        resetField('time', { defaultValue: time });
    }, [date, time, followsClock, resetField]);

    return (
        <Screen
            help
            title={t(`kinds.${kind}`)}
            eyebrow={t(existing ? 'entry.correcting' : 'entry.adding')}
            onBack={() => goBack('/health')}
            footer={<SaveButton form={form} label={t('entry.save')} />}
        >
            {alertStays && <Banner message={alertStays} />}
            <OutOfRangeBanner form={form} schema={schema} />
            {unsaved && <ReadingNotice reading={unsaved} />}
            <Column gap="lg">
                <ValueFields kind={kind} form={form} />
                <Grid minWidth={160}>
                    <DateField
                        control={form.control}
                        name="date"
                        label={t('fields.date')}
                        max={localDate(now, zone)}
                    />
                    <TimeField
                        control={form.control}
                        name="time"
                        label={t(kind === 'exercise' ? 'fields.finished' : 'fields.time')}
                    />
                </Grid>
            </Column>
        </Screen>
    );
}

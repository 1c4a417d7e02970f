import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formOf, readingFormSchema, type TimedReading } from 'domain/measurements/readingForm';
import type { MeasurementKind } from 'domain/measurements/readings';
import type { Measurement } from 'domain/measurements/records';
import { localDate } from 'domain/time/zone';
import { useFolder } from 'src/context/folder';
import { useNow } from 'src/features/records/useNow';

import { Column, DateField, goBack, Grid, SaveButton, Screen, TimeField, useSaveForm } from '../ui';
import { ReadingNotice } from './ReadingNotice';
import { ValueFields } from './ValueFields';

interface Props {
    kind: MeasurementKind;
    /** The reading to correct. */
    existing?: Measurement;
    onSave: (reading: TimedReading) => Promise<void>;
}

export function ReadingEditor({ kind, existing, onSave }: Props): ReactNode {
    const { t } = useTranslation('measurements');
    const { zone } = useFolder();
    const now = useNow();
    const [start] = useState(() => {
        const reading = existing ?? { kind, takenAt: now.toISOString() };
        const schema = readingFormSchema({ ...reading, zone, now: () => new Date() });
        return { schema, defaultValues: formOf(reading, zone) };
    });
    // A dangerous reading needs its notice even when the device cannot store it.
    const [unsaved, setUnsaved] = useState<TimedReading>();
    const form = useSaveForm({
        ...start,
        onSave: (reading) =>
            onSave(reading).catch((error: unknown) => {
                setUnsaved(reading);
                throw error;
            }),
    });

    return (
        <Screen
            title={t(`kinds.${kind}`)}
            eyebrow={t(existing ? 'entry.correcting' : 'entry.adding')}
            onBack={() => goBack('/health')}
            footer={<SaveButton form={form} label={t('entry.save')} />}
        >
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

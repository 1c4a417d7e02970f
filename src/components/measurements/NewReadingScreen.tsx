import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimedReading } from 'domain/measurements/readingForm';
import { isMeasurementKind } from 'domain/measurements/readings';
import { urgencyOf } from 'domain/measurements/urgency';
import { put } from 'domain/records/writes';
import { useFolder } from 'src/context/folder';
import { useTaskCompletion } from 'src/features/agenda/useTaskCompletion';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { NotFoundScreen, useToast } from '../ui';
import { ReadingEditor } from './ReadingEditor';

export function NewReadingScreen(): ReactNode {
    const { t } = useTranslation('measurements');
    const { kind } = useLocalSearchParams();
    const { records } = useFolder();
    const router = useFolderRouter();
    const words = useReadingWords();
    const toast = useToast();
    const completeTask = useTaskCompletion();
    // Fixed for the screen, so that a second tap while it closes cannot make a second reading.
    const [id] = useState(() => randomUUID());

    async function save(reading: TimedReading): Promise<void> {
        const logged = { recordId: id, at: reading.takenAt, what: reading.kind };
        await records.save(put('measurements', id, reading), ...(await completeTask(logged)));
        toast(t('entry.saved', { value: words.value(reading) }));
        if (urgencyOf(reading)) router.replace(`/measurements/${reading.kind}/${id}`);
        else router.back('/health');
    }

    if (!isMeasurementKind(kind)) return <NotFoundScreen />;
    return <ReadingEditor key={kind} kind={kind} onSave={save} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimedReading } from 'domain/measurements/readingForm';
import { isMeasurementKind } from 'domain/measurements/readings';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { useAddReading } from 'src/features/measurements/useReadingWrites';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { NotFoundScreen, useToast } from '../ui';
import { ReadingEditor } from './ReadingEditor';

export function NewReadingScreen(): ReactNode {
    const { t } = useTranslation('measurements');
    const { kind } = useLocalSearchParams();
    const router = useFolderRouter();
    const words = useReadingWords();
    const toast = useToast();
    const addReading = useAddReading();

    async function save(reading: TimedReading): Promise<void> {
        const { id, hasNotice } = await addReading(reading);
        toast(t('entry.saved', { value: words.value(reading) }));
        if (hasNotice) router.replace(`/measurements/${reading.kind}/${id}`);
        else router.back('/health');
    }

    if (!isMeasurementKind(kind)) return <NotFoundScreen />;
    return <ReadingEditor key={kind} kind={kind} onSave={save} />;
}

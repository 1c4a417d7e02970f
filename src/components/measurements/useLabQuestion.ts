import { useTranslation } from 'react-i18next';

import { type LabResult, likelySlips } from 'domain/measurements/labs';
import type { TimedReading } from 'domain/measurements/readingForm';
import { useReadingWords } from 'src/features/measurements/useReadingWords';

import { useDialog } from '../ui';

/** Asks about an unlikely lab result. Gives the reading to save, or nothing if the patient backs out. */
export function useLabQuestion(): (reading: TimedReading) => Promise<TimedReading | undefined> {
    const { t } = useTranslation('measurements');
    const dialog = useDialog();
    const words = useReadingWords();
    const inWords = (values: LabResult): { value: string } => ({
        value: words.value({ kind: 'lab', values }),
    });

    return async (reading) => {
        const slips = reading.kind === 'lab' && likelySlips(reading.values);
        if (!slips) return reading;

        const typed = reading.values;
        const values = await dialog.choose({
            title: t('unlikely.title'),
            message: t('unlikely.message', { ...inWords(typed), test: typed.test }),
            choices: [...slips, typed].map((value) => ({
                value,
                label: t(value === typed ? 'unlikely.keep' : 'unlikely.meant', inWords(value)),
                kind: 'secondary',
            })),
            cancel: t('unlikely.back'),
        });
        return values && { ...reading, values };
    };
}

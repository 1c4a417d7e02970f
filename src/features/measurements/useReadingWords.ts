import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { exerciseTypeOf } from 'domain/measurements/exercise';
import type { MeasurementKind, Reading } from 'domain/measurements/readings';
import type { ReadingConcern } from 'domain/safety/readings';
import { capitalised } from 'src/features/medicines/scheduleWords';
import { formatNumber } from 'src/locales/format';

type Translate = TFunction<'measurements'>;

interface Parts {
    figure: string;
    unit: string;
}

export interface ReadingWords {
    /** "Blood pressure", "Lab results" */
    kind: (kind: MeasurementKind) => string;
    /** The kind, or a lab result's test. */
    name: (reading: Reading) => string;
    /** "124/78" and "mmHg, pulse 72" */
    parts: (reading: Reading) => Parts;
    /** "124/78 mmHg, pulse 72" */
    value: (reading: Reading) => string;
    /** "Low pressure, fast pulse" */
    concern: (concern: ReadingConcern) => string;
}

/** More than any laboratory reports, so that a value is shown just as it was entered. */
const ALL_DECIMALS = 8;

function parts(t: Translate, { kind, values }: Reading): Parts {
    const of = (amount: number, unit: string): Parts => ({
        figure: formatNumber(amount, ALL_DECIMALS),
        unit,
    });
    switch (kind) {
        case 'weight':
            return of(values.kg, t('units.kg'));
        case 'bp': {
            const { systolic, diastolic, pulse } = values;
            const unit = pulse ? t('units.mmHgWithPulse', { pulse }) : t('units.mmHg');
            return { figure: `${systolic}/${diastolic}`, unit };
        }
        case 'hr':
            return of(values.bpm, t('units.bpm'));
        case 'diet':
            return of(values.score, t('units.score'));
        case 'exercise':
            return of(values.minutes, t('units.minutes', { count: values.minutes }));
        case 'smoking':
            return of(values.cigarettes, t('units.cigarettes', { count: values.cigarettes }));
        case 'lab':
            return of(values.value, values.unit);
    }
}

function value(t: Translate, reading: Reading): string {
    const { figure, unit } = parts(t, reading);
    const amount = `${figure} ${unit}`.trim();
    if (reading.kind !== 'exercise' || reading.values.type === 'other') return amount;
    const type = exerciseTypeOf(reading.values.type);
    const activity = type === 'other' ? reading.values.type : t(`activities.${type}`);
    return t('workout', { amount, activity });
}

export function useReadingWords(): ReadingWords {
    const { t } = useTranslation('measurements');
    return useMemo(
        () => ({
            kind: (kind) => t(`kinds.${kind}`),
            name: ({ kind, values }) => (kind === 'lab' ? values.test : t(`kinds.${kind}`)),
            parts: (reading) => parts(t, reading),
            value: (reading) => value(t, reading),
            concern: ({ flags }) => capitalised(flags.map((flag) => t(`flag.${flag}`)).join(', ')),
        }),
        [t],
    );
}

import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { exerciseTypeOf } from 'domain/measurements/exercise';
import type { MeasurementKind, Reading } from 'domain/measurements/readings';

type Translate = TFunction<'measurements'>;

export interface ReadingWords {
    /** "Blood pressure", "Lab results" */
    kind: (kind: MeasurementKind) => string;
    /** The kind, or a lab result's test. */
    name: (reading: Reading) => string;
    /** "124/78" and "mmHg" */
    parts: (reading: Reading) => { figure: string; unit: string };
    /** "124/78 mmHg, pulse 72" */
    value: (reading: Reading) => string;
}

function parts(t: Translate, { kind, values }: Reading): { figure: string; unit: string } {
    switch (kind) {
        case 'weight':
            return { figure: `${values.kg}`, unit: t('units.kg') };
        case 'bp':
            return { figure: `${values.systolic}/${values.diastolic}`, unit: t('units.mmHg') };
        case 'hr':
            return { figure: `${values.bpm}`, unit: t('units.bpm') };
        case 'diet':
            return { figure: `${values.score}`, unit: t('units.score') };
        case 'exercise':
            return counted(values.minutes, 'minutes');
        case 'smoking':
            return counted(values.cigarettes, 'cigarettes');
        case 'lab':
            return { figure: `${values.value}`, unit: values.unit };
    }

    function counted(count: number, unit: 'minutes' | 'cigarettes') {
        return { figure: `${count}`, unit: t(`units.${unit}`, { count }) };
    }
}

function value(t: Translate, reading: Reading): string {
    const amount = t('value.plain', parts(t, reading)).trim();
    if (reading.kind === 'bp' && reading.values.pulse) {
        return t('value.withPulse', { amount, pulse: reading.values.pulse });
    }
    if (reading.kind !== 'exercise' || reading.values.type === 'other') return amount;
    const type = exerciseTypeOf(reading.values.type);
    const activity = type === 'other' ? reading.values.type : t(`activities.${type}`);
    return t('value.ofActivity', { amount, activity });
}

export function useReadingWords(): ReadingWords {
    const { t } = useTranslation('measurements');
    return useMemo(
        () => ({
            kind: (kind) => t(`kinds.${kind}`),
            name: ({ kind, values }) => (kind === 'lab' ? values.test : t(`kinds.${kind}`)),
            parts: (reading) => parts(t, reading),
            value: (reading) => value(t, reading),
        }),
        [t],
    );
}

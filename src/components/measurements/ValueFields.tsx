import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EXERCISE_TYPES } from 'domain/measurements/exercise';
import type { ReadingForm, TimedReading } from 'domain/measurements/readingForm';
import type { MeasurementKind } from 'domain/measurements/readings';

import { InputField, NumberField, RadioField, type SaveForm } from '../ui';
import { ChoiceOrOwn } from './ChoiceOrOwn';
import { LabFields } from './LabFields';

const DIET_SCORES = ['5', '4', '3', '2', '1'] as const;

type NumberName = 'kg' | 'systolic' | 'diastolic' | 'pulse' | 'bpm' | 'minutes' | 'cigarettes';

interface Props {
    kind: MeasurementKind;
    form: SaveForm<ReadingForm, TimedReading>;
}

export function ValueFields({ kind, form }: Props): ReactNode {
    const { t } = useTranslation('measurements');
    const { control } = form;
    const number = (name: NumberName): ReactNode => (
        <NumberField
            key={name}
            control={control}
            name={`values.${name}`}
            whole={name !== 'kg'}
            optional={name === 'pulse'}
            onSubmitEditing={form.submit}
            {...t(`fields.${name}`, { returnObjects: true })}
        />
    );

    switch (kind) {
        case 'weight':
            return number('kg');
        case 'bp':
            return [number('systolic'), number('diastolic'), number('pulse')];
        case 'hr':
            return number('bpm');
        case 'smoking':
            return number('cigarettes');
        case 'lab':
            return <LabFields form={form} />;
        case 'exercise':
            return (
                <>
                    <ChoiceOrOwn
                        control={control}
                        name="values.type"
                        words={t('fields.type', { returnObjects: true })}
                        options={EXERCISE_TYPES.map((value) => ({
                            value,
                            label: t(`activities.${value}`),
                        }))}
                    />
                    {number('minutes')}
                </>
            );
        case 'diet':
            return (
                <>
                    <RadioField
                        control={control}
                        name="values.score"
                        options={DIET_SCORES.map((value) => ({ value, label: t(`diet.${value}`) }))}
                        {...t('fields.score', { returnObjects: true })}
                    />
                    <InputField
                        optional
                        multiline
                        control={control}
                        name="values.note"
                        label={t('fields.note')}
                    />
                </>
            );
    }
}

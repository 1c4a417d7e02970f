import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findLabTest, LAB_TESTS, usualUnits } from 'domain/measurements/labs';
import type { ReadingForm, TimedReading } from 'domain/measurements/readingForm';

import { InputField, NumberField, type SaveForm } from '../ui';
import { ChoiceOrOwn } from './ChoiceOrOwn';

const asOption = (label: string): { value: string; label: string } => ({ value: label, label });

export function LabFields({ form }: { form: SaveForm<ReadingForm, TimedReading> }): ReactNode {
    const { t } = useTranslation('measurements');
    const { control } = form;
    const test = useWatch({ control, name: 'values.test' });
    const units = usualUnits(test);

    // Units differ by as much as 88 times, so where there is a choice none is chosen for the patient.
    function resetUnit(picked: string): void {
        const [unit = '', ...others] = usualUnits(picked);
        form.setValue('values.unit', others.length ? '' : unit);
    }

    return (
        <>
            <ChoiceOrOwn
                control={control}
                name="values.test"
                words={t('fields.test', { returnObjects: true })}
                options={LAB_TESTS.map(({ name }) => asOption(name))}
                onPick={resetUnit}
            />
            <NumberField control={control} name="values.value" label={t('fields.result')} />
            {units.length > 0 && (
                <ChoiceOrOwn
                    key={test}
                    control={control}
                    name="values.unit"
                    words={t('fields.unit', { returnObjects: true })}
                    options={units.map(asOption)}
                />
            )}
            {test !== '' && !findLabTest(test) && (
                <InputField
                    optional
                    control={control}
                    name="values.unit"
                    label={t('fields.unit.label')}
                    autoCapitalize="none"
                />
            )}
        </>
    );
}

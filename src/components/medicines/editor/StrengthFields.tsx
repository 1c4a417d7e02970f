import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DosingValues } from 'domain/medicines/editor/dosingValues';
import { FORMS, unitsOf } from 'domain/medicines/forms';
import { Grid, InputField, Radios, Select, SelectField } from 'src/components/ui';
import { useLabelFacts } from 'src/features/labels/useLabelFacts';
import { formWords, unitWords } from 'src/features/medicines/doseWords';

import { useAnswer } from './useAnswer';

interface Props {
    labelSetId: string | null;
}

/** What the pack says. A label's strengths are offered, and none is chosen for the person. */
export function StrengthFields({ labelSetId }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { control } = useFormContext<DosingValues>();
    const answer = useAnswer<DosingValues>();
    const [strength, form, unit] = useWatch({ control, name: ['strength', 'form', 'unit'] });
    const { strengths = [], forms = [] } = useLabelFacts(labelSetId) ?? {};
    const units = [...new Set([...unitsOf(form), unit])].filter(Boolean);

    function chooseForm(chosen: string): void {
        answer('form', chosen);
        answer('unit', unitsOf(chosen)[0]);
    }

    return (
        <>
            {strengths.length > 0 && (
                <Radios
                    compact
                    label={t('editor.onThePack')}
                    options={strengths.map((value) => ({ value, label: value }))}
                    value={strength}
                    onChange={(chosen) => answer('strength', chosen)}
                />
            )}
            <Grid minWidth={160}>
                <InputField
                    control={control}
                    name="strength"
                    label={t('editor.strength')}
                    placeholder={t('editor.strengthHint')}
                    autoCapitalize="none"
                    autoComplete="off"
                    autoCorrect={false}
                />
                <Select
                    label={t('editor.form')}
                    options={[...new Set([...forms, ...FORMS, form])]
                        .filter(Boolean)
                        .map((value) => ({ value, label: formWords(value) }))}
                    value={form}
                    onChange={chooseForm}
                />
            </Grid>
            {units.length > 1 && (
                <SelectField
                    control={control}
                    name="unit"
                    label={t('editor.unit')}
                    options={units.map((value) => ({ value, label: unitWords(value) }))}
                />
            )}
        </>
    );
}

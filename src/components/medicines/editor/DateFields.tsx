import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MedicineValues } from 'domain/medicines/editor/medicineForm';
import { addDays } from 'domain/time/calendar';
import { DateField, Grid, RadioField } from 'src/components/ui';

interface Props {
    /** Only a medicine that is already in the plan can have a change that waits for a date. */
    isUnderWay: boolean;
    today: string;
}

export function DateFields({ isUnderWay, today }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { control } = useFormContext<MedicineValues>();
    const [kind, changeLater] = useWatch({ control, name: ['kind', 'changeLater'] });
    return (
        <>
            {isUnderWay && (
                <RadioField
                    compact
                    control={control}
                    name="changeLater"
                    label={t(`editor.applies.${kind}`)}
                    options={[
                        { value: false, label: t('editor.fromNow') },
                        { value: true, label: t('editor.fromLater') },
                    ]}
                />
            )}
            {changeLater && (
                <DateField
                    control={control}
                    name="changeFrom"
                    label={t('editor.changeFrom')}
                    min={addDays(today, 1)}
                />
            )}
            <Grid minWidth={165}>
                <DateField control={control} name="startDate" label={t('editor.startDate')} />
                <DateField optional control={control} name="endDate" label={t('editor.endDate')} />
            </Grid>
        </>
    );
}

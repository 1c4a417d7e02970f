import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DosingValues } from 'domain/medicines/editor/dosingValues';
import { Card, Grid, NumberField, SelectField, Text } from 'src/components/ui';
import { unitWords } from 'src/features/medicines/doseWords';

const GAP_UNITS = ['hours', 'minutes'] as const;

export function LimitFields(): ReactNode {
    const { t } = useTranslation('medicines');
    const { control } = useFormContext<DosingValues>();
    const unit = unitWords(useWatch({ control, name: 'unit' }));
    return (
        <Card title={t('limits.title')}>
            <Text variant="caption">{t('limits.hint')}</Text>
            <NumberField
                control={control}
                name="upTo"
                label={t('limits.upTo')}
                hint={t('limits.upToHint', { unit })}
                unit={unit}
            />
            <NumberField whole control={control} name="dailyMax" label={t('limits.dailyMax')} />
            <Grid minWidth={130}>
                <NumberField control={control} name="minGap" label={t('limits.minGap')} />
                <SelectField
                    control={control}
                    name="minGapUnit"
                    label={t('limits.minGapUnit')}
                    options={GAP_UNITS.map((value) => ({ value, label: t(`limits.${value}`) }))}
                />
            </Grid>
        </Card>
    );
}

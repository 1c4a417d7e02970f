import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DosingValues } from 'domain/medicines/editor/dosingValues';
import { ChecksField, DateField, Grid, NumberField, SelectField } from 'src/components/ui';
import { formatWeekday } from 'src/locales/format';

const REPEATS = ['daily', 'weekdays', 'interval', 'cycle'] as const;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function DaysFields(): ReactNode {
    const { t } = useTranslation('medicines');
    const { control } = useFormContext<DosingValues>();
    const [whenNeeded, repeat] = useWatch({ control, name: ['whenNeeded', 'repeat'] });
    if (whenNeeded) return null;
    return (
        <>
            <SelectField
                control={control}
                name="repeat"
                label={t('days.which')}
                options={REPEATS.map((value) => ({ value, label: t(`days.repeat.${value}`) }))}
            />
            {repeat === 'weekdays' && (
                <ChecksField
                    compact
                    control={control}
                    name="weekdays"
                    label={t('days.weekdays')}
                    options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
                />
            )}
            {repeat === 'interval' && (
                <NumberField
                    whole
                    control={control}
                    name="every"
                    label={t('days.every')}
                    hint={t('days.everyHint')}
                />
            )}
            {repeat === 'cycle' && (
                <Grid minWidth={130}>
                    <NumberField whole control={control} name="daysOn" label={t('days.on')} />
                    <NumberField whole control={control} name="daysOff" label={t('days.off')} />
                </Grid>
            )}
            {(repeat === 'interval' || repeat === 'cycle') && (
                <DateField
                    optional
                    control={control}
                    name="firstDay"
                    label={t('days.firstDay')}
                    hint={t('days.firstDayHint')}
                />
            )}
        </>
    );
}

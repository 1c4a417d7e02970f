import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type DosingValues, hasFirstDay, REPEATS } from 'domain/medicines/editor/dosingValues';
import { Card, ChecksField, DateField, Grid, NumberField, Select } from 'src/components/ui';
import { useBinding } from 'src/components/ui/fields/control';
import { formatWeekday } from 'src/locales/format';

import { AlternatingAmounts, WeekdayAmounts } from './DayAmounts';
import { useAnswer } from './useAnswer';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** How the days differ, for a schedule that is not the same every day. */
export function DaysFields(): ReactNode {
    const { t } = useTranslation('medicines');
    const { control, getValues } = useFormContext<DosingValues>();
    const answer = useAnswer<DosingValues>();
    const which = useBinding({ control, name: 'repeat' });
    const [kind, repeat] = useWatch({ control, name: ['kind', 'repeat'] });

    function choose(chosen: DosingValues['repeat']): void {
        which.onChange(chosen);
        // The 2 of every 2 weeks must not live on as every 2 days.
        answer('every', '');
        const { amount, weekdayAmounts } = getValues();
        if (chosen === 'weekdayAmounts')
            answer(
                chosen,
                weekdayAmounts.map((own) => own || amount),
            );
    }

    return (
        <Card>
            <Select
                {...which}
                label={t('days.which')}
                options={REPEATS[kind].map((value) => ({
                    value,
                    label: t(`days.repeat.${value}`),
                }))}
                onChange={choose}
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
            {kind === 'drug' && repeat === 'weekdayAmounts' && <WeekdayAmounts />}
            {kind === 'drug' && repeat === 'alternating' && <AlternatingAmounts />}
            {(repeat === 'interval' || repeat === 'weeks' || repeat === 'months') && (
                <NumberField
                    whole
                    control={control}
                    name="every"
                    label={t(`days.every.${repeat}`)}
                    hint={t(`days.everyHint.${repeat}`)}
                />
            )}
            {repeat === 'cycle' && (
                <Grid minWidth={130}>
                    <NumberField whole control={control} name="daysOn" label={t('days.on')} />
                    <NumberField whole control={control} name="daysOff" label={t('days.off')} />
                </Grid>
            )}
            {hasFirstDay(repeat) && (
                <DateField
                    optional
                    control={control}
                    name="firstDay"
                    label={t('days.firstDay')}
                    hint={t(repeat === 'alternating' ? 'days.dayOneHint' : 'days.firstDayHint')}
                />
            )}
        </Card>
    );
}

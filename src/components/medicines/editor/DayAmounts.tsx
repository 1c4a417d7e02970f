import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DosingValues } from 'domain/medicines/editor/dosingValues';
import { MOST_ALTERNATING_DAYS } from 'domain/medicines/regimen';
import { Button, Grid, Inline, NumberField, Text } from 'src/components/ui';
import { unitWords } from 'src/features/medicines/doseWords';
import { formatWeekday } from 'src/locales/format';

import { useAnswer } from './useAnswer';

interface Props {
    name: 'weekdayAmounts' | 'alternatingAmounts';
    hint: string;
    /** Days are numbered from 1. */
    labelOf: (day: number) => string;
}

function DayAmounts({ name, hint, labelOf }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { control } = useFormContext<DosingValues>();
    const [amounts, unit] = useWatch({ control, name: [name, 'unit'] });
    return (
        <>
            <Text variant="caption">
                {unit === 'tablet' ? t('days.withHalves', { hint }) : hint}
            </Text>
            <Grid minWidth={135} gap="sm">
                {amounts.map((_, index) => (
                    <NumberField
                        key={index}
                        control={control}
                        name={`${name}.${index}`}
                        label={labelOf(index + 1)}
                        unit={unitWords(unit)}
                    />
                ))}
            </Grid>
        </>
    );
}

export function WeekdayAmounts(): ReactNode {
    const { t } = useTranslation('medicines');
    return (
        <DayAmounts name="weekdayAmounts" hint={t('days.weekdayHint')} labelOf={formatWeekday} />
    );
}

export function AlternatingAmounts(): ReactNode {
    const { t } = useTranslation('medicines');
    const { control } = useFormContext<DosingValues>();
    const answer = useAnswer<DosingValues>();
    const amounts = useWatch({ control, name: 'alternatingAmounts' });
    return (
        <>
            <DayAmounts
                name="alternatingAmounts"
                hint={t('days.alternatingHint')}
                labelOf={(number) => t('days.day', { number })}
            />
            <Inline wrap>
                {amounts.length < MOST_ALTERNATING_DAYS && (
                    <Button
                        compact
                        kind="link"
                        label={t('days.addDay')}
                        onPress={() => answer('alternatingAmounts', [...amounts, ''])}
                    />
                )}
                {amounts.length > 2 && (
                    <Button
                        compact
                        kind="link"
                        label={t('days.removeDay', { number: amounts.length })}
                        onPress={() => answer('alternatingAmounts', amounts.slice(0, -1))}
                    />
                )}
            </Inline>
        </>
    );
}

import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { REPEATS, type TypedTask } from 'domain/agenda/taskForm';
import type { FieldsOf } from 'domain/records/registry';
import { ChecksField, DateField, NumberField, SelectField } from 'src/components/ui';
import { formatWeekday } from 'src/locales/format';

interface Props {
    control: Control<TypedTask, unknown, FieldsOf<'tasks'>>;
}

const WEEK = [1, 2, 3, 4, 5, 6, 7];

export function RepeatFields({ control }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const repeat = useWatch({ control, name: 'repeat' });
    return (
        <>
            <SelectField
                control={control}
                name="repeat"
                label={t('editor.repeat')}
                options={REPEATS.map((value) => ({ value, label: t(`editor.repeats.${value}`) }))}
            />
            {repeat === 'weekdays' && (
                <ChecksField
                    control={control}
                    name="weekdays"
                    label={t('editor.weekdays')}
                    compact
                    options={WEEK.map((value) => ({ value, label: formatWeekday(value, 'short') }))}
                />
            )}
            {repeat === 'interval' && (
                <NumberField
                    control={control}
                    name="everyDays"
                    label={t('editor.everyDays')}
                    whole
                />
            )}
            {repeat !== 'none' && (
                <DateField control={control} name="endDate" label={t('editor.endDate')} optional />
            )}
        </>
    );
}

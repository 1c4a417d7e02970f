import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
    type DosingValues,
    hasAmountPerDay,
    hasAmountPerTime,
    QUICK_TIMES,
} from 'domain/medicines/editor/dosingValues';
import { MOST_TIMES } from 'domain/medicines/regimen';
import { Banner, Button, NumberField, Radios, Toggle } from 'src/components/ui';
import { useBinding } from 'src/components/ui/fields/control';
import { useFolder } from 'src/context/folder';
import { useAwayZone } from 'src/features/agenda/useTravel';
import { unitWords } from 'src/features/medicines/doseWords';
import { zoneWords } from 'src/features/medicines/stateWords';
import { useNow } from 'src/features/records/useNow';

import { DaysFields } from './DaysFields';
import { LimitFields } from './LimitFields';
import { TimeRow } from './TimeRow';
import { useAnswer } from './useAnswer';

/** A number is so many times a day. */
type Frequency = number | 'daysDiffer' | 'whenNeeded';

/** How much, how often and at what times. */
export function TimesFields(): ReactNode {
    const { t } = useTranslation('medicines');
    const { control, getValues } = useFormContext<DosingValues>();
    const answer = useAnswer<DosingValues>();
    const rows = useFieldArray({ control, name: 'times' });
    const howOften = useBinding({ control, name: 'whenNeeded' });
    const [kind, unit, whenNeeded, repeat, amountsDiffer] = useWatch({
        control,
        name: ['kind', 'unit', 'whenNeeded', 'repeat', 'amountsDiffer'],
    });
    const { zone } = useFolder();
    const isAway = useAwayZone(useNow()) !== null;
    const isDrug = kind === 'drug';
    const count = whenNeeded ? 0 : rows.fields.length;
    const daysDiffer = !whenNeeded && repeat !== 'daily';
    const perDay = hasAmountPerDay({ whenNeeded, repeat });
    const perTime = hasAmountPerTime({
        kind,
        whenNeeded,
        repeat,
        amountsDiffer,
        times: rows.fields,
    });

    function choose(choice: Frequency): void {
        howOften.onChange(choice === 'whenNeeded');
        if (choice === 'whenNeeded' || (choice === 'daysDiffer' && daysDiffer)) return;
        answer('repeat', choice === 'daysDiffer' ? null : 'daily');
        const wanted = choice === 'daysDiffer' ? rows.fields.length || 1 : choice;
        const times = wanted !== rows.fields.length && QUICK_TIMES[wanted - 1];
        if (times) rows.replace(times.map((time) => ({ time, amount: '' })));
    }

    function splitAmounts(differ: boolean): void {
        const { times, amount } = getValues();
        if (differ && amount) rows.replace(times.map(({ time }) => ({ time, amount })));
        answer('amountsDiffer', differ);
    }

    return (
        <>
            {isDrug && !perTime && !perDay && (
                <NumberField
                    control={control}
                    name="amount"
                    label={t('editor.amount')}
                    hint={unit === 'tablet' ? t('editor.amountHint') : undefined}
                    unit={unitWords(unit)}
                />
            )}
            <Radios<Frequency>
                compact
                {...howOften}
                label={t('editor.howOften')}
                options={[
                    { value: 1, label: t('editor.once') },
                    { value: 2, label: t('editor.twice') },
                    { value: 3, label: t('editor.threeTimes') },
                    ...(count > 3
                        ? [{ value: count, label: t('editor.moreTimes', { count }) }]
                        : []),
                    { value: 'whenNeeded', label: t(`editor.whenNeeded.${kind}`) },
                    { value: 'daysDiffer', label: t('editor.daysDiffer') },
                ]}
                value={whenNeeded ? 'whenNeeded' : daysDiffer ? 'daysDiffer' : count}
                onChange={choose}
            />
            {whenNeeded && isDrug && <LimitFields />}
            {daysDiffer && <DaysFields />}
            {count > 0 && isAway && (
                <Banner
                    icon="globe-outline"
                    message={t('editor.inZone', { zone: zoneWords(zone) })}
                />
            )}
            {rows.fields.slice(0, count).map(({ id }, index) => (
                <TimeRow
                    key={id}
                    index={index}
                    unit={perTime ? unit : undefined}
                    onRemove={() => rows.remove(index)}
                />
            ))}
            {(count > 0 || daysDiffer) && count < MOST_TIMES && (
                <Button
                    compact
                    kind="link"
                    icon="add"
                    label={t('editor.addTime')}
                    onPress={() => {
                        rows.append({ time: '', amount: '' });
                        howOften.onChange(false);
                    }}
                />
            )}
            {isDrug && !perDay && count > 1 && (
                <Toggle
                    label={t('editor.amountsDiffer')}
                    value={amountsDiffer}
                    onChange={splitAmounts}
                />
            )}
        </>
    );
}

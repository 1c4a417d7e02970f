import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
    type DosingValues,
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

import { LimitFields } from './LimitFields';
import { TimeRow } from './TimeRow';
import { useAnswer } from './useAnswer';

const WHEN_NEEDED = 'whenNeeded';

/** How much, how often and at what times. */
export function TimesFields(): ReactNode {
    const { t } = useTranslation('medicines');
    const { control, getValues } = useFormContext<DosingValues>();
    const answer = useAnswer<DosingValues>();
    const rows = useFieldArray({ control, name: 'times' });
    const howOften = useBinding({ control, name: 'whenNeeded' });
    const [kind, unit, whenNeeded, amountsDiffer] = useWatch({
        control,
        name: ['kind', 'unit', 'whenNeeded', 'amountsDiffer'],
    });
    const { zone } = useFolder();
    const isAway = useAwayZone(useNow()) !== null;
    const isDrug = kind === 'drug';
    const count = whenNeeded ? 0 : rows.fields.length;
    const perTime = hasAmountPerTime({ kind, whenNeeded, amountsDiffer, times: rows.fields });

    function choose(choice: number | typeof WHEN_NEEDED): void {
        const times = choice !== WHEN_NEEDED && QUICK_TIMES[choice - 1];
        if (times && times.length !== rows.fields.length) {
            rows.replace(times.map((time) => ({ time, amount: '' })));
        }
        howOften.onChange(choice === WHEN_NEEDED);
    }

    function splitAmounts(differ: boolean): void {
        const { times, amount } = getValues();
        if (differ && amount) rows.replace(times.map(({ time }) => ({ time, amount })));
        answer('amountsDiffer', differ);
    }

    return (
        <>
            {isDrug && !perTime && (
                <NumberField
                    control={control}
                    name="amount"
                    label={t('editor.amount')}
                    hint={unit === 'tablet' ? t('editor.amountHint') : undefined}
                    unit={unitWords(unit)}
                />
            )}
            <Radios<number | typeof WHEN_NEEDED>
                {...howOften}
                label={t('editor.howOften')}
                options={[
                    { value: 1, label: t('editor.once') },
                    { value: 2, label: t('editor.twice') },
                    { value: 3, label: t('editor.threeTimes') },
                    ...(count > 3
                        ? [{ value: count, label: t('editor.moreTimes', { count }) }]
                        : []),
                    { value: WHEN_NEEDED, label: t(`editor.whenNeeded.${kind}`) },
                ]}
                value={whenNeeded ? WHEN_NEEDED : count}
                onChange={choose}
            />
            {whenNeeded && isDrug && <LimitFields />}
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
            {!whenNeeded && count < MOST_TIMES && (
                <Button
                    kind="secondary"
                    icon="add"
                    label={t('editor.addTime')}
                    onPress={() => {
                        rows.append({ time: '', amount: '' });
                        howOften.onChange(false);
                    }}
                />
            )}
            {isDrug && count > 1 && (
                <Toggle
                    label={t('editor.amountsDiffer')}
                    value={amountsDiffer}
                    onChange={splitAmounts}
                />
            )}
        </>
    );
}

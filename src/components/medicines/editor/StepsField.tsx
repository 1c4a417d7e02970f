import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { dosingValues } from 'domain/medicines/editor/dosingValues';
import type { MedicineValues } from 'domain/medicines/editor/medicineForm';
import { draftStep, type StepValues } from 'domain/medicines/editor/stepForm';
import { MOST_STEPS, type Step } from 'domain/medicines/regimen';
import { instructionsOn } from 'domain/medicines/schedule';
import { Button, Column, FieldError, IconButton, Row, Text } from 'src/components/ui';
import { useBinding } from 'src/components/ui/fields/control';
import {
    capitalised,
    dayWords,
    strengthAndDosingWords,
} from 'src/features/medicines/scheduleWords';
import { formatFacts } from 'src/locales/format';

import { StepSheet } from './StepSheet';

interface Props {
    today: string;
}

/** Dated steps up or down. A new one starts as a copy of the dosing before it. */
export function StepsField({ today }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { control, getValues } = useFormContext<MedicineValues>();
    const { onChange, error } = useBinding({ control, name: 'steps' });
    const [steps, kind, labelSetId] = useWatch({
        control,
        name: ['steps', 'kind', 'labelSetId'],
    });
    const [open, setOpen] = useState<StepValues>();
    const without = (date?: string): Step[] => steps.filter(({ from }) => from !== date);

    /** A new step has no date yet, and is taken to come last. */
    function inherited(from: string): string {
        const others = { instructions: getValues('instructions').trim(), steps: without(from) };
        return instructionsOn(others, from || (steps.at(-1)?.from ?? today));
    }

    function edit(from: string, model?: Step): void {
        const instructions = model?.instructions ?? inherited(from);
        setOpen({
            ...(model ? dosingValues(model.dosing, kind) : getValues()),
            from,
            instructions,
        });
    }

    function keep(step: Step): void {
        const all = [...without(open?.from), draftStep(step, getValues('times'))];
        onChange(all.sort((a, b) => a.from.localeCompare(b.from)));
        setOpen(undefined);
    }

    return (
        <Column gap="sm">
            <Text variant="label">{t('steps.title')}</Text>
            <Text variant="caption">{t('steps.hint')}</Text>
            {steps.map((step) => (
                <Row
                    key={step.from}
                    title={t('steps.from', { day: dayWords(step.from, today) })}
                    detail={formatFacts(
                        capitalised(strengthAndDosingWords(step.dosing)),
                        step.instructions,
                    )}
                    onPress={() => edit(step.from, step)}
                    action={
                        <IconButton
                            icon="close"
                            label={t('steps.remove', { day: dayWords(step.from, today) })}
                            onPress={() => onChange(without(step.from))}
                        />
                    }
                />
            ))}
            {error ? <FieldError message={error} /> : null}
            {/* One place is kept for a change that applies from a later date. */}
            {steps.length < MOST_STEPS - 1 && (
                <Button
                    kind="secondary"
                    icon="add"
                    label={t('steps.add')}
                    onPress={() => edit('', steps.at(-1))}
                />
            )}
            {open && (
                <StepSheet
                    values={open}
                    labelSetId={labelSetId}
                    today={today}
                    others={without(open.from)}
                    inherited={inherited(open.from)}
                    onDone={keep}
                    onClose={() => setOpen(undefined)}
                />
            )}
        </Column>
    );
}

import { type ReactNode, useState } from 'react';
import { useFieldArray, type UseFormSetValue, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MOST_STAGES } from 'domain/training/planFields';
import type { DatedStage } from 'domain/training/programme';
import {
    Button,
    Card,
    Column,
    DateField,
    Inline,
    NumberField,
    Text,
    useToast,
} from 'src/components/ui';
import { previewStages, type TypedPlan } from 'src/features/training/planForm';
import { trainingDayWords, workoutTitle } from 'src/features/training/planWords';
import { formatDate, formatFacts } from 'src/locales/format';

import { type InPlanForm, WorkoutFields, ZoneFields } from './WorkoutFields';

function StageSummary({ stage }: { stage: DatedStage }): ReactNode {
    const { t } = useTranslation('training');
    const { intervals, zoneLow: low, zoneHigh: high, instructions } = stage;
    return (
        <>
            <Text variant="strong">{workoutTitle(stage)}</Text>
            <Text variant="caption">
                {formatFacts(
                    trainingDayWords(stage),
                    intervals && t('summary.rounds', intervals),
                    low !== null && t('targets.zone', { low, high }),
                    instructions,
                )}
            </Text>
        </>
    );
}

interface StageProps extends InPlanForm {
    index: number;
    /** Absent while this stage or an earlier one has a mistake in it. */
    stage: DatedStage | undefined;
    onCarryOn: (() => void) | undefined;
    onRemove: (() => void) | undefined;
}

function StageCard({ control, index, stage, onCarryOn, onRemove }: StageProps): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'plan.stage' });
    const prefix = `programme.stages.${index}.` as const;
    const byEffort = useWatch({ control, name: 'byEffort' });
    const hasErrors = Boolean(useFormState({ control }).errors.programme?.stages?.[index]);
    const [open, setOpen] = useState(false);
    // An error has to be seen, and the stage stays open once it is put right.
    if (hasErrors && !open) setOpen(true);

    const number = index + 1;
    const dates =
        stage &&
        t('dates', {
            first: formatDate(stage.first, 'short'),
            last: formatDate(stage.last, 'short'),
        });
    return (
        <Column role="group" aria-label={t('name', { number })}>
            <Card>
                <Inline>
                    <Column grow gap="none">
                        <Text variant="caption">{formatFacts(t('name', { number }), dates)}</Text>
                        {stage && <StageSummary stage={stage} />}
                    </Column>
                    <Button
                        kind="link"
                        compact
                        label={t(open ? 'close' : 'edit')}
                        aria-label={t(open ? 'closeOne' : 'editOne', { number })}
                        aria-expanded={open}
                        onPress={() => setOpen(!open)}
                    />
                </Inline>
                {open && (
                    <Column gap="lg">
                        <NumberField
                            control={control}
                            name={`${prefix}days`}
                            label={t('lasts')}
                            unit={t('days')}
                            whole
                        />
                        <WorkoutFields control={control} prefix={prefix} />
                        {!byEffort && <ZoneFields control={control} prefix={prefix} />}
                        {!byEffort && <Text variant="caption">{t('zoneHint')}</Text>}
                        {onCarryOn && (
                            <Button kind="secondary" label={t('carryOn')} onPress={onCarryOn} />
                        )}
                        {onRemove && (
                            <Button
                                kind="link"
                                compact
                                icon="trash-outline"
                                label={t('remove')}
                                onPress={onRemove}
                            />
                        )}
                    </Column>
                )}
            </Card>
        </Column>
    );
}

interface Props extends InPlanForm {
    setValue: UseFormSetValue<TypedPlan>;
}

export function ProgrammeFields({ control, setValue }: Props): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'plan' });
    const { fields, append, remove } = useFieldArray({ control, name: 'programme.stages' });
    const [programme, byEffort] = useWatch({ control, name: ['programme', 'byEffort'] });
    const stages = previewStages(programme, byEffort);
    const last = programme.stages.at(-1);
    const toast = useToast();

    function carryOn(from: number): void {
        const { activity, weekdays } = programme.stages[from]!;
        for (let index = from + 1; index < fields.length; index += 1) {
            setValue(`programme.stages.${index}.activity`, activity, { shouldDirty: true });
            setValue(`programme.stages.${index}.weekdays`, weekdays, { shouldDirty: true });
        }
        toast(t('stage.carriedOn'));
    }
    return (
        <>
            <DateField control={control} name="programme.startDate" label={t('startDate')} />
            <Text variant="caption">{t('template')}</Text>
            {fields.map(({ id }, index) => (
                <StageCard
                    key={id}
                    control={control}
                    index={index}
                    stage={stages[index]}
                    onCarryOn={index < fields.length - 1 ? () => carryOn(index) : undefined}
                    onRemove={fields.length > 1 ? () => remove(index) : undefined}
                />
            ))}
            {last && fields.length < MOST_STAGES && (
                <Button
                    kind="secondary"
                    icon="add"
                    label={t('stage.add')}
                    onPress={() => append(last, { shouldFocus: false })}
                />
            )}
        </>
    );
}

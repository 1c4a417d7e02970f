import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PHASES } from 'domain/training/phases';
import type { PlanFields } from 'domain/training/planFields';
import { ChecksField, Grid, InputField, NumberField, RadioField, Toggle } from 'src/components/ui';
import type { TypedPlan } from 'src/features/training/planForm';
import { useTrainingOptions } from 'src/features/training/useTrainingOptions';
import { formatWeekday } from 'src/locales/format';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export interface InPlanForm {
    control: Control<TypedPlan, unknown, PlanFields>;
}

type StagePrefix = `programme.stages.${number}.`;

interface ToggleProps extends InPlanForm {
    name: FieldPathByValue<TypedPlan, boolean>;
    label: string;
    hint: string;
}

export function PlanToggle({ control, name, ...words }: ToggleProps): ReactNode {
    const { value, onChange } = useController({ control, name }).field;
    return <Toggle {...words} value={value} onChange={onChange} />;
}

export function ZoneFields({
    control,
    prefix,
}: InPlanForm & { prefix: '' | StagePrefix }): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'plan' });
    return (
        <Grid minWidth={130}>
            {(['zoneLow', 'zoneHigh'] as const).map((bound) => (
                <NumberField
                    key={bound}
                    control={control}
                    name={`${prefix}${bound}`}
                    label={t(prefix ? `stage.${bound}` : bound)}
                    unit={t('bpm')}
                    whole
                />
            ))}
        </Grid>
    );
}

interface Props extends InPlanForm {
    /** Where in the form the workout is. */
    prefix: '' | 'secondActivity.' | StagePrefix;
}

export function WorkoutFields({ control, prefix }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { activities } = useTrainingOptions();
    const hasIntervals = useWatch({ control, name: `${prefix}hasIntervals` });
    return (
        <>
            <RadioField
                control={control}
                name={`${prefix}activity`}
                label={t('before.activity')}
                options={activities}
                compact
            />
            <ChecksField
                control={control}
                name={`${prefix}weekdays`}
                label={t('plan.weekdays')}
                options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'short') }))}
                compact
            />
            <Grid minWidth={104}>
                {PHASES.filter((phase) => phase !== 'main' || !hasIntervals).map((phase) => (
                    <NumberField
                        key={phase}
                        control={control}
                        name={`${prefix}phaseMinutes.${phase}`}
                        label={t(`phase.${phase}`)}
                        unit={t('plan.minutes')}
                        whole
                    />
                ))}
            </Grid>
            <PlanToggle
                control={control}
                name={`${prefix}hasIntervals`}
                label={t('plan.intervals.label')}
                hint={t('plan.intervals.hint')}
            />
            {hasIntervals && (
                <Grid minWidth={104}>
                    {(['count', 'work', 'rest'] as const).map((part) => (
                        <NumberField
                            key={part}
                            control={control}
                            name={`${prefix}intervals.${part}`}
                            label={t(`plan.intervals.${part}`)}
                            unit={part === 'count' ? undefined : t('plan.minutes')}
                            whole
                        />
                    ))}
                </Grid>
            )}
            <InputField
                control={control}
                name={`${prefix}instructions`}
                label={t('plan.instructions')}
                optional
            />
        </>
    );
}

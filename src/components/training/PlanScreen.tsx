import type { ComponentProps, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PlanFields, TrainingPlan } from 'domain/training/planFields';
import { estimatedMaximum, highestRateIn } from 'domain/training/zone';
import {
    DateField,
    Grid,
    Loaded,
    NumberField,
    RadioField,
    SaveButton,
    Screen,
    Section,
    Text,
    TimeField,
    useDialog,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useToday } from 'src/features/records/useToday';
import { planForm, planFormValues } from 'src/features/training/planForm';
import { usePlan, useSavePlan, useTargetZone } from 'src/features/training/usePlan';

import { ProgrammeFields } from './ProgrammeFields';
import { type InPlanForm, PlanToggle, WorkoutFields, ZoneFields } from './WorkoutFields';

function GuideSection({ control }: InPlanForm): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'plan' });
    const byEffort = useWatch({ control, name: 'byEffort' });
    const { origin, ...withoutPlan } = useTargetZone(null);
    return (
        <Section title={t('guide.title')}>
            <RadioField
                control={control}
                name="byEffort"
                label={t('guide.title')}
                hideLabel
                options={[
                    { value: false, ...t('guide.zone', { returnObjects: true }) },
                    { value: true, ...t('guide.effort', { returnObjects: true }) },
                ]}
            />
            {byEffort ? (
                <NumberField
                    control={control}
                    name="stopBpm"
                    label={t('stopBpm')}
                    hint={t('stopBpmHint')}
                    unit={t('bpm')}
                    whole
                />
            ) : (
                <>
                    <ZoneFields control={control} prefix="" />
                    <Text variant="caption">
                        {t(
                            origin === 'estimate' ? 'without.estimate' : 'without.profile',
                            withoutPlan,
                        )}
                    </Text>
                </>
            )}
        </Section>
    );
}

function SessionsSection({ control, setValue }: ComponentProps<typeof ProgrammeFields>): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'plan' });
    const hasProgramme = useWatch({ control, name: 'hasProgramme' });
    return (
        <Section title={t('sessions.title')}>
            <RadioField
                control={control}
                name="hasProgramme"
                label={t('sessions.title')}
                hideLabel
                options={[
                    { value: true, ...t('sessions.programme', { returnObjects: true }) },
                    { value: false, ...t('sessions.fixed', { returnObjects: true }) },
                ]}
            />
            <TimeField control={control} name="time" label={t('time')} hint={t('timeHint')} />
            {hasProgramme ? (
                <ProgrammeFields control={control} setValue={setValue} />
            ) : (
                <WorkoutFields control={control} prefix="" />
            )}
        </Section>
    );
}

function SecondActivitySection({ control }: InPlanForm): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'plan' });
    const isOn = useWatch({ control, name: 'hasSecondActivity' });
    return (
        <Section title={t('second.title')}>
            <PlanToggle
                control={control}
                name="hasSecondActivity"
                label={t('second.label')}
                hint={t('second.hint')}
            />
            {isOn && (
                <>
                    <WorkoutFields control={control} prefix="secondActivity." />
                    <Grid minWidth={170}>
                        <TimeField control={control} name="secondActivity.time" label={t('time')} />
                        <DateField
                            control={control}
                            name="secondActivity.startDate"
                            label={t('second.from')}
                            optional
                        />
                    </Grid>
                </>
            )}
        </Section>
    );
}

interface Props {
    plan: TrainingPlan | null;
    onClose: () => void;
}

function PlanEditor({ plan, onClose }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { profile } = useFolder();
    const today = useToday();
    const dialog = useDialog();
    const toast = useToast();
    const savePlan = useSavePlan();

    /** A slip such as 210 for 120 would silence every warning to slow down. */
    async function isMeant(fields: PlanFields): Promise<boolean> {
        const maximum = estimatedMaximum(profile.birthYear, today);
        const high = highestRateIn(fields);
        if (high <= maximum || (plan && high === highestRateIn(plan))) return true;
        return dialog.confirm(t('plan.highQuestion', { high, maximum, returnObjects: true }));
    }

    const form = useSaveForm({
        schema: planForm,
        defaultValues: planFormValues(plan, today),
        onSave: async (fields) => {
            if (!(await isMeant(fields))) return false;
            await savePlan(fields);
            toast(t('plan.saved'));
            onClose();
        },
    });

    return (
        <Screen
            title={t('plan.title')}
            onBack={onClose}
            footer={<SaveButton form={form} label={t('plan.save')} />}
        >
            <GuideSection control={form.control} />
            <SessionsSection control={form.control} setValue={form.setValue} />
            <SecondActivitySection control={form.control} />
        </Screen>
    );
}

export function PlanScreen(): ReactNode {
    const { t } = useTranslation('training');
    const router = useFolderRouter();
    const query = usePlan();
    const close = (): void => router.back('/training');

    if (query.data !== undefined) return <PlanEditor plan={query.data} onClose={close} />;
    return (
        <Screen title={t('plan.title')} onBack={close}>
            <Loaded query={query}>{() => null}</Loaded>
        </Screen>
    );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { localDate } from 'domain/time/zone';
import { PHASES } from 'domain/training/phases';
import type { PlanFields, TrainingPlan } from 'domain/training/records';
import { estimatedMaximum } from 'domain/training/zone';
import {
    ChecksField,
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
import { planForm, planFormValues } from 'src/features/training/planForm';
import { usePlan, useTargets } from 'src/features/training/usePlan';
import { useSavePlan } from 'src/features/training/useSavePlan';
import { useTrainingOptions } from 'src/features/training/useTrainingOptions';
import { formatWeekday } from 'src/locales/format';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface Props {
    plan: TrainingPlan | null;
    onClose: () => void;
}

function PlanEditor({ plan, onClose }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { profile, zone } = useFolder();
    const dialog = useDialog();
    const toast = useToast();
    const savePlan = useSavePlan();
    const { activities } = useTrainingOptions();
    const { origin, ...withoutPlan } = useTargets(null).zone;

    /** A slip such as 210 for 120 would silence every warning to slow down. */
    async function isMeant({ zoneHigh: high }: PlanFields): Promise<boolean> {
        const maximum = estimatedMaximum(profile.birthYear, localDate(new Date(), zone));
        if (high === null || high <= maximum || high === plan?.zoneHigh) return true;
        return dialog.confirm(t('plan.highQuestion', { high, maximum, returnObjects: true }));
    }

    const form = useSaveForm({
        schema: planForm,
        defaultValues: planFormValues(plan),
        onSave: async (fields) => {
            if (!(await isMeant(fields))) return false;
            await savePlan(fields);
            toast(t('plan.saved'));
            onClose();
        },
    });
    const { control } = form;

    return (
        <Screen
            title={t('plan.title')}
            onBack={onClose}
            footer={<SaveButton form={form} label={t('plan.save')} />}
        >
            <Section title={t('plan.zone')}>
                <Grid minWidth={130}>
                    {(['zoneLow', 'zoneHigh'] as const).map((name) => (
                        <NumberField
                            key={name}
                            control={control}
                            name={name}
                            label={t(`plan.${name}`)}
                            unit={t('plan.bpm')}
                            whole
                        />
                    ))}
                </Grid>
                <Text variant="caption">
                    {t(
                        origin === 'estimate' ? 'plan.without.estimate' : 'plan.without.profile',
                        withoutPlan,
                    )}
                </Text>
            </Section>
            <Section title={t('plan.phases')}>
                <Grid minWidth={104}>
                    {PHASES.map((phase) => (
                        <NumberField
                            key={phase}
                            control={control}
                            name={`phaseMinutes.${phase}`}
                            label={t(`phase.${phase}`)}
                            unit={t('plan.minutes')}
                            whole
                        />
                    ))}
                </Grid>
            </Section>
            <Section title={t('plan.schedule')}>
                <RadioField
                    control={control}
                    name="activity"
                    label={t('before.activity')}
                    options={activities}
                    compact
                />
                <ChecksField
                    control={control}
                    name="weekdays"
                    label={t('plan.weekdays')}
                    options={WEEKDAYS.map((value) => ({
                        value,
                        label: formatWeekday(value, 'short'),
                    }))}
                    compact
                />
                <TimeField
                    control={control}
                    name="time"
                    label={t('plan.time')}
                    hint={t('plan.timeHint')}
                />
            </Section>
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

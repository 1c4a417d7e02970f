import { useCalendars } from 'expo-localization';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { localDate } from 'domain/time/zone';
import {
    PROFILE_PARTS,
    ProfileFields,
    type ProfilePart,
} from 'src/components/account/ProfileFields';
import { useOwnZoneQuestion } from 'src/components/training/useOwnZoneQuestion';
import { Button, Text, useCommand, useSaveForm } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';
import { profileForm, typedProfile } from 'src/features/account/profileForm';
import { PERMISSION_NAMES } from 'src/features/account/usePermission';
import { useSaveProfile } from 'src/features/account/useSaveProfile';
import { useNow } from 'src/features/records/useNow';

import { CareTeamStep } from './CareTeamStep';
import { Greeting } from './Greeting';
import { PermissionStep } from './PermissionStep';
import { StepScreen } from './StepScreen';

const STEPS = ['about', 'event', 'resting', 'zone', ...PERMISSION_NAMES, 'careTeam'] as const;

const isQuestion = (step: string): step is ProfilePart => step in PROFILE_PARTS;

/** Shows while a patient has no profile, so saving one comes last. */
export function OnboardingScreen(): ReactNode {
    const { t } = useTranslation(['onboarding', 'common']);
    const { user } = useSession();
    const timeZone = useCalendars()[0].timeZone ?? 'UTC';
    const today = localDate(useNow(), timeZone);
    const [number, setNumber] = useState(0);
    const step = STEPS[number - 1];

    const onSave = useSaveProfile();
    const schema = profileForm({ timeZone }, today);
    const form = useSaveForm({
        schema,
        defaultValues: typedProfile({ displayName: user.displayName }),
        onSave,
    });
    // The form rechecks an answer by itself only after a submit, which here comes last.
    const { watch, clearErrors } = form;
    useEffect(() => watch((_, { name }) => clearErrors(name)).unsubscribe, [clearErrors, watch]);

    const askAboutZone = useOwnZoneQuestion();
    async function confirmZone(): Promise<boolean> {
        const typed = schema.safeParse(form.getValues()).data;
        const confirmed = typed && (await askAboutZone(typed, today));
        if (confirmed) form.reset(typedProfile(confirmed), { keepDefaultValues: true });
        return confirmed !== null;
    }

    const next = useCommand(async () => {
        const fields = step && isQuestion(step) && PROFILE_PARTS[step];
        if (fields && !(await form.trigger(fields, { shouldFocus: true }))) return;
        if (step === 'zone' && !(await confirmZone())) return;
        if (number < STEPS.length) setNumber(number + 1);
        else await form.handleSubmit(onSave, () => setNumber(1))();
    });

    if (!step) return <Greeting onStart={next.run} />;
    const place = { number, total: STEPS.length, onBack: () => setNumber(number - 1) };
    if (step === 'careTeam') return <CareTeamStep {...place} onNext={next.run} />;
    if (!isQuestion(step))
        return <PermissionStep key={step} {...place} name={step} onNext={next.run} />;
    return (
        <StepScreen
            key={step}
            {...place}
            title={t(`${step}.title`)}
            footer={<Button label={t('common:continue')} onPress={next.run} />}
        >
            <Text>{t(`${step}.why`)}</Text>
            <ProfileFields control={form.control} part={step} today={today} onSubmit={next.run} />
        </StepScreen>
    );
}

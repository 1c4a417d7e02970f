import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnZoneQuestion } from 'src/components/training/useOwnZoneQuestion';
import {
    goBack,
    SaveButton,
    Screen,
    Section,
    Text,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { profileForm, typedProfile } from 'src/features/account/profileForm';
import { useSaveProfile } from 'src/features/account/useSaveProfile';
import { useToday } from 'src/features/records/useToday';

import { ProfileFields } from './ProfileFields';

export function ProfileScreen(): ReactNode {
    const { t } = useTranslation('account');
    const toast = useToast();
    const { profile } = useFolder();
    const saveProfile = useSaveProfile();
    const today = useToday();
    const askAboutZone = useOwnZoneQuestion();
    const form = useSaveForm({
        schema: profileForm(profile, today),
        defaultValues: typedProfile(profile),
        onSave: async (typed) => {
            const fields = await askAboutZone(typed, today, profile);
            if (!fields) return false;
            await saveProfile(fields);
            toast(t('profile.saved'));
            goBack('/account');
        },
    });
    const shared = { control: form.control, today, onSubmit: form.submit };

    return (
        <Screen
            title={t('profile.title')}
            onBack={() => goBack('/account')}
            footer={<SaveButton form={form} label={t('profile.save')} />}
        >
            <ProfileFields {...shared} part="about" />
            <ProfileFields {...shared} part="event" />
            {(['resting', 'zone'] as const).map((part) => (
                <Section key={part} title={t(`profile.${part}`)}>
                    <Text variant="caption">{t(`profile.${part}Hint`)}</Text>
                    <ProfileFields {...shared} part={part} />
                </Section>
            ))}
        </Screen>
    );
}

import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, Grid, InputField, NumberField } from 'src/components/ui';
import type { CheckedProfile, TypedProfile } from 'src/features/account/profileForm';

export const PROFILE_PARTS = {
    about: ['displayName', 'birthYear', 'phone'],
    event: ['eventDate'],
    resting: ['restingLow', 'restingHigh'],
    zone: ['hrZoneLow', 'hrZoneHigh'],
} as const;

export type ProfilePart = keyof typeof PROFILE_PARTS;

interface Props {
    control: Control<TypedProfile, unknown, CheckedProfile>;
    part: ProfilePart;
    today: string;
    /** Enter, in a field that takes a number. */
    onSubmit: () => void;
}

/** The fields of one part of the profile: a step of onboarding, or a section of Account. */
export function ProfileFields({ control, part, today, onSubmit }: Props): ReactNode {
    const { t } = useTranslation('account');
    const field = (name: keyof TypedProfile) => ({ control, name, label: t(`profile.${name}`) });

    if (part === 'event') return <DateField {...field('eventDate')} max={today} />;
    if (part === 'about') {
        return (
            <>
                <InputField {...field('displayName')} autoComplete="name" autoCapitalize="words" />
                <NumberField
                    {...field('birthYear')}
                    whole
                    onSubmitEditing={onSubmit}
                    hint={t('profile.birthYearHint')}
                />
                <InputField
                    {...field('phone')}
                    optional
                    hint={t('profile.phoneHint')}
                    inputMode="tel"
                    autoComplete="tel"
                    onSubmitEditing={onSubmit}
                />
            </>
        );
    }
    return (
        <Grid minWidth={160}>
            {PROFILE_PARTS[part].map((name) => (
                <NumberField
                    key={name}
                    {...field(name)}
                    whole
                    onSubmitEditing={onSubmit}
                    unit={t('profile.bpm')}
                />
            ))}
        </Grid>
    );
}

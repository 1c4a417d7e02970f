import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { emailRequest } from 'domain/account/requests';
import { askForMail } from 'src/api/auth';
import { goBack, InputField, SaveButton, Screen, Text, useSaveForm } from 'src/components/ui';
import { useAccount } from 'src/context/account/AccountProvider';
import { useLinkParams } from 'src/features/auth/useLinkParams';

import { credentialFields } from './credentialFields';

export function ForgottenPasswordScreen(): ReactNode {
    const { t } = useTranslation('auth', { keyPrefix: 'forgotten' });
    const { guest } = useAccount();
    const form = useSaveForm({
        schema: emailRequest,
        defaultValues: { email: useLinkParams().email },
        guardLeaving: false,
        onSave: async (request) => {
            await askForMail(guest, 'forgot-password', request);
            router.push({ pathname: '/reset-password', params: request });
        },
    });
    return (
        <Screen
            title={t('title')}
            onBack={() => goBack('/sign-in')}
            footer={<SaveButton form={form} label={t('submit')} />}
        >
            <Text>{t('advice')}</Text>
            <InputField {...credentialFields(form).email} name="email" />
        </Screen>
    );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { resetPasswordRequest } from 'domain/account/requests';
import {
    Column,
    goBack,
    InputField,
    SaveButton,
    Screen,
    SecretField,
    Text,
    useSaveForm,
} from 'src/components/ui';
import { useEntry } from 'src/features/auth/useEntry';
import { useLinkParams } from 'src/features/auth/useLinkParams';

import { credentialFields } from './credentialFields';
import { NewCodeButton } from './NewCodeButton';
import { OpenInApp } from './OpenInApp';

export function ResetPasswordScreen(): ReactNode {
    const { t } = useTranslation('auth', { keyPrefix: 'reset' });
    const params = useLinkParams();
    const form = useSaveForm({
        schema: resetPasswordRequest,
        defaultValues: { ...params, password: '' },
        guardLeaving: false,
        onSave: useEntry('reset-password'),
    });
    const fields = credentialFields(form);
    return (
        <Screen
            title={t('title')}
            onBack={() => goBack('/sign-in')}
            footer={<SaveButton form={form} label={t('submit')} />}
        >
            <OpenInApp />
            <Text>{t(params.code ? 'fromLink' : 'advice')}</Text>
            <Column role="form">
                <InputField {...fields.email} name="email" />
                <InputField {...fields.code} name="code" />
                <SecretField {...fields.newPassword} name="password" />
            </Column>
            <NewCodeButton path="forgot-password" typedEmail={() => form.getValues('email')} />
        </Screen>
    );
}

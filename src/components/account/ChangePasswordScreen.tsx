import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { changePasswordRequest } from 'domain/account/requests';
import { changePassword } from 'src/api/account';
import { credentialFields } from 'src/components/auth/credentialFields';
import {
    Column,
    goBack,
    SaveButton,
    Screen,
    SecretField,
    Text,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';

export function ChangePasswordScreen(): ReactNode {
    const { t } = useTranslation('account', { keyPrefix: 'password' });
    const toast = useToast();
    const { api } = useSession();
    const form = useSaveForm({
        schema: changePasswordRequest,
        defaultValues: { currentPassword: '', newPassword: '' },
        guardLeaving: false,
        onSave: async (request) => {
            await changePassword(api, request);
            toast(t('changed'));
            goBack('/account');
        },
    });
    const fields = credentialFields(form);
    return (
        <Screen
            title={t('title')}
            onBack={() => goBack('/account')}
            footer={<SaveButton form={form} label={t('title')} />}
        >
            <Column role="form">
                <SecretField {...fields.password} name="currentPassword" label={t('current')} />
                <SecretField {...fields.newPassword} name="newPassword" />
            </Column>
            <Text variant="caption">{t('otherDevices')}</Text>
        </Screen>
    );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccountRequest } from 'domain/account/requests';
import { deleteAccount } from 'src/api/account';
import { credentialFields } from 'src/components/auth/credentialFields';
import {
    Bullets,
    Card,
    goBack,
    Row,
    SaveButton,
    Screen,
    SecretField,
    useDialog,
    useSaveForm,
} from 'src/components/ui';
import { useAccount, useSession } from 'src/context/account/AccountProvider';

export function DeleteAccountScreen(): ReactNode {
    const { t } = useTranslation('account', { keyPrefix: 'deletion' });
    const dialog = useDialog();
    const { leave } = useAccount();
    const { api, user } = useSession();
    const form = useSaveForm({
        schema: deleteAccountRequest,
        defaultValues: { password: '' },
        guardLeaving: false,
        onSave: async ({ password }) => {
            // A password manager may have filled the field, so that alone is not a decision.
            const question = t('question', { returnObjects: true });
            if (!(await dialog.confirm({ ...question, danger: true }))) return;
            await deleteAccount(api, password);
            await leave('deleted');
        },
    });
    return (
        <Screen
            title={t('title')}
            onBack={() => goBack('/account')}
            footer={
                <SaveButton form={form} kind="danger" icon="trash-outline" label={t('title')} />
            }
        >
            <Card tab={{ label: t('final'), tone: 'warning', icon: 'warning-outline' }}>
                <Bullets items={t(user.role, { returnObjects: true })} />
            </Card>
            {user.role === 'patient' && (
                <Row
                    icon="document-text-outline"
                    {...t('copy', { returnObjects: true })}
                    onPress={() => router.push('/summary')}
                />
            )}
            <SecretField {...credentialFields(form).password} name="password" hint={t('proof')} />
        </Screen>
    );
}

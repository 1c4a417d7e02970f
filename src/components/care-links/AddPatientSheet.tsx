import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { emailRequest } from 'domain/account/requests';
import { invitePatient } from 'src/api/careLinks';
import {
    Column,
    InputField,
    SaveButton,
    Sheet,
    Text,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';

import { SentInvitations } from './SentInvitations';

interface Props {
    onClose: () => void;
}

/** The professional's two ways to ask for access. Either way it is the patient who grants it. */
export function AddPatientSheet({ onClose }: Props): ReactNode {
    const { t } = useTranslation('care-links', { keyPrefix: 'invite' });
    const { api, user } = useSession();
    const toast = useToast();
    const form = useSaveForm({
        schema: emailRequest,
        defaultValues: { email: '' },
        onSave: async ({ email }) => {
            await invitePatient(api, email);
            toast(t('sent', { email }));
            onClose();
        },
    });

    return (
        <Sheet
            title={t('title')}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} label={t('send')} />}
        >
            <Column gap="xs">
                <Text variant="label">{t('yourCode')}</Text>
                <Text variant="figure" color="brand" selectable>
                    {user.careCode}
                </Text>
                <Text variant="caption">{t('codeHint')}</Text>
            </Column>
            <InputField
                control={form.control}
                name="email"
                label={t('email')}
                hint={t('emailHint')}
                inputMode="email"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                onSubmitEditing={form.submit}
            />
            <SentInvitations />
        </Sheet>
    );
}

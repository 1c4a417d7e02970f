import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { verifyRequest } from 'domain/account/requests';
import {
    Column,
    Emblem,
    InputField,
    SaveButton,
    Screen,
    SecretField,
    Text,
    useSaveForm,
} from 'src/components/ui';
import { useEntry } from 'src/features/auth/useEntry';

import { credentialFields } from './credentialFields';
import { NewCodeButton } from './NewCodeButton';
import { OpenInApp } from './OpenInApp';

interface Props {
    email: string;
    code?: string;
    /** Known when it was typed a moment ago. After a mailed link it is asked for again. */
    password?: string;
    /** False when a new code could not be sent. */
    mailed?: boolean;
    onBack: () => void;
}

export function VerifyStep({
    email,
    code = '',
    password = '',
    mailed = true,
    onBack,
}: Props): ReactNode {
    const { t } = useTranslation('auth', { keyPrefix: 'verify' });
    const form = useSaveForm({
        schema: verifyRequest,
        defaultValues: { email, code, password },
        guardLeaving: false,
        onSave: useEntry('verify'),
    });
    const fields = credentialFields(form);
    return (
        <Screen
            title={t('title')}
            onBack={onBack}
            footer={<SaveButton form={form} label={t('submit')} />}
        >
            {password ? <Emblem icon="mail-unread-outline" /> : null}
            <OpenInApp />
            <Text>{password ? t(mailed ? 'sentTo' : 'notSent', { email }) : t('fromLink')}</Text>
            <Column role="form">
                {!password && <InputField {...fields.email} name="email" />}
                <InputField {...fields.code} name="code" />
                {!password && <SecretField {...fields.password} name="password" />}
            </Column>
            <NewCodeButton path="resend" typedEmail={() => form.getValues('email')} />
        </Screen>
    );
}

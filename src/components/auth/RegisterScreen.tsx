import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { accountError } from 'domain/account/errors';
import { registerRequest } from 'domain/account/requests';
import { askForMail, type SignInRequests } from 'src/api/auth';
import {
    Column,
    goBack,
    InputField,
    RadioField,
    SaveButton,
    Screen,
    SecretField,
    useSaveForm,
} from 'src/components/ui';
import { useAccount } from 'src/context/account/AccountProvider';

import { credentialFields } from './credentialFields';
import { VerifyStep } from './VerifyStep';

// The server would make do with the address, but patients confirm a professional by name.
const schema = registerRequest.refine(
    ({ role, displayName }) => role === 'patient' || displayName,
    {
        path: ['displayName'],
        error: accountError('name'),
    },
);

export function RegisterScreen(): ReactNode {
    const { t } = useTranslation('auth', { keyPrefix: 'register' });
    const { guest } = useAccount();
    const [mailed, setMailed] = useState<SignInRequests['sign-in']>();
    const form = useSaveForm({
        schema,
        defaultValues: {
            role: 'patient',
            email: '',
            password: '',
            displayName: '',
            inviteCode: '',
        },
        guardLeaving: false,
        onSave: async (request) => {
            await askForMail(guest, 'register', request);
            setMailed({ email: request.email, password: request.password });
        },
    });
    const { control } = form;
    const role = useWatch({ control, name: 'role' });
    if (mailed) return <VerifyStep {...mailed} onBack={() => setMailed(undefined)} />;

    const fields = credentialFields(form);
    const roles = registerRequest.shape.role.options.map((value) => ({
        value,
        ...t(value, { returnObjects: true }),
    }));
    return (
        <Screen
            title={t('title')}
            onBack={() => goBack('/sign-in')}
            footer={<SaveButton form={form} label={t('submit')} />}
        >
            <RadioField control={control} name="role" label={t('role')} options={roles} />
            {role === 'professional' && (
                <>
                    <InputField
                        control={control}
                        name="inviteCode"
                        {...t('inviteCode', { returnObjects: true })}
                        autoCapitalize="characters"
                        autoComplete="off"
                        autoCorrect={false}
                    />
                    <InputField
                        control={control}
                        name="displayName"
                        {...t('displayName', { returnObjects: true })}
                        autoCapitalize="words"
                        autoComplete="name"
                    />
                </>
            )}
            <Column role="form">
                <InputField {...fields.email} name="email" />
                <SecretField {...fields.newPassword} name="password" label={t('password')} />
            </Column>
        </Screen>
    );
}

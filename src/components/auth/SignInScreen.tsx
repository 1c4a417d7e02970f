import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signInRequest } from 'domain/account/requests';
import { EMAIL_UNVERIFIED } from 'domain/account/user';
import { askForMail, type SignInRequests } from 'src/api/auth';
import { RequestFailure } from 'src/api/requestFailure';
import { Brand } from 'src/components/navigation/Brand';
import { KeptCopies } from 'src/components/sync/KeptCopies';
import {
    Banner,
    Button,
    Column,
    InputField,
    SaveButton,
    Screen,
    SecretField,
    useIsWide,
    useSaveForm,
} from 'src/components/ui';
import { useAccount, useAccountState } from 'src/context/account/AccountProvider';
import { useEntry } from 'src/features/auth/useEntry';

import { credentialFields } from './credentialFields';
import { VerifyStep } from './VerifyStep';

export function SignInScreen(): ReactNode {
    const { t } = useTranslation('auth');
    const wide = useIsWide();
    const state = useAccountState();
    const { reason, email = '' } = state.status === 'signed-out' ? state : {};
    const signIn = useEntry('sign-in');
    const [unverified, setUnverified] = useState<SignInRequests['sign-in'] & { mailed: boolean }>();
    const { guest } = useAccount();

    const form = useSaveForm({
        schema: signInRequest,
        defaultValues: { email, password: '' },
        guardLeaving: false,
        onSave: (credentials) =>
            signIn(credentials).catch(async (error: unknown) => {
                if (!(error instanceof RequestFailure) || error.code !== EMAIL_UNVERIFIED)
                    throw error;
                // The last code may have expired. If no new one can be sent, it is still worth a try.
                const mail = askForMail(guest, 'resend', { email: credentials.email });
                const [{ status }] = await Promise.allSettled([mail]);
                setUnverified({ ...credentials, mailed: status === 'fulfilled' });
            }),
    });
    if (unverified) return <VerifyStep {...unverified} onBack={() => setUnverified(undefined)} />;

    const fields = credentialFields(form);
    const forgot = (): void =>
        router.push({
            pathname: '/forgotten-password',
            params: { email: form.getValues('email') },
        });
    const footer = (
        <>
            <SaveButton form={form} label={t('signIn.title')} />
            <Button
                kind="secondary"
                label={t('register.title')}
                onPress={() => router.push('/register')}
            />
        </>
    );
    return (
        <Screen
            masthead={!wide && <Brand on="page" />}
            title={t('signIn.title')}
            subtitle={wide ? undefined : t('tagline')}
            footer={footer}
        >
            {reason && <Banner message={t(`signIn.after.${reason}`)} />}
            <Column role="form">
                <InputField
                    {...fields.email}
                    name="email"
                    enterKeyHint="next"
                    onSubmitEditing={() => form.setFocus('password')}
                />
                <SecretField {...fields.password} name="password" enterKeyHint="go" />
            </Column>
            <Button kind="link" compact label={t('signIn.forgot')} onPress={forgot} />
            <Button
                kind="link"
                compact
                label={t('privacy')}
                onPress={() => router.push('/privacy')}
            />
            <KeptCopies />
        </Screen>
    );
}

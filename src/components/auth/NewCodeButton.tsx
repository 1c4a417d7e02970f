import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { emailRequest } from 'domain/account/requests';
import { askForMail } from 'src/api/auth';
import { Button, useCommand, useToast } from 'src/components/ui';
import { useAccount } from 'src/context/account/AccountProvider';

interface Props {
    path: 'resend' | 'forgot-password';
    typedEmail: () => string;
}

export function NewCodeButton({ path, typedEmail }: Props): ReactNode {
    const { t } = useTranslation('auth', { keyPrefix: 'newCode' });
    const toast = useToast();
    const { guest } = useAccount();
    const send = useCommand(async () => {
        await askForMail(guest, path, emailRequest.parse({ email: typedEmail() }));
        toast(t('sent'));
    });
    return <Button kind="link" compact label={t('ask')} busy={send.busy} onPress={send.run} />;
}

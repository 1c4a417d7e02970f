import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useCommand, useDialog } from 'src/components/ui';
import { useAccount, useSession } from 'src/context/account/AccountProvider';
import { holdsUnsavedSession } from 'src/features/training/checkpoints';

interface Props {
    kind: 'secondary' | 'link';
}

/** Signing out wipes the device, so it first sends what it can and says what would be lost. */
export function SignOutButton({ kind }: Props): ReactNode {
    const { t } = useTranslation('account', { keyPrefix: 'signOut' });
    const dialog = useDialog();
    const { leave } = useAccount();
    const { user, store, sync } = useSession();

    const signOut = useCommand(async () => {
        if ((await store.outbox.count()).waiting > 0) await sync.now();
        const count = (await store.countUnsent()) + Number(await holdsUnsavedSession(store.values));
        const question =
            count > 0
                ? {
                      title: t('unsent', { count }),
                      message: t('loss'),
                      confirm: t('anyway'),
                      danger: true,
                  }
                : { title: t('question'), message: t(user.role), confirm: t('label') };
        if (await dialog.confirm({ ...question, cancel: t('stay') })) await leave('chosen');
    });

    return (
        <Button
            kind={kind}
            icon={kind === 'secondary' ? 'log-out-outline' : undefined}
            label={t('label')}
            busy={signOut.busy}
            onPress={signOut.run}
        />
    );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Text, useCommand, useDialog } from 'src/components/ui';
import { useAccount } from 'src/context/account/AccountProvider';
import { useObservable } from 'src/context/useObservable';

/** Offers to remove the records that an ended sign-in has left on this device. */
export function KeptCopies(): ReactNode {
    const { t } = useTranslation('sync', { keyPrefix: 'kept' });
    const dialog = useDialog();
    const { hasKeptCopies, removeKeptCopies } = useAccount();
    const remove = useCommand(async () => {
        const question = t('question', { returnObjects: true });
        if (await dialog.confirm({ ...question, danger: true })) await removeKeptCopies();
    });

    if (!useObservable(hasKeptCopies)) return null;
    return (
        <Column gap="xs">
            <Text variant="caption">{t('message')}</Text>
            <Button
                kind="link"
                compact
                label={t('remove')}
                busy={remove.busy}
                onPress={remove.run}
            />
        </Column>
    );
}

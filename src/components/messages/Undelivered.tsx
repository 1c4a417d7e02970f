import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Inline, Text, useCommand, useDialog } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';
import { sentence } from 'src/locales/i18n';
import type { Unsent } from 'src/store/outbox';

interface Props {
    unsent: Unsent;
}

/** Why the server would not take a message, and what its author can do about that. */
export function Undelivered({ unsent }: Props): ReactNode {
    const { t } = useTranslation(['messages', 'common']);
    const { outbox } = useSession().store;
    const dialog = useDialog();
    const retry = useCommand(() => outbox.retry(unsent));
    const discard = useCommand(async () => {
        const question = t('discard', { returnObjects: true });
        if (await dialog.confirm({ ...question, danger: true })) await outbox.discard(unsent);
    });
    return (
        <>
            <Text variant="label" color="danger">
                {sentence(unsent.refusal ?? '')}
            </Text>
            <Inline wrap gap="xl">
                <Button kind="link" compact label={t('common:retry')} onPress={retry.run} />
                <Button kind="link" compact label={t('common:delete')} onPress={discard.run} />
            </Inline>
        </>
    );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Grid, Text, useCommand, useDialog } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';
import { useWriteContent } from 'src/features/sync/useWriteContent';
import { formatAgo } from 'src/locales/format';
import { sentence } from 'src/locales/i18n';
import type { Unsent } from 'src/store/outbox';

interface Props {
    write: Unsent;
    now: Date;
}

export function RefusedWrite({ write, now }: Props): ReactNode {
    const { t } = useTranslation(['sync', 'common']);
    const dialog = useDialog();
    const { outbox } = useSession().store;
    const content = useWriteContent()(write);

    const retry = useCommand(() => outbox.retry(write));
    const discard = useCommand(async () => {
        const question = t('refused.discard', { returnObjects: true });
        if (await dialog.confirm({ ...question, danger: true })) await outbox.discard(write);
    });

    return (
        <Card
            title={t(`types.${write.type}`)}
            aside={<Text variant="caption">{formatAgo(write.record.updatedAt, now)}</Text>}
        >
            {content ? <Text selectable>{content}</Text> : null}
            <Banner tone="warning" message={sentence(write.refusal ?? '')} />
            <Grid minWidth={120} gap="sm">
                <Button kind="secondary" label={t('common:retry')} onPress={retry.run} />
                <Button kind="danger" label={t('refused.discard.confirm')} onPress={discard.run} />
            </Grid>
        </Card>
    );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { decodeError } from 'domain/input/fieldError';
import { Banner, Button, Card, Grid, Text, useCommand, useDialog } from 'src/components/ui';
import { useSession } from 'src/context/account/AccountProvider';
import type { RefusedChange } from 'src/features/sync/refusedChanges';
import { usePatientName } from 'src/features/sync/usePatientName';
import { useWriteContent } from 'src/features/sync/useWriteContent';
import { formatAgo, formatFacts } from 'src/locales/format';
import { sentence } from 'src/locales/i18n';
import { NO_ACCESS, type Unsent } from 'src/store/outbox';

interface Props {
    writes: RefusedChange;
    now: Date;
}

/** Once a folder is closed to them, a professional sees only their own words from it. */
function mayBeShown({ type, refusal }: Unsent): boolean {
    const isOwnWords = type === 'messages' || type === 'recommendations';
    return isOwnWords || decodeError(refusal ?? '').code !== NO_ACCESS;
}

export function RefusedCard({ writes, now }: Props): ReactNode {
    const { t } = useTranslation(['sync', 'common']);
    const dialog = useDialog();
    const { outbox } = useSession().store;
    const contentOf = useWriteContent();

    const { type, record, subject, refusal } =
        writes.find((write) => write.type === 'medicines') ?? writes[0];
    const about = formatFacts(usePatientName(record.patientId), subject.medicineName);
    const contents = record.deleted
        ? [t('refused.removal')]
        : writes.filter(mayBeShown).map(contentOf);
    const lines = [...new Set(contents)].filter((line) => line && line !== subject.medicineName);

    const retry = useCommand(() => outbox.retry(...writes));
    const discard = useCommand(async () => {
        const question = t('refused.discard', { returnObjects: true });
        if (await dialog.confirm({ ...question, danger: true })) await outbox.discard(...writes);
    });

    return (
        <Card
            title={t(`types.${type}`)}
            aside={<Text variant="caption">{formatAgo(record.updatedAt, now)}</Text>}
        >
            {about ? <Text variant="strong">{about}</Text> : null}
            {lines.map((line) => (
                <Text key={line} selectable>
                    {line}
                </Text>
            ))}
            <Banner tone="warning" message={sentence(refusal ?? '')} />
            <Grid minWidth={120} gap="sm">
                <Button kind="secondary" label={t('common:retry')} onPress={retry.run} />
                <Button kind="danger" label={t('refused.discard.confirm')} onPress={discard.run} />
            </Grid>
        </Card>
    );
}

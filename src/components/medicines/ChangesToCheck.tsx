import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { withBatchesApart } from 'domain/medicine-import/batches';
import { AddedTogether } from 'src/components/medicine-import/AddedTogether';
import { Button, Card, Column, useCommand } from 'src/components/ui';
import { useChangesToCheck } from 'src/features/medicines/useChangesToCheck';

import { AdviceToCheck } from './updates/AdviceToCheck';
import { ChangeToCheck } from './updates/ChangeToCheck';
import { DeletionToCheck } from './updates/DeletionToCheck';

/** What the care team changed, and any changes that crossed, until the reader says they saw it. */
export function ChangesToCheck(): ReactNode {
    const { t } = useTranslation('medicines');
    const { changed, deleted, advised, markSeen } = useChangesToCheck();
    const check = useCommand(markSeen);
    const count = changed.length + deleted.length + advised.length;
    if (!count) return null;

    const { batches, single } = withBatchesApart(changed);
    return (
        <Card tab={{ label: t('check.title', { count }), tone: 'info', icon: 'swap-horizontal' }}>
            <Column gap="xl">
                {deleted.map((medicine) => (
                    <DeletionToCheck key={medicine.id} {...medicine} />
                ))}
                {single.map((changes) => (
                    <ChangeToCheck key={changes.plan.medicine.id} {...changes} />
                ))}
                {batches.map((batch) => (
                    <AddedTogether key={batch.authorId + batch.at} {...batch} />
                ))}
                {advised.map((advice) => (
                    <AdviceToCheck key={advice.recommendation.id} {...advice} />
                ))}
            </Column>
            <Button
                kind="secondary"
                icon="checkmark"
                label={t('check.seen', { count })}
                busy={check.busy}
                onPress={check.run}
            />
        </Card>
    );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, useCommand } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useChangesToCheck } from 'src/features/medicines/useChangesToCheck';

import { ChangeToCheck } from './ChangeToCheck';

/** What the care team changed, and any changes that crossed, until the reader says they saw it. */
export function ChangesToCheck(): ReactNode {
    const { t } = useTranslation('medicines');
    const { records } = useFolder();
    const unchecked = useChangesToCheck();
    const check = useCommand(() => records.save(...unchecked.flatMap(({ writes }) => writes)));
    if (!unchecked.length) return null;

    const count = unchecked.length;
    return (
        <Card tab={{ label: t('check.title', { count }), tone: 'info', icon: 'swap-horizontal' }}>
            <Column gap="xl">
                {unchecked.map((changes) => (
                    <ChangeToCheck key={changes.plan.medicine.id} {...changes} />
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

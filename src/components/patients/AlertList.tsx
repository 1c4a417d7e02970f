import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from 'domain/patients/alert';
import { Button, Row, Section, useCommand, useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useReview } from 'src/features/patients/usePatients';
import { useNow } from 'src/features/records/useNow';
import { formatFacts } from 'src/locales/format';

import { AlertRow } from './AlertRow';
import { toPatientList } from './toPatientList';

interface Props {
    alerts: Alert[];
}

export function AlertList({ alerts }: Props): ReactNode {
    const { t } = useTranslation('alerts', { keyPrefix: 'review' });
    const name = useFolder().profile.displayName;
    const now = useNow();
    const toast = useToast();
    const setReviewed = useReview();

    const review = useCommand(async (seen: Alert[]) => {
        await setReviewed(seen, true);
        const done = formatFacts(t('marked', { count: seen.length }), name);
        toast(done, { undo: () => setReviewed(seen, false) });
    });

    return (
        <Section
            title={t('title')}
            aside={
                alerts.length > 1 && (
                    <Button
                        kind="link"
                        compact
                        label={t('markAll')}
                        onPress={() => review.run(alerts)}
                    />
                )
            }
        >
            {alerts.length === 0 && (
                <>
                    <Row
                        icon="checkmark-circle-outline"
                        tone="success"
                        title={t('calm.title')}
                        detail={t('calm.message')}
                    />
                    <Button
                        kind="secondary"
                        compact
                        icon="chevron-back"
                        label={t('calm.back')}
                        onPress={toPatientList}
                    />
                </>
            )}
            {alerts.map((alert) => (
                <AlertRow
                    key={alert.id}
                    alert={alert}
                    now={now}
                    action={{
                        label: t('mark'),
                        icon: 'checkmark',
                        onPress: () => review.run([alert]),
                    }}
                />
            ))}
        </Section>
    );
}

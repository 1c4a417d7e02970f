import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from 'domain/patients/alert';
import { Button, Section, useCommand, useToast } from 'src/components/ui';
import { useReview } from 'src/features/patients/usePatients';
import { useNow } from 'src/features/records/useNow';

import { AlertRow } from './AlertRow';

interface Props {
    alerts: Alert[];
}

const [AT_FIRST, PAGE] = [3, 20];

export function ReviewedAlerts({ alerts }: Props): ReactNode {
    const { t } = useTranslation(['alerts', 'common']);
    const now = useNow();
    const toast = useToast();
    const setReviewed = useReview();
    const [shown, setShown] = useState(AT_FIRST);

    const bringBack = useCommand(async (alert: Alert) => {
        await setReviewed([alert], false);
        toast(t('review.broughtBack'));
    });
    if (!alerts.length) return null;

    const action = { label: t('review.bringBack'), icon: 'arrow-up' } as const;
    return (
        <Section title={t('review.reviewed')}>
            {alerts.slice(0, shown).map((alert) => (
                <AlertRow
                    key={alert.id}
                    alert={alert}
                    now={now}
                    quiet
                    action={{ ...action, onPress: () => bringBack.run(alert) }}
                />
            ))}
            {alerts.length > shown && (
                <Button
                    kind="secondary"
                    compact
                    label={t('common:showMore')}
                    onPress={() => setShown(shown + PAGE)}
                />
            )}
        </Section>
    );
}

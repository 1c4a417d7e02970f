import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from 'domain/patients/alert';
import {
    Button,
    IconButton,
    Row,
    Section,
    useCommand,
    useIsWide,
    useToast,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { alertPath } from 'src/features/patients/alertPath';
import { useAlertWords } from 'src/features/patients/useAlertWords';
import { useReview } from 'src/features/patients/usePatients';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';

import { lookOf } from './alertLook';

interface Props {
    alerts: Alert[];
}

export function AlertList({ alerts }: Props): ReactNode {
    const { t } = useTranslation('patients', { keyPrefix: 'overview' });
    const { zone } = useFolder();
    const router = useFolderRouter();
    const words = useAlertWords();
    const wide = useIsWide();
    const now = useNow();
    const toast = useToast();
    const setReviewed = useReview();

    const review = useCommand(async (seen: Alert[]) => {
        await setReviewed(seen, true);
        toast(t('reviewed', { count: seen.length }), { undo: () => setReviewed(seen, false) });
    });

    function reviewButton(alert: Alert): ReactNode {
        const name = t('reviewOne', { alert: words.label(alert) });
        const button = { icon: 'checkmark-done', onPress: () => review.run([alert]) } as const;
        if (!wide) return <IconButton {...button} label={name} />;
        return (
            <Button {...button} kind="secondary" compact label={t('review')} aria-label={name} />
        );
    }

    return (
        <Section
            title={t('alerts')}
            aside={
                alerts.length > 1 && (
                    <Button
                        kind="link"
                        compact
                        label={t('reviewAll')}
                        onPress={() => review.run(alerts)}
                    />
                )
            }
        >
            {alerts.length === 0 && (
                <Row
                    icon="checkmark-circle-outline"
                    tone="success"
                    title={t('calm.title')}
                    detail={t('calm.message')}
                />
            )}
            {alerts.map((alert) => (
                <Row
                    key={alert.id}
                    {...lookOf(alert)}
                    title={words.label(alert)}
                    detail={words.detail(alert, zone, now)}
                    action={reviewButton(alert)}
                    onPress={() => router.push(alertPath(alert))}
                />
            ))}
        </Section>
    );
}

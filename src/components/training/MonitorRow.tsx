import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { conditionOf, restingBpm } from 'domain/training/link';
import { Button, Chip, Row } from 'src/components/ui';
import { useTrainer, useTraining } from 'src/features/training/useTrainer';
import { formatFacts } from 'src/locales/format';

const LOW_BATTERY = 15;

interface Props {
    /** On before a session, where it is the resting rate. Elsewhere the rate is shown in large. */
    showsRate?: boolean;
    /** Off on the screen that it would open. */
    opens?: boolean;
}

export const MonitorRow = memo(function MonitorRow({
    showsRate = false,
    opens = true,
}: Props): ReactNode {
    const { t } = useTranslation('training');
    const { pairing } = useTrainer();
    const monitor = useTraining(({ link }) => link?.monitor);
    const confirmed = useTraining(({ link }) => link?.confirmed);
    const condition = useTraining(({ link }) => link && conditionOf(link));
    const battery = useTraining(({ link }) => link?.battery ?? null);
    const bpm = useTraining(({ link }) => (showsRate ? link?.reading?.bpm : undefined));
    const resting = useTraining(({ link }) => (showsRate ? restingBpm(link) : null));
    const onPress = opens ? () => router.push('/training/monitor') : undefined;
    if (!monitor || !condition) {
        return (
            <Row
                icon="bluetooth"
                title={t('monitor.add')}
                detail={t('monitor.optional')}
                onPress={onPress}
            />
        );
    }

    const facts = formatFacts(
        t(`monitor.status.${condition}`),
        resting
            ? t('monitor.resting', { bpm: resting })
            : bpm !== undefined && t('monitor.bpm', { bpm }),
        battery !== null && t('monitor.battery', { percent: battery }),
    );
    return (
        <Row
            icon="bluetooth"
            title={monitor.name ?? t('monitor.title')}
            detail={confirmed || !opens ? facts : t('monitor.unconfirmed')}
            onPress={onPress}
            trailing={
                battery !== null &&
                battery <= LOW_BATTERY && (
                    <Chip
                        tone="warning"
                        icon="battery-dead-outline"
                        label={t('monitor.lowBattery')}
                    />
                )
            }
            action={
                (condition === 'off' || condition === 'notChosen') && (
                    <Button
                        kind="secondary"
                        compact
                        label={t('monitor.connect')}
                        onPress={pairing.reconnect}
                    />
                )
            }
        />
    );
});

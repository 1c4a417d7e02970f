import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, goBack, Row, Screen, Section } from 'src/components/ui';
import { useMonitorSearch } from 'src/features/training/useMonitorSearch';
import { useTrainer } from 'src/features/training/useTrainer';

import { MonitorAdvice } from './MonitorAdvice';

function strengthOf(rssi: number): 'strong' | 'fair' | 'weak' {
    if (rssi >= -65) return 'strong';
    return rssi >= -80 ? 'fair' : 'weak';
}

export function FindMonitorScreen(): ReactNode {
    const { t } = useTranslation('training');
    const { pairing } = useTrainer();
    const { nearby, looking, fault, ask } = useMonitorSearch();
    const leave = (): void => goBack('/training');
    return (
        <Screen
            title={t('monitor.title')}
            onBack={leave}
            footer={
                fault === 'unsupported' ? (
                    <Button label={t('pairing.without')} onPress={leave} />
                ) : (
                    <Button icon="bluetooth" label={t('pairing.search')} onPress={ask} />
                )
            }
        >
            <EmptyState
                icon="heart-outline"
                title={t('pairing.intro')}
                message={t('pairing.how')}
            />
            {nearby.length > 0 && (
                <Section title={t('pairing.nearby')}>
                    {nearby.map((monitor) => (
                        <Row
                            key={monitor.id}
                            icon="bluetooth"
                            title={monitor.name ?? t('monitor.title')}
                            detail={
                                monitor.rssi === null
                                    ? undefined
                                    : t(`pairing.signal.${strengthOf(monitor.rssi)}`)
                            }
                            onPress={() => pairing.choose(monitor)}
                        />
                    ))}
                </Section>
            )}
            {looking > 0 && <Banner icon="search" message={t('pairing.looking')} />}
            {(fault !== 'unreachable' || (!looking && !nearby.length)) && (
                <MonitorAdvice about={fault} />
            )}
        </Screen>
    );
}

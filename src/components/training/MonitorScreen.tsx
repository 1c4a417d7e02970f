import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { conditionOf, type Link } from 'domain/training/link';
import {
    Button,
    Card,
    Column,
    goBack,
    Screen,
    Text,
    useCommand,
    useDialog,
} from 'src/components/ui';
import { useTrainer, useTraining, useWatchedMonitor } from 'src/features/training/useTrainer';

import { FindMonitorScreen } from './FindMonitorScreen';
import { MonitorAdvice } from './MonitorAdvice';
import { MonitorRow } from './MonitorRow';

const leave = (): void => goBack('/training');

function ChosenMonitorScreen({ link }: { link: Link }): ReactNode {
    const { t } = useTranslation(['training', 'common']);
    const { pairing } = useTrainer();
    const dialog = useDialog();
    const confirm = useCommand(() => pairing.confirm().then(leave));
    const forget = useCommand(async () => {
        const question = t('monitor.forgetQuestion', { returnObjects: true });
        if (await dialog.confirm({ ...question, danger: true })) await pairing.forget();
    });

    const footer = link.confirmed ? (
        <Button label={t('common:done')} onPress={leave} />
    ) : (
        <Button label={t('pairing.confirm')} onPress={confirm.run} />
    );
    return (
        <Screen title={t('monitor.title')} onBack={leave} footer={footer}>
            <Card title={link.confirmed ? undefined : t('pairing.question')}>
                <Column gap="none" align="center">
                    <Text variant="display">{link.reading?.bpm ?? t('live.blank')}</Text>
                    <Text>{t('live.unit')}</Text>
                </Column>
                {!link.confirmed && <Text variant="caption">{t('pairing.check')}</Text>}
            </Card>
            <MonitorRow opens={false} />
            <MonitorAdvice about={conditionOf(link)} />
            <Button
                kind="secondary"
                label={t(link.confirmed ? 'monitor.forget' : 'pairing.reject')}
                onPress={link.confirmed ? forget.run : pairing.reject}
            />
        </Screen>
    );
}

export function MonitorScreen(): ReactNode {
    const { pairing } = useTrainer();
    const ready = useWatchedMonitor();
    const link = useTraining((state) => state.link);
    useEffect(() => pairing.reject, [pairing]);

    if (!ready) return null;
    return link ? <ChosenMonitorScreen link={link} /> : <FindMonitorScreen />;
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Bullets, Button, Card, goBack, Screen, Text, useCommand } from 'src/components/ui';
import { useDevice } from 'src/context/device';
import { useObservable } from 'src/context/useObservable';
import { canRemind, useReminderScheduler } from 'src/features/reminders/reminderScheduler';

import { ReminderBanner } from './ReminderBanner';

/** "Reminders not coming?": a test, and the settings that most often hold reminders back. */
export function ReminderHelpScreen(): ReactNode {
    const { t } = useTranslation('reminders', { keyPrefix: 'help' });
    const { notifier } = useDevice();
    const scheduler = useReminderScheduler();
    const obstacle = useObservable(scheduler.obstacle);
    const place = notifier.openSettings ? 'phone' : 'browser';

    const [sent, setSent] = useState(false);
    const test = useCommand(async () => {
        await scheduler.sendTest();
        setSent(true);
    });
    const battery = useCommand(async () => notifier.openBatterySettings?.());

    return (
        <Screen title={t('title')} onBack={() => goBack('/account')}>
            <ReminderBanner />
            {canRemind(obstacle) && (
                <Card title={t('test.title')}>
                    <Text>{t(`test.${place}`)}</Text>
                    <Button
                        icon="notifications-outline"
                        label={t('test.send')}
                        busy={test.busy}
                        onPress={test.run}
                    />
                    {sent && <Banner tone="success" message={t('test.sent')} />}
                </Card>
            )}
            {notifier.openBatterySettings && (
                <Card title={t('battery.title')}>
                    <Text>{t('battery.message')}</Text>
                    <Button kind="secondary" label={t('battery.open')} onPress={battery.run} />
                </Card>
            )}
            <Card title={t('checks.title')}>
                <Bullets items={t(`checks.${place}`, { returnObjects: true })} />
            </Card>
        </Screen>
    );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Text, useCommand } from 'src/components/ui';
import { useDevice } from 'src/context/device';
import { useObservable } from 'src/context/useObservable';
import { useReminderScheduler } from 'src/features/reminders/reminderScheduler';

/** Says why reminders will not come, and leads to where that is put right. */
export function ReminderBanner(): ReactNode {
    const { t } = useTranslation('reminders');
    const { notifier } = useDevice();
    const scheduler = useReminderScheduler();
    const obstacle = useObservable(scheduler.obstacle);
    const fix = useCommand(async () => {
        if (obstacle === 'undecided') await notifier.requestPermission();
        if (obstacle === 'denied') await notifier.openSettings?.();
        if (obstacle === 'inexact') await notifier.exactAlarms?.openSettings();
        await scheduler.renew();
    });

    const icon = 'notifications-off-outline';
    if (obstacle === null) return null;
    if (obstacle === 'unavailable') return <Banner icon={icon} message={t('unavailable')} />;
    return (
        <Banner
            tone="warning"
            icon={icon}
            title={t(`obstacles.${obstacle}.title`)}
            message={t(`obstacles.${obstacle}.message`)}
            action={{ label: t(`obstacles.${obstacle}.action`), onPress: fix.run }}
        />
    );
}

export function BrowserReminderNote(): ReactNode {
    const { t } = useTranslation('reminders');
    const { notifier } = useDevice();
    const obstacle = useObservable(useReminderScheduler().obstacle);
    if (obstacle || notifier.openSettings) return null;
    return (
        <Text variant="caption" align="center">
            {t('onlyWhileOpen')}
        </Text>
    );
}

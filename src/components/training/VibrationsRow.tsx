import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { type CueSignal, SIGNALS } from 'domain/training/cues';
import { Button, type IconName, Row, Sheet, Text } from 'src/components/ui';
import { useDevice } from 'src/context/device';

const ICONS: Record<CueSignal, IconName> = {
    next: 'play-forward-outline',
    slowDown: 'trending-down',
    stop: 'hand-left-outline',
};

/** Lets the patient feel each vibration before it matters. */
export function VibrationsRow(): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'signals' });
    const { workoutRuntime } = useDevice();
    const [open, setOpen] = useState(false);
    return (
        <>
            <Row
                icon="phone-portrait-outline"
                title={t('title')}
                detail={t('detail')}
                onPress={() => setOpen(true)}
            />
            {open && (
                <Sheet title={t('title')} onClose={() => setOpen(false)}>
                    {SIGNALS.map((signal) => (
                        <Row
                            key={signal}
                            icon={ICONS[signal]}
                            title={t(`${signal}.meaning`)}
                            detail={t(`${signal}.feel`)}
                            action={
                                <Button
                                    kind="secondary"
                                    compact
                                    label={t('try')}
                                    aria-label={t('tryOne', { meaning: t(`${signal}.meaning`) })}
                                    onPress={() => workoutRuntime.vibrate(signal)}
                                />
                            }
                        />
                    ))}
                    <Text variant="caption">
                        {t(Platform.OS === 'web' ? 'inBrowser' : 'onPhone')}
                    </Text>
                </Sheet>
            )}
        </>
    );
}

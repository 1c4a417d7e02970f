import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Slot, SplashScreen } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { Themed } from 'src/components/ui/Themed';
import { useAccount, useAccountState } from 'src/context/account/AccountProvider';
import { useDevice } from 'src/context/device';
import { i18n } from 'src/locales/i18n';

import { OneTabOnly } from './OneTabOnly';
import { StopPage } from './StopPage';

void SplashScreen.preventAutoHideAsync();

export function RootFrame(): ReactNode {
    const { tabLock } = useDevice();
    return (
        <I18nextProvider i18n={i18n}>
            <Themed>
                {tabLock ? (
                    <OneTabOnly lock={tabLock}>
                        <Routes />
                    </OneTabOnly>
                ) : (
                    <Routes />
                )}
            </Themed>
        </I18nextProvider>
    );
}

function Routes(): ReactNode {
    const { t } = useTranslation();
    const { resume } = useAccount();
    const { status } = useAccountState();
    // Fetched while the store opens, so that the first screen has its icons.
    useFonts(Ionicons.font);
    useEffect(() => void resume(), [resume]);
    useEffect(() => {
        if (status !== 'loading') SplashScreen.hide();
    }, [status]);

    if (status !== 'unreadable') return <Slot />;
    return (
        <StopPage
            icon="lock-closed-outline"
            title={t('unreadable.title')}
            message={t('unreadable.message')}
            action={{ label: t('retry'), onPress: () => void resume() }}
        />
    );
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { Slot, SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { useTheme } from 'src/components/ui';
import { useAccount, useAccountState } from 'src/context/account/AccountProvider';
import { useDevice } from 'src/context/device';
import { i18n } from 'src/locales/i18n';

import { OneTabOnly } from './OneTabOnly';
import { StopPage } from './StopPage';

void SplashScreen.preventAutoHideAsync();

export function RootFrame(): ReactNode {
    const { tabLock } = useDevice();
    const { dark, colors } = useTheme();
    const navigationTheme = useMemo(() => {
        const base = dark ? DarkTheme : DefaultTheme;
        return { ...base, colors: { ...base.colors, background: colors.page } };
    }, [dark, colors]);

    return (
        <I18nextProvider i18n={i18n}>
            <ThemeProvider value={navigationTheme}>
                <StatusBar />
                {tabLock ? (
                    <OneTabOnly lock={tabLock}>
                        <Routes />
                    </OneTabOnly>
                ) : (
                    <Routes />
                )}
            </ThemeProvider>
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

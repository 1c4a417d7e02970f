import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { Notices } from 'src/components/ui/Notices';
import { Themed } from 'src/components/ui/Themed';
import { useAccount, useAccountState } from 'src/context/account/AccountProvider';
import { i18n } from 'src/locales/i18n';

import { OtherTabPage } from './OtherTabPage';
import { OutdatedPage } from './OutdatedPage';
import { StopPage, WaitPage } from './StopPage';

void SplashScreen.preventAutoHideAsync();

interface Props {
    children: ReactNode;
}

/**
 * Holds the router back until the stored sign-in is known. A router without its screens would
 * shorten the browser's address, and a reload would then lose the page.
 */
export function StartUp({ children }: Props): ReactNode {
    return (
        <I18nextProvider i18n={i18n}>
            <Themed>
                {/* For the pages that are open to everyone. */}
                <Notices>
                    <OnceResumed>{children}</OnceResumed>
                </Notices>
            </Themed>
        </I18nextProvider>
    );
}

function OnceResumed({ children }: Props): ReactNode {
    const { t } = useTranslation();
    const { resume } = useAccount();
    const { status } = useAccountState();
    const [known, setKnown] = useState(false);
    if (!known && status !== 'loading') setKnown(true);

    // Fetched while the store opens, so that the first screen has its icons.
    useFonts(Ionicons.font);
    useEffect(() => void resume(), [resume]);
    useEffect(() => {
        if (known) SplashScreen.hide();
    }, [known]);

    if (!known) return <WaitPage />;
    if (status === 'other-tab') return <OtherTabPage />;
    if (status === 'outdated') return <OutdatedPage outdated="app-outdated" />;
    if (status !== 'unreadable') return children;
    return (
        <StopPage
            icon="lock-closed-outline"
            title={t('unreadable.title')}
            message={t('unreadable.message')}
            action={{ label: t('retry'), onPress: () => void resume() }}
        />
    );
}

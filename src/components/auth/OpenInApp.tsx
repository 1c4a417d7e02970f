import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner, useIsWide } from 'src/components/ui';
import { useLinkParams } from 'src/features/auth/useLinkParams';

/** In a phone's browser, hands a mailed link on to the app before its code is used up. */
export function OpenInApp(): ReactNode {
    const { t } = useTranslation('auth', { keyPrefix: 'inApp' });
    const params = useLinkParams();
    const page = usePathname();
    if (useIsWide() || Platform.OS !== 'web' || !params.code) return null;

    const query = new URLSearchParams(params).toString();
    const address = `${String(Constants.expoConfig?.scheme)}:/${page}?${query}`;
    const action = { label: t('open'), onPress: () => void openURL(address) };
    return <Banner icon="phone-portrait-outline" message={t('offer')} action={action} />;
}

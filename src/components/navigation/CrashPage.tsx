import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { type ErrorBoundaryProps, useSegments } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Column, Text } from 'src/components/ui';
import { crashReport } from 'src/features/navigation/crashReport';

import { StopPage } from './StopPage';

export function CrashPage({ error, retry }: ErrorBoundaryProps): ReactNode {
    const { t } = useTranslation();
    // The router forgets the route once its screen is gone.
    const [route] = useState(useSegments().join('/'));
    const [copied, setCopied] = useState<boolean>();

    function copy(): void {
        const version = Constants.expoConfig?.version ?? '';
        const report = crashReport(error, { version, platform: Platform.OS, route });
        setStringAsync(report).then(setCopied, () => setCopied(false));
    }

    return (
        <StopPage
            icon="bandage-outline"
            title={t('crash.title')}
            message={t('crash.message')}
            action={{ label: t('retry'), onPress: () => void retry() }}
        >
            <Column gap="sm" aria-live="polite">
                <Button kind="link" label={t('crash.copy')} onPress={copy} />
                {copied !== undefined && (
                    <Text variant="caption" align="center">
                        {t(copied ? 'crash.copied' : 'crash.notCopied')}
                    </Text>
                )}
            </Column>
        </StopPage>
    );
}

import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from './theme';

/** Most reads are over sooner than this, and should not flash a spinner. */
const PATIENCE_MS = 250;

export function Spinner(): ReactNode {
    const { t } = useTranslation();
    const { colors, space } = useTheme();
    const [slow, setSlow] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
        return () => clearTimeout(timer);
    }, []);
    return (
        <ActivityIndicator
            aria-label={t('loading')}
            animating={slow}
            size="large"
            color={colors.brand}
            style={{ padding: space.xxl }}
        />
    );
}

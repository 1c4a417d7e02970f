import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Supply } from 'domain/medicines/records';
import { expiryOf } from 'domain/medicines/supply';
import { Chip } from 'src/components/ui';
import { dayWords } from 'src/features/medicines/scheduleWords';

/** Shows once it is time to replace the pack. */
export function ExpiryChip({ supply, today }: { supply: Supply; today: string }): ReactNode {
    const { t } = useTranslation('treatment');
    const expiry = expiryOf(supply, today);
    if (!expiry?.replaceDue) return null;
    const label =
        expiry.inDays < 0 ? t('expired') : t('expires', { day: dayWords(expiry.date, today) });
    return <Chip tone="warning" icon="hourglass-outline" label={label} />;
}

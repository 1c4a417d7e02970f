import type { ReactNode } from 'react';

import type { Supply } from 'domain/medicines/records';
import { expiryOf } from 'domain/medicines/supply';
import { Chip } from 'src/components/ui';
import { expiryWords } from 'src/features/medicines/stateWords';

/** Shows once it is time to replace the pack. */
export function ExpiryChip({ supply, today }: { supply: Supply; today: string }): ReactNode {
    const expiry = expiryOf(supply, today);
    if (!expiry?.replaceDue) return null;
    return <Chip tone="warning" icon="hourglass-outline" label={expiryWords(expiry, today)} />;
}

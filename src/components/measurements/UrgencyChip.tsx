import type { ReactNode } from 'react';

import type { Measurement } from 'domain/measurements/records';
import { readingConcern } from 'domain/safety/readings';
import { useReadingWords } from 'src/features/measurements/useReadingWords';

import { Chip } from '../ui';

const ICONS = { urgent: 'alert-circle', warning: 'warning-outline' } as const;

export function UrgencyChip({ reading }: { reading: Measurement }): ReactNode {
    const words = useReadingWords();
    const concern = readingConcern(reading);
    if (!concern) return null;
    return (
        <Chip
            tone={concern.severity}
            icon={ICONS[concern.severity]}
            label={words.concern(concern)}
        />
    );
}

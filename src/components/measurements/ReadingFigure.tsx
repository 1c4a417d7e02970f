import type { ReactNode } from 'react';

import type { Measurement } from 'domain/measurements/records';
import { useReadingWords } from 'src/features/measurements/useReadingWords';

import { Chip, Inline, Text } from '../ui';
import { UrgencyChip } from './UrgencyChip';

export function ReadingFigure({ reading }: { reading: Measurement }): ReactNode {
    const { figure, unit } = useReadingWords().parts(reading);
    return (
        <Inline wrap justify="space-between">
            <Text variant="figure">
                {figure} <Text>{unit}</Text>
            </Text>
            <UrgencyChip reading={reading} />
            {reading.kind === 'lab' && <Chip label={reading.values.test} />}
        </Inline>
    );
}

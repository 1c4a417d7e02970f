import type { ReactNode } from 'react';

import type { TimedReading } from 'domain/measurements/readingForm';
import type { Measurement } from 'domain/measurements/records';
import { readingPath } from 'src/features/measurements/readingPath';
import { useCorrectReading } from 'src/features/measurements/useReadingWrites';

import { goBack } from '../ui';
import { AddressedReading } from './AddressedReading';
import { ReadingEditor } from './ReadingEditor';

export function CorrectReadingScreen(): ReactNode {
    const correctReading = useCorrectReading();

    async function save(existing: Measurement, corrected: TimedReading): Promise<void> {
        await correctReading(existing, corrected);
        goBack(readingPath(existing));
    }

    return (
        <AddressedReading>
            {(existing) => (
                <ReadingEditor
                    kind={existing.kind}
                    existing={existing}
                    onSave={(next) => save(existing, next)}
                />
            )}
        </AddressedReading>
    );
}

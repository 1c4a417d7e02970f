import type { ReactNode } from 'react';

import type { TimedReading } from 'domain/measurements/readingForm';
import type { Measurement } from 'domain/measurements/records';
import { put } from 'domain/records/writes';
import { useFolder } from 'src/context/folder';
import { readingPath } from 'src/features/measurements/readingPath';

import { goBack } from '../ui';
import { AddressedReading } from './AddressedReading';
import { ReadingEditor } from './ReadingEditor';

export function CorrectReadingScreen(): ReactNode {
    const { records } = useFolder();

    async function save(existing: Measurement, corrected: TimedReading): Promise<void> {
        await records.save(put('measurements', existing.id, { ...existing, ...corrected }));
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

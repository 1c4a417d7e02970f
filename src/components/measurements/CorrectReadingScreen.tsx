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

    async function save(held: Measurement, corrected: TimedReading): Promise<void> {
        await records.save(put('measurements', held.id, { ...held, ...corrected }));
        goBack(readingPath(held));
    }

    return (
        <AddressedReading>
            {(held) => (
                <ReadingEditor kind={held.kind} held={held} onSave={(next) => save(held, next)} />
            )}
        </AddressedReading>
    );
}

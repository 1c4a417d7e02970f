import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { undo } from 'domain/agenda/commands';
import type { TimedReading } from 'domain/measurements/readingForm';
import type { Measurement } from 'domain/measurements/records';
import { put, remove } from 'domain/records/writes';
import { readingConcern } from 'domain/safety/readings';
import { DAY } from 'domain/time/units';
import { useFolder } from 'src/context/folder';
import { useTaskCompletion } from 'src/features/agenda/useTaskCompletion';

import { readWeightGain } from './useWeightGain';

/** Also completes the task that asked for the reading. */
export function useAddReading(): (
    reading: TimedReading,
) => Promise<{ id: string; hasNotice: boolean }> {
    const { records, zone } = useFolder();
    const completeTask = useTaskCompletion();
    // Fixed for the screen, so that saving again while it closes cannot make a second reading.
    const [id] = useState(() => randomUUID());

    return async (reading) => {
        const logged = { recordId: id, at: reading.takenAt, what: reading.kind };
        await records.save(put('measurements', id, reading), ...(await completeTask(logged)));
        const notice =
            readingConcern(reading) ?? (await readWeightGain(records, { ...reading, id }, zone));
        return { id, hasNotice: notice !== null };
    };
}

export function useCorrectReading(): (
    existing: Measurement,
    corrected: TimedReading,
) => Promise<void> {
    const { records } = useFolder();
    return ({ id, source, sessionId }, corrected) =>
        records.save(put('measurements', id, { ...corrected, source, sessionId }));
}

/** Also reopens the task that the reading completed. */
export function useDeleteReading(): (reading: Measurement) => Promise<void> {
    const { records } = useFolder();
    return async (reading) => {
        const [from, to] = [-2, 2].map((days) =>
            new Date(Date.parse(reading.takenAt) + days * DAY).toISOString(),
        );
        const nearby = await records.list('occurrences', { from, to });
        const completed = nearby.filter(({ recordId }) => recordId === reading.id);
        await records.save(remove('measurements', reading.id), ...completed.map(undo));
    };
}

import type { UseQueryResult } from '@tanstack/react-query';
import { dequal } from 'dequal';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Measurement } from 'domain/measurements/records';
import { HOUR } from 'domain/time/units';
import { localDate } from 'domain/time/zone';
import { planTaskId } from 'domain/training/plan';
import type { SessionFields, TrainingSession } from 'domain/training/records';
import { trackFor, workoutMinutes, workoutOn } from 'domain/training/workouts';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

import { addSession, deleteSession, updateSession } from './sessionStore';
import { readPlan } from './usePlan';

const TYPE = 'training-sessions';

export function useSavedSession(id: string): UseQueryResult<TrainingSession | null> {
    return useFolderQuery(['training-session', id], [TYPE], (records) => records.get(TYPE, id));
}

export function useLatestSessions(limit: number): UseQueryResult<TrainingSession[]> {
    return useFolderQuery(
        ['training-sessions', limit],
        [TYPE],
        (records) => records.list(TYPE, { newestFirst: true, limit }),
        { keepPrevious: true },
    );
}

/** How near a session a blood pressure has to be to belong with it. */
export const PRESSURE_WITHIN = HOUR;

export function useSessionPressures({ startedAt, endedAt }: SessionFields): Measurement[] {
    const slice = {
        groupKey: 'bp',
        from: new Date(Date.parse(startedAt) - PRESSURE_WITHIN).toISOString(),
        to: new Date(Date.parse(endedAt ?? startedAt) + PRESSURE_WITHIN).toISOString(),
    };
    const query = useFolderQuery(['session-pressures', slice], ['measurements'], (records) =>
        records.list('measurements', slice),
    );
    return query.data ?? [];
}

/** For a session that was done elsewhere. It resolves to the new id. */
export function useAddSession(): (session: SessionFields) => Promise<string> {
    const folder = useFolder();
    return async (session) => {
        const id = randomUUID();
        const date = localDate(session.startedAt, folder.zone);
        const plan = await readPlan(folder.records);
        const track = plan ? trackFor(plan, date, session.activity) : 'main';
        const taskId = plan?.secondActivity ? planTaskId(folder.patientId, track) : undefined;
        const plannedMinutes = plan && workoutMinutes(workoutOn(plan, track, date));
        await addSession(folder, { id, task: { taskId } }, { ...session, plannedMinutes });
        return id;
    };
}

export function useUpdateSession(id: string): (changes: Partial<SessionFields>) => Promise<void> {
    const { records } = useFolder();
    return (changes) => updateSession(records, id, changes);
}

export function useDeleteSession(): (session: TrainingSession) => Promise<void> {
    const { records } = useFolder();
    return (session) => deleteSession(records, session);
}

interface SavedAnswer<Value> {
    value: Value;
    onChange: (value: Value) => void;
    /** The last answer could not be saved, and `value` is back at the stored one. */
    failed: boolean;
}

/** An answer that is saved as it is given: someone who feels ill may never reach a button. */
export function useSavedAnswer<Field extends 'effort' | 'symptoms'>(
    session: TrainingSession,
    field: Field,
): SavedAnswer<TrainingSession[Field]> {
    const update = useUpdateSession(session.id);
    const [given, setGiven] = useState<TrainingSession[Field]>();
    const [failed, setFailed] = useState(false);
    // Once it is stored, a change from another screen or device shows here too.
    if (given !== undefined && dequal(given, session[field])) setGiven(undefined);
    return {
        value: given ?? session[field],
        failed,
        onChange: (value) => {
            setGiven(value);
            setFailed(false);
            update({ [field]: value }).catch(() => {
                setGiven(undefined);
                setFailed(true);
            });
        },
    };
}

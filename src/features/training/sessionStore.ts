import { put } from 'domain/records/writes';
import { sessionRemovals, sessionWrites } from 'domain/training/finish';
import type { SessionSetup } from 'domain/training/liveSession';
import type { SessionFields, Symptom, TrainingSession } from 'domain/training/records';
import type { OpenFolder } from 'src/context/folder';
import { taskCompletion } from 'src/features/agenda/taskCompletion';
import type { FolderRecords } from 'src/store/store';
import { createQueue } from 'src/utils/queue';

/** Two quick ticks, or a tick and the recovery reading, must not overwrite each other. */
const inTurn = createQueue();

/** Saves it with its exercise reading, and completes the training task of its day. */
export function addSession(
    folder: Pick<OpenFolder, 'records' | 'zone'>,
    { id, task }: Pick<SessionSetup, 'id' | 'task'>,
    session: SessionFields,
): Promise<void> {
    const logged = { recordId: id, at: session.startedAt, what: 'training', ...task } as const;
    return inTurn(async () => {
        const completion = await taskCompletion(folder, logged);
        await folder.records.save(...sessionWrites(id, session), ...completion);
    });
}

/** A session that is still under way. `addSession` replaces it at the end. */
export function saveUnfinished(
    records: FolderRecords,
    id: string,
    session: SessionFields,
): Promise<void> {
    return inTurn(() =>
        records.save(put('training-sessions', id, { ...session, state: 'running' })),
    );
}

function changeSession(
    records: FolderRecords,
    id: string,
    changesTo: (stored: TrainingSession) => Partial<SessionFields>,
): Promise<void> {
    return inTurn(async () => {
        const stored = await records.get('training-sessions', id);
        if (stored) await records.save(...sessionWrites(id, { ...stored, ...changesTo(stored) }));
    });
}

export function updateSession(
    records: FolderRecords,
    id: string,
    changes: Partial<SessionFields>,
): Promise<void> {
    return changeSession(records, id, () => changes);
}

export function addSymptom(records: FolderRecords, id: string, symptom: Symptom): Promise<void> {
    return changeSession(records, id, ({ symptoms }) => ({
        symptoms: [...new Set([...symptoms, symptom])],
    }));
}

/** Also removes its exercise reading, and reopens the task that it completed. */
export function deleteSession(records: FolderRecords, session: TrainingSession): Promise<void> {
    return inTurn(async () => {
        const tasks = (await records.list('tasks')).filter(({ type }) => type === 'training');
        const occurrences = await Promise.all(
            tasks.map(({ id }) => records.list('occurrences', { groupKey: id })),
        );
        await records.save(...sessionRemovals(session.id, session, occurrences.flat()));
    });
}

import { answerChestPain } from 'domain/agenda/chestPain';
import { confirm, confirmTakenAt, leaveOut, skip, undo } from 'domain/agenda/commands';
import type { ChestPainAnswers, Occurrence, SkipReason } from 'domain/agenda/occurrence';
import { useFolder } from 'src/context/folder';

import { saveUndoably, type Undo } from './reopen';

export function useConfirmDoses(): (
    doses: Occurrence[],
    takenAt: Date,
    now: Date,
) => Promise<Undo> {
    const { records } = useFolder();
    return (doses, takenAt, now) =>
        saveUndoably(
            records,
            doses.map((dose) => confirmTakenAt(dose, takenAt, now)),
        );
}

export function useCompleteTask(): (occurrence: Occurrence, note: string) => Promise<Undo> {
    const { records } = useFolder();
    return (occurrence, note) =>
        saveUndoably(records, [confirm(occurrence, new Date(), { note: note || null })]);
}

export function useSkipOccurrences(): (
    occurrences: Occurrence[],
    reason: SkipReason,
    note: string,
) => Promise<Undo> {
    const { records } = useFolder();
    return (occurrences, reason, note) =>
        saveUndoably(
            records,
            occurrences.map((one) => skip(one, reason, note || null)),
        );
}

export function useRemoveOccurrence(): (occurrence: Occurrence) => Promise<Undo> {
    const { records } = useFolder();
    return (occurrence) => saveUndoably(records, [leaveOut(occurrence)]);
}

/** Takes back a confirmation, a skip or a removal. */
export function useReopenOccurrence(): (occurrence: Occurrence) => Promise<void> {
    const { records } = useFolder();
    return (occurrence) => records.save(undo(occurrence));
}

export function useAnswerChestPain(): (
    use: Occurrence,
    answers: ChestPainAnswers,
) => Promise<void> {
    const { records } = useFolder();
    return (use, answers) => records.save(answerChestPain(use, answers, new Date()));
}

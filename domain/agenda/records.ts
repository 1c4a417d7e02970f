import { defineRecordType, type Version } from 'domain/records/recordType';

import { mergeOccurrence } from './mergeOccurrence';
import { type OccurrenceFields, occurrenceFields } from './occurrence';
import { taskFields } from './task';

/** Takes an occurrence out of the plan or puts it back, and claims nothing about the patient. */
function changesPlanOnly(
    incoming: Version<OccurrenceFields>,
    existing: Version<OccurrenceFields> | undefined,
): boolean {
    const alreadyUndone = existing && !existing.deleted ? existing.undone : [];
    return (
        !incoming.deleted &&
        (incoming.status === 'removed' || incoming.status === 'scheduled') &&
        incoming.undone.every((tap) => alreadyUndone.includes(tap))
    );
}

export const agendaRecords = {
    tasks: defineRecordType({ fields: taskFields, writers: ['patient', 'professional'] }),

    /** Only those that a person has acted on. The others are derived from the plan. */
    occurrences: defineRecordType({
        fields: occurrenceFields,
        writers: ['patient', 'professional'],
        mayWrite: (writer, incoming, existing) =>
            writer.role === 'patient' || changesPlanOnly(incoming, existing),
        at: (occurrence) => occurrence.dueAt,
        groupKey: (occurrence) => occurrence.taskId,
        merge: mergeOccurrence,
    }),
};

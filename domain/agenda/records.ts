import { defineRecordType, type Version } from 'domain/records/recordType';

import { mergeOccurrence } from './mergeOccurrence';
import { type OccurrenceFields, occurrenceFields } from './occurrence';
import { taskFields } from './task';

/** Takes an occurrence out of the plan or puts it back, and claims nothing about the patient. */
function changesPlanOnly(version: Version<OccurrenceFields>): boolean {
    return (
        !version.deleted &&
        (version.status === 'removed' || version.status === 'scheduled') &&
        version.undone.length === 0
    );
}

export const agendaRecords = {
    tasks: defineRecordType({ fields: taskFields, writers: ['patient', 'professional'] }),

    /** Only those that a person has acted on. The others are derived from the plan. */
    occurrences: defineRecordType({
        fields: occurrenceFields,
        writers: ['patient', 'professional'],
        mayWrite: (writer, incoming) => writer.role === 'patient' || changesPlanOnly(incoming),
        at: (occurrence) => occurrence.dueAt,
        topic: (occurrence) => occurrence.taskId,
        merge: mergeOccurrence,
    }),
};

import { dequal } from 'dequal';

import { defineRecordType, type Version } from 'domain/records/recordType';

import { mergeOccurrence } from './mergeOccurrence';
import { type OccurrenceFields, occurrenceFields } from './occurrence';
import { taskFields } from './task';

function withoutRemovals(fields: OccurrenceFields): OccurrenceFields {
    return occurrenceFields.parse({ ...fields, removals: 0 });
}

/** Takes an occurrence out of the plan or puts it back, and claims nothing about the patient. */
function changesPlanOnly(
    incoming: Version<OccurrenceFields>,
    existing: Version<OccurrenceFields> | undefined,
): boolean {
    if (incoming.deleted) return false;
    const stored = existing?.deleted ? undefined : existing;
    if (incoming.status === 'removed' || incoming.status === 'scheduled') {
        return incoming.undone.every((tap) => stored?.undone.includes(tap));
    }
    // On the professional's device, a removal has been merged with the patient's own answer.
    return stored !== undefined && dequal(withoutRemovals(incoming), withoutRemovals(stored));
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

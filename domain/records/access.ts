import type { Actor, Version } from './recordType';
import { type Change, recordType } from './registry';

/** Whether someone who has the folder open may see this record in it. */
export function mayRead(reader: Actor, { type, record }: Change): boolean {
    if (reader.role === 'patient' || record.deleted) return true;
    return (recordType(type).privateTo?.(record) ?? reader.id) === reader.id;
}

/** Whether someone who has the folder open may make this change to what is `existing`. */
export function mayWrite(writer: Actor, change: Change, existing: Version | undefined): boolean {
    const declared = recordType(change.type);
    return (
        declared.writers.includes(writer.role) &&
        mayRead(writer, change) &&
        (!existing || mayRead(writer, { type: change.type, record: existing })) &&
        (declared.mayWrite?.(writer, change.record, existing) ?? true)
    );
}

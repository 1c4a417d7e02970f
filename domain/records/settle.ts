import type { Version } from './recordType';
import { type Change, recordType } from './registry';

/** The version to keep when a change meets the one held: the last write, unless the type objects. */
export function settle({ type, record }: Change, held: Version | undefined): Version {
    if (!held) return record;
    const latest = record.updatedAt >= held.updatedAt ? record : held;
    return recordType(type).merge?.(held, record, latest) ?? latest;
}

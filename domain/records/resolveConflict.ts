import type { Version } from './recordType';
import { type Change, recordType } from './registry';

/** The version to keep when a change meets the existing one: the last write, unless the type objects. */
export function resolveConflict({ type, record }: Change, existing: Version | undefined): Version {
    if (!existing) return record;
    const latest = record.updatedAt >= existing.updatedAt ? record : existing;
    return recordType(type).merge?.(existing, record, latest) ?? latest;
}

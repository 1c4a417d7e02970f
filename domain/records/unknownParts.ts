import type { z } from 'zod';

import { type Change, isTypeName, recordType } from './registry';

type Schema = z.core.$ZodType;

const isObject = (value: unknown): value is Record<string, unknown> =>
    typeof value === 'object' && value !== null;

/**
 * Whether the schema names every kind in a value and, with `fieldsToo`, every field. Unlike
 * parsing, this passes a record that an earlier release stored under looser limits.
 */
function names(schema: Schema, value: unknown, fieldsToo: boolean): boolean {
    if (value === undefined || value === null) return true;
    const { def } = (schema as z.core.$ZodTypes)._zod;
    switch (def.type) {
        case 'enum':
        case 'literal':
            return schema._zod.values?.has(value as string) ?? false;
        case 'optional':
        case 'nullable':
        case 'default':
        case 'prefault':
        case 'readonly':
            return names(def.innerType, value, fieldsToo);
        case 'pipe':
            return names(
                def.out._zod.def.type === 'transform' ? def.in : def.out,
                value,
                fieldsToo,
            );
        case 'union':
            return def.options.some((option) => names(option, value, fieldsToo));
        case 'array':
            return (
                !Array.isArray(value) || value.every((item) => names(def.element, item, fieldsToo))
            );
        case 'object':
            return (
                !isObject(value) ||
                Object.keys(value).every((key) => {
                    const field = def.shape[key];
                    return field ? names(field, value[key], fieldsToo) : !fieldsToo;
                })
            );
        default:
            return true;
    }
}

/** False for a type or kind from a later release, which this one could only guess at. */
export function isReadable({ type, record }: Change): boolean {
    return isTypeName(type) && (record.deleted || names(recordType(type).fields, record, false));
}

/** False also for a record with a field from a later release, which saving it here would erase. */
export function isEditable({ type, record }: Change): boolean {
    const { id, patientId, createdAt, createdBy, updatedAt, updatedBy, deleted, ...fields } =
        record;
    return deleted || names(recordType(type).fields, fields, true);
}

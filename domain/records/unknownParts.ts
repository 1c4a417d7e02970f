import type { z } from 'zod';

import { type Change, recordType, TYPE_NAMES, type TypeName } from './registry';

type Check = (value: unknown) => boolean;

const anything: Check = () => true;

const isObject = (value: unknown): value is Record<string, unknown> =>
    typeof value === 'object' && value !== null;

function objectCheck(shape: z.core.$ZodShape, fieldsToo: boolean): Check {
    const checks = Object.entries(shape)
        .map(([key, field]) => ({ key, check: checkFor(field, fieldsToo) }))
        .filter(({ check }) => check !== anything);
    if (!checks.length && !fieldsToo) return anything;
    return (value) =>
        !isObject(value) ||
        (checks.every(({ key, check }) => check(value[key])) &&
            (!fieldsToo || Object.keys(value).every((key) => key in shape)));
}

/**
 * Tests that the schema names every kind in a value and, with `fieldsToo`, every field. Unlike
 * parsing, it passes a record that an earlier release stored under looser limits.
 */
function checkFor(schema: z.core.$ZodType, fieldsToo: boolean): Check {
    const { def, values } = (schema as z.core.$ZodTypes)._zod;
    switch (def.type) {
        case 'enum':
        case 'literal': {
            const known = new Set<unknown>([...(values ?? []), null, undefined]);
            return (value) => known.has(value);
        }
        case 'optional':
        case 'nullable':
        case 'default':
        case 'prefault':
        case 'readonly':
            return checkFor(def.innerType, fieldsToo);
        case 'pipe':
            return checkFor(def.out._zod.def.type === 'transform' ? def.in : def.out, fieldsToo);
        case 'union': {
            const checks = def.options.map((option) => checkFor(option, fieldsToo));
            return (value) => checks.some((check) => check(value));
        }
        case 'array': {
            const check = checkFor(def.element, fieldsToo);
            return check === anything
                ? check
                : (value) => !Array.isArray(value) || value.every(check);
        }
        case 'object':
            return objectCheck(def.shape, fieldsToo);
        default:
            return anything;
    }
}

const checksByType = (fieldsToo: boolean): Map<TypeName, Check> =>
    new Map(TYPE_NAMES.map((type) => [type, checkFor(recordType(type).fields, fieldsToo)]));

const KINDS = checksByType(false);
const KINDS_AND_FIELDS = checksByType(true);

/** False for a type or kind from a later release, which this one could only guess at. */
export function isReadable({ type, record }: Change): boolean {
    return KINDS.get(type)?.(record) ?? false;
}

/** False also for a record with a field from a later release, which saving it here would erase. */
export function isEditable({ type, record }: Change): boolean {
    const { id, patientId, createdAt, createdBy, updatedAt, updatedBy, deleted, ...fields } =
        record;
    return KINDS_AND_FIELDS.get(type)?.(fields) ?? false;
}

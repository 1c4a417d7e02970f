import type { FieldsOf, TypeName } from './registry';

/** An intended change, before it has an author and a time. `null` fields delete the record. */
export interface Write {
    type: TypeName;
    id: string;
    fields: unknown;
}

export function put<Name extends TypeName>(type: Name, id: string, fields: FieldsOf<Name>): Write {
    return { type, id, fields };
}

export function remove(type: TypeName, id: string): Write {
    return { type, id, fields: null };
}

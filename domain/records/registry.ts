import type { z } from 'zod';

import { accountRecords } from 'domain/account/records';
import { agendaRecords } from 'domain/agenda/records';
import { allergyRecords } from 'domain/allergies/records';
import { careLinkRecords } from 'domain/care-links/records';
import { measurementRecords } from 'domain/measurements/records';
import { medicineReviewRecords } from 'domain/medicine-review/records';
import { medicineRecords } from 'domain/medicines/records';
import { messageRecords } from 'domain/messages/records';
import { questionnaireRecords } from 'domain/questionnaires/records';
import { trainingRecords } from 'domain/training/records';

import type { RecordType, Stored, Version } from './recordType';

const recordTypes = {
    ...accountRecords,
    ...careLinkRecords,
    ...medicineRecords,
    ...medicineReviewRecords,
    ...allergyRecords,
    ...agendaRecords,
    ...measurementRecords,
    ...trainingRecords,
    ...questionnaireRecords,
    ...messageRecords,
};

/** A record type's name, as it stands in the API's paths. */
export type TypeName = keyof typeof recordTypes;

export const TYPE_NAMES = Object.keys(recordTypes) as TypeName[];

/** What a writer supplies: fields with defaults may be left out. */
export type FieldsOf<Name extends TypeName> = z.input<(typeof recordTypes)[Name]['fields']>;

export type RecordOf<Name extends TypeName> = Stored<
    z.output<(typeof recordTypes)[Name]['fields']>
>;

/** A record with its type, which narrows it. */
export type Entry<Names extends TypeName = TypeName> = {
    [Name in Names]: { type: Name; record: RecordOf<Name> };
}[Names];

/** A record of any type, or its tombstone, on its way between a device and the server. */
export interface Change {
    type: TypeName;
    record: Version;
}

export function isTypeName(name: string): name is TypeName {
    return Object.hasOwn(recordTypes, name);
}

export function recordType(name: TypeName): RecordType {
    return recordTypes[name];
}

/** The columns that both databases index a version by. A tombstone has none. */
export function indexOf({ type, record }: Change): { at: string | null; groupKey: string | null } {
    if (record.deleted) return { at: null, groupKey: null };
    const declared = recordType(type);
    return {
        at: declared.at?.(record) ?? record.createdAt,
        groupKey: declared.groupKey?.(record) ?? null,
    };
}

import { z } from 'zod';

import { id, instant, text } from 'domain/input/fields';
import { defineRecordType, type Stored } from 'domain/records/recordType';

const careLinkFields = z.object({
    professionalId: id,
    professionalName: text(100),
    status: z.enum(['pending', 'active', 'revoked']),
    grantedAt: instant.nullable(),
});

export type CareLink = Stored<z.output<typeof careLinkFields>>;

export const careLinkRecords = {
    /** Synced like any record, so that a device knows its care team's names while offline. */
    'care-links': defineRecordType({
        fields: careLinkFields,
        writers: [],
        groupKey: (link) => link.professionalId,
    }),
};

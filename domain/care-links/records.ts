import { z } from 'zod';

import { id, instant, text } from 'domain/input/fields';
import { defineRecordType, type Stored } from 'domain/records/recordType';

const status = z.enum(['pending', 'active', 'revoked']);

const careLinkFields = z.object({
    professionalId: id,
    professionalName: text(100),
    status,
    grantedAt: instant.nullable(),
    /** Each status that it has had, oldest first. Read it with `historyOf`. */
    history: z.array(z.object({ status, at: instant })).optional(),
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

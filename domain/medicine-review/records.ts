import { z } from 'zod';

import { id } from 'domain/input/fields';
import { defineRecordType, type Stored } from 'domain/records/recordType';

const reviewFields = z.object({
    /**
     * The medicines that the reviewer saw, each with how many changes it had had. Times would not
     * do, since a change from an offline phone can be older than the review and arrive after it.
     */
    medicines: z.array(z.object({ id, changes: z.int().min(0) })).max(500),
});

export type MedicineReview = Stored<z.output<typeof reviewFields>>;

export const medicineReviewRecords = {
    /** Says that its author went through the medicines. Only they may change it. */
    'medicine-reviews': defineRecordType({
        fields: reviewFields,
        writers: ['professional'],
        mayWrite: (writer, _, existing) => (existing?.createdBy ?? writer.id) === writer.id,
    }),
};

import { z } from 'zod';

import { calendarDate, id } from 'domain/input/fields';

/** Who opened a patient's folder, once for each professional and day, the latest day first. */
export const folderReadsPage = z.object({
    reads: z.array(
        z.object({ day: calendarDate, professionalId: id, professionalName: z.string() }),
    ),
    next: calendarDate.nullable().describe('The `before` of the next page'),
});

export type FolderReadsPage = z.output<typeof folderReadsPage>;

import { z } from 'zod';

import { calendarDate, id } from 'domain/input/fields';

/** What a notification is about. It comes back with a tap, perhaps from an older release. */
export const reminderSubject = z.discriminatedUnion('about', [
    z.object({ about: z.literal('occurrences'), date: calendarDate, ids: z.array(id) }),
    z.object({ about: z.literal('refill'), medicineId: id }),
    z.object({ about: z.literal('app') }),
]);

export type ReminderSubject = z.output<typeof reminderSubject>;

import { z } from 'zod';

import { optionalTypedNumber, typedNumber } from 'domain/input/amount';
import { inputError } from 'domain/input/errors';
import { mapPhases } from 'domain/training/phases';
import { ACTIVITIES, type PlanFields, planFields } from 'domain/training/records';

export const planForm = z
    .object({
        zoneLow: optionalTypedNumber,
        zoneHigh: optionalTypedNumber,
        phaseMinutes: z.object(mapPhases(() => typedNumber(inputError('minutes')))),
        activity: z.enum(ACTIVITIES),
        weekdays: z.array(z.number()),
        time: z.string(),
    })
    .transform((typed): z.input<typeof planFields> => typed)
    .pipe(planFields);

export function planFormValues(existing: PlanFields | null): z.input<typeof planForm> {
    const { zoneLow, zoneHigh, phaseMinutes, ...days } = planFields.parse(existing ?? {});
    return {
        ...days,
        zoneLow: String(zoneLow ?? ''),
        zoneHigh: String(zoneHigh ?? ''),
        phaseMinutes: mapPhases((phase) => String(phaseMinutes[phase])),
    };
}

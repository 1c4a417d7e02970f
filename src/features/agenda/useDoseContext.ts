import type { DoseContext } from 'domain/agenda/doseSafety';
import type { MedicineIdentity } from 'domain/labels/identify';
import { useCatalogue } from 'src/features/labels/useCatalogue';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';

import { rememberingIdentify } from './rememberingIdentify';
import { type Read, useOccurrencesAround } from './useOccurrences';

const UNKNOWN: MedicineIdentity = { understood: 'none', ingredients: [], classes: [], groups: [] };

/** The doses around a date, with what the safety rules need. They do not wait for the label catalogue. */
export function useDoseContext(date: string, now: Date): Read<DoseContext> {
    const occurrences = useOccurrencesAround(date);
    const plans = useMedicinePlans().data;
    const catalogue = useCatalogue();
    const identify = catalogue ? rememberingIdentify(catalogue) : () => UNKNOWN;
    const nearby = occurrences.data;
    return { ...occurrences, data: nearby && plans && { nearby, plans, identify, now } };
}

import { useMemo } from 'react';

import type { DoseContext } from 'domain/agenda/doseSafety';
import type { Identify, MedicineIdentity } from 'domain/labels/identify';
import { useIdentify } from 'src/features/labels/useIdentify';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';

import { type Read, useOccurrencesAround } from './useOccurrences';

const UNKNOWN: MedicineIdentity = { understood: 'none', ingredients: [], classes: [], groups: [] };

/** The rules ask about the same few medicines for every dose and at every change. */
function remembering(identify: Identify): Identify {
    const known = new Map<string, MedicineIdentity>();
    return (medicine) => {
        const key = [medicine.name, medicine.labelSetId, medicine.kind, medicine.form].join();
        const identity = known.get(key) ?? identify(medicine);
        known.set(key, identity);
        return identity;
    };
}

/** The doses around a date, with what the safety rules need. They do not wait for the label catalogue. */
export function useDoseContext(date: string, now: Date): Read<DoseContext> {
    const occurrences = useOccurrencesAround(date);
    const plans = useMedicinePlans().data;
    const fromCatalogue = useIdentify();
    const identify = useMemo(
        () => (fromCatalogue ? remembering(fromCatalogue) : () => UNKNOWN),
        [fromCatalogue],
    );
    const nearby = occurrences.data;
    return { ...occurrences, data: nearby && plans && { nearby, plans, identify, now } };
}

import { type AllergyMatch, matchAllergy } from 'domain/labels/allergens';
import type { DescribedMedicine, Identify } from 'domain/labels/identify';

import type { AllergyRecord } from './records';

/** An allergy or an intolerance. */
export type Allergy = AllergyRecord & { substance: string };

export interface AllergyList {
    /** "None known" is an answer. "Unrecorded" means that nobody has said. */
    status: 'unrecorded' | 'noneKnown' | 'some';
    allergies: Allergy[];
}

/** True allergies come first. Any entry outweighs a "none known", even a later one. */
export function allergyListOf(records: AllergyRecord[]): AllergyList {
    const allergies = records
        .filter((record): record is Allergy => record.substance !== null)
        .sort((a, b) => a.kind.localeCompare(b.kind) || a.substance.localeCompare(b.substance));
    if (allergies.length) return { status: 'some', allergies };
    return { status: records.length ? 'noneKnown' : 'unrecorded', allergies };
}

export interface AllergyConflict {
    allergy: Allergy;
    match: AllergyMatch;
}

const CLOSEST_FIRST: AllergyMatch[] = ['ingredient', 'class', 'related'];

/** The allergies that speak against a medicine, by ingredient or class. The closest is first. */
export function findAllergyConflicts(
    medicine: DescribedMedicine,
    records: AllergyRecord[],
    identify: Identify,
): AllergyConflict[] {
    return allergyListOf(records)
        .allergies.flatMap((allergy) => {
            const match = matchAllergy(allergy.substance, medicine, identify);
            return match ? { allergy, match } : [];
        })
        .sort((a, b) => CLOSEST_FIRST.indexOf(a.match) - CLOSEST_FIRST.indexOf(b.match));
}

import type { OwnWarning } from 'domain/labels/vocabulary';
import type { MedicinePlan } from 'domain/medicines/plan';

import { listJoined, type MedicineList } from './addedMedicines';

export interface Dangers {
    /** The names of the medicines that it should now not be taken with. */
    avoidWith: string[];
    /** What now speaks against it, whatever else is taken. */
    warnings: OwnWarning['kind'][];
}

const isSerious = ({ level }: { level: string }): boolean => level === 'avoid';

/** The serious warnings that a change to a medicine brings, as a dose over a limit does. */
export function newDangers(
    before: MedicinePlan,
    after: MedicinePlan,
    at: string,
    { plans, check }: MedicineList,
): Dangers | undefined {
    const { id } = after.medicine;
    const others = listJoined(
        after,
        at,
        plans.filter(({ medicine }) => medicine.id !== id),
    );
    const [was, is] = [before, after].map((plan) => check([plan, ...others], new Date(at)).get(id));
    const known = [
        ...(was?.clashes.filter(isSerious).map(({ other }) => other.id) ?? []),
        ...(was?.warnings.filter(isSerious).map(({ kind }) => kind) ?? []),
    ];
    const clashes = is?.clashes.filter((one) => isSerious(one) && !known.includes(one.other.id));
    const warnings = is?.warnings.filter((one) => isSerious(one) && !known.includes(one.kind));
    if (!clashes?.length && !warnings?.length) return undefined;
    return {
        avoidWith: [...new Set(clashes?.map(({ other }) => other.name))],
        warnings: warnings?.map(({ kind }) => kind) ?? [],
    };
}

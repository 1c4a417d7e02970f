import type { Catalogue } from 'domain/labels/catalogue';
import { type Identify, identifierFor, type MedicineIdentity } from 'domain/labels/identify';

const knownBy = new WeakMap<Catalogue, Map<string, MedicineIdentity>>();

/** The rules ask about the same few medicines for every dose and at every change, so answers are kept. */
export function rememberingIdentify(catalogue: Catalogue): Identify {
    const identify = identifierFor(catalogue);
    const known = knownBy.get(catalogue) ?? new Map<string, MedicineIdentity>();
    knownBy.set(catalogue, known);
    return (medicine) => {
        const key = [medicine.name, medicine.labelSetId, medicine.kind, medicine.form].join();
        const identity = known.get(key) ?? identify(medicine);
        known.set(key, identity);
        return identity;
    };
}

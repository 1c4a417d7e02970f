import { isWhollyKnown, labelsOf, type LabelSource } from './checkMedicines';
import { groupsOf, type MedicineGroup } from './groups';
import { distinct } from './words';

/** A stored medicine will do. Its form tells a patch from a spray, and a gel from a tablet. */
export interface DescribedMedicine {
    name: string;
    labelSetId?: string | null;
    kind?: 'drug' | 'otherTreatment';
    form?: string;
}

export interface MedicineIdentity {
    /** How much of the name was understood. The lists hold only what was. */
    understood: 'whole' | 'part' | 'none';
    /** US names without the salt, such as `nitroglycerin` and `metoprolol`. */
    ingredients: string[];
    classes: string[];
    groups: MedicineGroup[];
}

export type Identify = (medicine: DescribedMedicine) => MedicineIdentity;

export function identifyMedicine(
    medicine: DescribedMedicine,
    source: LabelSource,
): MedicineIdentity {
    const named = { ...medicine, id: '' };
    const labels = medicine.kind === 'otherTreatment' ? [] : labelsOf(named, source);
    const ingredients = distinct(labels.flatMap((label) => label.ingredients));
    const classes = distinct(labels.flatMap((label) => label.classes));
    const described = `${medicine.name} ${medicine.form}`;
    const actsAtOnce = ingredients.includes('nitroglycerin')
        ? !/patch|dur|cream|gel/i.test(described)
        : classes.includes('nitrate') && /spray/i.test(described);
    if (actsAtOnce) classes.push('short-acting-nitrate');
    return {
        understood: !labels.length ? 'none' : isWhollyKnown(named, source) ? 'whole' : 'part',
        ingredients,
        classes,
        groups: groupsOf([...ingredients, ...classes]),
    };
}

export function identifierFor(source: LabelSource): Identify {
    return (medicine) => identifyMedicine(medicine, source);
}

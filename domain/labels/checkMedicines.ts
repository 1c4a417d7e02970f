import {
    bySeriousness,
    type CheckableLabel,
    findInteractions,
    type Interaction,
} from './interactions';
import type { Recognise } from './recognise';

export interface NamedMedicine {
    id: string;
    name: string;
    labelSetId?: string | null;
}

export interface Clash extends Interaction {
    other: Pick<NamedMedicine, 'id' | 'name'>;
}

export interface MedicineCheck {
    /** The titles of the labels that it was checked by. With none, it was not checked. */
    checkedAs: string[];
    /** The names of the other medicines that it could not be checked against. */
    notCheckedWith: string[];
    /** One for each other medicine that it interacts with; the worst come first. */
    clashes: Clash[];
}

export interface LabelSource {
    find: (labelSetId: string) => CheckableLabel | undefined;
    recognise: Recognise;
}

/** The label that was chosen for it, and those of any further ingredients that its name gives. */
export function labelsOf(medicine: NamedMedicine, source: LabelSource): CheckableLabel[] {
    const chosen = medicine.labelSetId ? source.find(medicine.labelSetId) : undefined;
    const named = source.recognise(medicine.name);
    if (!chosen) return named;
    const isFurther = (ingredient: string): boolean => !chosen.ingredients.includes(ingredient);
    return [chosen, ...named.filter(({ ingredients }) => ingredients.some(isFurther))];
}

function worstBetween(ours: CheckableLabel[], theirs: CheckableLabel[]): Interaction | undefined {
    return ours
        .flatMap((one) => theirs.flatMap((other) => findInteractions([one, other])))
        .sort(bySeriousness)[0];
}

/** Checks medicines that are taken together, and gives each one's result by its id. */
export function checkMedicines(
    medicines: NamedMedicine[],
    source: LabelSource,
): Map<string, MedicineCheck> {
    const all = medicines.map((medicine) => ({ ...medicine, labels: labelsOf(medicine, source) }));
    return new Map(
        all.map((medicine) => {
            const others = all.filter((other) => other !== medicine);
            const clashes = others.flatMap(({ id, name, labels }): Clash[] => {
                const worst = worstBetween(medicine.labels, labels);
                return worst ? [{ ...worst, other: { id, name } }] : [];
            });
            const check = {
                checkedAs: medicine.labels.map(({ title }) => title),
                notCheckedWith: others
                    .filter(({ labels }) => !labels.length)
                    .map(({ name }) => name),
                clashes: clashes.sort(bySeriousness),
            };
            return [medicine.id, check];
        }),
    );
}

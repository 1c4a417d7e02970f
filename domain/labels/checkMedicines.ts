import {
    bySeriousness,
    type CheckableLabel,
    findInteractions,
    type Interaction,
} from './interactions';
import type { LabelFacts } from './label';
import type { Recognise } from './recognise';
import { distinct, phraseOf } from './words';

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

/** Whether two medicines have the same ingredients. Gives nothing if either is unknown. */
export function haveSameIngredients(
    one: NamedMedicine,
    other: NamedMedicine,
    source: LabelSource,
): boolean | undefined {
    const [ours, theirs] = [one, other].map((medicine) =>
        distinct(labelsOf(medicine, source).flatMap(({ ingredients }) => ingredients))
            .sort()
            .join(),
    );
    return ours && theirs ? ours === theirs : undefined;
}

function worstBetween(ours: CheckableLabel[], theirs: CheckableLabel[]): Interaction | undefined {
    return ours
        .flatMap((one) => theirs.flatMap((other) => findInteractions([one, other])))
        .sort(bySeriousness)[0];
}

/** After a name, these mark a product with a further ingredient, as "Co-" does before one. */
const ADDITIONS = 'plus|comp|complex|complete|duo|d|dm|pm|night|cold|flu|sinus|cough';

/** True for "Zyrtec-D" and "Co-Diovan", which hold more than Zyrtec and Diovan do. */
function addsTo({ title, names }: LabelFacts, typed: string): boolean {
    const known = [title, ...names].map(phraseOf).join('|');
    return new RegExp(`\\b(co (${known})|(${known}) (${ADDITIONS}))\\b`).test(phraseOf(typed));
}

/** False for free text such as "amlodipine/benazepril", of which only one part is known. */
export function isWhollyKnown({ name, labelSetId }: NamedMedicine, source: LabelSource): boolean {
    if (labelSetId && source.find(labelSetId)) return true;
    const named = source.recognise(name);
    if (!named.length || named.some((label) => addsTo(label, name))) return false;
    if (named.some(({ title }) => phraseOf(title) === phraseOf(name))) return true;
    const unknown = name.split(/[/+]/).filter((part) => !source.recognise(part).length);
    return !unknown.some((part) => /^\s*[a-z]{5}/i.test(part));
}

/** Checks medicines that are taken together, and gives each one's result by its id. */
export function checkMedicines(
    medicines: NamedMedicine[],
    source: LabelSource,
): Map<string, MedicineCheck> {
    // By name, so that the same one of several equal clashes always comes first.
    const sorted = [...medicines].sort((one, other) => one.name.localeCompare(other.name));
    const all = sorted.map((medicine) => ({
        ...medicine,
        labels: labelsOf(medicine, source),
        isKnown: isWhollyKnown(medicine, source),
    }));
    return new Map(
        all.map((medicine) => {
            const check: MedicineCheck = { checkedAs: [], notCheckedWith: [], clashes: [] };
            for (const { id, name, labels, isKnown } of all.filter((other) => other !== medicine)) {
                const worst = worstBetween(medicine.labels, labels);
                // The known part of a medicine is enough to warn, but never to reassure.
                const holds = worst?.level !== 'expected' || (isKnown && medicine.isKnown);
                if (worst && holds) check.clashes.push({ ...worst, other: { id, name } });
                else if (!isKnown) check.notCheckedWith.push(name);
            }
            check.clashes.sort(bySeriousness);
            if (medicine.isKnown || check.clashes.length) {
                check.checkedAs = medicine.labels.map(({ title }) => title);
            }
            return [medicine.id, check];
        }),
    );
}

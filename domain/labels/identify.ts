import type { Catalogue } from './catalogue';
import { groupsOf, type MedicineGroup } from './groups';
import type { CheckableLabel } from './interactions';
import type { MedicineFacts } from './label';
import type { NameReading } from './names/readName';
import { distinct, phraseOf } from './words';

/** A stored medicine will do. Its form tells a patch from a spray, and a gel from a tablet. */
export interface DescribedMedicine {
    name: string;
    labelSetId?: string | null;
    kind?: 'drug' | 'otherTreatment';
    form?: string;
}

/** The catalogue, with any imported labels that are at hand. */
export interface LabelSource extends Pick<Catalogue, 'read' | 'ownRules'> {
    find: (labelSetId: string) => CheckableLabel | undefined;
}

export type Understood = 'whole' | 'part' | 'none';

export interface MedicineIdentity {
    /** How much of the name was understood. The lists hold only what was. */
    understood: Understood;
    /** US names without the salt, such as `nitroglycerin` and `metoprolol`. */
    ingredients: string[];
    classes: string[];
    groups: MedicineGroup[];
}

export type Identify = (medicine: DescribedMedicine) => MedicineIdentity;

export function howUnderstood({ found, unknownWords, couldBe }: NameReading<unknown>): Understood {
    if (!found.length) return 'none';
    return unknownWords.length || couldBe.length ? 'part' : 'whole';
}

/** What the label that was chosen for a medicine and its name say together. */
export function readMedicine(
    { name, labelSetId, kind, form }: DescribedMedicine,
    source: LabelSource,
): NameReading<CheckableLabel> {
    if (kind === 'otherTreatment') return { found: [], unknownWords: [], couldBe: [] };
    const chosen = labelSetId ? source.find(labelSetId) : undefined;
    const named = source.read(name, form);
    if (!chosen) return named;

    const isImported = 'origin' in chosen && chosen.origin === 'imported';
    const contents = isImported ? chosen.ingredients.join(', ') : chosen.title;
    // Beside a label, a name that holds no medicine is only what its owner calls it.
    const reading = source.read(named.found.length ? `${name}, ${contents}` : contents, form);
    if (!isImported) return reading;

    const printed = ` ${phraseOf([chosen.title, ...chosen.names, contents].join(' '))} `;
    const further = reading.found.filter(({ ingredients }) =>
        ingredients.some((ingredient) => !chosen.ingredients.includes(ingredient)),
    );
    return {
        found: [chosen, ...further],
        unknownWords: reading.unknownWords.filter(
            (word) => !printed.includes(` ${phraseOf(word)} `),
        ),
        couldBe: [],
    };
}

export function identifyMedicine(
    medicine: DescribedMedicine,
    source: LabelSource,
): MedicineIdentity {
    const reading = readMedicine(medicine, source);
    const ingredients = distinct(reading.found.flatMap((found) => found.ingredients));
    const classes = distinct(reading.found.flatMap((found) => found.classes));
    const groups = groupsOf([...ingredients, ...classes]);
    return { understood: howUnderstood(reading), ingredients, classes, groups };
}

export function identifierFor(source: LabelSource): Identify {
    return (medicine) => identifyMedicine(medicine, source);
}

/** The one medicine that a name stands for, if all of the name was understood. */
export function medicineNamed(name: string, source: LabelSource): MedicineFacts | undefined {
    const reading = source.read(name);
    const [only, ...others] = reading.found;
    return howUnderstood(reading) === 'whole' && !others.length ? only : undefined;
}

/** The ids of the leaflets for a name. A combination without one has those of its ingredients. */
export function leafletsFor(name: string, source: LabelSource): string[] {
    const ids = source.read(name).found.flatMap(({ labelSetId, ingredients, forms }) => {
        if (labelSetId || ingredients.length < 2) return [labelSetId];
        return ingredients.map((one) => source.read(one, forms[0]).found[0]?.labelSetId);
    });
    return distinct(ids.flatMap((id) => id ?? []));
}

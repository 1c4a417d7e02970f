import type { LabelWarning, MedicineFacts, Verdict } from './label';
import { distinct } from './words';

/** An ingredient, a combination product, or one of them in a form that acts differently. */
export interface Entry {
    title: string;
    subtitle: string;
    /** That of its leaflet, which may be shared with the medicine's other forms. */
    labelSetId: string | null;
    /** Set on the entry that the leaflet was written for. */
    leaflet?: Pick<MedicineFacts, 'strengths' | 'forms'>;
    ingredients: string[];
    classes: string[];
    /** Generic names. Their Spanish and German spellings count too. */
    names: string[];
    /** These count only as they are spelled. */
    brands: string[];
    /** Names that other entries have too, as Cartia is diltiazem in one country and aspirin in another. */
    sharedNames?: string[];
    /** The minerals of which it is sold as a salt: "losartan potassium" is no potassium supplement. */
    mineralSalts?: string[];
    /** The forms that this entry is for. The entry of the same ingredients without any has the rest. */
    onlyAs?: string[];
}

/** An ending that the international names of one class share. */
export interface Stem {
    ending: string;
    classes: string[];
    /** The class decides every serious warning, so it does not matter which member is meant. */
    isEnough: boolean;
}

/** Words that may stand beside a name. A `misleading` phrase holds a name and means something else. */
export interface WordList {
    kind: 'salt' | 'form' | 'class' | 'plain' | 'joiner' | 'misleading';
    /** The form that they name, or the classes that they describe. */
    meant: string[];
    words: string[];
}

export interface Vocabulary {
    entries: Entry[];
    stems: Stem[];
    wordLists: WordList[];
}

/**
 * A warning, and the ingredients and classes that carry it. It is shown on both medicines, so its
 * reason has to read well from either side.
 */
export interface PairRule extends Omit<LabelWarning, 'rank'> {
    carriedBy: string[];
}

/** A warning about one medicine, whatever else is taken. */
export interface OwnWarning extends Verdict {
    kind: 'heartAttack' | 'tooOften';
    level: 'avoid' | 'caution';
    advice?: string;
}

export interface OwnRule extends OwnWarning {
    carriedBy: string[];
    /** It holds only where the days with doses are closer together than this. */
    fewestDaysApart?: number;
}

export interface Rules {
    /** Where several of one level fit, the first is shown. */
    pairs: PairRule[];
    own: OwnRule[];
    /** The words by which official labels refer to each class. */
    classWords: Record<string, string[]>;
}

/** Supplements in their own right, but also the salts of other medicines. */
export const MINERALS = ['calcium', 'magnesium', 'potassium'];

/** An entry for what a name tells, when no row of the vocabulary is that medicine. */
export function unlisted(title: string, ingredients: string[], classes: string[]): Entry {
    return { title, subtitle: '', labelSetId: null, ingredients, classes, names: [], brands: [] };
}

export type Composition = Pick<Entry, 'ingredients' | 'classes'>;

/** Everything by which a medicine can be named. */
export function subjectsOf({ ingredients, classes }: Composition): string[] {
    return [...ingredients, ...classes];
}

/** The same for interactions. A rule that names cyclosporine does not mean its eye drops. */
export function interactingAs(medicine: Composition): string[] {
    return medicine.classes.includes('barely-absorbed') ? medicine.classes : subjectsOf(medicine);
}

/** What the rules make of a medicine's ingredients and classes. */
export function applyRules(
    medicine: Composition,
    { pairs, classWords }: Rules,
): Pick<MedicineFacts, 'warnings' | 'knownAs'> {
    const subjects = new Set(interactingAs(medicine));
    const warnings: LabelWarning[] = [];
    for (const [rank, rule] of pairs.entries()) {
        if (!rule.carriedBy.some((subject) => subjects.has(subject))) continue;
        const { carriedBy, ...warning } = rule;
        warnings.push({ ...warning, rank });
    }
    return {
        warnings,
        knownAs: distinct([
            ...medicine.ingredients.filter((name) => !MINERALS.includes(name)),
            ...medicine.classes.flatMap((name) => classWords[name] ?? []),
        ]),
    };
}

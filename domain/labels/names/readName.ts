import { type Entry, MINERALS, unlisted, type Vocabulary } from '../vocabulary';
import { distinct, simplify } from '../words';
import type { Lexicon } from './lexicon';
import { type Part, partsOf } from './parts';
import { byStem } from './stems';
import { unexplainedWords } from './unexplained';

export interface NameReading<Found = Entry> {
    /** What it holds for certain. */
    found: Found[];
    /** Whatever might stand for something more, as it was typed. */
    unknownWords: string[];
    /** The titles of all that it can mean, when a name in it has several meanings. */
    couldBe: string[];
}

/** `form` is that of the stored medicine. A form in the name itself comes first. */
export type ReadName = (text: string, form?: string) => NameReading;

/** "Insulin glargine" holds insulin, and "potassium citrate" potassium. */
function holds(whole: Entry, piece: Entry): boolean {
    return piece.ingredients.every((name) =>
        whole.ingredients.some((own) => own === name || own.startsWith(`${name} `)),
    );
}

/** "Nitro-Dur (Nitroglycerin)" names one thing twice, and the more exact name counts. */
function withoutRepeats(entries: Entry[]): Entry[] {
    const saysMore = (one: Entry, other: Entry): boolean =>
        holds(one, other) && (!holds(other, one) || (!!one.onlyAs && !other.onlyAs));
    return distinct(entries).filter((entry) => !entries.some((other) => saysMore(other, entry)));
}

function bareMineral(part: Part): string | undefined {
    if (part.kind !== 'medicine') return undefined;
    const [mineral] = MINERALS.filter((name) => part.entries[0]?.ingredients.join() === name);
    const isBrand = part.entries[0]?.brands.some((brand) => simplify(brand) === part.words[0]);
    return part.words.length === 1 && !isBrand ? mineral : undefined;
}

/**
 * The potassium of "losartan potassium", but not of "losartan and potassium" or of "furosemide
 * potassium". After an unknown word it is more likely a salt than a supplement.
 */
function withSaltsMarked(parts: Part[]): Part[] {
    const salts = parts
        .flatMap((part) => (part.kind === 'medicine' ? part.entries : []))
        .flatMap(({ mineralSalts = [] }) => mineralSalts);
    return parts.map((part, at) => {
        const mineral = bareMineral(part);
        const neighbour = parts[at === 0 ? 1 : at - 1];
        if (!mineral || neighbour?.kind === 'joiner') return part;
        const isSalt = salts.includes(mineral) || (at > 0 && neighbour?.kind === 'unknown');
        return isSalt ? { ...part, kind: 'salt', meant: [] } : part;
    });
}

/** What a name with several meanings holds whichever is meant: any "isosorbide" is a nitrate. */
function commonGround(title: string, entries: Entry[]): Entry[] {
    const [ingredients = [], classes = []] = (['ingredients', 'classes'] as const).map((list) =>
        entries[0]?.[list].filter((name) => entries.every((entry) => entry[list].includes(name))),
    );
    return ingredients.length || classes.length ? [unlisted(title, ingredients, classes)] : [];
}

const SKIN_AND_EYE_FORMS = ['gel', 'cream', 'eye drops'];
const WHOLE_MILLIGRAMS = /\d\s?mg\b(?!\s*(\/|per\b))/i;

/** The strength of a gel or an eye drop is a share, so "Ibuprofen gel 200 mg" is a gel capsule. */
function seemsSwallowed(text: string, stored: string): boolean {
    return stored === 'capsule' || (['', 'tablet'].includes(stored) && WHOLE_MILLIGRAMS.test(text));
}

export function createNameReader(vocabulary: Vocabulary, lexicon: Lexicon): ReadName {
    const alike = new Map<string, Entry[]>();
    const keyOf = ({ ingredients }: Entry): string => ingredients.join();
    for (const entry of vocabulary.entries) {
        alike.set(keyOf(entry), [...(alike.get(keyOf(entry)) ?? []), entry]);
    }

    /** With "tablets" anywhere in a name, "gel" or "eye" beside it makes nothing milder. */
    function inForm(entry: Entry, text: string, named: string[], stored: string): Entry {
        const all = alike.get(keyOf(entry)) ?? [];
        const madeAs = (forms: string[]): Entry | undefined =>
            all.find(({ onlyAs }) => forms.some((form) => onlyAs?.includes(form)));
        const said = [...named, ...(entry.onlyAs?.slice(0, 1) ?? [])];
        const isForSkinOrEye =
            said.length > 0 && said.every((one) => SKIN_AND_EYE_FORMS.includes(one));
        const isTablet = named.includes('tablet') && !named.includes('sublingual');
        if (isTablet || (isForSkinOrEye && seemsSwallowed(text, stored))) {
            return madeAs(['tablet']) ?? all.find(({ onlyAs }) => !onlyAs) ?? entry;
        }
        return madeAs(named.length || entry.onlyAs ? named : [stored]) ?? entry;
    }

    return (text, form = '') => {
        const parts = withSaltsMarked(partsOf(text, lexicon)).flatMap((part) =>
            byStem(part, vocabulary),
        );
        const names = parts.filter((part) => part.kind === 'medicine');
        const sure = names.flatMap((name) => (name.entries.length === 1 ? name.entries : []));
        // "Cartia (Diltiazem)" says which Cartia it is.
        const open = names.filter((name) => !name.entries.some((entry) => sure.includes(entry)));
        const forms = parts.flatMap((part) => (part.kind === 'form' ? part.meant : []));
        const found = [
            ...distinct(withoutRepeats(sure).map((entry) => inForm(entry, text, forms, form))),
            ...open.flatMap((name) => commonGround(name.text, name.entries)),
        ];
        return {
            found,
            unknownWords: unexplainedWords(text, parts, found),
            couldBe: distinct(open.flatMap((name) => name.entries.map(({ title }) => title))),
        };
    };
}

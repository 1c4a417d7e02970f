import { groupsOf } from '../groups';
import { type Entry, unlisted, type Vocabulary } from '../vocabulary';
import { simplify } from '../words';
import type { Part } from './parts';
import { normalizeSpelling } from './spelling';

/** "April" is no ACE inhibitor. */
const FEWEST_LETTERS_BEFORE_STEM = 3;

/** Brands of combinations run two names together: Olmedipin is olmesartan with amlodipine. */
function isBlend(word: string, ending: string, entries: Entry[]): boolean {
    const head = word.slice(0, -ending.length);
    const heartNames = entries
        .filter(({ classes }) => groupsOf(classes).includes('heart'))
        .flatMap(({ ingredients }) => ingredients.map(normalizeSpelling));
    return (
        head.startsWith('co') ||
        heartNames.some((name) => name.startsWith(head) || word.includes(name))
    );
}

/**
 * An unknown word that ends as a class's names do is a member of that class. Where that may not be
 * all there is to know, it stays unknown as well.
 */
export function byStem(part: Part, { stems, entries }: Vocabulary): Part[] {
    if (part.kind !== 'unknown') return [part];
    const name = simplify(part.text);
    const word = normalizeSpelling(name);
    const stem = stems.find(({ ending }) =>
        word.slice(FEWEST_LETTERS_BEFORE_STEM).endsWith(ending),
    );
    if (!stem) return [part];
    const member: Part = {
        ...part,
        kind: 'medicine',
        entries: [unlisted(part.text, [name], stem.classes)],
    };
    return stem.isEnough && !isBlend(word, stem.ending, entries) ? [member] : [member, part];
}

import { type Form, formNamedIn } from './forms';

/** "100mg" after a name, but not the 3 of "D3", nor the tail of "1 000 IU". One word may follow. */
const ENDS_IN_STRENGTH =
    /^([^\d]*[a-z]{4}|[^\d]*[a-z)]-?\d{0,2}\s)\s*(\d[\d.,/]*)\s*((?:mg|mcg|micrograms?|[µμ]g|g|iu)(?:\/(?:\d*\s?ml|dose))?)(?: +([a-z]+))?$/i;

/** Parts `Aspirin 100mg`, as a pack has it. Left in the name, a strength would outlast a change. */
export function splitStrength(typed: string): { name: string; strength: string } {
    const [, name, number, unit, lastWord] = ENDS_IN_STRENGTH.exec(typed.trim()) ?? [];
    return name && (!lastWord || formNamedIn(lastWord))
        ? { name: name.trim(), strength: `${number} ${unit}` }
        : { name: typed, strength: '' };
}

/** The plain words after a strength, unless they belong to it, as "per ml" does. */
const WORDS_AFTER_STRENGTH = /(\d\s*[a-zµμ/]+)(?: +(?!per\b)[a-z-]+)+$/i;

/** What `aspirin 162 mg chewable tablets` says. A strength or form that it doesn't give is left empty. */
export function readPack(typed: string): { strength: string; form: Form | null } {
    const { strength } = splitStrength(typed.trim().replace(WORDS_AFTER_STRENGTH, '$1'));
    return { strength, form: formNamedIn(typed) };
}

/** Whether `typed` is `strength`, however it is spaced, or just its number. */
export function namesStrength(typed: string, strength: string): boolean {
    const plain = (text = ''): string => text.toLowerCase().replace(/\s/g, '').replaceAll(',', '.');
    return [strength, strength.split(' ')[0]].map(plain).includes(plain(typed));
}

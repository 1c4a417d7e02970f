import { readPack } from '../strength';
import { BLANK_DOSING } from './dosingValues';

/** A label that was tapped. `strength` is the one of its own that was typed, if any. */
interface Match {
    strength: string | null;
    forms: string[];
}

/**
 * What typing a name, or tapping a match for it, does to the strength and form. What was typed comes
 * before what the label has, and a new entry keeps nothing from a medicine that was picked earlier.
 */
export function packFrom(
    words: string,
    match: Match | null,
    { isNew, dropsPick }: { isNew: boolean; dropsPick: boolean },
): { strength?: string; form?: string } {
    const typed = readPack(words);
    const strength = match ? (match.strength ?? typed.strength) : '';
    if (!isNew) return strength ? { strength } : {};
    if (!match && !dropsPick) return typed.form ? { form: typed.form } : {};
    return { strength, form: typed.form ?? match?.forms[0] ?? BLANK_DOSING.form };
}

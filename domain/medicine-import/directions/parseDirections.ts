import { USUAL_MOST_PIECES } from 'domain/clinical/medicines';

import { milligramsOf } from './quantities';
import { readDirections, type StatedDirections } from './readDirections';

export interface Directions extends StatedDirections {
    amounts: number[];
}

/** How many tablets of `strength` make the weight. `NaN` if either is not a plain weight. */
function piecesIn(weight: string, strength: string): number {
    const plain = (text: string): string => text.toLowerCase().replaceAll(' ', '');
    // The very same words need no sum, which matters for "3.125 mg": it could be read as thousands.
    if (plain(weight) === plain(strength)) return 1;
    return Number((milligramsOf(weight) / milligramsOf(strength)).toFixed(6));
}

/** Counts a dose that is given by weight, and refuses a weight that disagrees with the count. */
export function countDoses(stated: StatedDirections, strength: string): Directions | null {
    const { weight } = stated;
    const counts = stated.amounts.filter((amount) => amount !== null);
    if (!weight || !strength) return counts.length ? { ...stated, amounts: counts } : null;

    const pieces = piecesIn(weight.typed, strength);
    if (counts.length) {
        const agrees = counts.every((count) => pieces === (weight.of === 'each' ? 1 : count));
        return agrees ? { ...stated, amounts: counts } : null;
    }
    const isPractical = Number.isInteger(2 * pieces) && pieces > 0 && pieces <= USUAL_MOST_PIECES;
    return weight.of === 'dose' && isPractical
        ? { ...stated, amounts: stated.amounts.map(() => pieces) }
        : null;
}

/**
 * Reads directions such as "2 tabs bid for 5 days", in English, Latin shorthand, Spanish or German.
 * Gives `null` unless it is sure. A dose in milligrams needs the tablets' `strength` to be counted.
 */
export function parseDirections(text: string, strength = ''): Directions | null {
    const stated = readDirections(text);
    return stated && countDoses(stated, strength);
}

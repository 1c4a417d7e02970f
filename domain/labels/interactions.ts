import { doubledWarning } from 'domain/clinical/labels';

import {
    INTERACTION_LEVELS,
    type InteractionLevel,
    type Label,
    type LabelFacts,
    type LabelWarning,
    type MedicineFacts,
} from './label';
import { findMention } from './mentions';
import { interactingAs } from './vocabulary';

export interface Finding {
    level: InteractionLevel;
    /** For `mentioned`, the label's own sentence. */
    reason: string;
    /** For `mentioned`, the title of the label that is quoted. */
    quotedFrom?: string;
    /** What to do meanwhile, if that is not to go on with both. */
    advice?: string;
}

export interface Interaction extends Finding {
    labelSetIds: [string, string];
}

/** Only a whole label has text to find mentions in. */
export type CheckableLabel = Label | MedicineFacts;

export function bySeriousness(one: Finding, other: Finding): number {
    return INTERACTION_LEVELS.indexOf(one.level) - INTERACTION_LEVELS.indexOf(other.level);
}

const subjectSets = new WeakMap<MedicineFacts, Set<string>>();

function warningsAbout(other: MedicineFacts, { warnings }: MedicineFacts): LabelWarning[] {
    const subjects = subjectSets.get(other) ?? new Set(interactingAs(other));
    subjectSets.set(other, subjects);
    return warnings.filter(({ about }) => about.some((subject) => subjects.has(subject)));
}

/** Every rule that applies to a pair. */
export function warningsBetween(one: MedicineFacts, other: MedicineFacts): LabelWarning[] {
    const shared = one.ingredients.filter((name) => other.ingredients.includes(name));
    const doubled = shared.length ? [doubledWarning(shared)] : [];
    // Two strengths of warfarin are one medicine twice, not two blood thinners.
    const areSame = [one, other].every(({ ingredients }) => ingredients.length === shared.length);
    if (shared.length && areSame) return doubled;
    return doubled.concat(warningsAbout(other, one), warningsAbout(one, other));
}

function mentionOf(other: MedicineFacts, label: CheckableLabel): Finding | undefined {
    if (!('origin' in label) || label.origin !== 'imported') return undefined;
    const reason = findMention(label, other);
    return reason ? { level: 'mentioned', reason, quotedFrom: label.title } : undefined;
}

const isCovered = (label: CheckableLabel): boolean =>
    !('unbundled' in label && label.unbundled?.length);

/** The worst of a pair's warnings or, with none, what an official label says of the pair. */
export function findingFor(
    one: CheckableLabel,
    other: CheckableLabel,
    warnings = warningsBetween(one, other),
): Finding | undefined {
    const [worst] = warnings.sort((a, b) => bySeriousness(a, b) || a.rank - b.rank);
    // A calm rule on one ingredient says nothing of another that no rule knows.
    if (worst && (worst.level !== 'expected' || (isCovered(one) && isCovered(other)))) {
        const { level, reason, advice } = worst;
        return advice ? { level, reason, advice } : { level, reason };
    }
    // In a fixed order, so that both medicines of a pair quote the same label.
    const isFirst = (one.labelSetId ?? '') < (other.labelSetId ?? '');
    const [first, second] = isFirst ? [one, other] : [other, one];
    return mentionOf(second, first) ?? mentionOf(first, second);
}

/** One finding for each pair of labels in which either warns of the other; the worst come first. */
export function findInteractions(labels: (Label | LabelFacts)[]): Interaction[] {
    const sorted = [...labels].sort((one, other) => (one.labelSetId < other.labelSetId ? -1 : 1));
    return sorted
        .flatMap((one, index) =>
            sorted.slice(index + 1).flatMap((other): Interaction[] => {
                const found = findingFor(one, other);
                return found ? [{ ...found, labelSetIds: [one.labelSetId, other.labelSetId] }] : [];
            }),
        )
        .sort(bySeriousness);
}

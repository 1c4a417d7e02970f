import { doubledWarning } from 'domain/clinical/labels';

import {
    INTERACTION_LEVELS,
    type InteractionLevel,
    type Label,
    type LabelFacts,
    type LabelWarning,
} from './label';
import { findMention } from './mentions';

export interface Interaction {
    level: InteractionLevel;
    /** For `mentioned`, the label's own sentence. */
    reason: string;
    /** For `mentioned`, the title of the label that is quoted. */
    quotedFrom?: string;
    labelSetIds: [string, string];
}

/** Only a whole label has text to find mentions in. */
export type CheckableLabel = Label | LabelFacts;

type Finding = Omit<Interaction, 'labelSetIds'>;

export function bySeriousness(one: Finding, other: Finding): number {
    return INTERACTION_LEVELS.indexOf(one.level) - INTERACTION_LEVELS.indexOf(other.level);
}

function warningsAbout(other: LabelFacts, { warnings }: LabelFacts): LabelWarning[] {
    const subjects = [...other.ingredients, ...other.classes];
    return warnings.filter(({ about }) => about.some((subject) => subjects.includes(subject)));
}

function worstWarning(one: LabelFacts, other: LabelFacts): Finding | undefined {
    const shared = one.ingredients.filter((name) => other.ingredients.includes(name));
    const warnings = shared.length ? [doubledWarning(shared)] : [];
    // Two strengths of warfarin are one medicine twice, not two blood thinners.
    if ([one, other].some(({ ingredients }) => ingredients.length > shared.length)) {
        warnings.push(...warningsAbout(other, one), ...warningsAbout(one, other));
    }
    const [worst] = warnings.sort((a, b) => bySeriousness(a, b) || a.rank - b.rank);
    return worst && { level: worst.level, reason: worst.reason };
}

function mentionOf(other: LabelFacts, label: CheckableLabel): Finding | undefined {
    if (!('origin' in label) || label.origin !== 'imported') return undefined;
    const reason = findMention(label, other);
    return reason ? { level: 'mentioned', reason, quotedFrom: label.title } : undefined;
}

function findingFor(one: CheckableLabel, other: CheckableLabel): Finding | undefined {
    const ruled = worstWarning(one, other);
    // A calm rule on one ingredient must not silence a label's text about another.
    const isCovered = [one, other].every(
        (label) => !('unbundled' in label && label.unbundled?.length),
    );
    if (ruled && (isCovered || ruled.level !== 'expected')) return ruled;
    return mentionOf(other, one) ?? mentionOf(one, other) ?? ruled;
}

/** One finding for each pair of labels in which either warns of the other; the worst come first. */
export function findInteractions(labels: CheckableLabel[]): Interaction[] {
    // In a fixed order, so that both medicines of a pair quote the same label.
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

import type { LabelWarning } from 'domain/labels/label';

/** Not `avoid`, because two strengths of one medicine are often prescribed on purpose. */
export function doubledWarning(ingredients: string[]): LabelWarning {
    return {
        about: ingredients,
        level: 'caution',
        rank: -1,
        reason: `Both contain ${ingredients.join(' and ')}, so you could get too much. Check that you are meant to take both.`,
    };
}

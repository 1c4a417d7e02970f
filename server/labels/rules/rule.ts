import type { DoseLimit } from 'domain/labels/label';
import type { PairRule } from 'domain/labels/vocabulary';

export type Rule = PairRule;

type Extras = Pick<Rule, 'advice' | 'gapHours' | 'limit'>;

const ruleOf =
    (level: Rule['level']) =>
    (carriedBy: string[], about: string[], reason: string, extras: Extras = {}): Rule => ({
        carriedBy,
        about,
        level,
        reason,
        ...extras,
    });

export const avoid = ruleOf('avoid');
export const caution = ruleOf('caution');
export const expected = ruleOf('expected');

/** Makes a pair serious when more than `mostMg` of the ingredient is taken in a day. */
export function dailyLimit(ingredient: string, mostMg: number, harm: string): DoseLimit {
    const reason = `When these are taken together, the limit for ${ingredient} is ${mostMg} mg a day, and more than that is entered. ${harm}`;
    return { ingredient, mostMg, over: { level: 'avoid', reason } };
}

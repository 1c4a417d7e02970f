import type { LabelWarning } from 'domain/labels/label';

/**
 * A warning, and the ingredients and classes whose labels carry it. It is shown on both medicines,
 * so its reason has to read well from either side.
 */
export interface Rule extends Omit<LabelWarning, 'rank'> {
    carriedBy: string[];
}

const ruleOf =
    (level: Rule['level']) =>
    (carriedBy: string[], about: string[], reason: string): Rule => ({
        carriedBy,
        about,
        level,
        reason,
    });

export const avoid = ruleOf('avoid');
export const caution = ruleOf('caution');
export const expected = ruleOf('expected');

import type { Dosing } from 'domain/medicines/regimen';
import { fewestDaysApart } from 'domain/medicines/repeat';

import { bySeriousness } from './interactions';
import type { OwnRule, OwnWarning } from './vocabulary';

/** The first rule of each kind that fits a medicine with these ingredients and classes. */
export function ownWarnings(subjects: string[], dosings: Dosing[], rules: OwnRule[]): OwnWarning[] {
    const scheduled = dosings.filter(({ slots }) => slots.length);
    const closest = Math.min(...scheduled.map(({ repeat }) => fewestDaysApart(repeat)));
    const subjectSet = new Set(subjects);
    return rules
        .filter((rule) => !rule.fewestDaysApart || closest < rule.fewestDaysApart)
        .filter(({ carriedBy }) => carriedBy.some((subject) => subjectSet.has(subject)))
        .filter((rule, at, all) => all.findIndex(({ kind }) => kind === rule.kind) === at)
        .map(({ kind, level, reason, advice }) => ({ kind, level, reason, advice }))
        .sort(bySeriousness);
}

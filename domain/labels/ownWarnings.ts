import type { Dosing } from 'domain/medicines/regimen';
import { daysInRound } from 'domain/medicines/repeat';

import { bySeriousness } from './interactions';
import type { OwnRule, OwnWarning } from './vocabulary';

/** The average, from one day with doses to the next. */
function daysApart({ repeat, slots }: Dosing): number {
    if (!slots.length) return Infinity;
    if (repeat.kind === 'weekdays') return daysInRound(repeat) / repeat.days.length;
    return daysInRound(repeat) / (repeat.kind === 'cycle' ? repeat.on : 1);
}

/** The first rule of each kind that fits a medicine with these ingredients and classes. */
export function ownWarnings(subjects: string[], dosings: Dosing[], rules: OwnRule[]): OwnWarning[] {
    const closest = Math.min(...dosings.map(daysApart));
    const subjectSet = new Set(subjects);
    return rules
        .filter(({ fewestDaysApart }) => !fewestDaysApart || closest < fewestDaysApart)
        .filter(({ carriedBy }) => carriedBy.some((subject) => subjectSet.has(subject)))
        .filter((rule, at, all) => all.findIndex(({ kind }) => kind === rule.kind) === at)
        .map(({ carriedBy, fewestDaysApart, ...warning }) => warning)
        .sort(bySeriousness);
}

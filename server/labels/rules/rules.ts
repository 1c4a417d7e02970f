import type { LabelWarning } from 'domain/labels/label';

import { bloodPressureRules } from './bloodPressure';
import { bloodSugarRules } from './bloodSugar';
import { brainRules } from './brain';
import { clottingRules } from './clotting';
import { heartRhythmRules } from './heartRhythm';
import { kidneyRules } from './kidneys';
import { levelRules } from './levels';
import { muscleRules } from './muscles';

/** Where several of one level fit a pair, the first is shown, so the particular ones come first. */
export const RULES = [
    ...clottingRules,
    ...heartRhythmRules,
    ...kidneyRules,
    ...muscleRules,
    ...brainRules,
    ...bloodSugarRules,
    ...bloodPressureRules,
    ...levelRules,
];

export function warningsFor(subjects: string[]): LabelWarning[] {
    return RULES.flatMap(({ carriedBy, ...warning }, rank) =>
        carriedBy.some((subject) => subjects.includes(subject)) ? [{ ...warning, rank }] : [],
    );
}

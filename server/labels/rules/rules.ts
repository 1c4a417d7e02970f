import type { Rules } from 'domain/labels/vocabulary';

import { bloodPressureRules } from './bloodPressure';
import { bloodSugarRules } from './bloodSugar';
import { brainRules } from './brain';
import { CLASS_WORDS } from './classes';
import { clottingRules } from './clotting';
import { coumarinRules } from './coumarins';
import { heartRhythmRules } from './heartRhythm';
import { kidneyRules } from './kidneys';
import { levelRules } from './levels';
import { muscleRules } from './muscles';
import { OWN_RULES } from './own';

export const RULES: Rules = {
    // The particular ones come first.
    pairs: [
        ...clottingRules,
        ...coumarinRules,
        ...heartRhythmRules,
        ...kidneyRules,
        ...muscleRules,
        ...brainRules,
        ...bloodSugarRules,
        ...bloodPressureRules,
        ...levelRules,
    ],
    own: OWN_RULES,
    classWords: CLASS_WORDS,
};

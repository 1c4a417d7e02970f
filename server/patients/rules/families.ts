import { answerRules } from './answers';
import { doseRules } from './doses';
import type { RuleFamily } from './family';
import { medicineRules } from './medicines';
import { nitrateRules } from './nitrates';
import { readingRules } from './readings';
import { trainingRules } from './training';

/** No two may assess the same topic. */
export const RULE_FAMILIES: RuleFamily[] = [
    doseRules,
    nitrateRules,
    medicineRules,
    readingRules,
    answerRules,
    trainingRules,
];

import { detectInAnswers } from 'domain/patients/findings';

import { assessRecords, type RuleFamily } from './family';

export const answerRules: RuleFamily = {
    afterChanges: (_, changes) => assessRecords(changes, 'answers', detectInAnswers),
};

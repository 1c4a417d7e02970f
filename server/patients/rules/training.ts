import { URGENT_SYMPTOMS } from 'domain/clinical/patients';
import type { RecordOf } from 'domain/records/registry';
import type { Detection } from 'domain/safety/detection';
import { sessionConcerns, type TrainingConcern } from 'domain/training/concerns';

import { assessRecords, type RuleFamily } from './family';

function detectInSession(session: RecordOf<'training-sessions'>): Detection<TrainingConcern>[] {
    const isUrgent = session.symptoms.some((symptom) => URGENT_SYMPTOMS.includes(symptom));
    return sessionConcerns(session).map((finding) => ({
        key: `${session.id}/${finding.kind}`,
        severity: finding.kind === 'training-symptoms' && isUrgent ? 'urgent' : 'warning',
        at: session.startedAt,
        recordId: session.id,
        evidence: [finding.kind],
        finding,
    }));
}

export const trainingRules: RuleFamily = {
    afterChanges: (_, changes) => assessRecords(changes, 'training-sessions', detectInSession),
};

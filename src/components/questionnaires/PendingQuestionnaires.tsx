import type { ReactNode } from 'react';

import { usePendingAssignments } from 'src/features/questionnaires/useAssignments';

import { AssignmentRow } from './AssignmentRow';

/** A row for each questionnaire that is waiting for the patient, and nothing when none is. */
export function PendingQuestionnaires(): ReactNode {
    return usePendingAssignments().data?.map((assignment) => (
        <AssignmentRow key={assignment.id} assignment={assignment} />
    ));
}

import { dequal } from 'dequal';

import type { Assignment } from 'domain/questionnaires/records';
import { statusOf } from 'domain/questionnaires/status';
import { notAllowed } from 'server/http/refusal';
import { readRecords, readPatientZone } from 'server/records/readRecords';
import type { Submission } from 'server/records/validateChange';

import type { FlatType, FlatWrite } from './flatType';

/** A client need not repeat which questionnaire was assigned, or say twice when it answered. */
async function answer({ folder, sent }: FlatWrite): Promise<Submission[]> {
    const { record } = sent;
    const [assignment] = await readRecords(folder, 'assignments', { ids: [record.id] });
    const questionnaireId = record.questionnaireId ?? assignment?.questionnaireId;
    const completedAt = record.completedAt ?? record.updatedAt;
    return [{ ...sent, type: 'answers', record: { ...record, questionnaireId, completedAt } }];
}

export const flatAnswers: FlatType = { write: answer };

/** The API shows an assignment and its answers as one record. */
export const flatAssignments: FlatType = {
    basicFields: ['questionnaireId', 'dueDate'],
    part: { type: 'answers', ownerId: (sheet) => sheet.id },

    async show(folder, assignments: Assignment[]) {
        const ids = assignments.map(({ id }) => id);
        const [zone, sheets] = await Promise.all([
            readPatientZone(folder),
            readRecords(folder, 'answers', { ids }),
        ]);
        const sheetById = new Map(sheets.map((sheet) => [sheet.id, sheet]));

        return assignments.map((assignment) => {
            const sheet = sheetById.get(assignment.id);
            return {
                ...assignment,
                assignedBy: assignment.createdBy,
                status: statusOf(assignment, Boolean(sheet), folder.now, zone),
                answers: sheet?.answers ?? null,
                completedAt: sheet?.completedAt ?? null,
            };
        });
    },

    /** The answers are the patient's to write, and the rest is the care team's. */
    async write(write) {
        const { folder, writer, sent } = write;
        if (!sent.record.answers) return [sent];
        if (writer.role === 'patient') return answer(write);
        const [sheet] = await readRecords(folder, 'answers', { ids: [sent.record.id] });
        if (!dequal(sent.record.answers, sheet?.answers)) throw notAllowed();
        return [sent];
    },
};

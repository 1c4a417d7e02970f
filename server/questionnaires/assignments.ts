import { dequal } from 'dequal';

import { instant } from 'domain/input/fields';
import type { Assignment } from 'domain/questionnaires/records';
import { hasExpired, statusOf } from 'domain/questionnaires/status';
import type { Actor } from 'domain/records/recordType';
import type { Submission } from 'server/module';
import { invalid, notAllowed } from 'server/http/refusal';
import type { Folder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';

type Sent = Submission['record'];

async function zoneOf(folder: Folder): Promise<string> {
    const [profile] = await readRecords(folder, 'profiles');
    return profile?.timeZone ?? 'UTC';
}

/** The API shows an assignment and its answers as one record. */
export async function presentAssignments(
    folder: Folder,
    assignments: Assignment[],
): Promise<object[]> {
    const ids = assignments.map(({ id }) => id);
    const [zone, sheets] = await Promise.all([
        zoneOf(folder),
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
}

/** Goes by when the answers were given, and not by when they arrive. */
export async function answerInTime(folder: Folder, sent: Sent): Promise<Submission[]> {
    const [assignment] = await readRecords(folder, 'assignments', { ids: [sent.id] });
    const completedAt = instant.safeParse(sent.completedAt ?? sent.updatedAt).data;
    if (assignment && completedAt && hasExpired(assignment, completedAt, await zoneOf(folder))) {
        throw invalid('completedAt', 'This questionnaire has expired');
    }
    const { questionnaireId } = assignment ?? sent;
    return [{ type: 'answers', record: { ...sent, questionnaireId, completedAt } }];
}

/** Of such a record, the answers are the patient's to write and the rest is the care team's. */
export async function splitAssignment(
    folder: Folder,
    sent: Sent,
    writer: Actor,
): Promise<Submission[]> {
    if (sent.answers) {
        if (writer.role === 'patient') return answerInTime(folder, sent);
        const [existing] = await readRecords(folder, 'answers', { ids: [sent.id] });
        if (!dequal(sent.answers, existing?.answers)) throw notAllowed();
    }
    return [{ type: 'assignments', record: sent }];
}

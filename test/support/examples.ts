import { randomUUID } from 'node:crypto';

import type { Answers } from 'domain/questionnaires/records';
import { put } from 'domain/records/writes';

import type { TestAccount } from './accounts';
import { seed, seedHistory } from './seed';
import type { TestServer } from './server';

/** Seeds a patient's history. Gives a way to make a valid record of any type, as `writer` would. */
export async function seedExamples(
    server: TestServer,
    patient: TestAccount,
    professional: TestAccount,
) {
    const patientId = patient.user.id;
    const history = await seedHistory(server, patient, professional, 14);

    // Answers have the id of an assignment that is still open.
    const { questionnaireId } = history.find(({ type }) => type === 'answers')?.record as Answers;
    const assignments = Array.from({ length: 100 }, () =>
        put('assignments', randomUUID(), { questionnaireId, dueDate: '2099-01-01' }),
    );
    await seed(professional, patientId, ...assignments);

    return (type: string, writer = patient) => {
        const writerId = writer.user.id;
        const recipientId = writerId === patientId ? professional.user.id : patientId;
        const particular: Record<string, object> = {
            profiles: { id: patientId, birthYear: 1950, eventDate: '2026-01-02', timeZone: 'UTC' },
            'care-links': {
                professionalId: writerId,
                professionalName: '',
                status: 'active',
                grantedAt: null,
            },
            messages: { senderId: writerId, recipientId, readAt: null },
            recommendations: { authorId: writerId },
            'regimen-checks': { regimenId: randomUUID(), conflict: false },
            allergies: { substance: 'Penicillin', reaction: 'Rash' },
            'medicine-reviews': { medicines: [] },
            'medicine-photos': { jpegBase64: '/9j/AAAA' },
        };
        return {
            ...history.find((change) => change.type === type)?.record,
            id: type === 'answers' ? assignments.pop()?.id : randomUUID(),
            updatedAt: server.clock.now().toISOString(),
            ...particular[type],
        };
    };
}

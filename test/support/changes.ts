import { randomUUID } from 'node:crypto';

import { RECORD_FORMAT } from 'domain/records/format';
import type { SyncReply } from 'domain/records/sync';

import { bodyOf, type TestAccount } from './accounts';

/** A weight as the patient's own device would send it. */
export function weightChange({ user }: TestAccount, kg: number, overrides: object = {}) {
    const time = '2026-02-01T08:00:00.000Z';
    const fields = { kind: 'weight', values: { kg }, takenAt: time, source: 'manual' };
    const authorship = { createdAt: time, createdBy: user.id, updatedAt: time, updatedBy: user.id };
    const record = { ...fields, id: randomUUID(), patientId: user.id, ...authorship, ...overrides };
    return { type: 'measurements', record };
}

/** One sync request, which has to succeed. */
export async function syncAs({ api }: TestAccount, patient: TestAccount, request: object = {}) {
    const path = `patients/${patient.user.id}/sync`;
    const asStored = { format: RECORD_FORMAT };
    return bodyOf(await api.post<SyncReply>(path, { since: 0, asStored, ...request }));
}

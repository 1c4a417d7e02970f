import { randomUUID } from 'node:crypto';

import type { TestAccount } from './accounts';

/** Adds a daily medicine through the API, and gives its id. */
export async function giveMedicine(
    patient: TestAccount,
    name: string,
    labelSetId: string | null,
    strength = '',
) {
    const id = randomUUID();
    const now = new Date().toISOString();
    const { status, data } = await patient.api.put(`patients/${patient.user.id}/medicines/${id}`, {
        ...{ name, labelSetId, strength, kind: 'drug', form: 'tablet', active: true },
        ...{
            dosePerIntake: '1 tablet',
            times: ['08:00'],
            startDate: now.slice(0, 10),
            updatedAt: now,
        },
    });
    if (status !== 200) throw new Error(`Adding ${name} got ${status}: ${JSON.stringify(data)}`);
    return id;
}

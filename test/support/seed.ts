import { storeHistory } from 'dev/sample/history';
import type { Write } from 'domain/records/writes';

import type { TestAccount } from './accounts';
import type { TestServer } from './server';
import { openTestStore } from './store';

/** Saves writes as if on another device of this account, and syncs them. */
export async function seed(account: TestAccount, patientId: string, ...writes: Write[]) {
    const store = await openTestStore(account.user);
    const sync = () =>
        store.replica.sync(patientId, async (_, request) => {
            const { status, data } = await account.api.post(`patients/${patientId}/sync`, request);
            if (status !== 200) throw new Error(`Seeding got ${status}: ${JSON.stringify(data)}`);
            if (data.rejected.length) throw new Error(JSON.stringify(data.rejected));
            return data;
        });
    await sync();
    await store.folder(patientId).save(...writes);
    await sync();
    await store.close();
}

/** Gives a patient in Madrid a made-up history of every kind of record, and returns it. */
export function seedHistory(
    server: TestServer,
    patient: TestAccount,
    professional: TestAccount,
    days: number,
) {
    const ids = { patientId: patient.user.id, professionalId: professional.user.id };
    return storeHistory(server, { ...ids, zone: 'Europe/Madrid', days });
}

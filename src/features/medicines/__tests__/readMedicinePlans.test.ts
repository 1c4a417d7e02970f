import { randomUUID } from 'node:crypto';

import { deleteMedicine } from 'domain/medicines/deletion';
import { stopMedicine } from 'domain/medicines/stopOrPause';
import { currentState, unsavedPlan } from 'domain/medicines/plan';
import { revise } from 'domain/medicines/revise';
import { put } from 'domain/records/writes';
import { openTestStore } from 'test/support/store';

import { readMedicinePlans } from '../useMedicinePlans';

test('a later read gives what a first would, and works out only the medicine that changed', async () => {
    const store = await openTestStore({ id: randomUUID(), role: 'patient' });
    const records = store.folder(store.owner.id);
    const now = new Date();
    for (const name of ['Aspirin', 'Ramipril', 'Mistake']) {
        const id = randomUUID();
        await records.save(
            put('medicines', id, { name }),
            revise(unsavedPlan(id, now), {}, now).write,
        );
    }
    const [renamed, stopped, deleted] = await readMedicinePlans(records);

    await records.save(
        put('medicines', renamed.medicine.id, { name: 'Adiro' }),
        stopMedicine(stopped, { reason: 'Cough' }, now),
        ...deleteMedicine(deleted, [], store.owner, now),
    );
    const plans = await readMedicinePlans(records);

    expect(plans).toEqual(await readMedicinePlans({ ...records }));
    expect(plans.map((plan) => currentState(plan, now))).toEqual(['taking', 'stopped']);
    expect(plans[0].medicine.name).toBe('Adiro');
    expect(plans[0].periods).toBe(renamed.periods);
    await store.close();
});

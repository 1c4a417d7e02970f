import { DAY } from 'domain/time/units';
import type { HealthStore, SampleType } from 'src/services/health-store/healthStore';
import type { Store } from 'src/store/store';

import { samplesOf } from './healthSamples';

/** How far back to look for readings made elsewhere, or before the permission was given. */
const CATCH_UP = 30 * DAY;

const LEDGER = 'health-store-ledger';

type Versions = Partial<Record<SampleType, number>>;

/** The versions that the health store has taken, by reading. Old readings drop out of it. */
type Ledger = Record<string, Versions>;

const succeeds = (attempt: Promise<void>): Promise<boolean> =>
    attempt.then(() => true).catch(() => false);

/**
 * Brings the health store into line with the patient's readings: new ones are added, corrected
 * ones replaced and deleted ones removed. Whatever it refuses is tried again on the next call.
 */
export async function copyToHealthStore(
    store: Store,
    healthStore: HealthStore,
    now: Date,
): Promise<void> {
    // Read before a sync can empty it, since it alone shows a change to an old reading.
    const unsent = await store.outbox.ofType('measurements');
    const allowed = await healthStore.allowedTypes();
    if (!allowed.length) return;

    const records = store.folder(store.owner.id);
    const from = new Date(now.getTime() - CATCH_UP).toISOString();
    const readings = await records.list('measurements', { from });
    const recent = new Map(readings.map((reading) => [reading.id, reading]));
    const ledger = (await store.values.get<Ledger>(LEDGER)) ?? {};
    const watched = new Set([...recent.keys(), ...unsent.map(({ record }) => record.id)]);

    const nextLedger: Ledger = {};
    for (const id of new Set([...watched, ...Object.keys(ledger)])) {
        const reading = recent.get(id) ?? (await records.get('measurements', id));
        const samples = new Map((reading ? samplesOf(reading) : []).map((one) => [one.type, one]));
        const existing = { ...ledger[id] };
        const isBehind = (type: SampleType): boolean =>
            existing[type] !== samples.get(type)?.version;
        // Once a reading has left the ledger, the store may hold any type of sample for it.
        const forgotten = !ledger[id] && !recent.has(id);

        for (const type of forgotten ? allowed : allowed.filter(isBehind)) {
            const sample = samples.get(type);
            const attempt = sample ? healthStore.write(sample) : healthStore.remove(type, id);
            if (await succeeds(attempt)) existing[type] = sample?.version;
        }
        if (watched.has(id) || allowed.some(isBehind)) nextLedger[id] = existing;
    }
    await store.values.set(LEDGER, nextLedger);
}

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
 * ones replaced and deleted ones removed. A sample that it refuses is tried again on the next call.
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
        const samples = reading ? samplesOf(reading) : [];
        const versions = { ...ledger[id] };
        for (const type of allowed) {
            const sample = samples.find((candidate) => candidate.type === type);
            if (sample && versions[type] !== sample.version) {
                if (await succeeds(healthStore.write(sample))) versions[type] = sample.version;
            } else if (!sample && (ledger[id] ? versions[type] : !recent.has(id))) {
                // A store may refuse to remove what it never had, so a failure is final.
                await succeeds(healthStore.remove(type, id));
                delete versions[type];
            }
        }
        if (watched.has(id)) nextLedger[id] = versions;
    }
    await store.values.set(LEDGER, nextLedger);
}

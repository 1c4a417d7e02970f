import { randomUUID } from 'node:crypto';

import { statusAt } from 'domain/agenda/status';
import { put } from 'domain/records/writes';
import { localDate, localTime } from 'domain/time/zone';
import { at, day, MADRID } from 'test/support/agenda';
import { openTestStore } from 'test/support/store';

import { readCarePlan, readOccurrences, readOccurrencesAround } from '../readOccurrences';

beforeEach(() => void jest.useFakeTimers({ now: at('06:00') }));
afterEach(() => void jest.useRealTimers());

export const PROFILE = { birthYear: 1955, eventDate: '2026-12-01', timeZone: MADRID };

/** A patient's records on real SQLite, on Monday morning by Jest's clock. */
export async function openPhone(...writes) {
    const id = randomUUID();
    const store = await openTestStore({ id, role: 'patient' });
    const records = store.folder(id);
    await records.save(put('profiles', id, PROFILE), ...writes);

    const agenda = async (first = 0, last = first) =>
        readOccurrences(records, await readCarePlan(records, MADRID), day(first), day(last));
    const statuses = async (count = 0) =>
        (await agenda(count)).map(
            (one) => `${localTime(one.dueAt, one.timeZone)} ${statusAt(one, new Date())}`,
        );
    /** What the Agenda has to go by at this moment. */
    async function around() {
        const [plan, now] = [await readCarePlan(records, MADRID), new Date()];
        const nearby = await readOccurrencesAround(records, plan, localDate(now, MADRID));
        return { nearby, plans: plan.medicines, now };
    }
    return { id, store, around, records, save: records.save, agenda, statuses };
}

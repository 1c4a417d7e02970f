import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { statusAt } from 'domain/agenda/status';
import { readCarePlan, readOccurrences } from 'src/features/agenda/readOccurrences';
import { openStore, type Store } from 'src/store/store';
import { openSqlite } from 'test/support/store';

import expected from './1.0.0/expected.json';

/*
 * The files in 1.0.0/ are dumps of databases that release 1.0.0's own code wrote for a made-up
 * patient, and the agenda that it derived from them. Never edit them: they stand for clinics' data.
 *
 * They hold every kind of repeat, steps, pauses, stops, a move from Madrid to London, a medicine
 * put through the REST API, three medicines that a nurse and the patient edited at the same time,
 * a training plan and session, and alerts of which the nurse reviewed some. The phone and the
 * nurse's portal then went offline and made more changes, and the phone was killed during training.
 */
export { expected };

export const NOW = new Date(expected.now);

export const dumpOf = (name: 'server' | 'phone' | 'portal') =>
    readFileSync(join(__dirname, '1.0.0', `${name}.sql`), 'utf8');

/** Opens a device's 1.0.0 database with today's code. `before` is what it held, by table. */
export async function upgradeDevice(name: 'phone' | 'portal') {
    const sqlite = openSqlite();
    await sqlite.script(dumpOf(name));
    const changesIn = async (table: string) => {
        const query = `SELECT type, body FROM ${table} ORDER BY type, id`;
        const rows = await sqlite.run<{ type: string; body: string }>(query);
        return rows.map(({ type, body }) => ({ type, record: JSON.parse(body) }));
    };
    const before = { records: await changesIn('records'), outbox: await changesIn('outbox') };
    const owner = (name === 'phone' ? expected.patient : expected.nurse) as Store['owner'];
    return { before, changesIn, store: await openStore(sqlite, owner, () => NOW.getTime()) };
}

/** Each dose and task, in the form of `expected.agendaOnPhone`. */
export async function agendaOn(store: Store) {
    const records = store.folder(expected.patient.id);
    const profile = await records.get('profiles', expected.patient.id);
    const plan = await readCarePlan(records, profile!.timeZone);
    const occurrences = await readOccurrences(records, plan, expected.first, expected.last);
    const lines = occurrences.map((occurrence) => {
        const { dueAt, id, type, title, dose } = occurrence;
        const what = dose ? [title, dose.amount, dose.unit, dose.strength] : [type];
        return [dueAt, id, statusAt(occurrence, NOW), ...what].filter(Boolean).join(' ');
    });
    return lines.sort();
}

import { randomUUID } from 'node:crypto';

import { plannedOccurrences } from 'domain/agenda/expand';
import { planOf } from 'domain/medicines/plan';
import type { Medicine } from 'domain/medicines/records';
import type { Dosing, Regimen } from 'domain/medicines/regimen';
import { revise } from 'domain/medicines/revise';
import type { FieldsOf } from 'domain/records/registry';
import { put } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { instantAt } from 'domain/time/zone';

export const MADRID = 'Europe/Madrid';

/** Days are counted from Monday 11 January 2027. */
export const day = (count = 0) => addDays('2027-01-11', count);

export const at = (time: string, count = 0) => instantAt(day(count), time, MADRID);

export function tablets(strength: string, times: string[], amount = 1): Dosing {
    const slots = [...times].sort().map((time, id) => ({ id, time, amount }));
    const repeat = { kind: 'daily' } as const;
    return { strength, form: 'tablet', unit: 'tablet', slots, repeat, asNeeded: null };
}

/** A medicine entered early on its first day, which is the Monday unless `regimen` says otherwise. */
export function prescribe(
    name: string,
    dosing: Dosing,
    { kind = 'drug', ...regimen }: Partial<Regimen & Pick<Medicine, 'kind'>> = {},
) {
    const { startDate = day() } = regimen;
    const entered = instantAt(startDate, '00:00', MADRID);
    const medicine = { id: randomUUID(), name, kind, createdAt: entered.toISOString() } as Medicine;
    const wanted = { dosing, startDate, zone: MADRID, ...regimen };
    const { plan, write } = revise(planOf(medicine, []), wanted, entered, { adds: 'today' });
    return {
        id: medicine.id,
        plan,
        writes: [put('medicines', medicine.id, { name, kind }), write],
        dosesOn: (date: string) =>
            plannedOccurrences({ medicines: [plan], tasks: [], zone: MADRID }, date, date),
    };
}

export function planTask(title: string, startAt: Date, fields: Partial<FieldsOf<'tasks'>> = {}) {
    const plan = { title, startAt: startAt.toISOString(), timeZone: MADRID };
    return put('tasks', randomUUID(), { type: 'check', ...plan, ...fields });
}

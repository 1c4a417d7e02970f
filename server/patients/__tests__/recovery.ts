import { randomUUID } from 'node:crypto';

import { sampleChange } from 'dev/sample/samplePatient';
import { recordUse } from 'domain/agenda/asNeeded';
import { confirm } from 'domain/agenda/commands';
import { plannedOccurrences } from 'domain/agenda/expand';
import { put } from 'domain/records/writes';
import { at, day, MADRID, prescribe, tablets } from 'test/support/agenda';
import { syncAs } from 'test/support/changes';

export const WHEN_NEEDED = {
    ...tablets('', []),
    asNeeded: { amount: 1, dailyMax: null, minGapMinutes: null },
};

export const MEDICINES = {
    aspirin: prescribe('Aspirin', tablets('100 mg', ['08:00'])),
    ticagrelor: prescribe('Ticagrelor', tablets('90 mg', ['08:00', '20:00'])),
    bisoprolol: prescribe('Bisoprolol', tablets('2.5 mg', ['08:00'])),
    ramipril: prescribe('Ramipril', tablets('5 mg', ['20:00'])),
    atorvastatin: prescribe('Atorvastatin', tablets('80 mg', ['20:00'])),
    nitroglycerin: prescribe('Nitroglycerin', WHEN_NEEDED),
};

/** A write, with the time at which the patient made it. */
export const made = (time, write) => ({ time: new Date(time), write });

export const reading = (time, kind, values) =>
    made(time, put('measurements', randomUUID(), { kind, values, takenAt: time.toISOString() }));

export const use = (time, { plan }) =>
    made(time, recordUse(randomUUID(), plan.medicine, WHEN_NEEDED, time, MADRID));

export const taking = (dose) => made(dose.dueAt, confirm(dose, new Date(dose.dueAt)));

export function dosesFor(days) {
    const medicines = Object.values(MEDICINES).map(({ plan }) => plan);
    return plannedOccurrences({ medicines, tasks: [], zone: MADRID }, day(), day(days - 1));
}

/** One sync request, in which nothing may be refused. */
export async function send({ patient }, events, author = patient) {
    const patientId = patient.user.id;
    const changes = events.map(({ time, write }) =>
        sampleChange({ patientId }, write, time, author.user.id),
    );
    const { rejected } = await syncAs(author, patient, { since: Number.MAX_SAFE_INTEGER, changes });
    expect(rejected).toEqual([]);
}

export function prescribeAll(linked) {
    const writes = Object.values(MEDICINES).flatMap((medicine) => medicine.writes);
    return send(
        linked,
        writes.map((write) => made(at('00:00'), write)),
        linked.nurse,
    );
}

import { confirm, skip } from 'domain/agenda/commands';
import { recordUse } from 'domain/agenda/asNeeded';
import { plannedOccurrences } from 'domain/agenda/expand';
import type { Occurrence } from 'domain/agenda/occurrence';
import { OVERDUE_FROM } from 'domain/agenda/status';
import type { Task } from 'domain/agenda/task';
import { currentRegimen, type MedicinePlan } from 'domain/medicines/plan';
import type { Change, FieldsOf } from 'domain/records/registry';
import { put } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { HOUR, MINUTE } from 'domain/time/units';
import { instantAt } from 'domain/time/zone';

import { samplePlans } from './medicines';
import { sampleChange, sampleId, type SamplePatient } from './samplePatient';

function sampleTasks(patient: SamplePatient): Change[] {
    const { today, days, zone, professionalId } = patient;
    const at = (day: number, time: string): Date => instantAt(addDays(today, day), time, zone);
    const tasks: FieldsOf<'tasks'>[] = [
        {
            type: 'measurement',
            measurementKind: 'bp',
            title: 'Blood pressure',
            startAt: at(0, '19:00').toISOString(),
            repeatRule: 'daily',
        },
        {
            type: 'check',
            title: 'Check your ankles for swelling',
            startAt: at(-days, '18:00').toISOString(),
            repeatRule: 'every 7 days',
        },
        {
            type: 'appointment',
            title: 'Cardiology follow-up',
            startAt: at(5, '10:15').toISOString(),
            notes: 'Bring all your medicine boxes.',
        },
    ];
    return tasks.map((task) => {
        const write = put('tasks', sampleId(patient, 'task', task.title), {
            ...task,
            timeZone: zone,
        });
        return sampleChange(patient, write, at(-days - 1, '17:30'), professionalId);
    });
}

/** Most doses on time, and now and then a whole handful late, skipped or forgotten. */
export function sampleLogEntries(patient: SamplePatient, planned: Occurrence[]): Change[] {
    const luckAt = new Map(planned.map(({ dueAt }) => [dueAt, patient.random()]));
    return planned.flatMap((occurrence) => {
        const luck = luckAt.get(occurrence.dueAt) ?? 1;
        const dueAt = Date.parse(occurrence.dueAt);
        const at = new Date(dueAt + (luck < 0.06 ? 3 * HOUR : Math.round(luck * 25) * MINUTE));
        const isStillDue = patient.now.getTime() - dueAt < OVERDUE_FROM;
        if (isStillDue || at > patient.now || luck < 0.015) return [];
        const logEntry = luck < 0.03 ? skip(occurrence, 'ran-out') : confirm(occurrence, at);
        return sampleChange(patient, logEntry, at);
    });
}

function sampleUses(patient: SamplePatient, plan: MedicinePlan): Change[] {
    const { today, days, zone, now } = patient;
    const { dosing } = currentRegimen(plan, now);
    const daysAgo = dosing.asNeeded ? [9, 23].filter((ago) => ago < days) : [];
    return daysAgo.map((ago) => {
        const at = instantAt(addDays(today, -ago), '14:02', zone);
        const id = sampleId(patient, 'use', plan.medicine.id, ago);
        return sampleChange(patient, recordUse(id, plan.medicine, dosing, at, zone), at);
    });
}

export function sampleAgenda(patient: SamplePatient): Change[] {
    const { today, days, zone } = patient;
    const medicines = samplePlans(patient);
    const tasks = sampleTasks(patient);
    const plan = { medicines, tasks: tasks.map(({ record }) => record as Task), zone };
    return [
        ...tasks,
        ...sampleLogEntries(patient, plannedOccurrences(plan, addDays(today, -days), today)),
        ...medicines.flatMap((medicine) => sampleUses(patient, medicine)),
    ];
}

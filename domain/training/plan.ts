import { weeklyRule } from 'domain/agenda/repeatRule';
import type { Task } from 'domain/agenda/task';
import { saveTask } from 'domain/agenda/taskSeries';
import { derivedId } from 'domain/records/derivedId';
import { put, type Write } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { instantAt, localDate } from 'domain/time/zone';

import type { PlanFields } from './records';

/** Derived, so that two professionals who plan at once leave one set of training days. */
export function planTaskId(patientId: string): string {
    return derivedId(patientId, 'training-task');
}

interface PlanContext {
    patientId: string;
    zone: string;
    now: Date;
    taskTitle: string;
    existingTask: Task | null;
}

/** A plan and the Agenda task that follows it. Neither changes the past, nor adds a missed day. */
export function planWrites(plan: PlanFields, context: PlanContext): Write[] {
    const { patientId, zone, now, taskTitle, existingTask } = context;
    const planId = derivedId(patientId, 'training-plan');
    const today = localDate(now, zone);
    const writes = [put('training-plans', planId, plan)];

    if (plan.weekdays.length) {
        const from = instantAt(today, plan.time, zone) > now ? today : addDays(today, 1);
        const task = {
            type: 'training',
            title: taskTitle,
            startAt: instantAt(from, plan.time, zone).toISOString(),
            timeZone: zone,
            repeatRule: weeklyRule(plan.weekdays),
            sourceId: planId,
        } as const;
        writes.push(saveTask(planTaskId(patientId), task, existingTask, from));
    } else if (existingTask?.endDate === null) {
        const ended = { ...existingTask, endDate: addDays(today, -1) };
        writes.push(saveTask(existingTask.id, ended, existingTask, today));
    }
    return writes;
}

import { workoutBpm } from 'dev/strap/workoutCurve';
import { confirm } from 'domain/agenda/commands';
import type { Task } from 'domain/agenda/task';
import { taskOccurrences } from 'domain/agenda/taskSeries';
import type { Change } from 'domain/records/registry';
import { addDays, datesFrom } from 'domain/time/calendar';
import { HOUR, MINUTE, SECOND } from 'domain/time/units';
import { instantAt } from 'domain/time/zone';
import { sessionWrites, summariseSession } from 'domain/training/finish';
import { ageSession, beginSession } from 'domain/training/liveSession';
import { mapPhases, totalOf } from 'domain/training/phases';
import { planWrites } from 'domain/training/plan';
import { planFields, type SessionFields } from 'domain/training/records';

import { sampleChange, sampleId, type SamplePatient } from './samplePatient';

const ZONE = { low: 90, high: 120 };
const PLAN = planFields.parse({
    zoneLow: ZONE.low,
    zoneHigh: ZONE.high,
    weekdays: [2, 4, 6],
    time: '11:00',
});
const SHARE_DONE = 0.96;

function sampleSession(id: string, startedAt: number, random: () => number): SessionFields {
    const phaseSeconds = mapPhases((phase) => PLAN.phaseMinutes[phase] * 60);
    const seconds = totalOf(phaseSeconds) + Math.round((random() - 0.5) * 6 * 60);
    const plateau = 96 + random() * 12;
    const lastPage = Array.from({ length: seconds }, (_, t) => ({
        t,
        bpm: workoutBpm(t, seconds, plateau),
    }));

    const begun = beginSession(
        { id, activity: PLAN.activity, zone: ZONE, phaseSeconds },
        startedAt,
    );
    const ended = {
        ...ageSession(begun, seconds * SECOND, null),
        log: { fullPages: [], lastPage },
    };
    return { ...summariseSession(ended), effort: plateau < 99 ? 2 : 4 };
}

/** A plan of three walks a week, nearly all of them done. */
export function sampleTraining(patient: SamplePatient): Change[] {
    const { patientId, professionalId, zone, now, today, days, random } = patient;
    const firstDay = addDays(today, -days);
    const plannedAt = instantAt(firstDay, '00:00', zone);
    const context = {
        patientId,
        zone,
        now: plannedAt,
        taskTitle: 'Walk, 40 minutes',
        existingTask: null,
    };
    const plan = planWrites(PLAN, context).map((write) =>
        sampleChange(patient, write, plannedAt, professionalId),
    );
    const task = plan.find(({ type }) => type === 'tasks')?.record as Task;

    const sessions = taskOccurrences(task, datesFrom(firstDay, today), zone)
        .filter(
            ({ dueAt }) => Date.parse(dueAt) + 2 * HOUR < now.getTime() && random() < SHARE_DONE,
        )
        .flatMap((occurrence) => {
            const recordId = sampleId(patient, 'training', occurrence.date);
            const startedAt = Date.parse(occurrence.dueAt) + Math.round(random() * 30) * MINUTE;
            const savedAt = new Date(startedAt + HOUR);
            const session = sampleSession(recordId, startedAt, random);
            return [
                ...sessionWrites(recordId, session),
                confirm(occurrence, savedAt, { doneAt: session.startedAt, recordId }),
            ].map((write) => sampleChange(patient, write, savedAt));
        });
    return [...plan, ...sessions];
}

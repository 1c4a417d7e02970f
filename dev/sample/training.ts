import { workoutBpm } from 'dev/strap/workoutCurve';
import { confirm } from 'domain/agenda/commands';
import type { Task } from 'domain/agenda/task';
import { taskOccurrences } from 'domain/agenda/taskSeries';
import type { Change } from 'domain/records/registry';
import { put } from 'domain/records/writes';
import { addDays, datesFrom } from 'domain/time/calendar';
import { HOUR, MINUTE, SECOND } from 'domain/time/units';
import { instantAt } from 'domain/time/zone';
import { sessionWrites, summariseSession } from 'domain/training/finish';
import { ageSession, beginSession } from 'domain/training/liveSession';
import { mapPhases, totalOf } from 'domain/training/phases';
import { planWrites } from 'domain/training/plan';
import { planFields, type Programme } from 'domain/training/planFields';
import { positionOn, type ProgrammePosition, templateProgramme } from 'domain/training/programme';
import type { SessionFields } from 'domain/training/records';

import { sampleChange, sampleId, type SamplePatient } from './samplePatient';

const ZONE = { low: 90, high: 120 };
const WEEKDAYS = [2, 4, 6];
const SHARE_DONE = 0.96;

/** The day of the programme on which each was measured. */
const WALK_TESTS = [
    { day: 0, metres: 340 },
    { day: 35, metres: 385 },
    { day: 83, metres: 430 },
];

function sampleProgramme(startDate: string): Programme {
    const { stages } = templateProgramme(startDate);
    return { startDate, stages: stages.map((stage) => ({ ...stage, weekdays: WEEKDAYS })) };
}

/** As the weeks go by, the patient walks faster and their heart rests lower. */
function sampleSession(
    { id, startedAt }: { id: string; startedAt: number },
    { stage, week, weeks }: ProgrammePosition,
    random: () => number,
): SessionFields {
    const { activity, phaseMinutes, intervals } = stage;
    const phaseSeconds = mapPhases((phase) => phaseMinutes[phase] * 60);
    const seconds = Math.round(totalOf(phaseSeconds) * (0.95 + random() / 10));
    const plateau = 96 + random() * 12;
    const fitness = week / weeks;
    const lastPage = Array.from({ length: seconds }, (_, t) => ({
        t,
        bpm: workoutBpm(t, seconds, plateau),
    }));

    const setup = { id, activity, zone: ZONE, phaseSeconds, intervals };
    const ended = ageSession(beginSession(setup, startedAt), seconds * SECOND);
    return {
        ...summariseSession({ ...ended, log: { fullPages: [], lastPage } }),
        plannedMinutes: totalOf(phaseMinutes),
        effort: plateau < 97 + 6 * fitness ? 2 : 4,
        restingBpm: Math.round(plateau / 3 + 38 - 6 * fitness),
        distanceMetres: Math.round((seconds * (0.85 + 0.4 * fitness)) / 50) * 50,
    };
}

function sampleWalkTests(patient: SamplePatient, firstDay: string): Change[] {
    return WALK_TESTS.filter(({ day }) => day < patient.days).map(({ day, metres }) => {
        const date = addDays(firstDay, day);
        const write = put('walk-tests', sampleId(patient, 'walk-test', day), { date, metres });
        const enteredAt = instantAt(date, '12:00', patient.zone);
        return sampleChange(patient, write, enteredAt, patient.professionalId);
    });
}

/** The template programme on three days a week, nearly all of them done. */
export function sampleTraining(patient: SamplePatient): Change[] {
    const { patientId, professionalId, zone, now, today, days, random } = patient;
    const firstDay = addDays(today, -days);
    const plannedAt = instantAt(firstDay, '00:00', zone);
    const programme = sampleProgramme(firstDay);
    const fields = planFields.parse({
        zoneLow: ZONE.low,
        zoneHigh: ZONE.high,
        time: '11:00',
        programme,
    });
    const plan = planWrites(fields, { patientId, zone, now: plannedAt, tasks: [] }).map((write) =>
        sampleChange(patient, write, plannedAt, professionalId),
    );
    const task = plan.find(({ type }) => type === 'tasks')?.record as Task;

    const sessions = taskOccurrences(task, datesFrom(firstDay, today), zone)
        .filter(
            ({ dueAt }) => Date.parse(dueAt) + 2 * HOUR < now.getTime() && random() < SHARE_DONE,
        )
        .flatMap((occurrence) => {
            const id = sampleId(patient, 'training', occurrence.date);
            const startedAt = Date.parse(occurrence.dueAt) + Math.round(random() * 30) * MINUTE;
            const savedAt = new Date(startedAt + HOUR);
            const session = sampleSession(
                { id, startedAt },
                positionOn(programme, occurrence.date),
                random,
            );
            return [
                ...sessionWrites(id, session),
                confirm(occurrence, savedAt, { doneAt: session.startedAt, recordId: id }),
            ].map((write) => sampleChange(patient, write, savedAt));
        });
    return [...plan, ...sampleWalkTests(patient, firstDay), ...sessions];
}

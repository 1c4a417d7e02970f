import { taskFields } from 'domain/agenda/task';
import { taskOccurrences } from 'domain/agenda/taskSeries';
import { episodesOf } from 'domain/safety/training';
import { datesFrom } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';
import { planWrites } from 'domain/training/plan';
import { trainingWeeks } from 'domain/training/progress';
import { planForm, planFormValues } from 'src/features/training/planForm';
import { taskTitle } from 'src/features/training/planWords';
import { sessionDetail, sessionTitle } from 'src/features/training/sessionWords';
import { createTrainer } from 'src/features/training/trainer';
import { readPlanTasks } from 'src/features/training/usePlan';
import { createFakeDevice } from 'test/fakes/device';

import { expected, NOW, upgradeDevice } from '../released';

const zone = 'Europe/Madrid';

afterEach(() => jest.useRealTimers());

async function openFolder() {
    const { store } = await upgradeDevice('phone');
    return { store, records: store.folder(expected.patient.id) };
}

test('sessions read as they did, and count against their plan', async () => {
    const { records } = await openFolder();
    const sessions = await records.list('training-sessions');
    const [plan] = await records.list('training-plans');
    expect(sessionTitle(sessions[0])).toBe('Walk, 40 minutes');
    expect(sessionDetail(sessions[0])).toMatch(
        /^Average \d+ bpm · Highest \d+ · \d+% in zone · Effort \d of 10$/,
    );
    expect(sessions.flatMap((session) => episodesOf(session))).toEqual([]);

    const history = { planTasks: await readPlanTasks(records), sessions, readings: [] };
    const plannedUnder = (latest) =>
        trainingWeeks({ ...history, plan: latest }, ['2026-11-09'], zone)[0].planned;
    expect(plannedUnder(plan)).toEqual({ minutes: 80, sessions: 2 });

    // Once the plan has changed, the week is read from its task, titled "Walk, 30 minutes".
    const changedSince = { ...plan, weekdays: [], updatedAt: '2027-01-01T09:00:00.000Z' };
    expect(plannedUnder(changedSince)).toEqual({ minutes: 60, sessions: 2 });
});

test('a plan that is opened and saved again keeps its fields, and its days on the Agenda', async () => {
    const { records } = await openFolder();
    const [plan] = await records.list('training-plans');
    const tasks = await records.list('tasks');
    const fields = planForm.parse(planFormValues(plan, '2026-11-12'));
    const { zoneLow, zoneHigh, phaseMinutes, activity, weekdays, time } = plan;
    expect(fields).toMatchObject({ zoneLow, zoneHigh, phaseMinutes, activity, weekdays, time });

    const [, { id, fields: saved }] = planWrites(fields, {
        patientId: plan.patientId,
        zone,
        now: NOW,
        tasks,
    });
    const agendaOf = (task) =>
        taskOccurrences(task, datesFrom('2026-11-01', '2026-12-31'), zone).map((day) => [
            day.id,
            day.dueAt,
            taskTitle(day.title),
        ]);
    const before = agendaOf(tasks.find((task) => task.id === id));
    expect(before.length).toBeGreaterThan(10);
    // Past days keep the words that 1.0.0 stored. The others are worded from the plan.
    const isPast = (dueAt) => localDate(dueAt, zone) < localDate(NOW, zone);
    expect(agendaOf({ ...taskFields.parse(saved), id })).toEqual(
        before.map(([day, dueAt, title]) => [
            day,
            dueAt,
            isPast(dueAt) ? title : 'Walk, 40 minutes',
        ]),
    );
});

test('a checkpoint from before episodes were looked for has its samples searched', async () => {
    jest.useFakeTimers({ now: NOW });
    const { store, records } = await openFolder();
    const page = await store.values.get('training-samples-0');
    await store.values.set(
        'training-samples-0',
        page.map(({ t }) => ({ t, bpm: 185 })),
    );
    const trainer = createTrainer(createFakeDevice(''), store);
    const stop = trainer.run();
    await jest.advanceTimersByTimeAsync(0);
    await trainer.finish({ timeZone: zone, feltUnwell: false });
    stop();
    const { episodes } = await records.get('training-sessions', expected.checkpoint.id);
    expect(episodes).toMatchObject([{ kind: 'very-fast', bpm: 185 }]);
});

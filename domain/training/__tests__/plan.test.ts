import { taskFields } from 'domain/agenda/task';
import { taskOccurrences } from 'domain/agenda/taskSeries';
import { datesFrom } from 'domain/time/calendar';
import { instantAt, localTime } from 'domain/time/zone';

import { planWrites } from '../plan';
import { plannedWeeklyMinutes, recentMondays, weeklyMinutes } from '../progress';
import { planFields } from '../records';

const zone = 'Europe/Madrid';

/** The task after a plan is saved on a day of January 2027, whose 4th is a Monday. */
function taskAfter(plan, [day, time], existingTask = null) {
    const now = instantAt(`2027-01-${day}`, time, zone);
    const context = { patientId: 'patient', zone, now, taskTitle: 'Walk', existingTask };
    const write = planWrites(planFields.parse(plan), context).find(({ type }) => type === 'tasks');
    return write ? { ...taskFields.parse(write.fields), id: write.id } : existingTask;
}

const dueTimes = (task) =>
    taskOccurrences(task, datesFrom('2027-01-04', '2027-01-17'), zone).map(
        ({ date, dueAt }) => `${date.slice(8)} ${localTime(dueAt, zone)}`,
    );

test("training days become Agenda tasks, on the patient's clock", () => {
    expect(dueTimes(taskAfter({ weekdays: [4, 1] }, ['04', '08:00']))).toEqual([
        '04 10:00',
        '07 10:00',
        '11 10:00',
        '14 10:00',
    ]);
});

test('a plan made after its time of day does not start with a missed session', () => {
    expect(dueTimes(taskAfter({ weekdays: [1] }, ['04', '15:00']))).toEqual(['11 10:00']);
});

test('changing, clearing and restoring the days each leave the past alone', () => {
    const first = taskAfter({ weekdays: [1, 4] }, ['04', '08:00']);
    const changed = taskAfter({ weekdays: [3, 6], time: '17:00' }, ['06', '12:00'], first);
    expect(changed.id).toBe(first.id);
    expect(dueTimes(changed)).toEqual(['04 10:00', '06 17:00', '09 17:00', '13 17:00', '16 17:00']);

    const cleared = taskAfter({ weekdays: [] }, ['09', '12:00'], changed);
    const stillClear = taskAfter({ weekdays: [] }, ['14', '12:00'], cleared);
    expect(dueTimes(stillClear)).toEqual(['04 10:00', '06 17:00']);

    const restored = taskAfter({ weekdays: [3, 7] }, ['15', '12:00'], stillClear);
    expect(dueTimes(restored)).toEqual(['04 10:00', '06 17:00', '17 10:00']);
});

test.each([
    [{ zoneLow: 90 }, 'zoneHigh'],
    [{ zoneLow: 120, zoneHigh: 120 }, 'zoneHigh'],
    [{ zoneLow: 29, zoneHigh: 120 }, 'zoneLow'],
    [{ phaseMinutes: { warmUp: 0, main: 20, coolDown: 5 } }, 'phaseMinutes.warmUp'],
])('the plan %j is refused at %s', (plan, field) => {
    expect(planFields.safeParse(plan).error.issues.map(({ path }) => path.join('.'))).toEqual([
        field,
    ]);
});

test("weeks run from Monday on the patient's clock, and count minutes without pauses", () => {
    const session = (startedAt, main) => ({
        startedAt,
        phaseSeconds: { warmUp: 0, main, coolDown: 0 },
    });
    const sessions = [
        session('2027-01-03T22:30:00Z', 600),
        session('2027-01-03T23:30:00Z', 1200),
        session('2027-01-06T10:00:00Z', 1800),
    ];
    expect(weeklyMinutes(sessions, recentMondays('2027-01-10', 3), zone)).toEqual([
        { monday: '2026-12-21', minutes: 0 },
        { monday: '2026-12-28', minutes: 10 },
        { monday: '2027-01-04', minutes: 50 },
    ]);
    expect(plannedWeeklyMinutes(planFields.parse({ weekdays: [1, 3, 5] }))).toBe(120);
});

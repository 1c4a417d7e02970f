import { taskFields } from 'domain/agenda/task';
import { taskOccurrences } from 'domain/agenda/taskSeries';
import { datesFrom } from 'domain/time/calendar';
import { instantAt, localTime } from 'domain/time/zone';

import { parseTitleCode, planWrites } from '../plan';
import { planFields } from '../planFields';
import { advanceStage, holdStage, templateProgramme } from '../programme';

const zone = 'Europe/Madrid';

/** The task after a plan is saved on a day of January 2027, whose 4th is a Monday. */
function taskAfter(plan, [day, time], existingTask = null) {
    const now = instantAt(`2027-01-${day}`, time, zone);
    const context = { patientId: 'patient', zone, now, tasks: existingTask ? [existingTask] : [] };
    const write = planWrites(planFields.parse(plan), context).find(({ type }) => type === 'tasks');
    if (!write) return existingTask;
    return write.fields && { ...taskFields.parse(write.fields), id: write.id };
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

test('tonight follows each edit made that afternoon', () => {
    const afternoon = ['07', '15:00'];
    const first = taskAfter({ weekdays: [1, 4], time: '18:00' }, ['04', '08:00']);
    const moved = taskAfter({ weekdays: [1, 5], time: '10:00' }, afternoon, first);
    expect(dueTimes(moved)).toEqual(['04 18:00', '08 10:00', '11 10:00', '15 10:00']);
    const cleared = taskAfter({ weekdays: [] }, afternoon, moved);
    expect(dueTimes(cleared)).toEqual(['04 18:00']);
    const later = taskAfter({ weekdays: [4], time: '20:00' }, afternoon, cleared);
    expect(dueTimes(later)).toEqual(['04 18:00', '07 20:00', '14 20:00']);
});

test('a change of zone leaves the session that is due today', () => {
    const first = taskAfter({ weekdays: [4] }, ['04', '08:00']);
    const rezoned = taskAfter(
        { weekdays: [4], zoneLow: 80, zoneHigh: 100 },
        ['07', '15:00'],
        first,
    );
    expect(dueTimes(rezoned)).toEqual(dueTimes(first));
});

test('days that are cleared before the first of them leave no task', () => {
    const first = taskAfter({ weekdays: [4] }, ['04', '08:00']);
    expect(taskAfter({ weekdays: [] }, ['04', '09:00'], first)).toBeNull();
});

describe('a programme', () => {
    const template = templateProgramme('2027-01-04');
    const programme = {
        ...template,
        stages: template.stages.map((stage) => ({ ...stage, weekdays: [1, 4] })),
    };
    const minutes = (task) =>
        taskOccurrences(task, datesFrom('2027-01-04', '2027-01-24'), zone).map(
            ({ title }) => parseTitleCode(title).minutes,
        );
    const first = taskAfter({ programme }, ['04', '08:00']);

    test('puts each stage on the Agenda as a code, and its last goes on', () => {
        expect(minutes(first)).toEqual([10, 10, 15, 15, 20, 20]);
        expect(taskOccurrences(first, ['2027-09-06'], zone)).toMatchObject([
            { title: 'training:walk:40' },
        ]);
    });

    test('that is held, then advanced, changes only the days to come', () => {
        const held = holdStage(programme, '2027-01-08');
        const afterHold = taskAfter({ programme: held }, ['08', '12:00'], first);
        expect(minutes(afterHold)).toEqual([10, 10, 10, 10, 15, 15]);
        const advanced = { programme: advanceStage(held, '2027-01-14') };
        expect(minutes(taskAfter(advanced, ['14', '12:00'], afterHold))).toEqual([
            10, 10, 10, 15, 15, 20,
        ]);
    });

    test('has nothing planned in a stage without days', () => {
        const stages = programme.stages.with(1, { ...programme.stages[1], weekdays: [] });
        expect(
            minutes(taskAfter({ programme: { ...programme, stages } }, ['04', '08:00'])),
        ).toEqual([10, 10, 20, 20]);
    });
});

test('a second activity has a task of its own, from its own date', () => {
    const secondActivity = { activity: 'strength', weekdays: [3], startDate: '2027-01-11' };
    const context = {
        patientId: 'patient',
        zone,
        now: instantAt('2027-01-04', '08:00', zone),
        tasks: [],
    };
    const [, ...tasks] = planWrites(planFields.parse({ weekdays: [1], secondActivity }), context);
    expect(tasks.map(({ id, fields }) => dueTimes({ ...taskFields.parse(fields), id }))).toEqual([
        ['04 10:00', '11 10:00'],
        ['13 16:00'],
    ]);
});

import { randomUUID } from 'node:crypto';

import { confirm, leaveOut, skip } from 'domain/agenda/commands';
import { editTask, editTaskDay } from 'domain/agenda/taskEdits';
import { saveTask, taskOccurrences } from 'domain/agenda/taskSeries';
import { remove } from 'domain/records/writes';
import { datesFrom, daysBetween } from 'domain/time/calendar';
import { localTime } from 'domain/time/zone';
import { at, day, MADRID, planTask } from 'test/support/agenda';

import { taskCompletion } from '../taskCompletion';
import { openPhone } from './phone';

it.each([
    [null, [1]],
    ['daily', [1, 2, 3, 4, 5, 6, 7]],
    ['weekdays', [1, 2, 3, 4, 7]],
    ['every 3 days', [1, 4, 7]],
    [' Mon, Wed ', [2, 7]],
])('repeats by the rule %j from a Tuesday to its end date', async (repeatRule, days) => {
    const { agenda } = await openPhone(
        planTask('Walk', at('11:00', 1), { repeatRule, endDate: day(7) }),
    );
    expect((await agenda(0, 14)).map(({ date }) => daysBetween(day(), date))).toEqual(days);
});

it('keeps a series at its time of day when the clocks change', async () => {
    const { agenda } = await openPhone(planTask('Walk', at('08:00'), { repeatRule: 'daily' }));
    const saturday = daysBetween(day(), '2027-03-27');
    expect((await agenda(saturday, saturday + 1)).map(({ dueAt }) => dueAt)).toEqual([
        '2027-03-27T07:00:00.000Z',
        '2027-03-28T06:00:00.000Z',
    ]);
});

it('keeps a series’ time of day, and a single task’s instant and id, in another zone', async () => {
    const writes = [
        planTask('Walk', at('20:00'), { repeatRule: 'daily' }),
        planTask('Call', at('20:00')),
    ];
    const { records } = await openPhone(...writes);
    const [walk, call] = await Promise.all(writes.map(({ id }) => records.get('tasks', id)));
    const firstIn = (zone, task) => taskOccurrences(task, datesFrom(day(), day(1)), zone)[0];

    expect(localTime(firstIn('Asia/Tokyo', walk).dueAt, 'Asia/Tokyo')).toBe('20:00');
    const { id, dueAt } = firstIn(MADRID, call);
    expect(firstIn('Asia/Tokyo', call)).toMatchObject({ id, dueAt, date: day(1) });
});

it('leaves a task due until its day ends', async () => {
    const { statuses } = await openPhone(planTask('Walk', at('11:00')));
    jest.setSystemTime(at('23:59'));
    expect(await statuses()).toEqual(['11:00 due']);
    jest.setSystemTime(at('00:00', 1));
    expect(await statuses()).toEqual(['11:00 missed']);
});

it('changes a series from today, without repeating what is already done', async () => {
    const walk = planTask('Walk', at('11:00'), { repeatRule: 'daily' });
    const { agenda, records, save, statuses } = await openPhone(walk);
    jest.setSystemTime(at('12:00', 1));
    await save(confirm((await agenda(1))[0], new Date()));
    for (const time of ['16:00', '17:00']) {
        const existing = await records.get('tasks', walk.id);
        await save(
            saveTask(walk.id, { ...existing, startAt: at(time).toISOString() }, existing, day(1)),
        );
    }
    expect(await Promise.all([0, 1, 2].map(statuses))).toEqual([
        ['11:00 missed'],
        ['17:00 done'],
        ['17:00 scheduled'],
    ]);
});

it('deletes one occurrence or the series, and keeps what was done', async () => {
    const walk = planTask('Walk', at('11:00'), { repeatRule: 'daily' });
    const { agenda, save } = await openPhone(walk);
    const dates = async () => (await agenda(0, 2)).map(({ date }) => date);
    const [monday, tuesday] = await agenda(0, 1);
    await save(confirm(monday, new Date()), leaveOut(tuesday));
    expect(await dates()).toEqual([day(0), day(2)]);
    await save(remove('tasks', walk.id));
    expect(await dates()).toEqual([day(0)]);
});

it('completes the task that a logger names, or else the nearest that asks for its reading', async () => {
    const pressure = { type: 'measurement', measurementKind: 'bp', repeatRule: 'daily' };
    const tasks = ['08:00', '20:00'].map((time) => planTask('Pressure', at(time), pressure));
    const { records, save, statuses } = await openPhone(...tasks);
    const log = async (logged) =>
        save(...(await taskCompletion({ records, zone: MADRID }, logged)));
    const reading = { recordId: randomUUID(), at: at('19:00').toISOString(), what: 'bp' };
    jest.setSystemTime(at('19:00'));

    await log({ ...reading, what: 'weight' });
    await log({ ...reading, what: 'weight', taskId: tasks[0].id });
    expect(await statuses()).toEqual(['08:00 due', '20:00 scheduled']);
    await log(reading);
    await log(reading);
    expect(await statuses()).toEqual(['08:00 due', '20:00 done']);
    await log({ ...reading, recordId: randomUUID(), taskId: tasks[0].id, date: day() });
    expect(await statuses()).toEqual(['08:00 done', '20:00 done']);
});

describe('editing', () => {
    async function phoneWith(task) {
        const phone = await openPhone(task);
        const stored = () => phone.records.get('tasks', task.id);
        const lines = async (first, last) =>
            (await phone.agenda(first, last)).map(
                ({ date, dueAt, title, status }) =>
                    `${daysBetween(day(), date)} ${localTime(dueAt, MADRID)} ${title} ${status}`,
            );
        const changeDay = async (opened, changes, role = 'patient') => {
            const typed = { ...opened, time: localTime(opened.dueAt, MADRID), ...changes };
            await phone.save(...editTaskDay(await stored(), typed, { opened, role }));
        };
        const changeAll = async (changes, opened, role = 'patient') => {
            const existing = await stored();
            await phone.save(
                ...editTask(existing, { ...task.fields, ...changes }, day(), { opened, role }),
            );
        };
        return { ...phone, lines, changeDay, changeAll };
    }
    const dailyWalk = () => planTask('Walk', at('11:00'), { repeatRule: 'daily' });

    it('moves one day of a series, twice, and leaves every other day as it was', async () => {
        const { agenda, changeDay, lines } = await phoneWith(dailyWalk());
        await changeDay((await agenda(2))[0], { date: day(3), time: '18:00' });
        expect(await lines(0, 3)).toEqual([
            '0 11:00 Walk scheduled',
            '1 11:00 Walk scheduled',
            '3 11:00 Walk scheduled',
            '3 18:00 Walk scheduled',
        ]);
        const [regular, moved] = await agenda(3);
        expect(moved.id).not.toBe(regular.id);

        await changeDay(moved, { date: day(2) });
        expect(await lines(2, 3)).toEqual(['2 18:00 Walk scheduled', '3 11:00 Walk scheduled']);
    });

    it('renames a moved day with its series, and drops it when the series no longer has it', async () => {
        const { agenda, changeAll, changeDay, lines } = await phoneWith(dailyWalk());
        await changeDay((await agenda(2))[0], { time: '18:00' });
        await changeAll({ title: 'Stroll' });
        expect(await lines(2)).toEqual(['2 18:00 Stroll scheduled']);
        await changeAll({ endDate: day(1) });
        expect(await lines(2)).toEqual([]);
    });

    it.each([
        ['done', 'patient', (task) => confirm(task, new Date())],
        ['done', 'professional', (task) => confirm(task, new Date())],
        ['skipped', 'patient', (task) => skip(task, 'other')],
    ])('changes the title and time of a %s task, for a %s', async (status, role, answer) => {
        const single = await phoneWith(planTask('Dentist', at('11:00')));
        await single.save(answer((await single.agenda())[0]));
        const changes = { title: 'Clinic', startAt: at('12:30').toISOString() };
        await single.changeAll(changes, (await single.agenda())[0], role);
        expect(await single.lines(0)).toEqual([`0 12:30 Clinic ${status}`]);

        const series = await phoneWith(dailyWalk());
        await series.save(answer((await series.agenda())[0]));
        jest.setSystemTime(at('09:00', 3));
        await series.changeDay((await series.agenda())[0], { title: 'Swim', time: '12:30' }, role);
        expect(await series.lines(0, 1)).toEqual([
            `0 12:30 Swim ${status}`,
            '1 11:00 Walk scheduled',
        ]);
    });

    it('corrects the log entry that the timeline shows, and keeps its note', async () => {
        const { agenda, changeAll, records, save } = await phoneWith(
            planTask('Dentist', at('11:00')),
        );
        await save(confirm((await agenda())[0], new Date(), { note: 'Went well' }));
        await changeAll({ title: 'Clinic' }, (await agenda())[0]);
        expect(await records.list('occurrences')).toMatchObject([
            { title: 'Clinic', status: 'done', note: 'Went well' },
        ]);
    });
});

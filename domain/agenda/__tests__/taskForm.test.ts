import { taskFields } from '../task';
import { asTyped, blankTask, taskForm } from '../taskForm';

const ZONE = 'Europe/Madrid';
const walk = { ...blankTask('2027-01-11', ZONE), type: 'training', title: 'Walk', time: '11:00' };
const read = (typed) => taskForm(ZONE).safeParse({ ...walk, ...typed });

it.each([
    [{ repeat: 'none' }, null],
    [{ repeat: 'daily', endDate: '2027-01-11' }, 'daily'],
    [{ repeat: 'weekdays' }, 'weekdays'],
    [{ repeat: 'weekdays', weekdays: [2, 7] }, 'tue,sun'],
    [{ repeat: 'weekdays', weekdays: [7], endDate: '2027-01-17' }, 'sun'],
    [{ repeat: 'interval', everyDays: '3' }, 'every 3 days'],
])('saves %j and shows it again as it was typed', (typed, repeatRule) => {
    const { data } = read(typed);
    expect(data).toMatchObject({ repeatRule, startAt: '2027-01-11T10:00:00.000Z' });
    expect(asTyped(taskFields.parse(data), ZONE)).toEqual({ ...walk, ...typed });
});

it.each([
    ['type', { type: '' }],
    ['title', { title: '  ' }],
    ['date', { date: '9999-01-01' }],
    ['time', { time: '' }],
    ['weekdays', { repeat: 'weekdays', weekdays: [] }],
    ['everyDays', { repeat: 'interval', everyDays: '' }],
    ['everyDays', { repeat: 'interval', everyDays: '1,5' }],
    ['endDate', { repeat: 'daily', endDate: '2027-01-10' }],
    [
        'endDate',
        { repeat: 'weekdays', weekdays: [1, 3, 5], date: '2027-01-16', endDate: '2027-01-17' },
    ],
])('puts the error on %s for %j', (field, typed) => {
    expect(read(typed).error.issues.map(({ path }) => path)).toEqual([[field]]);
});

it.each(['none', 'None', '', null])('reads the rule %p as no repeat', (repeatRule) => {
    expect(taskFields.parse({ ...read({}).data, repeatRule }).repeatRule).toBeNull();
});

it('keeps an appointment that is added abroad on the clock of home, and a series on the plan’s', () => {
    const ABROAD = 'America/New_York';
    const appointment = taskForm(ABROAD).parse(walk);
    expect(appointment).toMatchObject({ startAt: '2027-01-11T10:00:00.000Z', timeZone: ZONE });
    expect(asTyped(taskFields.parse(appointment), ABROAD)).toEqual(walk);
    expect(taskForm(ABROAD).parse({ ...walk, repeat: 'daily' }).timeZone).toBe(ABROAD);
});

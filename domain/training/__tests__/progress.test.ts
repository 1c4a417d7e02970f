import { planFields } from '../planFields';
import { templateProgramme } from '../programme';
import { compareSessions, recentMondays, trainingWeeks } from '../progress';
import { completeSession } from '../records';

const zone = 'Europe/Madrid';
const MONDAYS = recentMondays('2027-01-10', 3);

const session = (startedAt, minutes, more = {}) =>
    completeSession({
        startedAt,
        activity: 'walk',
        phaseSeconds: { warmUp: 0, main: minutes * 60, coolDown: 0 },
        ...more,
    });

const weeksOf = (history) =>
    trainingWeeks(
        { plan: null, planTasks: [], sessions: [], readings: [], ...history },
        MONDAYS,
        zone,
    );

test("weeks run from Monday on the patient's clock, and count minutes without pauses", () => {
    const sessions = [
        session('2027-01-03T22:30:00Z', 10),
        session('2027-01-03T23:30:00Z', 20),
        session('2027-01-06T10:00:00Z', 30),
    ];
    expect(weeksOf({ sessions })).toMatchObject([
        { monday: '2026-12-21', minutes: 0 },
        { monday: '2026-12-28', minutes: 10 },
        { monday: '2027-01-04', minutes: 50, sessions: 2 },
    ]);
});

test("typed exercise and a corrected length count, and a session's own reading does not", () => {
    const takenAt = '2027-01-06T10:00:00.000Z';
    const exercise = (minutes, more) => ({
        kind: 'exercise',
        takenAt,
        values: { minutes },
        ...more,
    });
    const history = {
        sessions: [session(takenAt, 240, { correctedMinutes: 40 })],
        readings: [exercise(25), exercise(40, { sessionId: 'its' })],
    };
    expect(weeksOf(history).at(-1)).toMatchObject({ minutes: 65, sessions: 1 });
});

test('each week is planned by its own stage and the second activity, from when the plan was made', () => {
    const createdAt = '2026-12-28T08:00:00Z';
    const planned = (fields) =>
        weeksOf({ plan: { ...planFields.parse(fields), createdAt, updatedAt: createdAt } }).map(
            (week) => week.planned.minutes,
        );
    expect(planned({ weekdays: [1, 3, 5] })).toEqual([0, 120, 120]);
    const programme = templateProgramme('2026-12-28');
    expect(planned({ programme })).toEqual([0, 50, 75]);
    const secondActivity = { weekdays: [3], startDate: '2027-01-04' };
    expect(planned({ programme, secondActivity })).toEqual([0, 50, 115]);
});

test('effort, resting rate and pace come only from the sessions that have them', () => {
    const at = '2027-01-06T10:00:00Z';
    const sessions = [
        session(at, 30, { effort: 0, restingBpm: 70, distanceMetres: 2000 }),
        session(at, 30, { effort: 4 }),
        session(at, 30, { activity: 'cycle', distanceMetres: 9000 }),
    ];
    const [empty, , week] = weeksOf({ sessions });
    expect(week).toMatchObject({ effort: 2, restingBpm: 70, pace: 4 });
    expect(empty).toMatchObject({ effort: null, restingBpm: null, pace: null });
});

test('the first three sessions of the usual activity are compared with the latest three, by their medians', () => {
    const at = '2027-01-06T10:00:00Z';
    const walks = [10, 10, 10, 20, 30, 30, 2].map((minutes) => session(at, minutes, { effort: 4 }));
    expect(compareSessions(walks.slice(0, 5))).toBeNull();
    expect(
        compareSessions([...walks, session(at, 5, { activity: 'strength', effort: 8 })]),
    ).toEqual({
        minutes: { first: 10, latest: 30, direction: 'up' },
        effort: { first: 4, latest: 4, direction: 'same' },
    });
});

import { planFields } from '../planFields';
import { advanceStage, datedStages, holdStage, positionOn, templateProgramme } from '../programme';
import { trackFor, workoutMinutes, workoutOn } from '../workouts';
import { targetZone } from '../zone';

const MONDAY = '2027-01-04';
const template = templateProgramme(MONDAY);
const firstDays = (programme) => datedStages(programme).map(({ first }) => first.slice(5));

test('the template is a valid twelve weeks that grow from 10 minutes to 40', () => {
    const { programme } = planFields.parse({ programme: template });
    expect(programme.stages.map(workoutMinutes)).toEqual([10, 15, 20, 30, 35, 40]);
    expect(datedStages(programme).at(-1).last).toBe('2027-03-28');
});

test.each([
    ['2027-01-03', 'upcoming', 0, 0, '2027-01-11'],
    ['2027-01-04', 'current', 1, 0, '2027-01-11'],
    ['2027-01-18', 'current', 3, 2, '2027-02-01'],
    ['2027-03-28', 'current', 12, 5, undefined],
    ['2027-09-01', 'complete', 12, 5, undefined],
])('on %s the programme is %s, in week %i', (date, state, week, index, nextFrom) => {
    const position = positionOn(template, date);
    expect(position).toMatchObject({ state, week, weeks: 12, stage: { index } });
    expect(position.next?.first).toBe(nextFrom);
});

test('holding a stage moves the later ones a week on, and advancing begins the next today', () => {
    expect(firstDays(template)).toEqual(['01-04', '01-11', '01-18', '02-01', '02-15', '03-01']);
    const held = holdStage(template, '2027-01-13');
    expect(firstDays(held)).toEqual(['01-04', '01-11', '01-25', '02-08', '02-22', '03-08']);
    expect(positionOn(held, '2027-01-13').weeks).toBe(13);
    const advanced = advanceStage(held, '2027-01-20');
    expect(firstDays(advanced)).toEqual(['01-04', '01-11', '01-20', '02-03', '02-17', '03-03']);
});

test('advancing on the first day of a stage drops it, and the last stage has nowhere to go', () => {
    expect(advanceStage(template, MONDAY).stages.map(workoutMinutes)).toEqual([15, 20, 30, 35, 40]);
    expect(advanceStage(template, '2027-03-10')).toEqual(template);
});

test("a stage's own zone applies for its dates, and the plan's for the others", () => {
    const stages = template.stages.with(0, { ...template.stages[0], zoneLow: 80, zoneHigh: 100 });
    const plan = { zoneLow: 90, zoneHigh: 120, programme: { ...template, stages } };
    const highOn = (date) => targetZone(plan, { birthYear: 1957 }, date).high;
    expect([highOn('2027-01-10'), highOn('2027-01-11')]).toEqual([100, 120]);
});

test('a session follows the second activity when it is that activity, or only that is planned', () => {
    const secondActivity = { activity: 'strength', weekdays: [1, 3] };
    const plan = planFields.parse({ programme: template, secondActivity });
    expect(trackFor(plan, MONDAY)).toBe('main');
    expect(trackFor(plan, MONDAY, 'strength')).toBe('second');
    expect(trackFor(plan, '2027-01-06')).toBe('second');
    expect(trackFor(plan, '2027-01-06', 'walk')).toBe('main');
    expect(workoutOn(plan, 'second', MONDAY).activity).toBe('strength');
});

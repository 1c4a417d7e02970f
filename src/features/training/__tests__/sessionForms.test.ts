import { sessionMinutes } from 'domain/training/duration';
import { completeSession } from 'domain/training/records';

import { comparisonWords } from '../progressWords';
import { addedSessionForm, detailsForm, detailsValues } from '../sessionForms';

const walk = completeSession({
    activity: 'walk',
    startedAt: '2020-01-07T10:00:00Z',
    endedAt: '2020-01-07T10:30:00Z',
});
const submit = (typed) => detailsForm(walk).safeParse({ ...detailsValues(walk), ...typed });

test.each([
    ['', null],
    ['0', null],
    [' 1,8 ', 1800],
    ['2½', 2500],
])('a distance of "%s" is %s metres, and corrects no length', (kilometres, distanceMetres) => {
    expect(submit({ kilometres }).data).toEqual({ distanceMetres, note: '' });
});

test.each(['800', '20', 'far'])('a half-hour walk of "%s" km is refused', (kilometres) => {
    expect(submit({ kilometres }).error.issues).toMatchObject([{ path: ['kilometres'] }]);
});

test('a changed length is a correction', () => {
    expect(sessionMinutes({ ...walk, ...submit({ minutes: '20' }).data })).toBe(20);
});

test("a session done elsewhere ends at the time given, on the patient's clock and not in the future", () => {
    const typed = { activity: 'class', minutes: '45', time: '00:30' };
    const form = addedSessionForm('Europe/Madrid');
    expect(form.parse({ ...typed, date: '2020-01-07' })).toMatchObject({
        startedAt: '2020-01-06T22:45:00.000Z',
        endedAt: '2020-01-06T23:30:00.000Z',
    });
    expect(form.safeParse({ ...typed, date: '2099-01-07' }).success).toBe(false);
});

test.each([
    [
        [10, 30, 'up'],
        [6, 4, 'down'],
        'Sessions have grown from 10 to 30 minutes, and feel easier: 4 out of 10, from 6.',
    ],
    [
        [30, 15, 'down'],
        [4, 6, 'up'],
        'Sessions have gone down from 30 to 15 minutes, and feel harder: 6 out of 10, from 4.',
    ],
    [[20, 21, 'same'], null, 'Sessions last about as long as at first, 21 minutes.'],
])('the sentence on progress says what the figures say: %j', (minutes, effort, sentence) => {
    const change = ([first, latest, direction]) => ({ first, latest, direction });
    expect(comparisonWords({ minutes: change(minutes), effort: effort && change(effort) })).toBe(
        sentence,
    );
});

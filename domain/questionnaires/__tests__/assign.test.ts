import { assign, assignmentForm } from '../assign';
import { CHECK_IN } from '../bundled/checkIn';
import { PHQ_9 } from '../bundled/screeners';

const request = { questionnaireId: CHECK_IN.id, dueDate: '2027-01-14', weekly: true };

test('weekly assignments follow each other without a gap or an overlap', () => {
    const weeks = assign(crypto.randomUUID(), { ...request, until: '2027-02-03' });
    expect(weeks.map(({ fields }) => [fields.opensOn, fields.dueDate])).toEqual([
        [undefined, '2027-01-14'],
        ['2027-01-15', '2027-01-21'],
        ['2027-01-22', '2027-01-28'],
    ]);
});

test.each([
    [{ until: '2027-01-20' }, false],
    [{ until: '2027-01-21' }, true],
    [{ until: '2028-01-19' }, true],
    [{ until: '2028-01-20' }, false],
    [{ until: '' }, false],
    [{ until: '', weekly: false }, true],
])('a repeat with %j is accepted: %s', (fields, accepted) => {
    expect(assignmentForm('2027-01-07').safeParse({ ...request, ...fields }).success).toBe(
        accepted,
    );
});

test('a weekly repeat replaces what waits of the same questionnaire, and a single one nothing', () => {
    const waiting = [
        { id: 'this week', questionnaireId: CHECK_IN.id },
        { id: 'next week', questionnaireId: CHECK_IN.id },
        { id: 'mood', questionnaireId: PHQ_9.id },
    ];
    const withdrawnBy = (weekly) =>
        assign(crypto.randomUUID(), { ...request, weekly, until: '2027-02-03' }, waiting)
            .filter(({ fields }) => fields === null)
            .map(({ id }) => id);
    expect(withdrawnBy(true)).toEqual(['this week', 'next week']);
    expect(withdrawnBy(false)).toEqual([]);
});

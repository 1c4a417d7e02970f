import { timelineItemsIn } from '../timeline';

const at = (time) => `2027-01-07T${time}:00.000Z`;

function dose(id, due, status = 'done', done = due) {
    const doneAt = status === 'done' ? at(done) : null;
    const record = { id, type: 'dose', dose: { kind: 'drug' }, dueAt: at(due), status, doneAt };
    return { type: 'occurrences', record };
}

const lines = (entries, cutShort = false) =>
    timelineItemsIn(entries, cutShort).map(({ record, alongWith }) =>
        [record, ...alongWith].map(({ id }) => id).join(' + '),
    );

test('doses taken together are one line, apart from those late or skipped', () => {
    expect(
        lines([
            dose('statin', '20:00'),
            dose('aspirin', '08:00'),
            dose('ramipril', '08:00', 'skipped'),
            dose('bisoprolol', '08:00', 'done', '11:00'),
            dose('ticagrelor', '08:00'),
        ]),
    ).toEqual(['statin', 'aspirin + ticagrelor', 'ramipril', 'bisoprolol']);
});

test('a confirmation that was taken back, and the reading of a session, are not listed', () => {
    const workout = { type: 'measurements', record: { id: 'walk', sessionId: 'one' } };
    expect(lines([dose('aspirin', '08:00', 'scheduled'), workout])).toEqual([]);
});

test('a page never ends on a part of the doses taken together', () => {
    expect(lines([dose('statin', '20:00'), dose('aspirin', '08:00')], true)).toEqual(['statin']);
});

import { plannedOccurrences } from 'domain/agenda/expand';
import { pauseFields } from 'domain/medicines/pauses';
import { revise } from 'domain/medicines/revise';
import { at, day, MADRID, prescribe, tablets } from 'test/support/agenda';

import { addedSince, currentFilling, progressOf, tick } from '../filling';
import { isSecondDose, pillBoxOf, rowsOf, weekTotal } from '../pillBox';

const weekOf = (...medicines) =>
    plannedOccurrences(
        { medicines: medicines.map(({ plan }) => plan), tasks: [], zone: MADRID },
        day(),
        day(6),
    );
const boxOf = (...medicines) => pillBoxOf(weekOf(...medicines), day(), at('00:00'));
const lines = (box) =>
    box.compartments.flatMap(({ name, rows }) =>
        rows.map((row) => `${name}: ${row.name} ${row.strength} ${row.amounts.join(' ')}`),
    );
const byDay = (repeat) => ({ ...tablets('5 mg', ['18:00'], null), repeat });

describe('the week', () => {
    it('goes by time of day, and leaves out what is not a tablet or a capsule at a set time', () => {
        const box = boxOf(
            prescribe('Ticagrelor', tablets('90 mg', ['08:00', '20:00'])),
            prescribe('Atorvastatin', tablets('80 mg', ['22:00'])),
            prescribe('Bisoprolol', tablets('5 mg', ['08:00'], 0.5)),
            prescribe('Insulin', {
                ...tablets('', ['22:00'], 12),
                form: 'injection',
                unit: 'unit',
            }),
            prescribe('Stockings', tablets('', ['07:00'], null), { kind: 'otherTreatment' }),
        );
        expect(lines(box)).toEqual([
            'morning: Bisoprolol 5 mg 0.5 0.5 0.5 0.5 0.5 0.5 0.5',
            'morning: Ticagrelor 90 mg 1 1 1 1 1 1 1',
            'evening: Ticagrelor 90 mg 1 1 1 1 1 1 1',
            'bedtime: Atorvastatin 80 mg 1 1 1 1 1 1 1',
        ]);
        expect(weekTotal(rowsOf(box)[0])).toBe(3.5);
    });

    it('gives a step to another strength a row of its own', () => {
        const steps = [{ from: day(3), dosing: tablets('5 mg', ['08:00']) }];
        expect(
            lines(boxOf(prescribe('Ramipril', tablets('2.5 mg', ['08:00']), { steps }))),
        ).toEqual([
            'morning: Ramipril 2.5 mg 1 1 1 0 0 0 0',
            'morning: Ramipril 5 mg 0 0 0 1 1 1 1',
        ]);
    });

    it('follows several pauses and a last day', () => {
        const pauses = pauseFields([
            { from: day(1), resumeOn: day(2) },
            { from: day(3), resumeOn: day(5) },
        ]);
        const paused = prescribe('Clopidogrel', tablets('75 mg', ['08:00']), {
            ...pauses,
            endDate: day(5),
        });
        expect(lines(boxOf(paused))).toEqual(['morning: Clopidogrel 75 mg 1 0 1 0 0 1 0']);
    });

    it.each([
        [{ kind: 'weekdayAmounts', amounts: [1, 0.5, 1, 0.5, 1, 0.5, 0] }, '1 0.5 1 0.5 1 0.5 0'],
        [{ kind: 'alternating', amounts: [1, 2], firstDay: day() }, '1 2 1 2 1 2 1'],
    ])('has each day’s own amount for %j', (repeat, amounts) => {
        expect(lines(boxOf(prescribe('Warfarin', byDay(repeat))))).toEqual([
            `evening: Warfarin 5 mg ${amounts}`,
        ]);
    });

    it('never adds up two doses that share a compartment', () => {
        const [morning] = boxOf(
            prescribe('Levodopa', tablets('100 mg', ['06:00', '10:00'])),
        ).compartments;
        expect(morning.rows.map((row) => [row.amounts[0], isSecondDose(row, morning)])).toEqual([
            [1, false],
            [1, true],
        ]);
    });

    it('leaves out a dose that was taken, or that the care team removed', () => {
        const [taken, removed, ...rest] = weekOf(prescribe('Aspirin', tablets('75 mg', ['08:00'])));
        const week = [
            { ...taken, status: 'done', doneAt: taken.dueAt },
            { ...removed, status: 'removed' },
            ...rest,
        ];
        expect(lines(pillBoxOf(week, day(), at('08:30')))).toEqual([
            'morning: Aspirin 75 mg 0 0 1 1 1 1 1',
        ]);
    });
});

describe('filling it', () => {
    const bisoprolol = prescribe('Bisoprolol', tablets('5 mg', ['08:00']));
    const [row] = rowsOf(boxOf(bisoprolol));
    const filling = tick({ first: day(), ticked: [] }, row, boxOf(bisoprolol));
    const wednesday = at('12:00', 2);
    const progressWith = (...medicines) =>
        progressOf(filling, pillBoxOf(weekOf(...medicines), day(), wednesday));

    it('keeps a tick while the week goes by', () => {
        expect(progressWith(bisoprolol)).toEqual({ filled: new Set([row.key]), outdated: [] });
    });

    it.each([
        ['halved', { dosing: tablets('5 mg', ['08:00'], 0.5) }],
        ['given another strength', { dosing: tablets('10 mg', ['08:00']) }],
        ['paused', pauseFields([{ from: day(5), resumeOn: null }])],
        ['stopped', { stops: [wednesday.toISOString()] }],
    ])('says that the box is out of date when the medicine is %s', (_, change) => {
        expect(progressWith(revise(bisoprolol.plan, change, wednesday))).toEqual({
            filled: new Set(),
            outdated: [row],
        });
    });

    it('says so when the medicine is deleted, too', () => {
        expect(progressWith().outdated).toEqual([row]);
    });

    it('says what is missing when a medicine or a time of day is added', () => {
        const twice = revise(
            bisoprolol.plan,
            { dosing: tablets('5 mg', ['08:00', '20:00']) },
            wednesday,
        );
        const box = boxOf(twice, prescribe('Ticagrelor', tablets('90 mg', ['09:00'])));
        expect(addedSince(filling, box).map(({ name, time }) => `${name} ${time}`)).toEqual([
            'Ticagrelor 09:00',
            'Bisoprolol 20:00',
        ]);
        expect(addedSince(filling, boxOf(bisoprolol))).toEqual([]);
    });

    it('starts afresh from tomorrow once the week is over', () => {
        expect(currentFilling(filling, day(6))).toBe(filling);
        expect(currentFilling(filling, day(7))).toEqual({ first: day(8), ticked: [] });
    });
});

import { decodeError } from 'domain/input/fieldError';

import { recordWorkout } from '../exercise';
import { measurementRecords } from '../records';

const { fields } = measurementRecords.measurements;
const takenAt = '2027-01-07T08:00:00.000Z';

const refusals = (kind, values) =>
    fields
        .safeParse({ kind, values, takenAt })
        .error?.issues.map(
            ({ path, message }) => `${path.join('.')}: ${decodeError(message).message}`,
        ) ?? [];

describe('ranges', () => {
    const HELP = '. If this reading is real, get help now';

    test.each([
        ['weight', 'kg', 30, 250, 0.1, {}, 'Weight must be from 30 to 250 kg'],
        ['bp', 'systolic', 70, 250, 1, { diastolic: 40 }, `Systolic must be from 70 to 250${HELP}`],
        [
            'bp',
            'diastolic',
            40,
            150,
            1,
            { systolic: 200 },
            `Diastolic must be from 40 to 150${HELP}`,
        ],
        [
            'bp',
            'pulse',
            30,
            220,
            1,
            { systolic: 120, diastolic: 80 },
            `Pulse must be from 30 to 220${HELP}`,
        ],
        ['hr', 'bpm', 30, 220, 1, {}, `Heart rate must be from 30 to 220${HELP}`],
        ['diet', 'score', 1, 5, 1, {}, 'The score must be from 1 to 5'],
        ['exercise', 'minutes', 1, 1440, 1, { type: 'golf' }, 'Minutes must be from 1 to 1440'],
        ['smoking', 'cigarettes', 0, 100, 1, {}, 'Cigarettes must be from 0 to 100'],
        ['lab', 'value', 0, 1e7, 0.01, { test: 'INR' }, 'The result must be from 0 to 10000000'],
    ])(
        '%s takes %s from %d to %d, and nothing beyond',
        (kind, name, min, max, step, rest, message) => {
            const at = (value) => refusals(kind, { ...rest, [name]: value });
            const refused = [`values.${name}: ${message}`];
            expect([min - step, min, max, max + step].map(at)).toEqual([refused, [], [], refused]);
        },
    );

    test('systolic has to be above diastolic, not equal to it', () => {
        expect(refusals('bp', { systolic: 91, diastolic: 90 })).toEqual([]);
        expect(refusals('bp', { systolic: 90, diastolic: 90 })).toEqual([
            'values.systolic: Systolic must be higher than diastolic',
        ]);
    });

    test('a pressure that is out of range and upside down says only to get help', () => {
        expect(refusals('bp', { systolic: 60, diastolic: 80 })).toEqual([
            expect.stringContaining('get help'),
        ]);
    });

    test('counts are whole numbers', () => {
        expect(refusals('smoking', { cigarettes: 1.5 })).toEqual([
            'values.cigarettes: Enter a whole number',
        ]);
    });

    test.each([
        [0.2, 1],
        [39.6, 40],
        [5000, 1440],
    ])('a workout of %d minutes is saved as %d', (minutes, saved) => {
        const write = recordWorkout({
            sessionId: crypto.randomUUID(),
            type: 'walking',
            minutes,
            endedAt: takenAt,
        });
        expect(fields.parse(write.fields).values.minutes).toBe(saved);
    });
});

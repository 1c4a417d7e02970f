import { runInNewContext } from 'node:vm';

import fc from 'fast-check';

import { parseDirections } from 'domain/medicine-import/directions/parseDirections';
import { importRows, outcomeOf } from 'domain/medicine-import/importRows';
import { timingOf } from 'domain/medicine-import/lineValues';
import { dosing as dosingSchema } from 'domain/medicines/regimen';
import { bundled } from 'server/labels/bundled/bundled';
import { regimenSentence } from 'src/features/medicines/scheduleWords';
import { day } from 'test/support/agenda';
import { DISCHARGE_LINES } from 'test/support/dischargeList';

const today = day();
const between = (min, max) => fc.integer({ min, max });
const rarely = (usual, other) => fc.oneof({ weight: 6, arbitrary: fc.constant(usual) }, other);

const amount = fc.constantFrom(0.25, 0.3333, 0.5, 0.75, 1, 1, 1, 1.125, 1.5, 2, 2, 2.5, 3, 10, 12);
const time = fc
    .tuple(between(0, 23), fc.constantFrom('00', '05', '30'))
    .map(([hour, minutes]) => `${String(hour).padStart(2, '0')}:${minutes}`);
const slots = fc
    .uniqueArray(fc.record({ time, amount }), {
        minLength: 1,
        maxLength: 5,
        selector: (slot) => slot.time,
    })
    .map((all) =>
        all.sort((a, b) => a.time.localeCompare(b.time)).map((slot, id) => ({ id, ...slot })),
    );
const repeat = fc.oneof(
    { weight: 5, arbitrary: fc.constant({ kind: 'daily' }) },
    fc
        .subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1, maxLength: 6 })
        .map((days) => ({ kind: 'weekdays', days })),
    between(2, 90).map((every) => ({ kind: 'interval', every, firstDay: today })),
    between(1, 12).map((every) => ({ kind: 'months', every, firstDay: today })),
    fc
        .tuple(between(1, 28), between(1, 28))
        .map(([on, off]) => ({ kind: 'cycle', on, off, firstDay: today })),
    fc
        .array(amount, { minLength: 2, maxLength: 3 })
        .map((amounts) => ({ kind: 'alternating', amounts, firstDay: today })),
    fc
        .array(fc.constantFrom(0, 0.5, 1), { minLength: 5, maxLength: 5 })
        .map((rest) => ({ kind: 'weekdayAmounts', amounts: [1, 0.5, ...rest] })),
);
const atSetTimes = fc.tuple(slots, repeat).map(([times, days]) => ({
    slots: times.map((slot) => (days.amounts ? { ...slot, amount: null } : slot)),
    repeat: days,
    asNeeded: null,
}));
const whenNeeded = fc
    .tuple(amount, between(0, 2), fc.option(between(1, 12)), fc.option(between(1, 3000)))
    .map(([least, more, dailyMax, minGapMinutes]) => ({
        slots: [],
        repeat: { kind: 'daily' },
        asNeeded: { amount: least, ...(more && { upTo: least + more }), dailyMax, minGapMinutes },
    }));
const dosing = fc
    .tuple(
        fc.constantFrom('tablet', 'tablet', 'capsule', 'puff', 'ml', 'unit', 'patch', 'g'),
        fc.oneof(atSetTimes, atSetTimes, whenNeeded),
    )
    .map(([unit, timing]) => ({ strength: '5 mg', form: 'other', unit, ...timing }));
const schedule = fc.record({
    dosing,
    steps: rarely(
        [],
        dosing.map((next) => [{ from: day(5), dosing: next }]),
    ),
    startDate: rarely(today, fc.constantFrom(day(1), day(3))),
    endDate: rarely(null, fc.constantFrom(today, day(1), day(9))),
});

it('reads our own sentence back to the same schedule, or leaves it unread', () => {
    let read = 0;
    fc.assert(
        fc.property(schedule, (written) => {
            const directions = parseDirections(regimenSentence(written, today));
            if (!directions) return;
            read += 1;
            expect({
                dosing: {
                    ...written.dosing,
                    unit: directions.unit,
                    ...timingOf(directions, today),
                },
                steps: [],
                startDate: today,
                endDate: directions.forDays && day(directions.forDays - 1),
            }).toEqual(written);
        }),
        { seed: 13, numRuns: 3000 },
    );
    // Leaving everything unread would pass too.
    expect(read).toBeGreaterThan(600);
});

const WORDS =
    `${DISCHARGE_LINES.join(' ')} and then ( ) , . / - ½ 0 1,000 every hours weekly mon at 08:00 cada täglich max : \n \n`.split(
        ' ',
    );
const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc
        .array(fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(' ', ' ', '')), {
            maxLength: 14,
        })
        .map((words) => words.flat().join('')),
);

const readList = (text) =>
    importRows(text, bundled, () => 'id').map((row) => outcomeOf(row, today));

it('makes of any text either a valid medicine or a question', () => {
    fc.assert(
        fc.property(anyText, (text) => {
            for (const { draft, question } of [
                ...readList(text),
                ...readList(`Aspirin 75 mg ${text}`),
            ]) {
                expect(question ?? dosingSchema.parse(draft.dosing)).toBeDefined();
            }
        }),
        { seed: 13, numRuns: 500 },
    );
});

it('never reads two instructions as one of them, or as a mixture', () => {
    const instructions = [
        '1 tablet twice a day',
        '2 tablets daily for 5 days',
        '1-0-1',
        '1 tablet prn',
        '½ tablet every other day',
        '2 tablets on Mondays',
        '1 every 8 hours',
    ];
    const joints = [' ', ', ', '; ', '. ', ' and ', ' then ', ' or ', ' / ', ' - '];
    const pairs = instructions.flatMap((first) =>
        joints.flatMap((joint) => instructions.map((second) => first + joint + second)),
    );
    expect(instructions.filter((text) => !parseDirections(text))).toEqual([]);
    expect(pairs.filter((text) => parseDirections(text))).toEqual([]);
});

it('is not stalled by text that makes patterns backtrack', () => {
    const hostile = [
        '1',
        '1 ',
        '1-',
        '1,',
        '1/',
        'mon ',
        'mon,',
        'for pain ',
        'a.',
        '(',
        ' ',
        'aspirin ',
        '5 mg/',
        'a, ',
    ];
    const readAll = () =>
        hostile.flatMap((piece) =>
            [380, 12_000].map((length) =>
                readList(`Aspirin ${piece.repeat(length / piece.length)}?`),
            ),
        );
    // Jest cannot interrupt a pattern, and this can. The limit is far above any honest run.
    const lists = runInNewContext('readAll()', { readAll }, { timeout: 60_000 });
    expect(lists.flat().filter(({ draft }) => draft)).toEqual([]);
});

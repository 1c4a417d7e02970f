import fc from 'fast-check';

import { findEpisodes } from '../episodes';

const ZONE = { low: 90, high: 120 };

/** A reading each second, from runs of `[bpm, seconds]`. With `null`, nothing arrives. */
const recording = (...runs) =>
    runs
        .flatMap(([bpm, seconds]) => Array(seconds).fill(bpm))
        .flatMap((bpm, t) => (bpm === null ? [] : { t, bpm }));

const amid = (...runs) => recording([100, 90], ...runs, [100, 90]);
const kindsIn = (readings, limit = ZONE) => findEpisodes(readings, limit).map(({ kind }) => kind);

test.each([
    [139, 600, []],
    [140, 47, []],
    [140, 48, ['fast']],
    [159, 600, ['fast']],
    [160, 11, []],
    [160, 12, ['very-fast']],
    [185, 240, ['very-fast']],
    [228, 180, ['very-fast']],
    [41, 600, []],
    [40, 23, []],
    [40, 24, ['slow']],
    [25, 60, ['slow']],
    [0, 600, []],
    [255, 600, []],
])('%i for %i s gives %j', (bpm, seconds, kinds) => {
    expect(kindsIn(amid([bpm, seconds]))).toEqual(kinds);
});

test('an episode has its place, its length and its most extreme value', () => {
    expect(findEpisodes(amid([38, 20], [33, 20], [100, 60], [145, 100], [150, 20]), ZONE)).toEqual([
        { kind: 'slow', from: 90, to: 129, seconds: 40, bpm: 33 },
        { kind: 'fast', from: 190, to: 309, seconds: 120, bpm: 150 },
    ]);
});

test('an uneven rate that dips for one second in five is one episode', () => {
    const uneven = Array.from({ length: 60 }, () => [
        [150, 4],
        [110, 1],
    ]).flat();
    expect(findEpisodes(amid(...uneven), ZONE)).toMatchObject([{ kind: 'fast', seconds: 299 }]);
});

test('a value holds for five seconds, and no longer', () => {
    const every = (step) =>
        Array.from({ length: 20 }, (_, index) => ({ t: index * step, bpm: 145 }));
    expect(kindsIn(every(5))).toEqual(['fast']);
    expect(kindsIn(every(7))).toEqual([]);
    expect(kindsIn(recording([190, 1], [null, 300], [100, 5]))).toEqual([]);
});

test('a long fast stretch is kept beside the very fast one inside it', () => {
    expect(kindsIn(amid([145, 200], [170, 20], [145, 200]))).toEqual(['fast', 'very-fast']);
});

test.each([
    [129, 600, []],
    [130, 12, ['fast']],
    [150, 12, ['very-fast']],
    [38, 30, ['slow']],
])('with a rate of 130 to stop at, %i for %i s gives %j', (bpm, seconds, kinds) => {
    expect(kindsIn(amid([bpm, seconds]), { stopBpm: 130 })).toEqual(kinds);
});

test('readings in any order give an episode exactly when some stretch meets the test', () => {
    const run = fc.tuple(fc.constantFrom(36, 100, 145, 170), fc.integer({ min: 1, max: 25 }));
    const property = fc.property(fc.array(run, { maxLength: 14 }), (runs) => {
        const readings = amid(...runs);
        const has = (seconds, meets) =>
            readings.some(
                (_, start) =>
                    readings.slice(start, start + seconds).filter(({ bpm }) => meets(bpm)).length *
                        5 >=
                    seconds * 4,
            );
        const kinds = kindsIn([...readings].reverse());
        const veryFast = has(15, (bpm) => bpm >= 160);
        expect(kinds.includes('slow')).toBe(has(30, (bpm) => bpm <= 40));
        expect(kinds.includes('very-fast')).toBe(veryFast);
        if (!veryFast) expect(kinds.includes('fast')).toBe(has(60, (bpm) => bpm >= 140));
    });
    fc.assert(property, { seed: 15, numRuns: 300 });
});

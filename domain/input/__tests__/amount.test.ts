import fc from 'fast-check';

import { optionalTypedNumber, parseAmount, typedNumber } from '../amount';
import { decodeError } from '../fieldError';

it.each([
    ['.5', 0.5],
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['1/2', 0.5],
    ['½', 0.5],
    ['1½', 1.5],
    ['1 1/2', 1.5],
    [' 82.5 ', 82.5],
    ['0,125', 0.125],
    ['1000', 1000],
])('reads %j as %d', (typed, amount) => {
    expect(parseAmount(typed)).toBe(amount);
});

it.each(['', ' ', '1,000', '1.250', '11/2', '1/0', '-1', '1e3', '1 5', '1.2.3', 'two'])(
    'does not guess at %j',
    (typed) => {
        expect(parseAmount(typed)).toBeNull();
    },
);

it('asks which number is meant when a separator could be either kind', () => {
    expect(decodeError(typedNumber().safeParse('1,000').error.issues[0].message).message).toBe(
        'Do you mean 1000 or 1? Type it that way',
    );
    expect(typedNumber().safeParse('3.125').error.issues[0].message).toContain('3125 or 3.1250');
});

it('never takes an empty field for zero', () => {
    expect(typedNumber().safeParse('  ').success).toBe(false);
    expect(optionalTypedNumber.parse('  ')).toBeNull();
});

it('reads a decimal the same with a point or a comma', () => {
    fc.assert(
        fc.property(fc.nat(99_999), fc.constantFrom('.', ','), (hundredths, separator) => {
            const amount = hundredths / 100;
            expect(parseAmount(` ${String(amount).replace('.', separator)} `)).toBe(amount);
        }),
        { seed: 1 },
    );
});

it('gives a finite amount or nothing for any text', () => {
    const typed = fc.string({ unit: fc.constantFrom(...'0123456789.,/ ½-e') });
    fc.assert(
        fc.property(typed, (text) => {
            const amount = parseAmount(text);
            expect(amount === null || (Number.isFinite(amount) && amount >= 0)).toBe(true);
        }),
        { seed: 1, numRuns: 2000 },
    );
});

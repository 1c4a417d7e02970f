import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { decodeHeartRate } from '../decodeHeartRate';

const rateIn = (hex) => decodeHeartRate(Buffer.from(hex.replaceAll(' ', ''), 'hex'))?.bpm ?? null;

test.each([
    ['16 4e 1b 03 12 03', 78],
    ['14 46 59 03 58 03', 70],
    ['01 82 00', 130],
    ['01 2c 01', 300],
    ['00 c8', 200],
    ['01 82', null],
    ['00', null],
    ['', null],
])('the packet "%s" gives %s', (hex, bpm) => expect(rateIn(hex)).toBe(bpm));

test('any bytes give a rate or nothing', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 24 }), (bytes) => {
        const decoded = decodeHeartRate(bytes);
        return decoded ? Number.isInteger(decoded.bpm) && decoded.bpm >= 0 : bytes.length < 3;
    });
    fc.assert(property, { seed: 37, numRuns: 2000 });
});

const data = process.env.REFERENCE_DATA;

(data ? test : test.skip)('every reference packet gives its rate', () => {
    const { packets } = JSON.parse(readFileSync(join(data, 'heart-rate/packets.json'), 'utf8'));
    expect(packets.length).toBeGreaterThan(0);
    expect(packets.map(({ hex }) => rateIn(hex))).toEqual(
        packets.map(({ expected }) => expected.bpm),
    );
});

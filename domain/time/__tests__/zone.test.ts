import { Temporal } from '@js-temporal/polyfill';
import fc from 'fast-check';

import { instantAt, isKnownZone, localDate, localTime } from '../zone';

const ZONES = Intl.supportedValuesOf('timeZone');

function expectAsTemporal(wall: Temporal.PlainDateTime, zone: string) {
    const [date, time] = wall.toString({ smallestUnit: 'minute' }).split('T');
    const expected = wall.toZonedDateTime(zone, { disambiguation: 'compatible' });
    const instant = instantAt(date, time, zone);

    expect([zone, instant]).toEqual([zone, new Date(expected.epochMilliseconds)]);
    expect(`${localDate(instant, zone)}T${localTime(instant, zone)}`).toBe(
        expected.toPlainDateTime().toString({ smallestUnit: 'minute' }),
    );
}

it('agrees with Temporal at any time in any zone', () => {
    const start = Temporal.PlainDateTime.from('2000-01-01T00:00');
    fc.assert(
        fc.property(fc.constantFrom(...ZONES), fc.nat(50 * 365 * 24 * 60), (zone, minutes) =>
            expectAsTemporal(start.add({ minutes }), zone),
        ),
        { seed: 1, numRuns: 1500 },
    );
});

it('agrees with Temporal around the clock changes of every zone', () => {
    for (const zone of ZONES) {
        let change = Temporal.ZonedDateTime.from(`2027-01-01T00:00[${zone}]`);
        expectAsTemporal(change.toPlainDateTime(), zone);
        if (change.offset === change.add({ months: 6 }).offset) continue;

        for (let count = 0; count < 2; count += 1) {
            change = change.getTimeZoneTransition('next');
            for (const minutes of [-61, -60, -30, -1, 0, 30, 59, 60]) {
                expectAsTemporal(change.toPlainDateTime().add({ minutes }), zone);
            }
        }
    }
});

it('moves a skipped time forward by the gap, and takes the first of a repeated one', () => {
    expect(instantAt('2027-03-28', '02:30', 'Europe/Madrid')).toEqual(
        new Date('2027-03-28T01:30Z'),
    );
    expect(instantAt('2027-10-31', '02:30', 'Europe/Madrid')).toEqual(
        new Date('2027-10-31T00:30Z'),
    );
});

it('tells a zone from other text', () => {
    expect(['Europe/Madrid', 'UTC', 'Mars/Olympus', ''].map(isKnownZone)).toEqual([
        true,
        true,
        false,
        false,
    ]);
});

it('uses the former name of a zone on a system that lacks the new one', () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => {
        throw new RangeError('Invalid time zone');
    });
    jest.isolateModules(() => {
        const zone = jest.requireActual('../zone');
        expect(zone.localTime('2027-01-07T08:00Z', 'Europe/Kyiv')).toBe('10:00');
    });
});

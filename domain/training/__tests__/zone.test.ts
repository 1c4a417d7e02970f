import { targetZone } from '../zone';

const TODAY = '2027-01-07';
const unset = {
    birthYear: 1957,
    hrZoneLow: null,
    hrZoneHigh: null,
    restingLow: 55,
    restingHigh: 70,
};
const typed = { ...unset, hrZoneLow: 85, hrZoneHigh: 110 };

test('with no zone set, it is 50 to 70% of 220 minus age, whatever the resting range', () => {
    expect(targetZone(null, unset, TODAY)).toEqual({ low: 75, high: 105, origin: 'estimate' });
});

test("a professional's zone overrides the profile's, unless the plan has none", () => {
    expect(targetZone({ zoneLow: 90, zoneHigh: 120 }, typed, TODAY)).toEqual({
        low: 90,
        high: 120,
        origin: 'plan',
    });
    expect(targetZone({ zoneLow: null, zoneHigh: null }, typed, TODAY)).toEqual({
        low: 85,
        high: 110,
        origin: 'profile',
    });
});

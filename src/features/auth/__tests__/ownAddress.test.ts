import { ownAddress } from '../ownAddress';

test('a page of the app is kept with its query', () => {
    expect(ownAddress('/agenda?date=2027-01-07')).toBe('/agenda?date=2027-01-07');
});

test.each(['https://example.org', '//example.org', '/\\example.org', 'tel:1', '', undefined])(
    '%j leads home instead',
    (wanted) => expect(ownAddress(wanted)).toBe('/'),
);

import { decodeError } from 'domain/input/fieldError';

import { profileForm, type TypedProfile, typedProfile } from '../profileForm';

const kept = {
    timeZone: 'Europe/Madrid',
    remindersNameMedicines: true,
    restingLow: 50,
    restingHigh: 60,
};
const valid = typedProfile({
    displayName: 'Sample Patient',
    birthYear: 1955,
    eventDate: '2026-12-01',
});
const read = (typed: Partial<TypedProfile>) =>
    profileForm(kept, '2027-01-07').safeParse({ ...valid, ...typed });

test('an emptied range is none, and settings that the form does not ask for are kept', () => {
    expect(read({ birthYear: ' 1955 ' }).data).toMatchObject({
        ...kept,
        birthYear: 1955,
        restingLow: null,
        restingHigh: null,
    });
});

test.each([
    [{ birthYear: '55' }, 'birthYear', 'Enter the year you were born, such as 1955'],
    [{ birthYear: '2026' }, 'birthYear', 'Check the year you were born'],
    [{ eventDate: '2027-01-08' }, 'eventDate', 'This date is in the future'],
    [{ eventDate: '1926-12-01' }, 'eventDate', 'This date is before you were born'],
    [{ hrZoneHigh: '120' }, 'hrZoneLow', 'Enter both numbers, or neither'],
    [{ hrZoneLow: '90', hrZoneHigh: '1200' }, 'hrZoneHigh', 'Enter a heart rate from 30 to 220'],
])('%j is refused on %s', (typed, field, message) => {
    const [issue] = read(typed).error.issues;
    expect({ ...issue, ...decodeError(issue.message) }).toMatchObject({ path: [field], message });
});

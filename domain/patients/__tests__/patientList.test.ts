import { recoveryWeek, withName } from '../patientList';

const people = [
    'Sample José O’Neill',
    'Sample Anne-Marie',
    'Sample Patient A',
    'Sample Søren Łoś-Weiß',
].map((displayName) => ({ displayName }));

test.each([
    ['', [0, 1, 2, 3]],
    ['soren', [3]],
    ['SØREN', [3]],
    ['los weiss', [3]],
    [' JOSE ', [0]],
    ["o'neill, josé", [0]],
    ['oneill', [0]],
    ['anne marie', [1]],
    ['(', []],
])('searching for %p finds %p', (search, found) => {
    expect(withName(people, search)).toEqual(found.map((place) => people[place]));
});

test('the first seven days after the event are week 1', () => {
    const weeks = ['2027-01-01', '2027-01-07', '2027-01-08'].map((day) =>
        recoveryWeek('2027-01-01', day),
    );
    expect(weeks).toEqual([1, 1, 2]);
});

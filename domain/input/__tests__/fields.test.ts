import { calendarDate, instant, text } from '../fields';

it('stores every instant in UTC to the millisecond', () => {
    expect(instant.parse('2027-01-07T09:00:00+01:00')).toBe('2027-01-07T08:00:00.000Z');
    expect(instant.parse('2027-01-07T08:00:00.123456Z')).toBe('2027-01-07T08:00:00.123Z');
});

it.each(['9999-01-01', '1899-12-31', '2027-02-30', '7/1/2027'])('refuses the date %s', (date) => {
    expect(calendarDate.safeParse(date).success).toBe(false);
    expect(instant.safeParse(`${date}T08:00:00Z`).success).toBe(false);
});

it('keeps text as typed, less what PostgreSQL cannot store', () => {
    expect(text(20).parse(' <b>a\0b</b> 💊\ud800 ')).toBe('<b>ab</b> 💊');
});

import { text } from 'domain/input/fields';
import { DAY, HOUR, MINUTE, SECOND } from 'domain/time/units';

import {
    formatAgo,
    formatDateTime,
    formatDuration,
    formatList,
    formatNumber,
    formatRelativeDay,
    formatStopwatch,
    formatWeekday,
} from '../format';
import { i18n, sentence } from '../i18n';

const now = new Date('2027-01-07T23:30:00Z');

test('an instant is shown on the day that it is in the given zone', () => {
    expect(formatDateTime(now, 'Europe/Madrid')).toBe('8 Jan 2027, 00:30');
    expect(formatDateTime('2027-01-07T12:00:00Z', 'Europe/Madrid', now)).toBe('Yesterday, 13:00');
    expect(formatDateTime('2027-01-07T12:00:00Z', 'America/New_York', now)).toBe('Today, 07:00');
});

test('a day has its year only when that is not this year', () => {
    expect(formatRelativeDay('2027-01-05', '2027-01-07')).toBe('Tuesday 5 January');
    expect(formatRelativeDay('2026-12-30', '2027-01-07')).toBe('30 December 2026');
});

test('the week runs from Monday to Sunday', () => {
    expect([formatWeekday(1), formatWeekday(7, 'short')]).toEqual(['Monday', 'Sun']);
});

test.each([
    [-MINUTE, 'just now'],
    [MINUTE, '1 minute ago'],
    [HOUR - SECOND, '59 minutes ago'],
    [DAY - SECOND, '23 hours ago'],
    [2 * DAY, '2 days ago'],
])('%d ms before now is %s', (ms, words) => {
    expect(formatAgo(new Date(now.getTime() - ms), now)).toBe(words);
});

test('lengths of time carry over into hours', () => {
    expect(formatDuration(HOUR - SECOND)).toBe('1 hour');
    expect(formatDuration(125 * MINUTE)).toBe('2 hours 5 minutes');
    expect(formatStopwatch(HOUR - SECOND)).toBe('59:59');
    expect(formatStopwatch(HOUR + 129 * SECOND)).toBe('1:02:09');
});

test('numbers have no thousands mark and no floating-point tail', () => {
    expect([1000, 0.1 + 0.2, 3.125].map((each) => formatNumber(each))).toEqual([
        '1000',
        '0.3',
        '3.125',
    ]);
});

test('a list leaves its items as they were typed', () => {
    expect(formatList(['Fish oil'])).toBe('Fish oil');
    expect(formatList(['<b>', 'A & B', '$t(save)'])).toBe('<b>, A & B and $t(save)');
});

test('a field error keeps its translation when its limit changes', () => {
    const tooLong = (max) => sentence(text(max).safeParse('abcdef').error.issues[0].message);
    expect(tooLong(3)).toBe('Use 3 characters or fewer');

    i18n.addResourceBundle('en', 'errors', { input: { tooLong: 'Al massimo {{max}} caratteri' } });
    expect([tooLong(3), tooLong(5)]).toEqual(['Al massimo 3 caratteri', 'Al massimo 5 caratteri']);
    expect(sentence('A plain sentence: shown as it is.')).toBe('A plain sentence: shown as it is.');
});

test('English plurals work without Intl.PluralRules, which Hermes lacks', () => {
    const missing = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
        throw new TypeError('undefined cannot be used as a constructor');
    });
    i18n.services.pluralResolver.clearCache();
    expect(formatDuration(62 * MINUTE)).toBe('1 hour 2 minutes');
    expect(missing).toHaveBeenCalled();
    missing.mockRestore();
});

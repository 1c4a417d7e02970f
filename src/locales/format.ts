import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { addDays, daysBetween } from 'domain/time/calendar';
import { DAY, HOUR, MINUTE } from 'domain/time/units';
import { localDate, localTime } from 'domain/time/zone';

import { i18n, remembered } from './i18n';

// Hermes has neither `Intl.ListFormat` nor `Intl.RelativeTimeFormat`, so these use our own strings.
dayjs.extend(utc);
const { t } = i18n;

type Instant = Date | string;
type DateStyle = 'full' | 'medium' | 'day' | 'dayMonth' | 'short' | 'month';

const datePattern = remembered((style: DateStyle) => t(`date.${style}`));
const decimalMark = remembered(() => t('number.decimalMark'));
const comma = remembered(() => t('list.comma'));

/** `full` 7 January 2027, `medium` 7 Jan 2027, `day` Thursday 7 January, `dayMonth` 7 January, `short` 7 Jan, `month` January 2027 */
export function formatDate(date: string, style: DateStyle = 'full'): string {
    return dayjs.utc(date).format(datePattern(style));
}

/** Today, Yesterday, Tomorrow, Monday 4 January or, in another year, 4 January 2026 */
export function formatRelativeDay(date: string, today: string): string {
    const near = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, date) + 1];
    if (near) return t(`date.${near}`);
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'full');
}

const A_SUNDAY = '2023-12-31';

/** Monday is 1 and Sunday is 7. */
export function formatWeekday(weekday: number, style: 'long' | 'short' = 'long'): string {
    return dayjs.utc(addDays(A_SUNDAY, weekday)).format(style === 'long' ? 'dddd' : 'ddd');
}

/** 08:00 */
export function formatTime(instant: Instant, zone: string): string {
    return localTime(instant, zone);
}

/** 7 Jan 2027, 08:00 or, given `now`, Today, 08:00 */
export function formatDateTime(instant: Instant, zone: string, now?: Date): string {
    const day = localDate(instant, zone);
    const date = now ? formatRelativeDay(day, localDate(now, zone)) : formatDate(day, 'medium');
    return t('date.withTime', { date, time: formatTime(instant, zone) });
}

/** just now, 4 minutes ago, 2 days ago */
export function formatAgo(instant: Instant, now: Date): string {
    const ms = now.getTime() - new Date(instant).getTime();
    const unit = [DAY, HOUR, MINUTE].find((length) => ms >= length);
    if (!unit) return t('time.justNow');
    const count = Math.floor(ms / unit);
    return t('time.ago', {
        span: unit === DAY ? t('time.days', { count }) : formatDuration(count * unit),
    });
}

/** 1 hour 5 minutes */
export function formatDuration(ms: number): string {
    const total = Math.round(ms / MINUTE);
    const hours = t('time.hours', { count: Math.floor(total / 60) });
    const minutes = t('time.minutes', { count: total % 60 });
    if (total < 60) return minutes;
    return total % 60 === 0 ? hours : t('time.hoursAndMinutes', { hours, minutes });
}

/** 18:24, or 1:02:09 */
export function formatStopwatch(ms: number): string {
    const withinHour = dayjs.utc(ms).format(ms < HOUR ? 'm:ss' : 'mm:ss');
    return ms < HOUR ? withinHour : `${Math.floor(ms / HOUR)}:${withinHour}`;
}

/** Never groups thousands, since `1,000` is one in much of the world. */
export function formatNumber(value: number, maxDecimals = 3): string {
    return String(Number(value.toFixed(maxDecimals))).replace('.', decimalMark());
}

/** From 0 to 100. */
export function formatPercent(percent: number): string {
    return t('number.percent', { value: Math.round(percent) });
}

/** 08:00, 14:00 and 20:00 */
export function formatList(items: readonly string[]): string {
    if (items.length < 2) return items.join('');
    return t('list.and', { first: items.slice(0, -1).join(comma()), last: items.at(-1) });
}

/** 07:30 · 124/78, leaving out the facts that are absent. */
export function formatFacts(...facts: (string | false | null | undefined)[]): string {
    return facts.filter(Boolean).join(' · ');
}

import type { Occurrence } from 'domain/agenda/occurrence';
import { readRule } from 'domain/agenda/repeatRule';
import { isDrug, isOpen, isWithdrawn, type Status } from 'domain/agenda/status';
import type { Task } from 'domain/agenda/task';
import { daysBetween, weekdayOf } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';
import { amountWords, medicineTitle } from 'src/features/medicines/doseWords';
import { dayWords } from 'src/features/medicines/scheduleWords';
import {
    formatDate,
    formatFacts,
    formatList,
    formatRelativeDay,
    formatTime,
    formatWeekday,
} from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

const t = i18n.getFixedT(null, 'agenda');

/** Picks the strings that say "take" over those that say "do". */
export function wordedFor(occurrences: Occurrence[]): { context?: 'drug'; count: number } {
    return { context: occurrences.some(isDrug) ? 'drug' : undefined, count: occurrences.length };
}

/** Ticagrelor 90 mg */
export function occurrenceTitle({ title, dose, type }: Occurrence): string {
    return medicineTitle(title || t(`types.${type}`), dose?.strength ?? '');
}

/** 1 tablet · With food or, once it is confirmed, 1 tablet · taken at 08:05 */
export function doseDetail(occurrence: Occurrence): string {
    const { dose, doneAt, timeZone, instructions } = occurrence;
    if (!dose) return '';
    // An amount beside it would read as an instruction.
    if (isWithdrawn(occurrence)) return isDrug(occurrence) ? t('dose.doNotTake') : '';
    const time = doneAt && !dose.asNeeded && formatTime(doneAt, timeZone);
    const at = time && t('when.at', { ...wordedFor([occurrence]), time });
    return formatFacts(amountWords(dose), isOpen(occurrence) ? instructions : at);
}

export function statusLabel(status: Status, ofDrug: boolean): string {
    const isTaken = ofDrug && (status === 'done' || status === 'late');
    return t(isTaken ? `status.${status}_drug` : `status.${status}`);
}

/** For the middle of a sentence: today at 20:00 */
export function formatWhen(instant: Date | string, zone: string, now: Date): string {
    const day = dayWords(localDate(instant, zone), localDate(now, zone));
    return t('when.moment', { day, time: formatTime(instant, zone) });
}

export function dayHeading(date: string, today: string): { eyebrow: string; title: string } {
    if (Math.abs(daysBetween(today, date)) <= 1) {
        return { eyebrow: formatDate(date, 'day'), title: formatRelativeDay(date, today) };
    }
    const style = date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'medium';
    return { eyebrow: formatWeekday(weekdayOf(date)), title: formatDate(date, style) };
}

function ruleWords(rule: string): string {
    const repeat = readRule(rule);
    if ('weekdays' in repeat) {
        const days = formatList(repeat.weekdays.map((day) => formatWeekday(day)));
        return t('task.repeats.weekdays', { days });
    }
    const count = repeat.everyDays;
    return count === 1 ? t('task.repeats.daily') : t('task.repeats.interval', { count });
}

export function repeatWords({ repeatRule, endDate }: Task): string | undefined {
    if (repeatRule === null) return undefined;
    const repeat = ruleWords(repeatRule);
    return endDate ? t('task.repeats.until', { repeat, date: formatDate(endDate) }) : repeat;
}

/** New York, for America/New_York */
export function placeOf(zone: string): string {
    return zone.replace(/.*\//, '').replaceAll('_', ' ');
}

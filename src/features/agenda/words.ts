import type { Occurrence, SkipReason } from 'domain/agenda/occurrence';
import { readRule } from 'domain/agenda/repeatRule';
import { isDrug, isOpen, isWithdrawn, type Status } from 'domain/agenda/status';
import type { Task } from 'domain/agenda/task';
import { daysBetween, weekdayOf } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';
import { amountWords, medicineTitle } from 'src/features/medicines/doseWords';
import { dayWords } from 'src/features/medicines/scheduleWords';
import { taskTitle } from 'src/features/training/planWords';
import {
    formatDate,
    formatFacts,
    formatList,
    formatRelativeDay,
    formatTime,
    formatWeekday,
} from 'src/locales/format';
import { i18n, remembered } from 'src/locales/i18n';

const t = i18n.getFixedT(null, 'agenda');

/** Picks the strings that say "take" over those that say "do". */
export function wordedFor(occurrences: Occurrence[]): { context?: 'drug'; count: number } {
    return { context: occurrences.some(isDrug) ? 'drug' : undefined, count: occurrences.length };
}

/** Ticagrelor 90 mg */
export function occurrenceTitle({ title, dose, type }: Occurrence): string {
    return medicineTitle(taskTitle(title) || t(`types.${type}`), dose?.strength ?? '');
}

/** 1 tablet or, when that is not simply what was planned, ½ tablet instead of 1 tablet */
function takenAmountWords({ dose }: Occurrence): string {
    if (!dose) return '';
    const amount = amountWords(dose);
    if (dose.plannedAmount === undefined) return formatFacts(dose.extra && t('extra.name'), amount);
    const planned = amountWords({ ...dose, amount: dose.plannedAmount });
    return t('amount.insteadOf', { amount, planned });
}

/** Furosemide: ½ tablet instead of 1 tablet. There is none for a dose that was taken as planned. */
export function departureWords(occurrence: Occurrence): string | undefined {
    const { dose, title: name } = occurrence;
    if (!dose?.extra && !dose?.plannedAmount) return undefined;
    return t('amount.named', { name, amount: takenAmountWords(occurrence) });
}

/** 1 tablet · With food or, once it is confirmed, 1 tablet · taken at 08:05 */
export function doseDetail(occurrence: Occurrence, clock: Clock): string {
    const { dose, date, doneAt, timeZone, instructions } = occurrence;
    if (!dose) return '';
    // An amount beside it would read as an instruction.
    if (isWithdrawn(occurrence)) return isDrug(occurrence) ? t('dose.doNotTake') : '';
    const amount = takenAmountWords(occurrence);
    if (!doneAt || dose.asNeeded) return formatFacts(amount, isOpen(occurrence) && instructions);

    const doneOn = localDate(doneAt, timeZone);
    const facts = { time: clockTime(doneAt, timeZone, clock), day: formatDate(doneOn, 'short') };
    return formatFacts(
        amount,
        t(doneOn === date ? 'when.at' : 'when.on', { ...wordedFor([occurrence]), ...facts }),
    );
}

export function skipReasonWords(reason: SkipReason, occurrences: Occurrence[]): string {
    const ranOutOfDrug = reason === 'ran-out' && occurrences.some(isDrug);
    return t(ranOutOfDrug ? 'skip.reasons.ran-out_drug' : `skip.reasons.${reason}`);
}

export function statusLabel(status: Status, ofDrug: boolean): string {
    const isTaken = ofDrug && (status === 'done' || status === 'late');
    return t(isTaken ? `status.${status}_drug` : `status.${status}`);
}

/** Taken: 8 */
export const statusCountWords = remembered((status: Status, ofDrug: boolean, total: number) =>
    t('statusCount', { status: statusLabel(status, ofDrug), total }),
);

/** The clock by which someone reads the times on their screen. */
export interface Clock {
    zone: string;
    /** It is that of the place where they are. A professional reads by the patient's instead. */
    isLocal: boolean;
    /** When they are reading. A notification is worded ahead, and so has none. */
    now?: Date;
}

/** New York, for America/New_York */
export function placeOf(zone: string): string {
    return zone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** 17:00 or, when the plan's "today" is not the reader's, tomorrow at 17:00 */
function timeHere(instant: Date | string, planZone: string, { zone, now }: Clock): string {
    if (!now) return formatTime(instant, zone);
    const daysAway = (on: string): number =>
        daysBetween(localDate(now, on), localDate(instant, on));
    const isSameDay = daysAway(zone) === daysAway(planZone);
    return isSameDay ? formatTime(instant, zone) : formatWhen(instant, zone, now);
}

/** 20:00 or, on another clock than the reader's, 20:00 Madrid time (14:00 here) */
export function clockTime(instant: Date | string, zone: string, clock?: Clock): string {
    const time = formatTime(instant, zone);
    const here = clock && clock.zone !== zone ? timeHere(instant, zone, clock) : time;
    if (here === time) return time;
    return t(clock?.isLocal ? 'clock.timeAndHere' : 'clock.time', {
        time,
        place: placeOf(zone),
        here,
    });
}

/** For the middle of a sentence: today at 20:00 */
export function formatWhen(instant: Date | string, zone: string, now: Date, clock?: Clock): string {
    const day = dayWords(localDate(instant, zone), localDate(now, zone));
    return t('when.moment', { day, time: clockTime(instant, zone, clock) });
}

/** 23:00 or, in the list of another day than its own, Yesterday, 23:00 */
export function dueWords(
    { date, dueAt, timeZone }: Occurrence,
    listedOn: string,
    clock: Clock,
): string {
    const time = clockTime(dueAt, timeZone, clock);
    if (date === listedOn) return time;
    const isNear = Math.abs(daysBetween(date, listedOn)) === 1;
    const day = isNear ? formatRelativeDay(date, listedOn) : formatDate(date, 'short');
    return i18n.t('date.withTime', { date: day, time });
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

import { daysBetween, weekdayOf } from 'domain/time/calendar';

import type { Dosing, Regimen, Repeat, Slot } from './regimen';
import { minuteOfDay } from './slots';

export type MedicineState = 'upcoming' | 'taking' | 'asNeeded' | 'paused' | 'finished' | 'stopped';

export function dosingOn({ dosing, steps }: Regimen, date: string): Dosing {
    return steps.findLast((step) => step.from <= date)?.dosing ?? dosing;
}

export function stateOn(regimen: Regimen, date: string): MedicineState {
    const { stops, endDate, pause, startDate } = regimen;
    if (stops.length) return 'stopped';
    if (endDate && date > endDate) return 'finished';
    if (pause && date >= pause.from && (!pause.resumeOn || date < pause.resumeOn)) return 'paused';
    if (date < startDate) return 'upcoming';
    return dosingOn(regimen, date).asNeeded ? 'asNeeded' : 'taking';
}

/** Still on the patient's list, even if paused or yet to start. */
export function isActive(state: MedicineState): boolean {
    return state !== 'stopped' && state !== 'finished';
}

function repeatsOn(repeat: Repeat, date: string): boolean {
    if (repeat.kind === 'daily') return true;
    if (repeat.kind === 'weekdays') return repeat.days.includes(weekdayOf(date));
    const day = daysBetween(repeat.firstDay, date);
    return day >= 0 && day % daysInRound(repeat) < (repeat.kind === 'cycle' ? repeat.on : 1);
}

/** After this many days the pattern begins again. */
export function daysInRound(repeat: Repeat): number {
    if (repeat.kind === 'interval') return repeat.every;
    if (repeat.kind === 'cycle') return repeat.on + repeat.off;
    return repeat.kind === 'weekdays' ? 7 : 1;
}

/** The least distance between neighbours among rising `marks`, which begin again after `round`. */
function leastApart(marks: number[], round: number): number {
    return Math.min(...marks.map((mark, i) => (marks[i + 1] ?? (marks[0] ?? 0) + round) - mark));
}

function fewestDaysApart(repeat: Repeat): number {
    if (repeat.kind === 'weekdays') return leastApart(repeat.days, 7);
    return repeat.kind === 'cycle' && repeat.on > 1 ? 1 : daysInRound(repeat);
}

/** The shortest gap between doses that a dosing has by itself. */
export function shortestGapMinutes({ slots, repeat }: Dosing): number {
    return leastApart(slots.map(minuteOfDay), fewestDaysApart(repeat) * 24 * 60);
}

export function slotsOn(regimen: Regimen, date: string): Slot[] {
    const { slots, repeat } = dosingOn(regimen, date);
    return stateOn(regimen, date) === 'taking' && repeatsOn(repeat, date) ? slots : [];
}

/** The same plan, without the steps and the pause that lie behind it on `date`. */
export function seenOn(regimen: Regimen, date: string): Regimen {
    const { steps, pause } = regimen;
    return {
        ...regimen,
        dosing: dosingOn(regimen, date),
        steps: steps.filter((step) => step.from > date),
        pause: pause?.resumeOn && pause.resumeOn <= date ? null : pause,
    };
}

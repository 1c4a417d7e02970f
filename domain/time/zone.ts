import { DAY, SECOND } from './units';

interface ZoneClock {
    format: Intl.DateTimeFormat;
    /** The offset at each UTC midnight asked for so far, by day number. */
    midnightOffsets: Map<number, number>;
}

const clocks = new Map<string, ZoneClock>();

/** An older phone may know a zone that was saved on another device only by its former name. */
const FORMER_NAMES = new Map([
    ['america/nuuk', 'America/Godthab'],
    ['asia/ho_chi_minh', 'Asia/Saigon'],
    ['asia/kathmandu', 'Asia/Katmandu'],
    ['asia/kolkata', 'Asia/Calcutta'],
    ['asia/yangon', 'Asia/Rangoon'],
    ['europe/kyiv', 'Europe/Kiev'],
]);

function formatIn(timeZone: string): Intl.DateTimeFormat {
    try {
        return new Intl.DateTimeFormat('en-US', {
            timeZone,
            hourCycle: 'h23',
            year: 'numeric',
            month: 'numeric',
            day: 'numeric',
            hour: 'numeric',
            minute: 'numeric',
            second: 'numeric',
        });
    } catch (error) {
        const former = FORMER_NAMES.get(timeZone.toLowerCase());
        if (!former) throw error;
        return formatIn(former);
    }
}

function clockIn(timeZone: string): ZoneClock {
    // Zone names ignore case, so one entry serves every spelling.
    const name = timeZone.toLowerCase();
    const clock = clocks.get(name) ?? { format: formatIn(timeZone), midnightOffsets: new Map() };
    clocks.set(name, clock);
    return clock;
}

function measureOffset({ format }: ZoneClock, ms: number): number {
    const parts = format.formatToParts(ms);
    const read = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
    const date = [read('year'), read('month') - 1, read('day')] as const;
    const wall = Date.UTC(...date, read('hour'), read('minute'), read('second'));
    return wall - Math.floor(ms / SECOND) * SECOND;
}

function midnightOffset(clock: ZoneClock, day: number): number {
    const offset = clock.midnightOffsets.get(day) ?? measureOffset(clock, day * DAY);
    clock.midnightOffsets.set(day, offset);
    return offset;
}

/** `Intl` is slow, so it is asked about the instant itself only on days when clocks change. */
function offsetAt(ms: number, zone: string): number {
    const clock = clockIn(zone);
    const day = Math.floor(ms / DAY);
    const offset = midnightOffset(clock, day);
    return offset === midnightOffset(clock, day + 1) ? offset : measureOffset(clock, ms);
}

function wallClock(instant: Date | string, zone: string): string {
    const ms = new Date(instant).getTime();
    return new Date(ms + offsetAt(ms, zone)).toISOString();
}

/**
 * When a zone's clocks show a date and time. A time skipped by a clock change moves forward by
 * the gap, and a repeated time is its first.
 */
export function instantAt(date: string, time: string, zone: string): Date {
    const wall = Date.parse(`${date}T${time}Z`);
    const byOldOffset = wall - offsetAt(wall - DAY, zone);
    const byNewOffset = wall - offsetAt(wall + DAY, zone);
    const showsWall = (ms: number): boolean => ms + offsetAt(ms, zone) === wall;
    return new Date(!showsWall(byOldOffset) && showsWall(byNewOffset) ? byNewOffset : byOldOffset);
}

/** `YYYY-MM-DD` */
export function localDate(instant: Date | string, zone: string): string {
    return wallClock(instant, zone).slice(0, 10);
}

/** `HH:mm` */
export function localTime(instant: Date | string, zone: string): string {
    return wallClock(instant, zone).slice(11, 16);
}

export function isKnownZone(zone: string): boolean {
    try {
        clockIn(zone);
        return true;
    } catch {
        return false;
    }
}

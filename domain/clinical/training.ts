import { HOUR, MINUTE, SECOND } from 'domain/time/units';

/** A monitor's value outside this range is a fault of the strap, or an emergency: never a sample. */
export const BELIEVABLE_BPM = { low: 30, high: 220 } as const;

/** The zone when nobody has set one, as percentages of (220 − age). */
export const ESTIMATED_ZONE = { ceiling: 220, lowPercent: 50, highPercent: 70 } as const;

/** A zone that the patient types in is questioned when it ends above this share of (220 − age). */
export const OWN_ZONE_MAX_PERCENT = 85;

/** The lengths that a patient with no plan chooses from. The first is the default. */
export const SESSION_LENGTHS = [
    { warmUp: 3, main: 4, coolDown: 3 },
    { warmUp: 4, main: 7, coolDown: 4 },
    { warmUp: 5, main: 10, coolDown: 5 },
    { warmUp: 7, main: 16, coolDown: 7 },
    { warmUp: 10, main: 20, coolDown: 10 },
] as const;

/** The twelve weeks of walking that a professional starts from, in days and minutes. */
export const PROGRAMME_TEMPLATE = {
    weekdays: [1, 2, 4, 5, 6],
    stages: [
        { days: 7, warmUp: 3, main: 4, coolDown: 3 },
        { days: 7, warmUp: 3, main: { count: 3, work: 2, rest: 1 }, coolDown: 3 },
        { days: 14, warmUp: 4, main: { count: 3, work: 3, rest: 1 }, coolDown: 4 },
        { days: 14, warmUp: 5, main: { count: 5, work: 3, rest: 1 }, coolDown: 5 },
        { days: 14, warmUp: 6, main: { count: 3, work: 7, rest: 1 }, coolDown: 5 },
        { days: 28, warmUp: 7, main: 26, coolDown: 7 },
    ],
} as const;

/** Holding a stage makes it this much longer. */
export const HOLD_DAYS = 7;

/** An older reading is not shown. */
export const BLANK_AFTER = 5 * SECOND;

/** A monitor that has been silent this long counts as lost. */
export const LOST_AFTER = 10 * SECOND;

/** How long a session waits for a lost monitor before it asks what to do. */
export const RECONNECT_FOR = 30 * SECOND;

/** A connected strap is loose after this long with no heartbeat, and stuck with no change. */
export const STRAP_TROUBLE_AFTER = { loose: 15 * SECOND, stuck: 2 * MINUTE } as const;

/** An episode is a stretch of `seconds` in which `share` of them meet the test. */
export const EPISODES = {
    share: 4 / 5,
    /** A value stands for the seconds after it, up to this many in all. */
    holdSeconds: 5,
    fast: { overZone: 20, seconds: 60 },
    veryFast: { overZone: 40, seconds: 15 },
    slow: { atMost: 40, seconds: 30 },
    /** With no zone, the rate at which to stop is `fast`, and needs only this long. */
    stopRateSeconds: 15,
} as const;

/** "Slow down" follows the same test, so it takes 15 of these seconds above the zone. */
export const SLOW_DOWN_SECONDS = 18;

/** A warning about the heart rate is repeated this often while its cause lasts. */
export const REPEAT_ALARM_SECONDS = 60;

/** The resting rate is the median of the strap's latest readings before the start. */
export const RESTING_READINGS = { least: 5, most: 20 } as const;

/** The recovery reading is taken this long after Stop. */
export const RECOVERY_AFTER = MINUTE;

/** Reasons to rest before starting. The pressures and the slow rate are those of an urgent or a low reading. */
export const BEFORE_START = { restingAbove: 100, recentWithin: 24 * HOUR } as const;

/** An effort from this up flags the patient. */
export const FLAG_EFFORT_FROM = 8;

/** This many days of a plan without a session flag the patient. */
export const FLAG_IDLE_DAYS = 7;

export const PROGRESS = {
    /** The usual activity is the commonest among this many of the latest sessions. */
    usualAmong: 12,
    /** How many of its sessions from each end are compared. */
    sessions: 3,
    /** The least differences that count. */
    minutes: 3,
    effort: 1,
} as const;

/** More time above the zone than this, in one session, flags the patient. */
export const FLAG_ABOVE_ZONE_SECONDS = 5 * 60;

/** Any of these flags the patient. `unwell` also stands for a symptom that was not named. */
export const SYMPTOMS = [
    'chestPain',
    'breathless',
    'dizzy',
    'palpitations',
    'nausea',
    'unwell',
] as const;

/** The symptoms and episodes that make the flag urgent. */
export const URGENT_IN_TRAINING = ['chestPain', 'very-fast', 'slow'] as const;

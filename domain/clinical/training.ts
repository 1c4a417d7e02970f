import { SECOND } from 'domain/time/units';

/** A monitor's value outside this range is a fault of the strap, or an emergency: never a sample. */
export const BELIEVABLE_BPM = { low: 30, high: 220 } as const;

/** The zone when nobody has set one, as percentages of (220 − age). */
export const ESTIMATED_ZONE = { ceiling: 220, lowPercent: 50, highPercent: 70 } as const;

/** The phases when the care team has set none. */
export const DEFAULT_PHASE_MINUTES = { warmUp: 10, main: 20, coolDown: 10 } as const;

/** An older reading is not shown. */
export const BLANK_AFTER = 5 * SECOND;

/** A monitor that has been silent this long counts as lost. */
export const LOST_AFTER = 10 * SECOND;

/** How long a session waits for a lost monitor before it asks what to do. */
export const RECONNECT_FOR = 30 * SECOND;

/** When to say "slow down" during an unbroken stretch above the zone. */
export const SLOW_DOWN = { after: 15 * SECOND, thenEvery: 60 * SECOND } as const;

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

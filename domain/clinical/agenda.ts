import { HOUR, MINUTE } from 'domain/time/units';

/** A dose with no confirmation for longer than this is missed; one taken after it is late. */
export const MISSED_AFTER = 2 * HOUR;

/** Taking a dose earlier than this asks first. */
export const EARLY_BEFORE = 2 * HOUR;

/** How far from the tap a dose, and the time given for it, may lie. */
export const CONFIRM_WITHIN = 24 * HOUR;

/** Taking a dose asks first when it leaves less than this share of the planned gap to another. */
export const SHORTEST_GAP_SHARE = 0.5;

export const FOLLOW_UP_AFTER = HOUR;

export const SNOOZE_FOR = 15 * MINUTE;

/** A supply that is still running out is mentioned once more, this many days before it ends. */
export const LAST_REFILL_CALL_DAYS = 2;

/** Once a pack is due to be replaced, it is mentioned this often until it expires. */
export const EXPIRY_REMINDER_EVERY_DAYS = 7;

/** The Agenda keeps asking after chest pain for this long from the use of a nitrate. */
export const FOLLOW_CHEST_PAIN_FOR = HOUR;

/** The Agenda says to call for this long after a nitrate met an erection medicine. */
export const SHOW_NITRATE_CLASH_FOR = 4 * HOUR;

import type { SkipReason } from 'domain/agenda/occurrence';
import { DAY, HOUR, MINUTE } from 'domain/time/units';

/** A dose skipped for one of these will be skipped again unless someone helps. */
export const CALL_TODAY_REASONS: readonly SkipReason[] = ['ran-out', 'side-effects'];

/** This many doses of a clot medicine gone without, one after another, are urgent. */
export const CLOT_DOSES_IN_A_ROW = 2;

/** The rules that count doses or episodes look back this far. */
export const LOOK_BACK = 7 * DAY;

/** This many doses of one heart medicine gone without, within `LOOK_BACK`, are a warning. */
export const HEART_DOSES_IN_A_WEEK = 3;

/** Chest pain should have gone this long after a short-acting nitrate. */
export const NITRATE_WORKS_WITHIN = 5 * MINUTE;

/** Uses this close together are one episode, and the second makes it urgent. */
export const NITRATE_REPEAT_WITHIN = 15 * MINUTE;

/** This many episodes within `LOOK_BACK` are a warning. */
export const NITRATE_EPISODES_IN_A_WEEK = 3;

/** How far apart a nitrate and an erection medicine have to be, in either order. */
export const KEEP_FROM_NITRATE = { usual: 24 * HOUR, tadalafil: 48 * HOUR } as const;

/** A medicine without set times has no first dose, so its entry can be corrected for this long. */
export const CORRECT_AS_NEEDED_WITHIN = HOUR;

/** Any further change to a new entry is judged like a change to an old one. */
export const MOST_CORRECTIONS = 10;

/** A phone can be offline this long, so the care team may prescribe without knowing what it holds. */
export const UNSEEN_FOR = 7 * DAY;

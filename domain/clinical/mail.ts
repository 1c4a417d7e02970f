import { MINUTE } from 'domain/time/units';

/** An urgent alert that nobody has reviewed for this long is mailed to the care team. */
export const MAIL_UNREVIEWED_AFTER = 10 * MINUTE;

/** A care team's change that has not reached the patient's phone for this long is mailed to them. */
export const MAIL_UNDELIVERED_AFTER = 15 * MINUTE;

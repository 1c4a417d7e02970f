import { HOUR } from 'domain/time/units';

/**
 * A professional is told to phone when an undelivered change affects a dose this near. It reaches
 * from an afternoon in the clinic to the next morning's doses.
 */
export const PHONE_WHEN_DOSE_WITHIN = 18 * HOUR;

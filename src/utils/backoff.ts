import { SECOND } from 'domain/time/units';

const LONGEST_WAIT = 30 * SECOND;

/** The wait after so many failures in a row. It is spread out, so that devices return in turn. */
export function backoff(failures: number): number {
    return Math.min(LONGEST_WAIT, 2 ** (failures - 1) * SECOND) * (0.5 + Math.random() / 2);
}

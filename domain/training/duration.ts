import { SECOND } from 'domain/time/units';

import { totalOf } from './phases';
import type { SessionFields } from './records';

/** Time spent training, without pauses. A session with no phases counts from start to end. */
export function sessionSeconds({ phaseSeconds, startedAt, endedAt }: SessionFields): number {
    if (phaseSeconds) return totalOf(phaseSeconds);
    return Math.floor((Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / SECOND);
}

/** To the nearest minute, and at least one. */
export function sessionMinutes(session: SessionFields): number {
    return Math.max(1, Math.round(sessionSeconds(session) / 60));
}

import { SECOND } from 'domain/time/units';

import { totalOf } from './phases';
import { SECONDS_PER_STORED_SAMPLE, type SessionFields } from './records';

/** Time on the clock, without pauses. A session with no phases counts from start to end. */
export function timedSeconds({ phaseSeconds, startedAt, endedAt }: SessionFields): number {
    if (phaseSeconds) return totalOf(phaseSeconds);
    return Math.floor((Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / SECOND);
}

/** Time spent training, as the patient corrected it or else as it was timed. */
export function sessionSeconds(session: SessionFields): number {
    return session.correctedMinutes ? session.correctedMinutes * 60 : timedSeconds(session);
}

/** To the nearest minute, and at least one. */
export function sessionMinutes(session: SessionFields): number {
    return Math.max(1, Math.round(sessionSeconds(session) / 60));
}

/** For how long there was a heart rate. A session that does not say is judged by what it holds. */
export function measuredSeconds(session: SessionFields): number {
    const { samples, secondsBelow, secondsInZone, secondsAbove } = session;
    const counted = session.measuredSeconds ?? secondsBelow + secondsInZone + secondsAbove;
    if (counted) return counted;
    const steps = new Set(samples.map(({ t }) => Math.floor(t / SECONDS_PER_STORED_SAMPLE)));
    const covered = steps.size * SECONDS_PER_STORED_SAMPLE;
    return Math.min(covered, timedSeconds(session) || covered);
}

const NEARLY_ALL = 0.9;

/** Whether the heart-rate figures leave out enough of the session to mislead on their own. */
export function isPartlyMeasured(session: SessionFields): boolean {
    const measured = measuredSeconds(session);
    return measured > 0 && measured < sessionSeconds(session) * NEARLY_ALL;
}

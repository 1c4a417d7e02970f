import { BLANK_AFTER, RECOVERY_AFTER } from 'domain/clinical/training';
import { SECOND } from 'domain/time/units';

import { type Watched, watchUntil, withWatch } from './episodes';
import { elapsedSeconds, type LiveSession, rateLimitOf } from './liveSession';

/** The minute after Stop. The strap stays connected, and episodes are still looked for. */
export type Recovery = Watched & { session: LiveSession; atStop: number; ms: number } & (
        { status: 'measuring' | 'missed' } | { status: 'measured'; after: number }
    );

export function beginRecovery(session: LiveSession, atStop: number): Recovery {
    return { session, atStop, ms: 0, status: 'measuring', watch: session.watch, unanswered: null };
}

/** A reading that comes much after the minute, as when the phone slept, is not passed off as one. */
export function ageRecovery(before: Recovery, elapsed: number, bpm: number | null): Recovery {
    if (before.status !== 'measuring') return before;
    const { session } = before;
    const ms = before.ms + elapsed;
    const watch = watchUntil(
        before.watch,
        Math.floor((session.activeMs + session.pausedMs + ms) / SECOND),
        rateLimitOf(session),
        () => elapsedSeconds(session),
    );
    const recovery = { ...before, ...withWatch(before, watch), ms };
    if (ms > RECOVERY_AFTER + BLANK_AFTER) return { ...recovery, status: 'missed' };
    if (ms < RECOVERY_AFTER || bpm === null) return recovery;
    return { ...recovery, status: 'measured', after: bpm };
}

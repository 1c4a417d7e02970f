import { BLANK_AFTER, RECOVERY_AFTER } from 'domain/clinical/training';

/** The minute after Stop, for which the strap stays connected. */
export type Recovery = { sessionId: string; atStop: number; ms: number } & (
    { status: 'measuring' | 'missed' } | { status: 'measured'; after: number }
);

/** A reading that comes much after the minute, as when the phone slept, is not passed off as one. */
export function ageRecovery(recovery: Recovery, elapsed: number, bpm: number | null): Recovery {
    if (recovery.status !== 'measuring') return recovery;
    const ms = recovery.ms + elapsed;
    if (ms > RECOVERY_AFTER + BLANK_AFTER) return { ...recovery, ms, status: 'missed' };
    if (ms < RECOVERY_AFTER || bpm === null) return { ...recovery, ms };
    return { ...recovery, ms, status: 'measured', after: bpm };
}

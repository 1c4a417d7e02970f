import type { Measurement } from 'domain/measurements/records';

/** Where a reading is shown in full: for a workout, that is the session which recorded it. */
export function readingPath({ id, kind, sessionId }: Measurement): string {
    return sessionId ? `/training/sessions/${sessionId}` : `/measurements/${kind}/${id}`;
}

import type { Measurement } from 'domain/measurements/records';
import type { Path } from 'src/features/navigation/path';

/** Where a reading is shown in full: for a workout, that is the session which recorded it. */
export function readingPath({ id, kind, sessionId }: Measurement): Path {
    return sessionId ? `/training/sessions/${sessionId}` : `/measurements/${kind}/${id}`;
}

import { type ExerciseType, recordWorkout } from 'domain/measurements/exercise';
import { put, remove, type Write } from 'domain/records/writes';

import { sessionMinutes } from './duration';
import { elapsedSeconds, type LiveSession } from './liveSession';
import { phaseAt, spentInPhases } from './phases';
import type { Activity, SessionFields } from './records';
import { samplesSince } from './sampleLog';
import { summariseSamples, thinSamples } from './samples';

const EXERCISE_TYPE: Record<Activity, ExerciseType> = {
    walk: 'walking',
    cycle: 'cycling',
    class: 'other',
    other: 'other',
};

/** The record of a session as it stands. */
export function summariseSession(session: LiveSession): SessionFields {
    const { activity, phaseSeconds } = session;
    const zone = { low: session.zone.low, high: session.zone.high };
    const samples = samplesSince(session.log, 0);
    const ofMainPhase = samples.filter(({ t }) => phaseAt(t, phaseSeconds) === 'main');
    // A second that has only begun counts when it has a sample.
    const seconds = Math.max(elapsedSeconds(session), (samples.at(-1)?.t ?? -1) + 1);
    return {
        state: 'saved',
        startedAt: new Date(session.startedAt).toISOString(),
        endedAt: new Date(session.lastRanAt).toISOString(),
        activity,
        zone,
        phaseSeconds: spentInPhases(seconds, phaseSeconds),
        samples: thinSamples(samples),
        ...summariseSamples(samples, zone),
        mainInZonePct: summariseSamples(ofMainPhase, zone).timeInZonePct,
        effort: null,
        symptoms: session.feltUnwell ? ['unwell'] : [],
        note: '',
    };
}

/** A session and its exercise reading. Saving them again leaves one of each. */
export function sessionWrites(id: string, session: SessionFields): Write[] {
    return [
        put('training-sessions', id, session),
        recordWorkout({
            sessionId: id,
            type: EXERCISE_TYPE[session.activity],
            minutes: sessionMinutes(session),
            endedAt: session.endedAt ?? session.startedAt,
        }),
    ];
}

export function sessionRemovals(id: string, session: SessionFields): Write[] {
    return sessionWrites(id, session).map((write) => remove(write.type, write.id));
}

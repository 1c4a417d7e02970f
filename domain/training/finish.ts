import { undo } from 'domain/agenda/commands';
import type { Occurrence } from 'domain/agenda/occurrence';
import { type ExerciseType, recordWorkout } from 'domain/measurements/exercise';
import { put, remove, type Write } from 'domain/records/writes';
import { SECOND } from 'domain/time/units';

import { sessionMinutes } from './duration';
import { episodesSeen, gravestEpisodeFirst, type Watched } from './episodes';
import type { Activity } from './fields';
import { elapsedSeconds, type LiveSession } from './liveSession';
import { phaseAt, spentInPhases } from './phases';
import { type Episode, MOST_EPISODES, type SessionFields } from './records';
import { samplesSince } from './sampleLog';
import { peakSeconds, summariseSamples, thinSamples } from './samples';

const EXERCISE_TYPE: Record<Activity, ExerciseType> = {
    walk: 'walking',
    cycle: 'cycling',
    strength: 'strength',
    class: 'other',
    other: 'other',
};

export function episodesToStore({ watch }: Watched): Episode[] {
    return episodesSeen(watch)
        .sort(gravestEpisodeFirst)
        .slice(0, MOST_EPISODES)
        .sort((a, b) => a.from - b.from);
}

/**
 * The record of a session as it stands. One that was left running is cut to `realMinutes`, but
 * keeps every episode: those happened to the patient, training or not.
 */
export function summariseSession(session: LiveSession, realMinutes = Infinity): SessionFields {
    const { activity, phaseSeconds, stopBpm, plannedMinutes, intervals } = session;
    const zone = stopBpm ? null : { low: session.zone.low, high: session.zone.high };
    const logged = samplesSince(session.log, 0);
    // A second that has only begun counts when it has a sample.
    const timed = Math.max(elapsedSeconds(session), (logged.at(-1)?.t ?? -1) + 1);
    const seconds = Math.min(timed, realMinutes * 60);
    const samples = logged.filter(({ t }) => t < seconds);
    const ofMainPhase = samples.filter(({ t }) => phaseAt(t, phaseSeconds) === 'main');
    return {
        ...{ activity, zone, stopBpm, plannedMinutes, intervals },
        state: 'saved',
        startedAt: new Date(session.startedAt).toISOString(),
        endedAt: new Date(session.lastRanAt - (timed - seconds) * SECOND).toISOString(),
        phaseSeconds: spentInPhases(seconds, phaseSeconds),
        samples: thinSamples(samples),
        ...summariseSamples(samples, zone),
        mainInZonePct: summariseSamples(ofMainPhase, zone).timeInZonePct,
        peakSeconds: peakSeconds(samples),
        measuredSeconds: samples.length,
        stuckSeconds: Math.min(seconds, Math.round(session.stuckMs / SECOND)),
        episodes: episodesToStore(session),
        cautions: session.cautions,
        restingBpm: session.restingBpm,
        talkTest: session.talkTest,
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

/** Also reopens whichever of `occurrences` the session completed. */
export function sessionRemovals(
    id: string,
    session: SessionFields,
    occurrences: Occurrence[],
): Write[] {
    return [
        ...sessionWrites(id, session).map((write) => remove(write.type, write.id)),
        ...occurrences.filter(({ recordId }) => recordId === id).map(undo),
    ];
}

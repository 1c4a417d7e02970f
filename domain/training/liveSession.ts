import { URGENT_IN_TRAINING } from 'domain/clinical/training';
import { HOUR, MINUTE, SECOND } from 'domain/time/units';

import { NEW_WATCH, type Watched, watchUntil, withWatch } from './episodes';
import type { Activity } from './fields';
import { midwaySeconds, type SessionShape } from './intervals';
import { type Phase, phaseAt, totalOf } from './phases';
import { LONGEST_SESSION_SECONDS, type SessionFields, type TalkAnswer } from './records';
import { EMPTY_LOG, logSample, type SampleLog } from './sampleLog';
import type { HeartZone, RateLimit } from './zone';

/** With no sign of life for this long past the end of its plan, a session was left on by mistake. */
const FORGOTTEN_AFTER = HOUR;

/** A session this far past the end of its plan may have been left on, so its length is asked. */
const OVERRUN_AFTER = 30 * MINUTE;

/** A shorter session may have been started by mistake. */
export const FALSE_START_SECONDS = 30;

export interface SessionSetup
    extends
        SessionShape,
        Pick<SessionFields, 'stopBpm' | 'plannedMinutes' | 'restingBpm' | 'cautions'> {
    id: string;
    activity: Activity;
    /** Plays no part when there is a `stopBpm`. */
    zone: HeartZone;
    /** The care team's, from the plan. */
    instructions?: string;
    /** The Agenda task that it was started from. */
    task?: { taskId?: string; date?: string };
}

export type SessionStatus =
    | 'running'
    /** By the patient. */
    | 'paused'
    /** The monitor was lost. The session goes on by itself when it is back. */
    | 'reconnecting'
    /** The monitor stayed lost, and the patient chooses what to do. */
    | 'stranded'
    /** The app was killed or forgotten, and the patient chooses what to do. */
    | 'interrupted'
    /** Over, and held until it has been saved. */
    | 'stopped';

/** The session's half of the training machine. Its clock moves only while it is running. */
export interface LiveSession extends SessionSetup, Watched {
    status: SessionStatus;
    statusMs: number;
    startedAt: number;
    lastRanAt: number;
    activeMs: number;
    pausedMs: number;
    /** A monitor has been heard, so its silence pauses the session. */
    monitored: boolean;
    /** The longest that the strap has seemed stuck. */
    stuckMs: number;
    talkTest: TalkAnswer | null;
    feltUnwell: boolean;
    log: SampleLog;
}

export function beginSession(setup: SessionSetup, now: number): LiveSession {
    return {
        ...setup,
        status: 'running',
        statusMs: 0,
        startedAt: now,
        lastRanAt: now,
        activeMs: 0,
        pausedMs: 0,
        monitored: false,
        watch: NEW_WATCH,
        unanswered: null,
        stuckMs: 0,
        talkTest: null,
        feltUnwell: false,
        log: EMPTY_LOG,
    };
}

export function enter(session: LiveSession, status: SessionStatus): LiveSession {
    if (session.status === status || session.status === 'stopped') return session;
    return { ...session, status, statusMs: 0 };
}

export function elapsedSeconds({ activeMs }: LiveSession): number {
    return Math.floor(activeMs / SECOND);
}

export function rateLimitOf({ stopBpm, zone }: LiveSession): RateLimit {
    return stopBpm ? { stopBpm } : zone;
}

export function currentPhase(session: LiveSession): Phase {
    return phaseAt(elapsedSeconds(session), session.phaseSeconds);
}

export function isFalseStart(session: LiveSession): boolean {
    const hasFinding = session.feltUnwell || session.watch.episodes.length > 0;
    return elapsedSeconds(session) < FALSE_START_SECONDS && !hasFinding;
}

/** After one of these the patient should end the session, however well they feel. */
export function hadUrgentEpisode({ watch }: LiveSession): boolean {
    return watch.episodes.some(({ kind }) => URGENT_IN_TRAINING.some((urgent) => urgent === kind));
}

export function hasOverrun({ activeMs, phaseSeconds }: LiveSession): boolean {
    return activeMs > totalOf(phaseSeconds) * SECOND + OVERRUN_AFTER;
}

/** A session guided by effort asks once, from midway until the cool-down. */
export function isTalkTestDue(session: LiveSession): boolean {
    if (!session.stopBpm || session.talkTest || currentPhase(session) !== 'main') return false;
    return elapsedSeconds(session) >= midwaySeconds(session);
}

function run(session: LiveSession, ms: number): LiveSession {
    const activeMs = session.activeMs + ms;
    return { ...session, activeMs, lastRanAt: session.startedAt + activeMs + session.pausedMs };
}

function wait(session: LiveSession, ms: number): LiveSession {
    return { ...session, statusMs: session.statusMs + ms, pausedMs: session.pausedMs + ms };
}

function moveClock(session: LiveSession, ms: number): LiveSession {
    if (session.status !== 'running') return wait(session, ms);
    const runOnly = (part: number, status: SessionStatus): LiveSession =>
        wait(enter(run(session, part), status), ms - part);

    const planLeft = Math.max(0, totalOf(session.phaseSeconds) * SECOND - session.activeMs);
    if (ms > planLeft + FORGOTTEN_AFTER) return runOnly(planLeft, 'interrupted');

    const roomLeft = LONGEST_SESSION_SECONDS * SECOND - session.activeMs;
    if (ms >= roomLeft) return runOnly(roomLeft, 'stopped');

    return run(session, ms);
}

export function ageSession(before: LiveSession, ms: number): LiveSession {
    const session = moveClock(before, ms);
    const watch = watchUntil(
        before.watch,
        Math.floor((session.activeMs + session.pausedMs) / SECOND),
        rateLimitOf(session),
        (at) => Math.min(elapsedSeconds(session), elapsedSeconds(before) + at - before.watch.at),
    );
    return { ...session, ...withWatch(before, watch) };
}

export function recordReading(session: LiveSession, bpm: number): LiveSession {
    if (session.status !== 'running') return session;
    return { ...session, log: logSample(session.log, { t: elapsedSeconds(session), bpm }) };
}

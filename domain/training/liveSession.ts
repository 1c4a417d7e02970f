import { HOUR, SECOND } from 'domain/time/units';

import { type Phase, phaseAt, type PhaseLengths, totalOf } from './phases';
import { type Activity, LONGEST_SESSION_SECONDS } from './records';
import { EMPTY_LOG, logSample, type SampleLog } from './sampleLog';
import { type HeartZone, standingOf } from './zone';

/** With no sign of life for this long past the end of its plan, a session was left on by mistake. */
const FORGOTTEN_AFTER = HOUR;

export interface SessionSetup {
    id: string;
    activity: Activity;
    zone: HeartZone;
    phaseSeconds: PhaseLengths;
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
export interface LiveSession extends SessionSetup {
    status: SessionStatus;
    statusMs: number;
    startedAt: number;
    lastRanAt: number;
    activeMs: number;
    pausedMs: number;
    /** A monitor has been heard, so its silence pauses the session. */
    monitored: boolean;
    /** The unbroken stretch above the zone, up to now. */
    aboveMs: number;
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
        aboveMs: 0,
        feltUnwell: false,
        log: EMPTY_LOG,
    };
}

export function enter(session: LiveSession, status: SessionStatus): LiveSession {
    if (session.status === status || session.status === 'stopped') return session;
    return { ...session, status, statusMs: 0, aboveMs: 0 };
}

export function elapsedSeconds({ activeMs }: LiveSession): number {
    return Math.floor(activeMs / SECOND);
}

export function currentPhase(session: LiveSession): Phase {
    return phaseAt(elapsedSeconds(session), session.phaseSeconds);
}

function run(session: LiveSession, ms: number): LiveSession {
    const activeMs = session.activeMs + ms;
    return { ...session, activeMs, lastRanAt: session.startedAt + activeMs + session.pausedMs };
}

function wait(session: LiveSession, ms: number): LiveSession {
    return { ...session, statusMs: session.statusMs + ms, pausedMs: session.pausedMs + ms };
}

/** `bpm` is the reading that held throughout these milliseconds, if one did. */
export function ageSession(session: LiveSession, ms: number, bpm: number | null): LiveSession {
    if (session.status !== 'running') return wait(session, ms);
    const runOnly = (part: number, status: SessionStatus): LiveSession =>
        wait(enter(run(session, part), status), ms - part);

    const planLeft = Math.max(0, totalOf(session.phaseSeconds) * SECOND - session.activeMs);
    if (ms > planLeft + FORGOTTEN_AFTER) return runOnly(planLeft, 'interrupted');

    const roomLeft = LONGEST_SESSION_SECONDS * SECOND - session.activeMs;
    if (ms >= roomLeft) return runOnly(roomLeft, 'stopped');

    return { ...run(session, ms), aboveMs: isAbove(session, bpm) ? session.aboveMs + ms : 0 };
}

function isAbove({ zone }: LiveSession, bpm: number | null): boolean {
    return bpm !== null && standingOf(bpm, zone) === 'above';
}

export function recordReading(session: LiveSession, bpm: number): LiveSession {
    if (session.status !== 'running') return session;
    return { ...session, log: logSample(session.log, { t: elapsedSeconds(session), bpm }) };
}

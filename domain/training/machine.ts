import { RECONNECT_FOR } from 'domain/clinical/training';

import {
    ageLink,
    checkLink,
    currentBpm,
    followConnection,
    type Link,
    linkTo,
    switchOff,
    switchOn,
} from './link';
import {
    ageSession,
    beginSession,
    elapsedSeconds,
    enter,
    type LiveSession,
    recordReading,
    type SessionSetup,
} from './liveSession';
import type { ConnectionEvent, Monitor } from './monitor';
import { type Phase, skipTo } from './phases';

/** All that is known about training on this device. A monitor and a session each work alone. */
export interface Training {
    /** The time of the last event. All else is held as durations, which a changed clock can't undo. */
    now: number;
    link: Link | null;
    session: LiveSession | null;
}

export type TrainingEvent =
    | ConnectionEvent
    | { type: 'tick' }
    | { type: 'recall'; monitor: Monitor }
    | { type: 'choose'; monitor: Monitor }
    | { type: 'confirm' | 'forget' | 'connect' | 'disconnect' }
    | { type: 'start'; setup: SessionSetup }
    | { type: 'recover'; session: LiveSession; checkpointAt: number }
    | { type: 'pause' | 'resume' | 'continueWithout' }
    | { type: 'skip'; to: Phase }
    | { type: 'stop'; feltUnwell: boolean }
    | { type: 'clear' };

/** The patient is training, or has only paused. */
export function isUnderWay({ session }: Training): boolean {
    return session !== null && session.status !== 'interrupted' && session.status !== 'stopped';
}

function nextLink(link: Link | null, event: TrainingEvent, elapsed: number): Link | null {
    if (event.type === 'recall') return linkTo(event.monitor, true);
    if (event.type === 'choose') return switchOn(linkTo(event.monitor, false));
    if (!link || event.type === 'forget') return null;
    switch (event.type) {
        case 'confirm':
            return { ...link, confirmed: true };
        case 'connect':
            return switchOn(link);
        case 'disconnect':
        case 'continueWithout':
        case 'stop':
            return switchOff(link);
        case 'tick':
            return checkLink(link, elapsed);
        case 'connected':
        case 'packet':
        case 'battery':
        case 'failed':
            return followConnection(link, event);
        default:
            return link;
    }
}

function firstSession(event: TrainingEvent, now: number): LiveSession | null {
    if (event.type === 'start') return beginSession(event.setup, now);
    if (event.type !== 'recover') return null;
    const session = { ...enter(event.session, 'interrupted'), monitored: false };
    return ageSession(session, Math.max(0, now - event.checkpointAt), null);
}

function nextSession(session: LiveSession, event: TrainingEvent): LiveSession | null {
    switch (event.type) {
        case 'pause':
            return enter(session, 'paused');
        case 'resume':
            return enter(session, 'running');
        case 'connect':
            return session.status === 'stranded' ? enter(session, 'reconnecting') : session;
        case 'continueWithout':
        case 'forget':
            return { ...session, monitored: false };
        case 'skip': {
            const phaseSeconds = skipTo(event.to, elapsedSeconds(session), session.phaseSeconds);
            return { ...session, phaseSeconds };
        }
        case 'stop':
            return {
                ...enter(session, 'stopped'),
                feltUnwell: session.feltUnwell || event.feltUnwell,
            };
        case 'clear':
            return null;
        default:
            return session;
    }
}

/** Where the two halves meet: a session waits for its monitor, but not for ever. */
function heedMonitor(session: LiveSession, link: Link | null): LiveSession {
    const heard = Boolean(link?.confirmed && link.silentMs !== null);
    if (heard || !session.monitored) {
        const wasWaiting = session.status === 'reconnecting' || session.status === 'stranded';
        return { ...(wasWaiting ? enter(session, 'running') : session), monitored: heard };
    }
    if (session.status === 'running') return enter(session, 'reconnecting');
    const waitedOut = session.status === 'reconnecting' && session.statusMs >= RECONNECT_FOR;
    return waitedOut ? enter(session, 'stranded') : session;
}

/** Time comes from `now` alone, so any event keeps it right while timers are stopped. */
export function advance(before: Training, event: TrainingEvent, now: number): Training {
    const elapsed = Math.max(0, now - before.now);
    const agedLink = before.link && ageLink(before.link, elapsed);
    const link = nextLink(agedLink, event, elapsed);
    const commanded = before.session
        ? nextSession(ageSession(before.session, elapsed, currentBpm(agedLink)), event)
        : firstSession(event, now);
    if (!commanded) return { now, link, session: null };

    const session = heedMonitor(commanded, link);
    const gaveUp = session.status === 'stranded' && commanded.status !== 'stranded';
    const newBpm = link?.reading === agedLink?.reading ? null : currentBpm(link);
    return {
        now,
        link: gaveUp && link ? switchOff(link) : link,
        session: newBpm === null ? session : recordReading(session, newBpm),
    };
}

import { RECONNECT_FOR } from 'domain/clinical/training';

import { decodeHeartRate } from './decodeHeartRate';
import { watchValue } from './episodes';
import {
    ageLink,
    checkLink,
    currentBpm,
    followConnection,
    type Link,
    linkTo,
    strapTrouble,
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
import type { TalkAnswer } from './records';
import { ageRecovery, beginRecovery, type Recovery } from './recovery';
import { standingOf, type ZoneStanding } from './zone';

/** All that is known about training on this device. A monitor and a session each work alone. */
export interface Training {
    /** The time of the last event. All else is held as durations, which a changed clock can't undo. */
    now: number;
    link: Link | null;
    session: LiveSession | null;
    recovery: Recovery | null;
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
    | { type: 'feelFine' }
    | { type: 'talkTest'; answer: TalkAnswer }
    | { type: 'stop'; feltUnwell: boolean; measureRecovery?: boolean }
    | { type: 'skipRecovery' | 'missRecovery' | 'clear' };

/** The patient is training, or has only paused. */
function isUnderWay({ session }: Pick<Training, 'session'>): boolean {
    return session !== null && session.status !== 'interrupted' && session.status !== 'stopped';
}

/** A session or its recovery minute needs the monitor, whichever screen is showing. */
export function isRecording(training: Training): boolean {
    return isUnderWay(training) || training.recovery?.status === 'measuring';
}

/** `null` with no heart rate, and in a session that is guided by effort. */
export function currentStanding({ link, session }: Training): ZoneStanding | null {
    const bpm = currentBpm(link);
    return bpm === null || !session || session.stopBpm ? null : standingOf(bpm, session.zone);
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
    return ageSession(session, Math.max(0, now - event.checkpointAt));
}

function nextSession(session: LiveSession, event: TrainingEvent): LiveSession | null {
    switch (event.type) {
        case 'pause':
            return enter(session, 'paused');
        case 'resume':
            return enter(session, 'running');
        case 'feelFine':
            // They were told to rest, so the clock waits until they choose to go on.
            return { ...enter(session, 'paused'), unanswered: null };
        case 'talkTest': {
            const answered = { ...session, talkTest: event.answer };
            return event.answer === 'none' ? enter(answered, 'paused') : answered;
        }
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
function followMonitor(session: LiveSession, link: Link | null): LiveSession {
    const heard = Boolean(link?.confirmed && link.silentMs !== null);
    if (heard || !session.monitored) {
        const wasWaiting = session.status === 'reconnecting' || session.status === 'stranded';
        return { ...(wasWaiting ? enter(session, 'running') : session), monitored: heard };
    }
    if (session.status === 'running') return enter(session, 'reconnecting');
    const waitedOut = session.status === 'reconnecting' && session.statusMs >= RECONNECT_FOR;
    return waitedOut ? enter(session, 'stranded') : session;
}

/** What the patient's own strap has just sent, even if it is no sample. */
function valueIn(event: TrainingEvent, link: Link | null): number | null {
    const isOurs = event.type === 'packet' && link?.confirmed && link.status === 'connected';
    return isOurs ? (decodeHeartRate(event.bytes)?.bpm ?? null) : null;
}

/** Every value counts towards an episode, also during a pause. */
function watchPacket(session: LiveSession, link: Link | null, value: number | null): LiveSession {
    if (value === null || !isUnderWay({ session })) return session;
    const stuckMs = strapTrouble(link) === 'stuck' ? (link?.repeated?.ms ?? 0) : 0;
    return {
        ...session,
        watch: watchValue(session.watch, value),
        stuckMs: Math.max(session.stuckMs, stuckMs),
    };
}

/** After a pause the heart has recovered already, and the reading would mean nothing. */
function startsRecovery({ session }: Training, event: TrainingEvent): boolean {
    return event.type === 'stop' && event.measureRecovery === true && session?.status === 'running';
}

function nextRecovery(
    recovery: Recovery,
    event: TrainingEvent,
    value: number | null,
): Recovery | null {
    switch (event.type) {
        case 'start':
        case 'skipRecovery':
            return null;
        case 'missRecovery':
            return { ...recovery, status: 'missed' };
        case 'feelFine':
            return { ...recovery, unanswered: null };
        default:
            if (value === null || recovery.status !== 'measuring') return recovery;
            return { ...recovery, watch: watchValue(recovery.watch, value) };
    }
}

function isDoneWithMonitor(before: Training, after: Training, event: TrainingEvent): boolean {
    const gaveUp = after.session?.status === 'stranded' && before.session?.status !== 'stranded';
    const mayBeOver = event.type === 'stop' || before.recovery?.status === 'measuring';
    return gaveUp || (mayBeOver && !isRecording(after));
}

/** Time comes from `now` alone, so any event keeps it right while timers are stopped. */
export function advance(before: Training, event: TrainingEvent, now: number): Training {
    const elapsed = Math.max(0, now - before.now);
    const agedLink = before.link && ageLink(before.link, elapsed);
    const link = nextLink(agedLink, event, elapsed);
    const newBpm = link?.reading === agedLink?.reading ? null : currentBpm(link);

    const value = valueIn(event, link);

    const commanded = before.session
        ? nextSession(ageSession(before.session, elapsed), event)
        : firstSession(event, now);
    const watched = commanded && watchPacket(followMonitor(commanded, link), link, value);
    const session = watched && newBpm !== null ? recordReading(watched, newBpm) : watched;

    const bpm = currentBpm(link);
    const recovery =
        session && bpm !== null && startsRecovery(before, event)
            ? beginRecovery(session, bpm)
            : before.recovery &&
              nextRecovery(ageRecovery(before.recovery, elapsed, bpm), event, value);
    const after = { now, link, session, recovery };
    return link && isDoneWithMonitor(before, after, event)
        ? { ...after, link: switchOff(link) }
        : after;
}

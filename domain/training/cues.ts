import { SECOND } from 'domain/time/units';

import { boutsOf, midwaySeconds } from './intervals';
import { strapTrouble } from './link';
import type { LiveSession } from './liveSession';
import type { Training } from './machine';
import { startOf, totalOf } from './phases';

/** The vibrations, which differ enough to be told apart in a pocket. */
export const SIGNALS = ['next', 'slowDown', 'stop'] as const;
export type CueSignal = (typeof SIGNALS)[number];

/** Each thing that the patient should learn without looking. There is none for "speed up". */
export const CUE_SIGNALS = {
    main: 'next',
    work: 'next',
    rest: 'next',
    talkTest: 'next',
    coolDown: 'next',
    finished: 'next',
    back: 'next',
    above: 'slowDown',
    // With the heart rate unknown, easing off to look at the phone is the right thing to do.
    lost: 'slowDown',
    stranded: 'slowDown',
    loose: 'slowDown',
    stuck: 'slowDown',
    fast: 'stop',
    'very-fast': 'stop',
    slow: 'stop',
} as const satisfies Record<string, CueSignal>;

export type Cue = keyof typeof CUE_SIGNALS;

function milestones(session: LiveSession): { cue: Cue; seconds: number }[] {
    const { phaseSeconds, stopBpm } = session;
    const at = (cue: Cue, seconds: number) => ({ cue, seconds });
    const [, ...laterBouts] = boutsOf(session);
    return [
        at('main', startOf('main', phaseSeconds)),
        ...laterBouts.map(({ kind, start }) => at(kind, start)),
        ...(stopBpm ? [at('talkTest', midwaySeconds(session))] : []),
        at('coolDown', startOf('coolDown', phaseSeconds)),
        at('finished', totalOf(phaseSeconds)),
    ].sort((a, b) => a.seconds - b.seconds);
}

/** The changes still to come, and how much running time lies before each. */
export function cuesAhead(session: LiveSession): { cue: Cue; inMs: number }[] {
    return milestones(session)
        .map(({ cue, seconds }) => ({ cue, inMs: seconds * SECOND - session.activeMs }))
        .filter(({ inMs }) => inMs > 0);
}

function alarmCue(before: LiveSession, { watch: { alarm }, status }: LiveSession): Cue | null {
    if (!alarm || alarm === before.watch.alarm) return null;
    return alarm.kind === 'above' && status !== 'running' ? null : alarm.kind;
}

function recoveryCue({ recovery: was }: Training, { recovery: is }: Training): Cue | null {
    const alarm = is?.watch.alarm;
    return !was || !alarm || alarm === was.watch.alarm || alarm.kind === 'above'
        ? null
        : alarm.kind;
}

function monitorCue(before: LiveSession, after: LiveSession): Cue | null {
    if (before.status === after.status) return null;
    if (after.status === 'stranded') return 'stranded';
    if (after.status === 'reconnecting') return before.status === 'stranded' ? null : 'lost';
    const isBack =
        before.status === 'reconnecting' && after.status === 'running' && after.monitored;
    return isBack ? 'back' : null;
}

function strapCue(before: Training, after: Training): Cue | null {
    const troubleIn = ({ link, session }: Training): Cue | null =>
        session?.status === 'running' && session.activeMs > 0 ? strapTrouble(link) : null;
    return troubleIn(after) === troubleIn(before) ? null : troubleIn(after);
}

/** Someone who has been told to stop is not told that the next part has begun. */
export function followsMilestones(session: LiveSession | null): session is LiveSession {
    return session?.status === 'running' && session.unanswered === null;
}

function milestoneCue(before: LiveSession, after: LiveSession): Cue | null {
    if (!followsMilestones(after)) return null;
    const wereAhead = cuesAhead(before);
    return wereAhead.slice(0, wereAhead.length - cuesAhead(after).length).at(-1)?.cue ?? null;
}

/** The most pressing thing that one step of the machine brought about. */
export function cueBetween(before: Training, after: Training): Cue | null {
    const [was, is] = [before.session, after.session];
    if (!was || !is || is.status === 'stopped') return recoveryCue(before, after);
    return (
        alarmCue(was, is) ?? monitorCue(was, is) ?? strapCue(before, after) ?? milestoneCue(was, is)
    );
}

import { SLOW_DOWN } from 'domain/clinical/training';
import { SECOND } from 'domain/time/units';

import type { LiveSession } from './liveSession';
import { startOf, totalOf } from './phases';

/** Something that the patient should learn without looking. There is none for "speed up". */
export type Cue = 'main' | 'coolDown' | 'finished' | 'slowDown' | 'lost' | 'back' | 'stranded';

/** The changes of phase still to come, and how much running time lies before each. */
export function cuesAhead({ phaseSeconds, activeMs }: LiveSession): { cue: Cue; inMs: number }[] {
    const at = (seconds: number): number => seconds * SECOND - activeMs;
    const milestones = [
        { cue: 'main', inMs: at(startOf('main', phaseSeconds)) },
        { cue: 'coolDown', inMs: at(startOf('coolDown', phaseSeconds)) },
        { cue: 'finished', inMs: at(totalOf(phaseSeconds)) },
    ] as const;
    return milestones.filter(({ inMs }) => inMs > 0);
}

function warningsDue({ aboveMs }: LiveSession): number {
    return 1 + Math.floor((aboveMs - SLOW_DOWN.after) / SLOW_DOWN.thenEvery);
}

function monitorCue(before: LiveSession, after: LiveSession): Cue | null {
    if (before.status === after.status) return null;
    if (after.status === 'stranded') return 'stranded';
    if (after.status === 'reconnecting') return before.status === 'stranded' ? null : 'lost';
    const isBack =
        before.status === 'reconnecting' && after.status === 'running' && after.monitored;
    return isBack ? 'back' : null;
}

/** The most pressing thing that one step of a session brought about. */
export function cueBetween(before: LiveSession, after: LiveSession): Cue | null {
    if (warningsDue(after) > warningsDue(before)) return 'slowDown';
    const wereAhead = cuesAhead(before);
    const passed = wereAhead.slice(0, wereAhead.length - cuesAhead(after).length);
    return monitorCue(before, after) ?? passed.at(-1)?.cue ?? null;
}

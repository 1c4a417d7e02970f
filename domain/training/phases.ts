export const PHASES = ['warmUp', 'main', 'coolDown'] as const;
export type Phase = (typeof PHASES)[number];

/** How long each phase is. The functions here answer in whichever unit they are given. */
export type PhaseLengths = Record<Phase, number>;

export function totalOf({ warmUp, main, coolDown }: PhaseLengths): number {
    return warmUp + main + coolDown;
}

export function mapPhases<Value>(valueOf: (phase: Phase) => Value): Record<Phase, Value> {
    return { warmUp: valueOf('warmUp'), main: valueOf('main'), coolDown: valueOf('coolDown') };
}

export function startOf(phase: Phase, { warmUp, main }: PhaseLengths): number {
    return { warmUp: 0, main: warmUp, coolDown: warmUp + main }[phase];
}

/** The cool-down goes on until the patient stops. */
export function phaseAt(elapsed: number, lengths: PhaseLengths): Phase {
    if (elapsed < lengths.warmUp) return 'warmUp';
    return elapsed < startOf('coolDown', lengths) ? 'main' : 'coolDown';
}

/** Shares out `elapsed`, all of it. */
export function spentInPhases(elapsed: number, lengths: PhaseLengths): PhaseLengths {
    const warmUp = Math.min(elapsed, lengths.warmUp);
    const main = Math.min(elapsed - warmUp, lengths.main);
    return { warmUp, main, coolDown: elapsed - warmUp - main };
}

/** Cuts earlier phases short so that `target` begins now, unless it has begun already. */
export function skipTo(target: Phase, elapsed: number, lengths: PhaseLengths): PhaseLengths {
    const spent = spentInPhases(elapsed, lengths);
    const isEarlier = (phase: Phase): boolean => PHASES.indexOf(phase) < PHASES.indexOf(target);
    return mapPhases((phase) => (isEarlier(phase) ? spent : lengths)[phase]);
}

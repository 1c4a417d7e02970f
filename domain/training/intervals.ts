import { type PhaseLengths, startOf } from './phases';
import type { Intervals } from './planFields';

/** One part of a main phase in intervals. Its ends are in seconds from the session's start. */
export interface Bout {
    kind: 'work' | 'rest';
    /** From 1. */
    round: number;
    start: number;
    end: number;
}

export interface SessionShape {
    phaseSeconds: PhaseLengths;
    intervals?: Intervals | null;
}

/** Those that fit in the main phase, which the patient may have cut short. */
export function boutsOf({ phaseSeconds, intervals }: SessionShape): Bout[] {
    if (!intervals) return [];
    const { count, work, rest } = intervals;
    const mainEnd = startOf('coolDown', phaseSeconds);
    return Array.from({ length: count }, (_, index): Bout[] => {
        const start = phaseSeconds.warmUp + index * (work + rest) * 60;
        const change = start + work * 60;
        return [
            { kind: 'work', round: index + 1, start, end: change },
            { kind: 'rest', round: index + 1, start: change, end: change + rest * 60 },
        ];
    })
        .flat()
        .filter(({ start }) => start < mainEnd)
        .map((bout) => ({ ...bout, end: Math.min(bout.end, mainEnd) }));
}

export function boutAt(elapsed: number, shape: SessionShape): Bout | undefined {
    return boutsOf(shape).find(({ start, end }) => elapsed >= start && elapsed < end);
}

/** The middle of the main phase, or of its middle bout of work: a rest would say nothing. */
export function midwaySeconds(shape: SessionShape): number {
    const work = boutsOf(shape).filter(({ kind }) => kind === 'work');
    const { start, end } = work[Math.floor(work.length / 2)] ?? {
        start: startOf('main', shape.phaseSeconds),
        end: startOf('coolDown', shape.phaseSeconds),
    };
    return Math.floor((start + end) / 2);
}

import { dequal } from 'dequal';

import type { Pause, Regimen } from './regimen';

type PauseFields = Pick<Regimen, 'pause' | 'laterPauses'>;

/** Every pause of a regimen, earliest first. They may overlap. */
export function pausesOf({ pause, laterPauses = [] }: PauseFields): Pause[] {
    return pause ? [pause, ...laterPauses] : laterPauses;
}

/** The fields of a regimen that has these pauses. */
export function pauseFields(pauses: Pause[]): PauseFields {
    const [pause = null, ...laterPauses] = [...pauses].sort((a, b) => a.from.localeCompare(b.from));
    return { pause, laterPauses };
}

export function covers({ from, resumeOn }: Pause, date: string): boolean {
    return date >= from && (!resumeOn || date < resumeOn);
}

/** The pauses of `regimen` that `other` does not have. */
export function pausesOnlyIn(regimen: PauseFields, other: PauseFields): Pause[] {
    return pausesOf(regimen).filter((pause) => !pausesOf(other).some((one) => dequal(one, pause)));
}

/** The first day from `date` that no pause covers, or `null` while one of them has no end. */
export function firstUnpausedDay(regimen: PauseFields, date: string): string | null {
    const pause = pausesOf(regimen).find((one) => covers(one, date));
    if (!pause) return date;
    return pause.resumeOn && firstUnpausedDay(regimen, pause.resumeOn);
}

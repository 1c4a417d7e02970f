import { typedStrength } from 'domain/labels/query';

import type { Schedule } from '../regimen';

type Stages = Pick<Schedule, 'dosing' | 'steps'>;

function strengthsIn(schedule: Stages): string[] {
    return [schedule, ...schedule.steps].map(({ dosing }) => dosing.strength);
}

/** The strengths in a draft that are neither `listed` on its label nor in the regimen already. */
export function unlistedStrengths(draft: Stages, listed: string[], saved?: Stages): string[] {
    const accepted = ['', ...listed, ...(saved ? strengthsIn(saved) : [])];
    const isListed = (strength: string): boolean =>
        accepted.includes(strength) || listed.some((one) => typedStrength(strength, [one]));
    return listed.length ? [...new Set(strengthsIn(draft))].filter((one) => !isListed(one)) : [];
}

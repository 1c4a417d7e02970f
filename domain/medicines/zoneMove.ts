import type { Write } from 'domain/records/writes';

import { changedGaps, type ChangedGaps } from './gaps';
import { currentRegimen, currentState, type MedicinePlan } from './plan';
import type { Medicine } from './records';
import { revise } from './revise';
import { isActive } from './schedule';

export interface ZoneMove {
    /** For each medicine that moves. */
    gaps: (ChangedGaps & { medicine: Medicine })[];
    writes: Write[];
    /** The same move, without the doses that it crowds. */
    writesLeavingOut: Write[];
}

/** Puts every active medicine on another zone's clocks, at the same times of day. */
export function moveToZone(plans: MedicinePlan[], zone: string, now: Date): ZoneMove {
    const moves = plans
        .filter((plan) => isActive(currentState(plan, now)))
        .filter((plan) => currentRegimen(plan, now).zone !== zone)
        .map((plan) => {
            const moved = revise(plan, { zone }, now);
            const gaps = changedGaps(plan, moved.plan, now);
            return {
                gaps: { ...gaps, medicine: plan.medicine },
                write: moved.write,
                leavingOut: revise(plan, { zone }, now, { leftOut: gaps.crowded }).write,
            };
        });
    return {
        gaps: moves.map(({ gaps }) => gaps),
        writes: moves.map(({ write }) => write),
        writesLeavingOut: moves.map(({ leavingOut }) => leavingOut),
    };
}

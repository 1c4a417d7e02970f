import type { Profile } from 'domain/account/records';
import { ESTIMATED_ZONE } from 'domain/clinical/training';

import type { PlanFields } from './records';

/** Beats per minute. Both bounds are inside it. */
export interface HeartZone {
    low: number;
    high: number;
}

export interface TargetZone extends HeartZone {
    origin: 'plan' | 'profile' | 'estimate';
}

export type ZoneStanding = 'below' | 'in' | 'above';

export function standingOf(bpm: number, { low, high }: HeartZone): ZoneStanding {
    if (bpm < low) return 'below';
    return bpm > high ? 'above' : 'in';
}

export function estimatedMaximum(birthYear: number, today: string): number {
    return ESTIMATED_ZONE.ceiling - (Number(today.slice(0, 4)) - birthYear);
}

/** A professional's zone, or else the one in the profile, or else an estimate from age. */
export function targetZone(
    plan: Pick<PlanFields, 'zoneLow' | 'zoneHigh'> | null,
    { hrZoneLow, hrZoneHigh, birthYear }: Pick<Profile, 'hrZoneLow' | 'hrZoneHigh' | 'birthYear'>,
    today: string,
): TargetZone {
    if (plan?.zoneLow && plan.zoneHigh) {
        return { low: plan.zoneLow, high: plan.zoneHigh, origin: 'plan' };
    }
    if (hrZoneLow && hrZoneHigh) return { low: hrZoneLow, high: hrZoneHigh, origin: 'profile' };

    const { lowPercent, highPercent } = ESTIMATED_ZONE;
    const share = (percent: number): number =>
        Math.round((estimatedMaximum(birthYear, today) * percent) / 100);
    return { low: share(lowPercent), high: share(highPercent), origin: 'estimate' };
}

import type { Profile } from 'domain/account/records';
import { ESTIMATED_ZONE } from 'domain/clinical/training';
import { localDate } from 'domain/time/zone';

import type { PlanFields } from './planFields';
import { positionOn } from './programme';

/** Beats per minute. Both bounds are inside it. */
export interface HeartZone {
    low: number;
    high: number;
}

/** What a heart rate is held against: a zone, or a rate at which to stop. */
export type RateLimit = HeartZone | { stopBpm: number };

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

/** The stage's zone or the plan's, or else the one in the profile, or else an estimate from age. */
export function targetZone(
    plan: Pick<PlanFields, 'zoneLow' | 'zoneHigh' | 'programme'> | null,
    { hrZoneLow, hrZoneHigh, birthYear }: Pick<Profile, 'hrZoneLow' | 'hrZoneHigh' | 'birthYear'>,
    today: string,
): TargetZone {
    const stage = plan?.programme && positionOn(plan.programme, today).stage;
    const set = stage?.zoneLow ? stage : plan;
    if (set?.zoneLow && set.zoneHigh)
        return { low: set.zoneLow, high: set.zoneHigh, origin: 'plan' };
    if (hrZoneLow && hrZoneHigh) return { low: hrZoneLow, high: hrZoneHigh, origin: 'profile' };

    const { lowPercent, highPercent } = ESTIMATED_ZONE;
    const share = (percent: number): number =>
        Math.round((estimatedMaximum(birthYear, today) * percent) / 100);
    return { low: share(lowPercent), high: share(highPercent), origin: 'estimate' };
}

export function rateLimitAt(instant: string, plan: PlanFields | null, profile: Profile): RateLimit {
    if (plan?.stopBpm) return { stopBpm: plan.stopBpm };
    return targetZone(plan, profile, localDate(instant, profile.timeZone));
}

/** The highest heart rate that a plan allows in any stage, or 0 when it sets none. */
export function highestRateIn({ stopBpm, zoneHigh, programme }: PlanFields): number {
    const ofStages = programme?.stages.map((stage) => stage.zoneHigh ?? 0) ?? [];
    return stopBpm ?? Math.max(zoneHigh ?? 0, ...ofStages);
}

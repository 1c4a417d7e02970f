import type { Profile } from 'domain/account/records';
import { FLAG_IDLE_DAYS, OWN_ZONE_MAX_PERCENT } from 'domain/clinical/training';
import { addDays, datesFrom } from 'domain/time/calendar';
import { DAY } from 'domain/time/units';
import { instantAt, localDate } from 'domain/time/zone';
import type { TrainingPlan } from 'domain/training/planFields';
import { plannedSessions } from 'domain/training/workouts';
import { estimatedMaximum, type HeartZone } from 'domain/training/zone';

import type { Detection } from './detection';

export type MedicineMove = 'started' | 'stopped' | 'changed';

export type TrainingPlanFinding =
    | { kind: 'training-idle'; days: number }
    | ({ kind: 'training-own-zone'; limit: number } & HeartZone)
    | ({ kind: 'training-zone-review'; medicine: string; move: MedicineMove } & HeartZone);

type OwnZone = Pick<Profile, 'hrZoneHigh' | 'birthYear'>;

/** The highest that a zone typed in by the patient may end without a question. */
function ownZoneLimit(birthYear: number, today: string): number {
    return Math.floor((estimatedMaximum(birthYear, today) * OWN_ZONE_MAX_PERCENT) / 100);
}

export function isOwnZoneHigh({ hrZoneHigh, birthYear }: OwnZone, today: string): boolean {
    return (hrZoneHigh ?? 0) > ownZoneLimit(birthYear, today);
}

export function detectOwnZone(profile: Profile): Detection<TrainingPlanFinding>[] {
    const { id, hrZoneLow: low, hrZoneHigh: high, birthYear, updatedAt, timeZone } = profile;
    const today = localDate(updatedAt, timeZone);
    if (!low || !high || !isOwnZoneHigh(profile, today)) return [];
    return [
        {
            key: `${id}/training-own-zone`,
            severity: 'notice',
            at: updatedAt,
            recordId: id,
            evidence: [`up to ${high}`],
            finding: {
                kind: 'training-own-zone',
                low,
                high,
                limit: ownZoneLimit(birthYear, today),
            },
        },
    ];
}

export interface TrainingSetting {
    plan: TrainingPlan | null;
    profile: Profile;
}

/** Counts from the last exercise, or from when the plan was last saved or began, if that is later. */
export function detectIdleness(
    { plan, profile: { timeZone } }: TrainingSetting,
    lastExerciseAt: string | null,
    now: Date,
): Detection<TrainingPlanFinding>[] {
    if (!plan) return [];
    const begins = plan.programme && instantAt(plan.programme.startDate, '00:00', timeZone);
    const since = Math.max(
        ...[plan.updatedAt, lastExerciseAt, begins].map((at) => +new Date(at ?? 0)),
    );
    const days = Math.floor((+now - since) / DAY);
    const today = localDate(now, timeZone);
    const lastWeek = datesFrom(addDays(today, -FLAG_IDLE_DAYS), addDays(today, -1));
    if (days < FLAG_IDLE_DAYS || !plannedSessions(plan, lastWeek).length) return [];
    return [
        {
            key: `${plan.id}/training-idle/${since}`,
            severity: 'notice',
            since: new Date(since).toISOString(),
            at: new Date(since + days * DAY).toISOString(),
            recordId: plan.id,
            finding: { kind: 'training-idle', days },
        },
    ];
}

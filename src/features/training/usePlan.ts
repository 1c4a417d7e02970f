import type { UseQueryResult } from '@tanstack/react-query';

import { DEFAULT_PHASE_MINUTES } from 'domain/clinical/training';
import type { PhaseLengths } from 'domain/training/phases';
import type { TrainingPlan } from 'domain/training/records';
import { type TargetZone, targetZone } from 'domain/training/zone';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import { useToday } from 'src/features/records/useToday';

/** The care team's plan, or `null` while there is none. */
export function usePlan(): UseQueryResult<TrainingPlan | null> {
    return useFolderQuery(['training-plan'], ['training-plans'], async (records) => {
        const [latest = null] = await records.list('training-plans', {
            newestFirst: true,
            limit: 1,
        });
        return latest;
    });
}

/** What a session started now would follow, with or without a plan. */
export function useTargets(plan: TrainingPlan | null): {
    zone: TargetZone;
    phaseMinutes: PhaseLengths;
} {
    const { profile } = useFolder();
    return {
        zone: targetZone(plan, profile, useToday()),
        phaseMinutes: plan?.phaseMinutes ?? DEFAULT_PHASE_MINUTES,
    };
}

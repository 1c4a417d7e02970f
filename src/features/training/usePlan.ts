import type { UseQueryResult } from '@tanstack/react-query';

import type { Task } from 'domain/agenda/task';
import { planWrites } from 'domain/training/plan';
import type { PlanFields, TrainingPlan } from 'domain/training/planFields';
import { type TargetZone, targetZone } from 'domain/training/zone';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';
import { useToday } from 'src/features/records/useToday';
import type { FolderReader } from 'src/store/folderReader';

/** The care team's plan, or `null` while there is none. */
export async function readPlan(records: FolderReader): Promise<TrainingPlan | null> {
    const [latest = null] = await records.list('training-plans', { newestFirst: true, limit: 1 });
    return latest;
}

export async function readPlanTasks(records: FolderReader): Promise<Task[]> {
    return (await records.list('tasks')).filter(
        ({ type, sourceId }) => type === 'training' && sourceId,
    );
}

export function usePlan(): UseQueryResult<TrainingPlan | null> {
    return useFolderQuery(['training-plan'], ['training-plans'], readPlan);
}

/** The zone of a session started now, with or without a plan. */
export function useTargetZone(plan: TrainingPlan | null): TargetZone {
    return targetZone(plan, useFolder().profile, useToday());
}

export function useSavePlan(): (plan: PlanFields) => Promise<void> {
    const { patientId, zone, records } = useFolder();
    return async (plan) => {
        const tasks = await records.list('tasks');
        await records.save(...planWrites(plan, { patientId, zone, now: new Date(), tasks }));
    };
}

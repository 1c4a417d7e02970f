import { useTranslation } from 'react-i18next';

import { totalOf } from 'domain/training/phases';
import { planTaskId, planWrites } from 'domain/training/plan';
import type { PlanFields } from 'domain/training/records';
import { useFolder } from 'src/context/folder';

export function useSavePlan(): (plan: PlanFields) => Promise<void> {
    const { t } = useTranslation('training');
    const { patientId, zone, records } = useFolder();
    return async (plan) => {
        const activity = t(`activity.${plan.activity}`);
        const taskTitle = t('words.title', { activity, count: totalOf(plan.phaseMinutes) });
        const existingTask = await records.get('tasks', planTaskId(patientId));
        await records.save(
            ...planWrites(plan, { patientId, zone, now: new Date(), taskTitle, existingTask }),
        );
    };
}

import type { GapQuestion } from 'domain/medicines/gaps';
import type { MedicinePlan } from 'domain/medicines/plan';
import type { Reason } from 'domain/medicines/records';
import { changePauses, type PauseChange, stopMedicine } from 'domain/medicines/stopOrPause';
import { useFolder } from 'src/context/folder';

export function useStopMedicine(plan: MedicinePlan): (why: Reason) => Promise<void> {
    const { records } = useFolder();
    return (why) => records.save(stopMedicine(plan, why, new Date()));
}

/** What it returns resolves to whether the change was saved. */
export function useChangePauses(
    plan: MedicinePlan,
    ask: GapQuestion,
): (change: PauseChange) => Promise<boolean> {
    const { records } = useFolder();
    return async (change) => {
        const write = await changePauses(plan, change, new Date(), ask);
        if (write) await records.save(write);
        return write !== undefined;
    };
}

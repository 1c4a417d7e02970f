import { firstDayOf, medicineUse, type MedicineUse } from 'domain/medicine-review/medicineReview';
import { localDate } from 'domain/time/zone';
import { useFolder } from 'src/context/folder';
import { useOccurrences } from 'src/features/agenda/useOccurrences';
import { combineReads, type Read } from 'src/features/records/combineReads';

/** Tells how a medicine was taken in the last 7 and 30 days, from one read for them all. */
export function useMedicineUse(now: Date): Read<(medicineId: string) => MedicineUse> {
    const today = localDate(now, useFolder().zone);
    const agenda = useOccurrences(firstDayOf('month', today), today);
    const month = agenda.data;
    return combineReads(
        [agenda],
        month &&
            ((id) =>
                medicineUse(
                    month.filter(({ taskId }) => taskId === id),
                    today,
                    now,
                )),
    );
}

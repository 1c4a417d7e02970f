import type { MedicineCheck } from 'domain/labels/checkMedicines';
import type { LabelSource } from 'domain/labels/identify';
import { medicineToCheck } from 'domain/labels/medicinesToCheck';
import {
    type ImportRow,
    outcomeOf,
    type RowOutcome,
    rowValues,
} from 'domain/medicine-import/importRows';
import { scheduleOf } from 'domain/medicines/editor/draftSchedule';
import type { MedicineValues } from 'domain/medicines/editor/medicineForm';
import { currentRegimen, currentState } from 'domain/medicines/plan';
import type { Dosing } from 'domain/medicines/regimen';
import { isSameMedicine } from 'domain/medicines/sameMedicine';
import { isActive } from 'domain/medicines/schedule';
import { useFolder } from 'src/context/folder';
import { useAllergyCheck } from 'src/features/allergies/useAllergyCheck';
import { useMedicineChecks } from 'src/features/medicines/useMedicineChecks';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useNow } from 'src/features/records/useNow';
import { useToday } from 'src/features/records/useToday';

export type CheckedRow = RowOutcome & {
    row: ImportRow;
    values: MedicineValues;
    /** The same medicine, on the list (with its dosing) or on an earlier line, until that is settled. */
    twin: { name: string; dosing?: Dosing } | undefined;
    check: MedicineCheck | undefined;
    isSerious: boolean;
};

/** The rows that are not left out, each checked against the others and against the folder. */
export function useCheckedRows(rows: ImportRow[], labels: LabelSource): CheckedRow[] {
    const { zone } = useFolder();
    const now = useNow();
    const today = useToday();
    const conflictsOf = useAllergyCheck();
    const listed = (useMedicinePlans().data ?? [])
        .filter((plan) => isActive(currentState(plan, now)))
        .map((plan) => ({ ...plan.medicine, dosing: currentRegimen(plan, now).dosing }));
    const kept = rows
        .filter(({ isLeftOut }) => !isLeftOut)
        .map((row) => ({ row, values: rowValues(row, today), ...outcomeOf(row, today) }));
    const checks = useMedicineChecks(
        ...kept
            .filter(({ values }) => values.kind === 'drug')
            .map(({ row: { id }, values, draft }) =>
                draft
                    ? medicineToCheck(
                          { ...draft.details, id },
                          { ...scheduleOf(draft, undefined), zone },
                          now,
                      )
                    : { id, name: values.name, labelSetId: values.labelSetId },
            ),
    );

    return kept.map((entry, index) => {
        const { row, values } = entry;
        const before = [...listed, ...kept.slice(0, index).map((earlier) => earlier.values)];
        const check = checks?.get(row.id);
        const levels = [...(check?.clashes ?? []), ...(check?.warnings ?? [])].map(
            ({ level }) => level,
        );
        return {
            ...entry,
            twin: before.find(
                (other) =>
                    !row.isSecondEntry && values.name && isSameMedicine(other, values, labels),
            ),
            check,
            isSerious: levels.includes('avoid') || conflictsOf(values).length > 0,
        };
    });
}

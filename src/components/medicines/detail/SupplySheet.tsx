import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Supply } from 'domain/medicines/records';
import { addToSupply, type CountedSupply, countSupply, supplyForm } from 'domain/medicines/supply';
import { put, remove } from 'domain/records/writes';
import {
    Button,
    NumberField,
    SaveButton,
    Sheet,
    useCommand,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { unitWords } from 'src/features/medicines/doseWords';
import { readLogSinceCount } from 'src/features/medicines/useSupplies';

interface Props {
    task: 'count' | 'add';
    medicineId: string;
    unit: string;
    counted: CountedSupply | undefined;
    onClose: () => void;
}

export function SupplySheet({ task, medicineId, unit, counted, onClose }: Props): ReactNode {
    const { t } = useTranslation(['medicines', 'common']);
    const { records } = useFolder();
    const toast = useToast();
    const form = useSaveForm({
        schema: supplyForm(unit),
        defaultValues: { count: '' },
        onSave: async ({ count }) => {
            await records.save(
                task === 'add' && counted
                    ? addToSupply(
                          counted.supply,
                          await readLogSinceCount(records, counted.supply),
                          count,
                          new Date(),
                      )
                    : countSupply(medicineId, count, new Date()),
            );
            onClose();
        },
    });
    const stopCounting = useCommand(async (supply: Supply) => {
        await records.save(remove('supplies', medicineId));
        toast(t('supply.stopped'), {
            undo: () => records.save(put('supplies', medicineId, supply)),
        });
        onClose();
    });

    return (
        <Sheet
            title={t(`supply.${task}.title`)}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} label={t('common:save')} />}
        >
            <NumberField
                autoFocus
                control={form.control}
                name="count"
                label={t(`supply.${task}.label`)}
                hint={t(`supply.${task}.hint`)}
                unit={unitWords(unit)}
                onSubmitEditing={form.submit}
            />
            {task === 'count' && counted && (
                <Button
                    kind="link"
                    label={t('supply.stop')}
                    onPress={() => stopCounting.run(counted.supply)}
                />
            )}
        </Sheet>
    );
}

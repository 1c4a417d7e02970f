import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Supply } from 'domain/medicines/records';
import { type CountedSupply, supplyForm } from 'domain/medicines/supply';
import {
    Button,
    DateField,
    NumberField,
    SaveButton,
    Sheet,
    useCommand,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { unitWords } from 'src/features/medicines/doseWords';
import { useSupplyWrites } from 'src/features/medicines/useSupplies';

export type SupplyTask = 'count' | 'add' | 'replace';

interface Props {
    task: SupplyTask;
    medicineId: string;
    unit: string;
    counted: CountedSupply | undefined;
    onClose: () => void;
}

export function SupplySheet({ task, medicineId, unit, counted, onClose }: Props): ReactNode {
    const { t } = useTranslation(['medicines', 'common']);
    const toast = useToast();
    const write = useSupplyWrites(medicineId);
    const expiresOn = task === 'replace' ? '' : (counted?.supply.expiresOn ?? '');
    const form = useSaveForm({
        schema: supplyForm(unit),
        defaultValues: { count: '', expiresOn },
        onSave: async (answers) => {
            await (task === 'add' && counted
                ? write.add(counted.supply, answers)
                : write.count(answers));
            onClose();
        },
    });
    const stopCounting = useCommand(async (supply: Supply) => {
        await write.stopCounting();
        toast(t('supply.stopped'), { undo: () => write.restore(supply) });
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
            <DateField
                optional
                control={form.control}
                name="expiresOn"
                label={t('supply.expiry')}
                hint={t('supply.expiryHint')}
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

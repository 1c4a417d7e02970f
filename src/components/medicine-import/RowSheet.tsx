import { type ReactNode, useMemo } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ImportRow, rowValues } from 'domain/medicine-import/importRows';
import { medicineForm } from 'domain/medicines/editor/medicineForm';
import { MedicineFields } from 'src/components/medicines/editor/MedicineFields';
import { ReadBack } from 'src/components/medicines/editor/ReadBack';
import { SaveButton, Sheet, Text, useSaveForm } from 'src/components/ui';
import { useToday } from 'src/features/records/useToday';

interface Props {
    row: ImportRow;
    onChange: (row: ImportRow) => void;
    onClose: () => void;
}

/** The medicine editor's own fields, for one line. It changes the row and saves nothing. */
export function RowSheet({ row, onChange, onClose }: Props): ReactNode {
    const { t } = useTranslation(['medicine-import', 'common']);
    const today = useToday();
    const schema = useMemo(() => medicineForm(today, false), [today]);
    const form = useSaveForm({
        schema,
        defaultValues: rowValues(row, today),
        onSave: (): Promise<void> => {
            onChange({ ...row, edited: form.getValues() });
            return Promise.resolve(onClose());
        },
    });
    return (
        <FormProvider {...form}>
            <Sheet
                title={t('row.sheet')}
                onClose={() => form.leave(onClose)}
                footer={
                    <>
                        <Text variant="caption" numberOfLines={3}>
                            {t('row.typed', { typed: row.typed })}
                        </Text>
                        <ReadBack schema={schema} seen={undefined} today={today} />
                        <SaveButton form={form} label={t('common:done')} />
                    </>
                }
            >
                <MedicineFields medicineId={row.id} mode="add" today={today} />
            </Sheet>
        </FormProvider>
    );
}

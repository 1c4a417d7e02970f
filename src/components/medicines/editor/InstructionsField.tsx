import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MedicineValues } from 'domain/medicines/editor/medicineForm';
import { InputField } from 'src/components/ui';

export function InstructionsField(): ReactNode {
    const { t } = useTranslation('medicines');
    const { control } = useFormContext<Pick<MedicineValues, 'kind' | 'instructions'>>();
    const kind = useWatch({ control, name: 'kind' });
    return (
        <InputField
            optional
            multiline
            control={control}
            name="instructions"
            label={t('editor.instructions')}
            hint={t(`editor.instructionsHint.${kind}`)}
        />
    );
}

import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Reason } from 'domain/medicines/records';
import { REASONS_FOR } from 'domain/medicines/stopOrPauseForm';
import { InputField, RadioField } from 'src/components/ui';

export function ReasonFields({ action }: { action: keyof typeof REASONS_FOR }): ReactNode {
    const { t } = useTranslation('medicines');
    const { control } = useFormContext<Reason>();
    return (
        <>
            <RadioField
                control={control}
                name="reasonCode"
                label={t('stopOrPause.why')}
                options={REASONS_FOR[action].map((value) => ({
                    value,
                    label: t(`reason.${value}`),
                }))}
            />
            <InputField control={control} name="reason" label={t('stopOrPause.note')} />
        </>
    );
}

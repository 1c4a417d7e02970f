import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InputField } from 'src/components/ui';

import type { GrantForm } from './useGrantForm';

export function CareCodeField({ form }: { form: GrantForm }): ReactNode {
    const { t } = useTranslation('care-links');
    return (
        <InputField
            control={form.control}
            name="careCode"
            label={t('add.code')}
            hint={t('add.hint')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onSubmitEditing={form.submit}
        />
    );
}

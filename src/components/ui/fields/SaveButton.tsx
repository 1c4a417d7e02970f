import type { ComponentProps, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Column } from '../Column';
import { Text } from '../Text';
import type { SaveForm } from './useSaveForm';

interface Props<Values extends FieldValues, Output> extends Omit<
    ComponentProps<typeof Button>,
    'onPress' | 'busy'
> {
    form: SaveForm<Values, Output>;
}

/** A form's button, with the reason above it when the last try did not save. */
export function SaveButton<Values extends FieldValues, Output>({
    form,
    ...button
}: Props<Values, Output>): ReactNode {
    const { t } = useTranslation();
    const { errors, isSubmitting } = useFormState({ control: form.control });
    const failure = errors.root?.save?.message;
    return (
        <Column gap="sm">
            {failure ? <Banner tone="warning" message={failure} /> : null}
            {!failure && Object.keys(errors).length > 0 && (
                <Text variant="caption" color="danger" align="center">
                    {t('form.invalid')}
                </Text>
            )}
            <Button {...button} busy={isSubmitting} onPress={form.submit} />
        </Column>
    );
}

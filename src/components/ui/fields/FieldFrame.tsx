import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../Column';
import { Text } from '../Text';
import type { Labelled } from './control';
import { FieldError } from './FieldError';

/** Ties a control to the words around it. */
interface Described {
    'aria-label': string;
    'aria-describedby'?: string;
    'aria-invalid': boolean;
}

interface Props extends Labelled {
    children: (described: Described) => ReactNode;
}

/** The label and hint above a control, and its error below. */
export function FieldFrame({
    label,
    hideLabel,
    optional,
    hint,
    error,
    children,
}: Props): ReactNode {
    const { t } = useTranslation();
    const [hintId, errorId] = [useId(), useId()];
    const name = optional ? t('form.optional', { label }) : label;
    const descriptions = [hint && hintId, error && errorId].filter(Boolean).join(' ');
    return (
        <Column gap="xs">
            {!hideLabel && <Text variant="label">{name}</Text>}
            {hint ? (
                <Text id={hintId} variant="caption">
                    {hint}
                </Text>
            ) : null}
            {children({
                'aria-label': name,
                'aria-describedby': descriptions || undefined,
                'aria-invalid': Boolean(error),
            })}
            {error ? <FieldError id={errorId} message={error} /> : null}
        </Column>
    );
}

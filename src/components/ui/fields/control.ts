import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { sentence } from 'src/locales/i18n';

import type { IconName } from '../Icon';

export interface Option<Value> {
    value: Value;
    label: string;
    detail?: string;
    icon?: IconName;
}

export interface Labelled {
    label: string;
    /** Keeps the label for screen readers only, as in the later rows of a table. */
    hideLabel?: boolean;
    optional?: boolean;
    hint?: string;
    error?: string;
}

/** What every control takes, in a form or on its own. */
export interface ControlProps<Value> extends Labelled {
    value: Value;
    onChange: (value: Value) => void;
    onBlur?: () => void;
    /** Gets what a form should focus when this control is the first with an error. */
    focusRef?: (target: unknown) => void;
}

type Binding<Value> = Pick<
    ControlProps<Value>,
    'value' | 'onChange' | 'onBlur' | 'focusRef' | 'error'
>;

interface FormPlace<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}

/** A control's props, with a place in a form instead of a value. */
export type InForm<Props, Values extends FieldValues, Output> = FormPlace<Values, Output> &
    Omit<Props, keyof Binding<unknown>>;

/** Turns a field's props into its control's. */
export function useBinding<Values extends FieldValues, Output, Rest>({
    control,
    name,
    ...rest
}: FormPlace<Values, Output> & Rest): Omit<FormPlace<Values, Output> & Rest, 'control' | 'name'> &
    Binding<never> & { onChange: (value: unknown) => void } {
    const { field, fieldState } = useController({ control, name });
    const message = fieldState.error?.message ?? fieldState.error?.root?.message;
    return {
        ...rest,
        value: field.value,
        onChange: field.onChange,
        onBlur: field.onBlur,
        focusRef: field.ref,
        error: message && sentence(message),
    };
}

/** One of several options, or none yet. */
export interface PickOneProps<Value> extends Omit<ControlProps<Value>, 'value'> {
    options: readonly Option<Value>[];
    value: Value | null | undefined;
}

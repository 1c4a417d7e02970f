import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { Checks, type ChecksProps } from './Checks';
import { type InForm, type PickOneProps, useBinding } from './control';
import { Input, type InputProps } from './Input';
import type { MomentProps } from './moment';
import { MomentInput } from './MomentInput';
import { Radios, type RadiosProps } from './Radios';
import { Select } from './Select';

/** A control that takes `control` and `name`, and gets its value and error from that form. */
type Field<Props> = <Values extends FieldValues, Output>(
    props: InForm<Props, Values, Output>,
) => ReactNode;

export const InputField: Field<InputProps> = (props) => <Input {...useBinding(props)} />;

/** Holds the text as typed. The schema reads it with `typedNumber`. */
export const NumberField: Field<InputProps & { whole?: boolean }> = ({ whole, ...props }) => (
    <Input inputMode={whole ? 'numeric' : 'decimal'} autoComplete="off" {...useBinding(props)} />
);

export const SecretField: Field<InputProps> = (props) => {
    const { t } = useTranslation();
    const [shown, setShown] = useState(false);
    return (
        <Input
            {...useBinding(props)}
            secureTextEntry={!shown}
            autoCapitalize="none"
            autoCorrect={false}
            button={
                <IconButton
                    icon={shown ? 'eye-off-outline' : 'eye-outline'}
                    label={t(shown ? 'form.hidePassword' : 'form.showPassword')}
                    onPress={() => setShown(!shown)}
                />
            }
        />
    );
};

export const DateField: Field<Omit<MomentProps, 'mode'>> = (props) => (
    <MomentInput {...useBinding(props)} mode="date" />
);

export const TimeField: Field<Omit<MomentProps, 'mode' | 'min' | 'max'>> = (props) => (
    <MomentInput {...useBinding(props)} mode="time" />
);

export const SelectField: Field<PickOneProps<unknown>> = (props) => (
    <Select<unknown> {...useBinding(props)} />
);

export const RadioField: Field<RadiosProps<unknown>> = (props) => (
    <Radios<unknown> {...useBinding(props)} />
);

export const ChecksField: Field<ChecksProps<unknown>> = (props) => (
    <Checks<unknown> {...useBinding(props)} />
);

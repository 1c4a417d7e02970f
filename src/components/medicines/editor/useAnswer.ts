import { type FieldValues, useFormContext, type UseFormSetValue } from 'react-hook-form';

/** Fills in a field as if the person had: it counts as an edit, and its old error goes. */
export function useAnswer<Values extends FieldValues>(): UseFormSetValue<Values> {
    const { setValue, clearErrors } = useFormContext<Values>();
    return (name, value) => {
        setValue(name, value, { shouldDirty: true });
        clearErrors(name);
    };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
    type DefaultValues,
    type FieldPath,
    type FieldValues,
    useForm,
    type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { inputError } from 'domain/input/errors';
import { RequestFailure } from 'src/api/requestFailure';

import { failureText } from '../failureText';
import { useLeaveGuard } from './useLeaveGuard';

interface Options<Values extends FieldValues, Output> {
    schema: z.ZodType<Output, Values>;
    defaultValues: NoInfer<DefaultValues<Values>>;
    /** Resolve to `false` when nothing was saved after all, as when a question was cancelled. */
    onSave: (output: Output) => Promise<unknown>;
    /** Off for a form that holds nothing worth a question, such as signing in. */
    guardLeaving?: boolean;
}

export interface SaveForm<Values extends FieldValues, Output> extends UseFormReturn<
    Values,
    unknown,
    Output
> {
    submit: () => void;
    /** Runs `close` at once, or after a question if there are unsaved edits. */
    leave: (close: () => void) => void;
}

/** A form that checks its schema, saves once however often it is tapped, and loses nothing. */
export function useSaveForm<Values extends FieldValues, Output>({
    schema,
    defaultValues,
    onSave,
    guardLeaving = true,
}: Options<Values, Output>): SaveForm<Values, Output> {
    // Stands in for zod's own words wherever a schema has none.
    const resolver = zodResolver(schema, { error: () => inputError('invalid') });
    const form = useForm<Values, unknown, Output>({ resolver, defaultValues });
    const { isDirty, isSubmitting } = form.formState;
    const leave = useLeaveGuard(guardLeaving && isDirty && !isSubmitting);
    const saving = useRef(false);

    function showFailure(error: unknown): void {
        const message = failureText(error);
        const field = error instanceof RequestFailure && (error.field as FieldPath<Values>);
        if (field && form.getValues(field) !== undefined) {
            form.setError(field, { message }, { shouldFocus: true });
        } else {
            form.setError('root.save', { message });
        }
    }

    async function save(output: Output): Promise<void> {
        try {
            if ((await onSave(output)) === false) return;
            form.reset(form.getValues(), { keepValues: true });
        } catch (error) {
            showFailure(error);
        }
    }

    function submit(): void {
        if (saving.current) return;
        saving.current = true;
        void form
            .handleSubmit(save)()
            .finally(() => (saving.current = false));
    }
    return { ...form, submit, leave };
}

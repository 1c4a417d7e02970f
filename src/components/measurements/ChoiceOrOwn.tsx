import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { ReadingForm, TimedReading } from 'domain/measurements/readingForm';
import { sentence } from 'src/locales/i18n';

import { Input, Radios, Select } from '../ui';

const OWN = 'own';

interface Props {
    control: Control<ReadingForm, unknown, TimedReading>;
    name: `values.${string}`;
    words: { label: string; other: string; own: string };
    options: { value: string; label: string }[];
    onPick?: (value: string) => void;
}

/** One field, filled from the usual answers or else in the person's own words. */
export function ChoiceOrOwn({ control, name, words, options, onPick }: Props): ReactNode {
    const { field, fieldState } = useController({ control, name });
    const { value, onChange, ref } = field;
    const [own, setOwn] = useState(value !== '' && !options.some((one) => one.value === value));
    const feedback = { focusRef: ref, error: sentence(fieldState.error?.message ?? '') };

    function pick(picked: string): void {
        const next = picked === OWN ? '' : picked;
        if (picked === (own ? OWN : value)) return;
        setOwn(picked === OWN);
        onChange(next);
        onPick?.(next);
    }

    const Picker = options.length > 2 ? Select : Radios;
    return (
        <>
            <Picker
                label={words.label}
                options={[...options, { value: OWN, label: words.other }]}
                value={own ? OWN : value}
                onChange={pick}
                {...(!own && feedback)}
            />
            {own && <Input label={words.own} value={value} onChange={onChange} {...feedback} />}
        </>
    );
}

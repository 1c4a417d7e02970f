import type { ReactNode } from 'react';

import { type GroupProps, OptionGroup } from './OptionGroup';

export interface ChecksProps<Value> extends GroupProps<Value> {
    value: readonly Value[];
    /** Gets the ticked values in the order of the options. */
    onChange: (value: Value[]) => void;
}

export function Checks<Value>({ value, onChange, ...group }: ChecksProps<Value>): ReactNode {
    function toggle(pressed: Value): void {
        const all = group.options.map((option) => option.value);
        onChange(all.filter((each) => value.includes(each) !== (each === pressed)));
    }
    return <OptionGroup {...group} role="checkbox" chosen={value} onPress={toggle} />;
}

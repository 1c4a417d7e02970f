import type { ReactNode } from 'react';

import type { PickOneProps } from './control';
import { type GroupProps, OptionGroup } from './OptionGroup';

export type RadiosProps<Value> = GroupProps<Value> & PickOneProps<Value>;

export function Radios<Value>({ value, onChange, ...group }: RadiosProps<Value>): ReactNode {
    return <OptionGroup {...group} role="radio" chosen={[value]} onPress={onChange} />;
}

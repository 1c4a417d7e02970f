import type { ReactNode } from 'react';

import { Column } from '../Column';
import type { PickOneProps } from './control';
import { FieldFrame } from './FieldFrame';
import { OptionCard } from './OptionCard';

export interface GroupProps<Value> extends Omit<PickOneProps<Value>, 'value' | 'onChange'> {
    /** Small cards that flow in lines, for short labels such as weekdays or filters. */
    compact?: boolean;
}

interface Props<Value> extends GroupProps<Value> {
    role: 'radio' | 'checkbox';
    chosen: readonly unknown[];
    onPress: (value: Value) => void;
}

export function OptionGroup<Value>(props: Props<Value>): ReactNode {
    const { role, options, chosen, compact, focusRef, onPress } = props;
    return (
        <FieldFrame {...props}>
            {(described) => (
                <Column
                    {...described}
                    role={role === 'radio' ? 'radiogroup' : 'group'}
                    gap="sm"
                    style={compact && { flexDirection: 'row', flexWrap: 'wrap' }}
                >
                    {options.map((option, index) => (
                        <OptionCard
                            key={String(option.value)}
                            {...{ role, option, compact }}
                            focusRef={index === 0 ? focusRef : undefined}
                            chosen={chosen.includes(option.value)}
                            onPress={() => onPress(option.value)}
                        />
                    ))}
                </Column>
            )}
        </FieldFrame>
    );
}

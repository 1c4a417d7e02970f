import type { ReactNode, SyntheticEvent } from 'react';

import { FieldFrame } from './FieldFrame';
import type { MomentProps } from './moment';
import { useBrowserBox } from './useBrowserBox';

/** A browser reports a half-typed date as empty, which an optional field would take for "none". */
const HALF_TYPED = '?';

export function MomentInput(props: MomentProps): ReactNode {
    const { mode, value, min, max = '2100-12-31', onChange, onBlur, focusRef, ...words } = props;
    const style = useBrowserBox(Boolean(words.error));

    function report({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
        const typed = words.optional && input.validity.badInput ? HALF_TYPED : input.value;
        if (typed !== value) onChange(typed);
    }

    return (
        <FieldFrame {...words}>
            {(described) => (
                <input
                    {...described}
                    {...(mode === 'date' && { min, max })}
                    ref={focusRef}
                    type={mode}
                    value={value === HALF_TYPED ? '' : value}
                    onChange={report}
                    onKeyUp={report}
                    onBlur={onBlur}
                    style={style}
                />
            )}
        </FieldFrame>
    );
}

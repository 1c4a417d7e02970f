import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { size, space } from 'designs/space';

import { Icon } from '../Icon';
import type { PickOneProps } from './control';
import { FieldFrame } from './FieldFrame';
import { useBrowserBox } from './useBrowserBox';

export function Select<Value>(props: PickOneProps<Value>): ReactNode {
    const { options, value, onChange, onBlur, focusRef, ...words } = props;
    const { t } = useTranslation();
    const box = useBrowserBox(Boolean(words.error));
    const answered = options.some((option) => option.value === value);

    function pick(key: string): void {
        const picked = options.find((option) => String(option.value) === key);
        if (picked) onChange(picked.value);
    }

    return (
        <FieldFrame {...words}>
            {(described) => (
                <View style={{ justifyContent: 'center' }}>
                    <select
                        {...described}
                        ref={focusRef}
                        value={answered ? String(value) : ''}
                        onChange={({ target }) => pick(target.value)}
                        onBlur={onBlur}
                        style={{ ...box, appearance: 'none', paddingRight: size.target }}
                    >
                        {!answered && (
                            <option value="" disabled>
                                {t('form.choose')}
                            </option>
                        )}
                        {options.map((option) => (
                            <option key={String(option.value)} value={String(option.value)}>
                                {option.label}
                            </option>
                        ))}
                    </select>
                    <View style={{ position: 'absolute', right: space.md, pointerEvents: 'none' }}>
                        <Icon name="chevron-down" />
                    </View>
                </View>
            )}
        </FieldFrame>
    );
}

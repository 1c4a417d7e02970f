import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectList } from 'react-native-dropdown-select-list';

import { Icon } from '../Icon';
import { SHIELD_TAPS } from '../TapShield';
import { makeStyles } from '../theme';
import { useScreenReader } from '../useScreenReader';
import { useBoxStyles } from './boxStyles';
import type { PickOneProps } from './control';
import { FieldFrame } from './FieldFrame';
import { Radios } from './Radios';

export function Select<Value>(props: PickOneProps<Value>): ReactNode {
    const { options, value, onChange, error } = props;
    const { t } = useTranslation();
    const styles = useStyles();
    const box = useBoxStyles();
    // The list takes neither a name nor roles, and does not say which option is chosen.
    if (useScreenReader()) return <Radios {...props} compact />;

    const items = options.map((option) => ({ key: String(option.value), value: option.label }));

    function pick(key: string): void {
        const picked = options.find((option) => String(option.value) === key);
        // The list also reports the value that it was given.
        if (picked && picked.value !== value) onChange(picked.value);
    }

    return (
        <FieldFrame {...props}>
            {() => (
                <View {...SHIELD_TAPS}>
                    <SelectList
                        // It keeps its own copy of the choice, and would go on showing a cleared one.
                        key={String(value)}
                        data={items}
                        defaultOption={items.find(({ key }) => key === String(value))}
                        setSelected={pick}
                        search={false}
                        maxHeight={290}
                        placeholder={t('form.choose')}
                        arrowicon={<Icon name="chevron-down" />}
                        boxStyles={StyleSheet.flatten([
                            box.box,
                            box.line,
                            error ? box.invalid : null,
                        ])}
                        inputStyles={{ ...box.text, flex: 1 }}
                        dropdownStyles={styles.list}
                        dropdownItemStyles={styles.item}
                        dropdownTextStyles={box.text}
                    />
                </View>
            )}
        </FieldFrame>
    );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
    list: { borderColor: colors.border, borderRadius: radius.control, backgroundColor: colors.row },
    item: { minHeight: size.control, justifyContent: 'center', paddingHorizontal: space.lg },
}));

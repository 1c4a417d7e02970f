import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Option } from './fields/control';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles } from './theme';
import { useLargeText } from './useWindow';

interface Props<Value> {
    /** Names the choice for screen readers. */
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
    const styles = useStyles();
    const sideBySide = !useLargeText();
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.track, sideBySide && styles.line]}
        >
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Tappable
                        key={option.label}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.segment,
                            sideBySide && styles.share,
                            chosen && styles.chosen,
                        ]}
                    >
                        <Text
                            variant={options.length > 2 ? 'label' : 'strong'}
                            color={chosen ? 'brand' : 'ink'}
                            align="center"
                        >
                            {option.label}
                        </Text>
                    </Tappable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
    track: {
        padding: space.xs,
        borderRadius: radius.control,
        backgroundColor: colors.card,
    },
    line: { flexDirection: 'row' },
    share: { flex: 1 },
    segment: {
        minHeight: size.target,
        justifyContent: 'center',
        paddingHorizontal: space.xs,
        borderRadius: radius.inner,
        borderWidth: 1,
        borderColor: colors.card,
    },
    chosen: { backgroundColor: colors.brandTint, borderColor: colors.brand },
}));

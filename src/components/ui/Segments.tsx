import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Option } from './fields/control';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles } from './theme';
import { useTextScale } from './useWindow';

interface Props<Value> {
    /** Names the choice for screen readers. */
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
    const styles = useStyles();
    // Equal shares of the track, until the text is too large for them to stand side by side.
    const flexBasis = (options.length > 2 ? 64 : 96) * useTextScale();
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const chosen = option.value === value;
                return (
                    <Tappable
                        key={option.label}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, { flexBasis }, chosen && styles.chosen]}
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
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: space.xs,
        borderRadius: radius.control,
        backgroundColor: colors.card,
    },
    segment: {
        flexGrow: 1,
        minHeight: size.target,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingHorizontal: space.sm,
        borderRadius: radius.inner,
        borderWidth: 1,
        borderColor: colors.card,
    },
    chosen: { backgroundColor: colors.brandTint, borderColor: colors.brand },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { makeStyles } from './theme';

interface Props {
    value: string;
    label: string;
}

export function Stat({ value, label }: Props): ReactNode {
    const styles = useStyles();
    return (
        <View accessible role="group" aria-label={`${label} ${value}`} style={styles.stat}>
            <Text variant="figure" align="center">
                {value}
            </Text>
            <Text variant="caption" align="center">
                {label}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    stat: {
        flexGrow: 1,
        paddingVertical: space.lg,
        paddingHorizontal: space.sm,
        borderWidth: 1,
        borderColor: colors.row,
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
}));

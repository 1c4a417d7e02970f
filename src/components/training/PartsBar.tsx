import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Inline, makeStyles } from 'src/components/ui';

interface Part {
    length: number;
    done: number;
}

interface Props {
    parts: Part[];
}

function percentDone({ length, done }: Part): number {
    return length ? Math.min(100, Math.max(0, (100 * done) / length)) : 100;
}

/** Progress through the phases of a session or the stages of a programme. Words beside it say the same. */
export function PartsBar({ parts }: Props): ReactNode {
    const styles = useStyles();
    return (
        <Inline aria-hidden gap="xs">
            {parts.map((part, index) => (
                <View key={index} style={[styles.part, { flexGrow: part.length }]}>
                    <View style={[styles.done, { width: `${percentDone(part)}%` }]} />
                </View>
            ))}
        </Inline>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    part: {
        flexBasis: space.gutter,
        flexShrink: 1,
        overflow: 'hidden',
        borderRadius: radius.round,
        backgroundColor: colors.line,
    },
    done: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.ink },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, tones } from 'designs/colors';

import { makeStyles, styleEach } from './theme';

interface Props {
    tone?: Tone;
    children: ReactNode;
}

/** A tinted square behind a small picture. Screen readers skip it. */
export function Tile({ tone = 'brand', children }: Props): ReactNode {
    const styles = useStyles();
    const fill = useFills()[tone];
    return (
        <View aria-hidden style={[styles.tile, fill]}>
            {children}
        </View>
    );
}

const useFills = makeStyles(({ colors }) =>
    styleEach(tones, ({ fill }) => ({ backgroundColor: colors[fill] })),
);

const useStyles = makeStyles(({ radius, size }) => ({
    tile: {
        width: size.tile,
        height: size.tile,
        borderRadius: radius.control,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
    },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from './theme';
import { useIsWide } from './useWindow';

interface Props {
    children: ReactNode;
}

/** The grey ground with its corner shape, clear of the status bar, the notch and the home bar. */
export function Page({ children }: Props): ReactNode {
    const styles = useStyles();
    const wide = useIsWide();
    const { top, right, bottom, left } = useSafeAreaInsets();
    const clear = {
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
    };
    return (
        <View role="main" style={[styles.page, clear]}>
            {!wide && (
                <View style={styles.corner}>
                    <View style={styles.disc} />
                </View>
            )}
            {children}
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius }) => ({
    page: { flex: 1, backgroundColor: colors.page },
    corner: { position: 'absolute', top: 0, right: 0, width: 190, height: 138, overflow: 'hidden' },
    disc: {
        position: 'absolute',
        bottom: 0,
        width: 300,
        height: 300,
        borderRadius: radius.round,
        backgroundColor: colors.corner,
    },
}));

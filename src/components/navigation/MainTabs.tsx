import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { makeStyles, useIsWide } from 'src/components/ui';

import { InsetTaken } from './InsetTaken';
import { NavLinks } from './NavLinks';

/** Either role's top-level screens. In a wide window the side bar stands in for the tab bar. */
export function MainTabs(): ReactNode {
    return (
        <Tabs
            backBehavior="fullHistory"
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <Scene>{children}</Scene>}
            tabBar={({ insets }) => <TabBar insets={insets} />}
        />
    );
}

function Scene({ children }: { children: ReactNode }): ReactNode {
    const styles = useStyles();
    // A browser would let the Tab key reach the screens behind this one.
    const hidden = !useIsFocused() && Platform.OS === 'web';
    return (
        <InsetTaken edge={useIsWide() ? undefined : 'bottom'}>
            <View style={hidden ? styles.hidden : styles.scene}>{children}</View>
        </InsetTaken>
    );
}

function TabBar({ insets }: Pick<BottomTabBarProps, 'insets'>): ReactNode {
    const styles = useStyles();
    if (useIsWide()) return null;
    return (
        <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <NavLinks place="tab" />
        </View>
    );
}

const useStyles = makeStyles(({ colors, space }) => ({
    scene: { flex: 1 },
    hidden: { display: 'none' },
    bar: { flexDirection: 'row', padding: space.xs, backgroundColor: colors.row },
}));

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncLine } from 'src/components/sync/SyncLine';
import { Column, makeStyles, useTextScale, useTheme } from 'src/components/ui';

import { Brand } from './Brand';
import { NavLinks } from './NavLinks';

export function SideBar(): ReactNode {
    const styles = useStyles();
    const { size } = useTheme();
    const { top, bottom, left } = useSafeAreaInsets();
    // Only the labels grow with the text, so the bar widens half as fast.
    const width = (size.sideBar * (1 + useTextScale())) / 2 + left;
    return (
        <View
            role="navigation"
            style={[
                styles.bar,
                { width, paddingTop: top, paddingBottom: bottom, paddingLeft: left },
            ]}
        >
            <ScrollView contentContainerStyle={styles.content}>
                <View style={styles.brand}>
                    <Brand on="row" />
                </View>
                <Column gap="xs" style={styles.links}>
                    <NavLinks place="side" />
                </Column>
                <SyncLine quiet />
            </ScrollView>
        </View>
    );
}

const useStyles = makeStyles(({ colors, space }) => ({
    bar: { backgroundColor: colors.row },
    content: { flexGrow: 1, padding: space.md },
    brand: { paddingHorizontal: space.sm, paddingTop: space.lg + 2, paddingBottom: space.xl },
    links: { flexGrow: 1 },
}));

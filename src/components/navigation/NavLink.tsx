import { Link } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';

import { Icon, makeStyles, Text } from 'src/components/ui';
import { useHasUnsavedWork } from 'src/components/ui/fields/useLeaveGuard';

import { addressOf, type Destination } from './destinations';

interface Props {
    destination: Destination;
    place: 'tab' | 'side';
    /** The page in view belongs to it. */
    current: boolean;
    /** The page in view is one of the tabs. */
    onATab: boolean;
    unread: number;
}

export const NavLink = memo(function NavLink(props: Props): ReactNode {
    const { destination, place, current, onATab, unread } = props;
    const { name, icon, sideBarOnly } = destination;
    const { t } = useTranslation();
    const styles = useStyles();
    const closesPages = sideBarOnly ? current : !onATab;
    // Closing pages rewinds a browser's history, so there it is done only to ask about unsaved work.
    const hasUnsavedWork = useHasUnsavedWork();
    const coversPages = Platform.OS === 'web' && closesPages && !sideBarOnly && !hasUnsavedWork;

    const label = t(`places.${name}`);
    const count = name === 'messages' ? unread : 0;
    const color = current ? 'brand' : 'body';
    const side = place === 'side';
    return (
        <Link
            asChild
            href={addressOf(destination)}
            push={coversPages}
            dismissTo={closesPages && !coversPages}
        >
            <Pressable
                aria-label={count > 0 ? t('places.unread', { label, count }) : label}
                {...(Platform.OS === 'web'
                    ? { 'aria-current': current && 'page' }
                    : { 'aria-selected': current })}
                style={side ? styles.sideLink : styles.tabLink}
            >
                {({ pressed, hovered }) => (
                    <View
                        style={[
                            styles[place],
                            (pressed || (side && hovered)) && styles.touched,
                            side && current && styles.current,
                        ]}
                    >
                        <Icon
                            name={current ? icon : `${icon}-outline`}
                            size="large"
                            color={color}
                        />
                        <Text
                            variant={side ? 'body' : 'small'}
                            color={color}
                            style={current && styles.bold}
                        >
                            {label}
                        </Text>
                        {count > 0 && (
                            <View style={[styles.badge, side ? styles.atEnd : styles.onIcon]}>
                                <Text variant="small" color="onInk" style={styles.bold}>
                                    {count}
                                </Text>
                            </View>
                        )}
                    </View>
                )}
            </Pressable>
        </Link>
    );
});

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
    tabLink: { flexGrow: 1, borderRadius: radius.control },
    sideLink: { borderRadius: radius.control },
    tab: {
        minWidth: size.control,
        alignItems: 'center',
        gap: 2,
        paddingVertical: space.sm,
        borderRadius: radius.control,
    },
    side: {
        minHeight: size.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        borderRadius: radius.control,
    },
    touched: { backgroundColor: colors.page },
    current: { backgroundColor: colors.brandTint },
    bold: { fontWeight: '700' },
    badge: {
        minWidth: 20,
        alignItems: 'center',
        paddingHorizontal: 6,
        paddingVertical: 1,
        borderRadius: radius.round,
        backgroundColor: colors.brand,
    },
    atEnd: { marginLeft: 'auto' },
    onIcon: { position: 'absolute', top: 2, left: '55%' },
}));

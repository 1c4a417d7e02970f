import { useIsFocused } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';

import { AboveKeyboard } from './AboveKeyboard';
import { Column } from './Column';
import { Page } from './Page';
import { type HeaderProps, ScreenHeader } from './ScreenHeader';
import { makeStyles } from './theme';
import { ToastOutlet } from './Toast';
import { usePageArrival } from './usePageArrival';
import { useIsWide, useTextScale } from './useWindow';

interface Props extends HeaderProps {
    /** For the browser's tab and history, where `title` would give away a name. */
    pageTitle?: string;
    /** Uses a wide window's room. Otherwise the screen is as narrow as a form. */
    wide?: boolean;
    /** Off for a screen whose child is a list that scrolls by itself. */
    scroll?: boolean;
    scrollRef?: Ref<ScrollView>;
    /** Stays in view below the content, and above the keyboard. */
    footer?: ReactNode;
    children?: ReactNode;
}

/** From this text size on, a fixed header would leave too little room for the content. */
const LARGE_TEXT = 1.4;

export function Screen(props: Props): ReactNode {
    const { pageTitle, wide, scroll = true, scrollRef, footer, children, ...headerProps } = props;
    const { t } = useTranslation();
    const styles = useStyles();
    const focused = useIsFocused();
    const wideWindow = useIsWide();
    const headerScrolls = useTextScale() >= LARGE_TEXT && scroll;

    const tabTitle = t('pageTitle', { title: pageTitle ?? headerProps.title });
    const headerRef = usePageArrival(tabTitle, focused);

    const lane = [styles.lane, wide && styles.wideLane, wide && wideWindow && styles.roomyLane];
    const header = (
        <View ref={headerRef} style={lane}>
            <ScreenHeader {...headerProps} />
        </View>
    );
    return (
        <Page>
            <AboveKeyboard>
                {!headerScrolls && header}
                {scroll ? (
                    <ScrollView
                        ref={scrollRef}
                        // Lets a keyboard scroll a page that has no controls on it.
                        tabIndex={Platform.select({ web: 0 as const })}
                        keyboardShouldPersistTaps="handled"
                        style={wideWindow && footer ? styles.hug : styles.fill}
                        contentContainerStyle={styles.grow}
                    >
                        {headerScrolls && header}
                        <Column style={[lane, styles.content]}>{children}</Column>
                    </ScrollView>
                ) : (
                    <Column grow style={lane}>
                        {children}
                    </Column>
                )}
                {focused && !wideWindow && <ToastOutlet />}
                {footer ? (
                    <View style={lane}>
                        <Column gap="sm" style={[styles.footer, scroll && styles.narrow]}>
                            {footer}
                        </Column>
                    </View>
                ) : null}
            </AboveKeyboard>
            {focused && wideWindow && <ToastOutlet />}
        </Page>
    );
}

const useStyles = makeStyles(({ size, space }) => ({
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    hug: { flexGrow: 0 },
    lane: {
        width: '100%',
        maxWidth: size.form + 2 * space.gutter,
        alignSelf: 'center',
        paddingHorizontal: space.gutter,
    },
    wideLane: { maxWidth: size.page },
    roomyLane: { paddingHorizontal: 2 * space.gutter },
    content: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.lg },
    footer: { paddingTop: space.sm, paddingBottom: space.lg },
    narrow: { maxWidth: size.form },
}));

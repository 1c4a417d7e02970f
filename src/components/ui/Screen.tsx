import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, type Ref, use } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { AboveKeyboard } from './AboveKeyboard';
import { Column } from './Column';
import { Page } from './Page';
import { ScreenExtrasContext } from './screenExtras';
import { type HeaderProps, ScreenHeader } from './ScreenHeader';
import { Scroller } from './Scroller';
import { makeStyles } from './theme';
import { ToastOutlet, ToastRoom } from './Toast';
import { usePageArrival } from './usePageArrival';
import { useIsWide, useShortWindow } from './useWindow';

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

export function Screen(props: Props): ReactNode {
    const { pageTitle, wide, scroll = true, scrollRef, footer, children, ...headerProps } = props;
    const { t } = useTranslation();
    const styles = useStyles();
    const { banner } = use(ScreenExtrasContext);
    const focused = useIsFocused();
    const wideWindow = useIsWide();
    const headerRef = usePageArrival(t('pageTitle', { title: pageTitle ?? props.title }), focused);
    // Where a fixed header and footer would leave no room between them, they scroll too.
    const pinned = !useShortWindow() || !scroll;

    const spread = wide && wideWindow;
    const lane = [styles.lane, wide && styles.wideLane, spread && styles.roomyLane];
    const top = (
        <View ref={headerRef} style={lane}>
            <ScreenHeader {...headerProps} />
        </View>
    );
    const bottom = footer ? (
        <View style={lane}>
            <Column gap="sm" style={[styles.footer, spread && scroll && styles.footerAtEnd]}>
                {footer}
            </Column>
        </View>
    ) : null;

    return (
        <Page>
            <AboveKeyboard>
                {pinned && top}
                <View style={wideWindow && scroll ? styles.hug : styles.fill}>
                    {scroll ? (
                        <Scroller ref={scrollRef}>
                            {!pinned && top}
                            <Column style={[lane, styles.content]}>
                                {!props.plain && banner}
                                {children}
                            </Column>
                            {!pinned && bottom}
                            {!wideWindow && <ToastRoom />}
                        </Scroller>
                    ) : (
                        <Column grow style={lane}>
                            {children}
                        </Column>
                    )}
                    {focused && !wideWindow && <ToastOutlet />}
                </View>
                {pinned && bottom}
            </AboveKeyboard>
            {focused && wideWindow && (
                <View style={[styles.over, Boolean(footer) && styles.aboveFooter]}>
                    <ToastOutlet />
                </View>
            )}
        </Page>
    );
}

const useStyles = makeStyles(({ size, space }) => ({
    fill: { flex: 1 },
    hug: { flexShrink: 1 },
    lane: {
        width: '100%',
        maxWidth: size.form + 2 * space.gutter,
        alignSelf: 'center',
        paddingHorizontal: space.gutter,
    },
    wideLane: { maxWidth: size.page },
    roomyLane: { paddingHorizontal: 2 * space.gutter },
    content: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.lg },
    footer: { paddingTop: space.md, paddingBottom: space.lg },
    footerAtEnd: { width: '50%', alignSelf: 'flex-end', paddingLeft: space.md / 2 },
    over: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
    aboveFooter: { bottom: size.control + space.xxl },
}));

import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Appear } from './Appear';
import { Column } from './Column';
import { FormScroll } from './FormScroll';
import { Inline } from './Inline';
import { KeyboardPadding } from './KeyboardPadding';
import { Layer } from './Layer';
import { raiseShield } from './TapShield';
import { Text } from './Text';
import { makeStyles } from './theme';

interface Props {
    title: string;
    /** Stands at the end of the title's line. */
    aside?: ReactNode;
    place: 'centre' | 'bottom';
    footer?: ReactNode;
    /** Escape, Android's back, or a tap above a panel at the bottom. */
    onClose: () => void;
    children: ReactNode;
}

/** A panel over the dimmed page: the frame of both sheets and dialogs. */
export function Overlay({ title, aside, place, footer, onClose, children }: Props): ReactNode {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    const docked = place === 'bottom' && [styles.docked, { paddingBottom: bottom }];

    function tapOutside(event: GestureResponderEvent): void {
        if (!docked) return;
        raiseShield(event);
        onClose();
    }

    return (
        <Layer title={title} onClose={onClose}>
            <KeyboardPadding style={[styles.scrim, styles[place]]}>
                <View
                    style={StyleSheet.absoluteFill}
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={tapOutside}
                />
                <Appear
                    onAccessibilityEscape={onClose}
                    style={[styles.panel, { marginTop: top }, docked]}
                >
                    <FormScroll contentContainerStyle={styles.content}>
                        <Inline justify="space-between">
                            <Text variant="heading">{title}</Text>
                            {aside}
                        </Inline>
                        {children}
                    </FormScroll>
                    {footer ? (
                        <Column gap="sm" style={styles.footer}>
                            {footer}
                        </Column>
                    ) : null}
                </Appear>
            </KeyboardPadding>
        </Layer>
    );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
    scrim: { flex: 1, alignItems: 'center', paddingTop: space.lg, backgroundColor: colors.scrim },
    centre: { justifyContent: 'center', paddingHorizontal: space.lg },
    bottom: { justifyContent: 'flex-end' },
    panel: {
        width: '100%',
        maxWidth: size.form,
        flexShrink: 1,
        overflow: 'hidden',
        borderRadius: radius.dialog,
        backgroundColor: colors.card,
    },
    docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
    content: { gap: space.md, padding: space.gutter },
    footer: { padding: space.gutter, paddingTop: space.xs },
}));

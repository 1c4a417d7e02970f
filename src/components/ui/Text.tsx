import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { ColorName } from 'designs/colors';
import { type TextVariant, typeScale } from 'designs/type';

import { fontOf, makeStyles, styleEach } from './theme';

interface Props extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'center' | 'right';
}

const { display, callout, small } = typeScale;

const TRAITS: Partial<Record<TextVariant, TextProps & { 'aria-level'?: number }>> = {
    title: { role: 'heading', 'aria-level': 1 },
    heading: { role: 'heading', 'aria-level': 2 },
    // Two already fill a phone's width, and the other labels tabs and axes, which cannot grow.
    display: { allowFontScaling: false },
    callout: { allowFontScaling: false },
    small: { allowFontScaling: false },
};

export function Text({ variant = 'body', color, align, style, ...props }: Props): ReactNode {
    const ink = useInks()[color ?? typeScale[variant].color];
    return (
        <NativeText
            {...TRAITS[variant]}
            {...props}
            style={[styles.text, styles[variant], ink, align && { textAlign: align }, style]}
        />
    );
}

const useInks = makeStyles(({ colors }) => styleEach(colors, (color) => ({ color })));

const styles = StyleSheet.create({
    text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
    display: {
        ...fontOf('display'),
        fontSize: display.size,
        lineHeight: display.line,
        letterSpacing: -3,
        fontVariant: ['tabular-nums'],
    },
    callout: {
        ...fontOf('callout'),
        fontSize: callout.size,
        lineHeight: callout.line,
        letterSpacing: -0.6,
        fontVariant: ['tabular-nums'],
    },
    title: { ...fontOf('title'), letterSpacing: -0.4 },
    figure: { ...fontOf('figure'), letterSpacing: -0.4, fontVariant: ['tabular-nums'] },
    heading: { ...fontOf('heading'), letterSpacing: -0.2 },
    strong: fontOf('strong'),
    body: fontOf('body'),
    label: fontOf('label'),
    caption: fontOf('caption'),
    small: { ...fontOf('small'), fontSize: small.size, lineHeight: small.line },
});

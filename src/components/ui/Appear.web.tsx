import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** The CSS animation that Reanimated would write, without adding a seventh to the download. */
export function Appear({ style, ...props }: ViewProps): ReactNode {
    return <View {...props} style={[style, !reducedMotion.matches && motion.easeIn]} />;
}

const motion = StyleSheet.create({
    easeIn: {
        animationKeyframes: { from: { opacity: 0, transform: 'translateY(8px)' } },
        animationDuration: '200ms',
        animationTimingFunction: 'ease-out',
    } as ViewStyle,
});

import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

/** A view that eases in, unless the device asks for reduced motion. */
export function Appear({ style, ...props }: ViewProps): ReactNode {
    const still = useReducedMotion();
    return <Animated.View {...props} style={[style, !still && motion.easeIn]} />;
}

const motion = css.create({
    easeIn: {
        animationName: { from: { opacity: 0, transform: [{ translateY: 8 }] } },
        animationDuration: 200,
        animationTimingFunction: 'ease-out',
    },
});

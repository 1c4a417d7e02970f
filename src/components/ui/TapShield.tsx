import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';

import { useObservable } from 'src/context/useObservable';
import { createObservable } from 'src/utils/signal';

/** An unsteady finger taps twice within this time, and means it once. */
const DOUBLE_TAP_MS = 600;

/** How far its second tap strays. The middle of the next control is further off than this. */
const REACH = 36;

/** A touch screen's click follows the finger's lifting within this time. */
const CLICK_LAG_MS = 100;

interface Place {
    left: number;
    top: number;
}

const lastTap = createObservable<Place | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

const lowerShield = (): void => lastTap.set(null);

/** Covers the spot that was tapped. A keyboard or a screen reader presses at no spot. */
export function raiseShield(event?: GestureResponderEvent): void {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (!pageX || !pageY) return;
    lastTap.set({ left: pageX - REACH, top: pageY - REACH });
    clearTimeout(timer);
    timer = setTimeout(lowerShield, DOUBLE_TAP_MS);
}

/** Props for a view around a control that does not say where it was tapped, such as a switch. */
export const SHIELD_TAPS = { [Platform.OS === 'web' ? 'onClick' : 'onTouchEnd']: raiseShield };

/**
 * An unseen patch that takes the second tap of a double tap, so that it cannot land on whatever the
 * first one brought under the finger. The rest of the screen answers as usual. It goes last in
 * anything that fills the window: the app's root, and each layer above it.
 */
export function TapShield(): ReactNode {
    // It stays under a finger that rests on it: a browser clicks what is there when the finger lifts.
    const [touched, setTouched] = useState<Place | null>(null);
    const place = useObservable(lastTap) ?? touched;
    const release = (): void => void setTimeout(() => setTouched(null), CLICK_LAG_MS);

    return (
        <View aria-hidden style={styles.window}>
            {place && (
                <View
                    style={[styles.shield, place]}
                    onStartShouldSetResponder={() => true}
                    onResponderGrant={() => setTouched(place)}
                    onResponderRelease={release}
                    onResponderTerminate={release}
                    {...(Platform.OS === 'web' && IN_BROWSER)}
                />
            )}
        </View>
    );
}

const IN_BROWSER = {
    onWheel: lowerShield,
    // Leaves the keyboard's focus where the first tap put it.
    onMouseDown: (event: Event) => event.preventDefault(),
};

const styles = StyleSheet.create({
    window: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'box-none' },
    shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});

import { type ReactNode, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { KeyboardPadding } from './KeyboardPadding';

interface Props {
    children: ReactNode;
}

/** Shrinks to the room above a phone's keyboard. A browser resizes the page by itself. */
export function AboveKeyboard({ children }: Props): ReactNode {
    const frame = useRef<View>(null);
    const [top, setTop] = useState(0);
    if (Platform.OS === 'web') return children;
    return (
        <View
            ref={frame}
            style={styles.fill}
            onLayout={() =>
                frame.current?.measure((_x, _y, _w, _h, _pageX, pageY) => setTop(pageY))
            }
        >
            <KeyboardPadding keyboardVerticalOffset={top} style={styles.fill}>
                {children}
            </KeyboardPadding>
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

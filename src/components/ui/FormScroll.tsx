import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { space } from 'designs/space';

interface Props extends ScrollViewProps {
    ref?: Ref<ScrollView | null>;
}

/** Keeps the field that is being typed in within view when the keyboard takes its room. */
export function FormScroll({ ref, onScroll, onLayout, ...props }: Props): ReactNode {
    const scroll = useRef<ScrollView>(null);
    const offset = useRef(0);
    useImperativeHandle(ref, () => scroll.current!);

    function revealField(room: number): void {
        const frame = scroll.current?.getNativeScrollRef();
        if (!frame) return;
        // A field outside this view cannot be measured against it, and is left alone.
        TextInput.State.currentlyFocusedInput()?.measureLayout(frame, (_x, top, _width, height) => {
            const y = Math.min(top, top + height + space.xxl - room);
            if (y > offset.current) scroll.current?.scrollTo({ y });
        });
    }

    return (
        <ScrollView
            {...props}
            ref={scroll}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            onScroll={(event) => {
                offset.current = event.nativeEvent.contentOffset.y;
                onScroll?.(event);
            }}
            onLayout={(event) => {
                // Android and browsers do this by themselves.
                if (Platform.OS === 'ios') revealField(event.nativeEvent.layout.height);
                onLayout?.(event);
            }}
        />
    );
}

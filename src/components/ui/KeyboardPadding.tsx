import { type ReactNode, useSyncExternalStore } from 'react';
import {
    Keyboard,
    KeyboardAvoidingView,
    type KeyboardAvoidingViewProps,
    Platform,
} from 'react-native';

import type { Subscribe } from 'src/utils/signal';

const onKeyboardChange: Subscribe = (listener) => {
    const subscriptions = [
        Keyboard.addListener('keyboardDidShow', () => listener()),
        Keyboard.addListener('keyboardDidHide', () => listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
};

/** Android places a closed keyboard as high as both system bars together, which would leave a gap. */
const mayCover = (): boolean => Platform.OS !== 'android' || Keyboard.isVisible();

/** A view that pads its lower edge by as much as the keyboard covers. */
export function KeyboardPadding(props: KeyboardAvoidingViewProps): ReactNode {
    const enabled = useSyncExternalStore(onKeyboardChange, mayCover);
    return <KeyboardAvoidingView {...props} behavior="padding" enabled={enabled} />;
}

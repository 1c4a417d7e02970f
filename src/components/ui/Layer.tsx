import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { TapShield } from './TapShield';

interface Props {
    title: string;
    /** Escape, or Android's back. */
    onClose: () => void;
    children: ReactNode;
}

function ModalLayer({ title, onClose, children }: Props): ReactNode {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
        >
            {children}
            <TapShield />
        </Modal>
    );
}

/**
 * iOS does not open a `Modal` beside another, and one that closes with another inside it stays in
 * place, unseen, and takes every touch. Plain views on the window stack and close in any order.
 */
function WindowLayer({ children }: Props): ReactNode {
    // The keyboard of a field behind the layer would cover its buttons.
    useLayoutEffect(() => Keyboard.dismiss(), []);
    return (
        // Keeps touches from reaching the controls that the layer is rendered in.
        <View style={{ position: 'absolute' }} onStartShouldSetResponder={() => true}>
            <FullWindowOverlay>
                {children}
                <TapShield />
            </FullWindowOverlay>
        </View>
    );
}

/** Covers the whole window, and every layer that opened before it. */
export const Layer = Platform.OS === 'ios' ? WindowLayer : ModalLayer;

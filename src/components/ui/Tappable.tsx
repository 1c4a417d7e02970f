import type { ReactNode, Ref } from 'react';
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type View,
    type ViewStyle,
} from 'react-native';

import { choiceKeys } from './choiceKeys';

/** An unsteady finger taps twice within this time, and means it once. */
export const DOUBLE_TAP_MS = 600;

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    ref?: Ref<View>;
}

/** The base of every control: a button unless told otherwise, which shows a hover and a press. */
export function Tappable({ role = 'button', onPress, style, ...props }: Props): ReactNode {
    return (
        <Pressable
            {...props}
            {...((role === 'radio' || role === 'checkbox') && choiceKeys)}
            role={role}
            onPress={() => onPress()}
            style={({ pressed, hovered }) => [
                style,
                hovered && styles.hovered,
                pressed && styles.pressed,
                props.disabled && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    hovered: { opacity: 0.9 },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 },
});

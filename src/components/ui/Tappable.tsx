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
import { raiseShield } from './TapShield';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress: () => void;
    /** For a control that people tap several times on purpose, such as the next day's arrow. */
    repeatable?: boolean;
    style?: StyleProp<ViewStyle>;
    ref?: Ref<View>;
}

/** The base of every control: a button unless told otherwise, which shows a hover and a press. */
export function Tappable({
    role = 'button',
    onPress,
    repeatable,
    style,
    ...props
}: Props): ReactNode {
    return (
        <Pressable
            {...props}
            {...((role === 'radio' || role === 'checkbox') && choiceKeys)}
            role={role}
            onPress={(event) => {
                if (!repeatable) raiseShield(event);
                onPress();
            }}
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

import type { ReactNode, Ref } from 'react';
import {
    type GestureResponderEvent,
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
    /** The address that a click with Ctrl or Cmd opens in a new browser tab. */
    newTab?: string;
    style?: StyleProp<ViewStyle>;
    ref?: Ref<View>;
}

function asksForNewTab(event?: GestureResponderEvent): boolean {
    const { ctrlKey, metaKey } = (event?.nativeEvent ?? {}) as Partial<MouseEvent>;
    return Boolean(ctrlKey || metaKey);
}

/** The base of every control: a button unless told otherwise, which shows a hover and a press. */
export function Tappable({
    role = 'button',
    onPress,
    repeatable,
    newTab,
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
                if (newTab && asksForNewTab(event)) window.open(newTab, '_blank', 'noopener');
                else onPress();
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

import type { ReactNode } from 'react';
import { Keyboard, Platform, TextInput, type TextInputProps, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Inline } from '../Inline';
import { raiseShield } from '../TapShield';
import { Text } from '../Text';
import { makeStyles, useTheme } from '../theme';
import { useBoxStyles } from './boxStyles';
import type { ControlProps } from './control';
import { FieldFrame } from './FieldFrame';

export interface InputProps
    extends ControlProps<string>, Omit<TextInputProps, keyof ControlProps<string> | 'style'> {
    icon?: IconName;
    /** Stands after the box, such as `kg`. */
    unit?: string;
    /** An `IconButton` inside the end of the box. */
    button?: ReactNode;
    /** A `multiline` box that starts one line high. */
    short?: boolean;
}

export function Input(props: InputProps): ReactNode {
    const { label, hideLabel, optional, hint, error, ...control } = props;
    const { icon, unit, button, short, onChange, focusRef, ...input } = control;
    const styles = useStyles();
    const box = useBoxStyles();
    const { colors } = useTheme();
    return (
        <FieldFrame {...{ label, hideLabel, optional, hint, error }}>
            {(described) => (
                <Inline>
                    <View style={styles.holder}>
                        <TextInput
                            {...described}
                            {...input}
                            ref={focusRef}
                            accessibilityHint={error ?? hint ?? unit}
                            onChangeText={onChange}
                            // A phone's keyboard is about to lift the Save button, maybe to this spot.
                            onPress={(event) => Keyboard.isVisible() || raiseShield(event)}
                            placeholderTextColor={colors.muted}
                            style={[
                                box.box,
                                box.text,
                                Boolean(error) && box.invalid,
                                input.multiline && [styles.multiline, !short && styles.tall],
                                icon && styles.afterIcon,
                                Boolean(button) && styles.beforeButton,
                            ]}
                        />
                        {icon && (
                            <View style={styles.icon}>
                                <Icon name={icon} color="body" />
                            </View>
                        )}
                        {button ? <View style={styles.button}>{button}</View> : null}
                    </View>
                    {unit ? <Text style={styles.unit}>{unit}</Text> : null}
                </Inline>
            )}
        </FieldFrame>
    );
}

const useStyles = makeStyles(({ size, space }) => ({
    holder: { flex: 1, justifyContent: 'center' },
    unit: { flexShrink: 0, maxWidth: '60%' },
    multiline: {
        maxHeight: 4 * size.control,
        verticalAlign: 'top',
        ...Platform.select({ web: { fieldSizing: 'content' } }),
    },
    tall: { minHeight: 2 * size.control },
    icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
    afterIcon: { paddingLeft: size.target },
    button: { position: 'absolute', right: space.xs },
    beforeButton: { paddingRight: size.control },
}));

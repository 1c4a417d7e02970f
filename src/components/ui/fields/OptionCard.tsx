import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { makeStyles } from '../theme';
import { useBoxStyles } from './boxStyles';
import type { ControlProps, Option } from './control';

const MARKS = {
    radio: { on: 'radio-button-on', off: 'radio-button-off' },
    checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props extends Pick<ControlProps<unknown>, 'focusRef'> {
    role: keyof typeof MARKS;
    option: Option<unknown>;
    chosen: boolean;
    compact?: boolean;
    onPress: () => void;
}

export function OptionCard({ role, option, chosen, compact, focusRef, onPress }: Props): ReactNode {
    const styles = useStyles();
    const box = useBoxStyles();
    return (
        <Tappable
            ref={focusRef}
            role={role}
            aria-checked={chosen}
            onPress={onPress}
            style={[box.box, box.line, compact && styles.compact, chosen && box.chosen]}
        >
            <Icon name={MARKS[role][chosen ? 'on' : 'off']} color={chosen ? 'link' : 'border'} />
            <View style={[styles.words, !compact && styles.fill]}>
                <Text variant={compact ? 'label' : 'strong'}>{option.label}</Text>
                {option.detail ? <Text variant="caption">{option.detail}</Text> : null}
            </View>
            {option.icon && <Icon name={option.icon} color={chosen ? 'link' : 'muted'} />}
        </Tappable>
    );
}

const useStyles = makeStyles(({ size, space }) => ({
    compact: {
        flexGrow: 1,
        minHeight: size.target,
        maxWidth: '100%',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    words: { flexShrink: 1 },
    // On a phone, a child that grows stretches its card over the whole line.
    fill: { flexGrow: 1 },
}));

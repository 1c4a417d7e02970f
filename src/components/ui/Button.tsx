import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';

const INK = {
    primary: 'onInk',
    secondary: 'ink',
    pill: 'ink',
    link: 'link',
    danger: 'danger',
    urgent: 'onUrgent',
} as const;

export type ButtonKind = keyof typeof INK;

export interface Action {
    label: string;
    icon?: IconName;
    onPress: () => void;
}

interface Props extends Action {
    /** A screen has one `primary`. `urgent` is only for calling for help. */
    kind?: ButtonKind;
    /** Only as wide as its label. */
    compact?: boolean;
    busy?: boolean;
    disabled?: boolean;
    /** A fuller name, where the same label appears more than once. */
    'aria-label'?: string;
    'aria-expanded'?: boolean;
}

export function Button({
    label,
    icon,
    kind = 'primary',
    compact = kind === 'pill',
    busy,
    onPress,
    ...props
}: Props): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const ink = INK[kind];
    return (
        <Tappable
            {...props}
            aria-busy={busy}
            // Disabling it while busy would drop the keyboard's focus.
            onPress={() => busy || onPress()}
            style={[styles.button, compact && styles.compact, styles[kind]]}
        >
            {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
            {!busy && icon && <Icon name={icon} color={ink} size={compact ? 'small' : 'medium'} />}
            <Text variant={compact ? 'label' : 'strong'} color={ink} align="center">
                {label}
            </Text>
        </Tappable>
    );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
    button: {
        minHeight: size.control,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radius.control,
        // A high-contrast theme drops fills and paints this border.
        borderWidth: 1,
        borderColor: 'transparent',
    },
    compact: { minHeight: size.target, minWidth: size.target, alignSelf: 'flex-start' },
    primary: { backgroundColor: colors.ink },
    secondary: { borderColor: colors.ink },
    pill: { backgroundColor: colors.row, borderRadius: radius.round, minHeight: size.tile },
    link: { paddingHorizontal: space.none },
    danger: { borderColor: colors.danger },
    urgent: { backgroundColor: colors.urgent },
}));

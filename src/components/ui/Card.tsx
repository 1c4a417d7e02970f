import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, tones } from 'designs/colors';

import { Icon, type IconName } from './Icon';
import { Inline } from './Inline';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';

interface Props {
    title?: string;
    /** Stands at the end of the title's line. */
    aside?: ReactNode;
    /** Hangs from the top edge. */
    tab?: { label: string; tone?: Tone; icon?: IconName };
    /** As tall as its neighbours in a `Grid`. */
    grow?: boolean;
    onPress?: () => void;
    children?: ReactNode;
}

export function Card({ title, aside, tab, grow, onPress, children }: Props): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { ink, fill } = tones[tab?.tone ?? 'brand'];
    const style = [styles.card, grow && styles.grow];
    const content = (
        <>
            {tab && (
                <Inline
                    style={[
                        styles.tab,
                        { backgroundColor: colors[fill], borderColor: colors[ink] },
                    ]}
                >
                    {tab.icon && <Icon name={tab.icon} size="small" color={ink} />}
                    <Text variant="strong" color={ink}>
                        {tab.label}
                    </Text>
                </Inline>
            )}
            {title !== undefined && (
                <Inline justify="space-between" wrap>
                    <Text variant="strong" role="heading" aria-level={2}>
                        {title}
                    </Text>
                    {aside}
                </Inline>
            )}
            {children}
        </>
    );
    if (!onPress) return <View style={style}>{content}</View>;
    return (
        <Tappable onPress={onPress} style={style}>
            {content}
        </Tappable>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    card: {
        gap: space.md,
        padding: space.lg,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.row,
        backgroundColor: colors.card,
    },
    grow: { flexGrow: 1 },
    tab: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        marginTop: -space.lg - 1,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderWidth: 1,
        borderTopWidth: 0,
        borderBottomLeftRadius: radius.control,
        borderBottomRightRadius: radius.control,
    },
}));

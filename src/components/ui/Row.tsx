import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from 'designs/colors';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Inline } from './Inline';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles } from './theme';
import { useLargeText } from './useWindow';

interface Props {
    title: string;
    detail?: string;
    icon?: IconName;
    tone?: Tone;
    /** In place of the icon's tile, such as a picture. */
    leading?: ReactNode;
    /** Chips or a figure. They move below the text where there is no room beside it. */
    trailing?: ReactNode;
    /** A control of its own at the end, outside the part that `onPress` covers. */
    action?: ReactNode;
    onPress?: () => void;
    /** Goes below the detail. */
    children?: ReactNode;
}

export function Row(props: Props): ReactNode {
    const { title, detail, icon, tone, leading, trailing, action, onPress, children } = props;
    const styles = useStyles();
    const cramped = useLargeText();
    const content = (
        <>
            {!cramped && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
            <View style={styles.middle}>
                <View style={styles.words}>
                    <Text variant="strong">{title}</Text>
                    {detail ? <Text variant="caption">{detail}</Text> : null}
                    {children}
                </View>
                {trailing ? (
                    <Inline wrap style={styles.trailing}>
                        {trailing}
                    </Inline>
                ) : null}
            </View>
        </>
    );
    return (
        <View style={[styles.row, !cramped && styles.sideBySide]}>
            {onPress ? (
                <Tappable onPress={onPress} style={styles.main}>
                    {content}
                    {!action && !cramped && (
                        <Icon name="chevron-forward" size="small" color="body" />
                    )}
                </Tappable>
            ) : (
                <View style={styles.main}>{content}</View>
            )}
            {action ? (
                <View style={cramped ? styles.actionBelow : styles.actionBeside}>{action}</View>
            ) : null}
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
    row: { borderRadius: radius.control, backgroundColor: colors.row },
    sideBySide: { flexDirection: 'row', alignItems: 'center' },
    main: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: size.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.md,
        borderRadius: radius.control,
    },
    middle: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: space.sm,
    },
    words: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: 2 },
    // Unless this can shrink too, a phone squeezes the words to nothing rather than wrap.
    trailing: { maxWidth: '100%', flexShrink: 1 },
    actionBelow: { paddingHorizontal: space.md, paddingBottom: space.md },
    actionBeside: { maxWidth: '45%', paddingRight: space.md, paddingVertical: space.xs },
}));

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, type IconName, Inline, makeStyles, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import type { Bubble } from 'src/features/messages/bubbles';
import { formatFacts, formatTime } from 'src/locales/format';

import { Undelivered } from './Undelivered';

const ICONS: Record<Exclude<Bubble['state'], 'received'>, IconName> = {
    pending: 'time-outline',
    sent: 'checkmark',
    read: 'checkmark-done',
    undeliverable: 'warning-outline',
};

interface Props {
    bubble: Bubble;
    otherName: string;
}

export const MessageBubble = memo(function MessageBubble({ bubble, otherName }: Props): ReactNode {
    const { t } = useTranslation('messages');
    const styles = useStyles();
    const { state, message } = bubble;
    const time = formatTime(message.sentAt, useFolder().zone);
    const own = state !== 'received';

    return (
        <Column gap="xs" style={[styles.bubble, own ? styles.own : styles.received]}>
            <Text selectable color="ink">
                {message.body}
            </Text>
            <Inline gap="xs" justify={own ? 'flex-end' : 'flex-start'}>
                <Text variant="caption" numberOfLines={own ? undefined : 1}>
                    {formatFacts(time, own ? t(`state.${state}`) : otherName)}
                </Text>
                {own && <Icon name={ICONS[state]} size="small" color="muted" />}
            </Inline>
            {bubble.state === 'undeliverable' && <Undelivered unsent={bubble.unsent} />}
        </Column>
    );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
    bubble: {
        maxWidth: '88%',
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radius.card,
    },
    own: {
        alignSelf: 'flex-end',
        borderBottomRightRadius: space.xs,
        backgroundColor: colors.brandTint,
    },
    received: {
        alignSelf: 'flex-start',
        borderBottomLeftRadius: space.xs,
        backgroundColor: colors.row,
    },
}));

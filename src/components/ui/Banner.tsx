import type { ReactNode } from 'react';

import { type Tone, tones } from 'designs/colors';

import { Appear } from './Appear';
import { type Action, Button } from './Button';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useLargeText } from './useWindow';

const ICONS: Record<Tone, IconName> = {
    neutral: 'information-circle-outline',
    brand: 'heart-outline',
    info: 'information-circle-outline',
    success: 'checkmark-circle-outline',
    warning: 'warning-outline',
    urgent: 'alert-circle',
};

interface Props {
    tone?: Tone;
    icon?: IconName;
    title?: string;
    message?: string;
    action?: Action;
    children?: ReactNode;
}

export function Banner({
    tone = 'info',
    icon,
    title,
    message,
    action,
    children,
}: Props): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { ink } = tones[tone];
    // The neutral tone's own fill is the page, on which a banner stands.
    const fill = tone === 'neutral' ? 'row' : tones[tone].fill;
    const cramped = useLargeText();
    const alerts = tone === 'urgent' || tone === 'warning';
    useAnnouncement(alerts ? (title ?? message) : undefined);

    const borderColor = colors[tone === 'urgent' || tone === 'neutral' ? fill : ink];
    return (
        <Appear
            role={alerts ? 'alert' : 'status'}
            style={[
                styles.banner,
                cramped && styles.stacked,
                { backgroundColor: colors[fill], borderColor },
            ]}
        >
            <Icon name={icon ?? ICONS[tone]} color={ink} />
            <Column grow={!cramped} gap="sm">
                <Column gap="xs">
                    {title ? (
                        <Text variant={tone === 'urgent' ? 'strong' : 'label'} color={ink}>
                            {title}
                        </Text>
                    ) : null}
                    {message ? (
                        <Text variant="caption" color={ink}>
                            {message}
                        </Text>
                    ) : null}
                    {children}
                </Column>
                {action && <Button kind="pill" {...action} />}
            </Column>
        </Appear>
    );
}

const useStyles = makeStyles(({ radius, space }) => ({
    banner: {
        flexDirection: 'row',
        gap: space.md,
        padding: space.lg,
        borderRadius: radius.control,
        borderWidth: 1,
    },
    stacked: { flexDirection: 'column' },
}));

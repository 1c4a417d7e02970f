import type { ReactNode } from 'react';

import { tones } from 'designs/colors';
import {
    Appear,
    Column,
    Icon,
    type IconName,
    makeStyles,
    Tappable,
    Text,
    type Tone,
    useTheme,
} from 'src/components/ui';

interface Props {
    icon: IconName;
    tone: Tone;
    summary: string;
    onPress: () => void;
    /** Without its fill and arrow. */
    quiet?: boolean;
}

/** A notice small enough to stay in view under a screen's title. */
export function NoticeLine({ icon, tone, summary, onPress, quiet }: Props): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { ink, fill } = tones[tone];
    return (
        <Appear aria-live="polite">
            <Tappable
                onPress={onPress}
                style={[styles.line, !quiet && { backgroundColor: colors[fill] }]}
            >
                <Icon name={icon} color={ink} />
                <Column grow>
                    <Text variant={quiet ? 'caption' : 'label'} color={quiet ? 'muted' : ink}>
                        {summary}
                    </Text>
                </Column>
                {!quiet && <Icon name="chevron-forward" size="small" color={ink} />}
            </Tappable>
        </Appear>
    );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
    line: {
        minHeight: size.target,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.control,
    },
}));

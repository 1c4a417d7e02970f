import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { tones } from 'designs/colors';
import { Appear, Column, Icon, makeStyles, Tappable, Text, useTheme } from 'src/components/ui';

import { useSyncWords } from './useSyncWords';

interface Props {
    /** Shows only while all is well. Otherwise it shows only while something is not. */
    quiet?: boolean;
}

export function SyncLine({ quiet = false }: Props): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { kind, icon, tone, summary } = useSyncWords();
    if (quiet !== (kind === 'current')) return null;

    const { ink, fill } = tones[tone];
    return (
        <Appear aria-live="polite">
            <Tappable
                onPress={() => router.navigate('/sync')}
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

import type { ReactNode } from 'react';

import { Icon, makeStyles, Tappable, Text } from 'src/components/ui';
import { allergySummary } from 'src/features/allergies/allergyWords';
import { useAllergies } from 'src/features/allergies/useAllergies';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

const LOOKS = {
    some: { icon: 'warning-outline', color: 'warning' },
    noneKnown: { icon: 'checkmark-circle-outline', color: 'body' },
    unrecorded: { icon: 'help-circle-outline', color: 'link' },
} as const;

/** The patient's allergies in a line, which opens them. `lines` cuts a long list short. */
export function AllergiesLink({ lines }: { lines?: number }): ReactNode {
    const styles = useStyles();
    const router = useFolderRouter();
    const list = useAllergies().data;
    if (!list) return null;
    const { icon, color } = LOOKS[list.status];
    return (
        <Tappable style={styles.link} onPress={() => router.push('/medicines/allergies')}>
            <Icon name={icon} color={color} />
            <Text variant="label" color={color} numberOfLines={lines} style={styles.words}>
                {allergySummary(list)}
            </Text>
            <Icon name="chevron-forward" size="small" color="body" />
        </Tappable>
    );
}

const useStyles = makeStyles(({ size, space }) => ({
    link: {
        minHeight: size.target,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
    },
    words: { flexGrow: 1 },
}));

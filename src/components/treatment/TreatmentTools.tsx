import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AllergiesLink } from 'src/components/allergies/AllergiesLink';
import { Icon, makeStyles, Tappable, Text, useIsWide } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { ToolsReadAhead } from './ReadAhead';

const TOOLS = [
    { name: 'card', icon: 'id-card-outline', path: '/medicines/card' },
    { name: 'pillBox', icon: 'grid-outline', path: '/medicines/pill-box' },
] as const;

/** What goes with the list as a whole. It is low and quiet, so the chest-pain spray stays in view. */
export function TreatmentTools(): ReactNode {
    const { t } = useTranslation('treatment');
    const styles = useStyles();
    const router = useFolderRouter();
    const isWide = useIsWide();
    // A professional has the allergies above every page.
    const showsAllergies = useFolder().viewer.role === 'patient';
    return (
        <View style={[styles.panel, !isWide && styles.across]}>
            {TOOLS.map(({ name, icon, path }) => (
                <Tappable key={name} style={styles.tool} onPress={() => router.push(path)}>
                    <Icon name={icon} color="brand" />
                    <Text variant="label">{t(name)}</Text>
                    <Icon name="chevron-forward" size="small" color="body" />
                </Tappable>
            ))}
            <ToolsReadAhead />
            {showsAllergies && (
                <View style={[styles.allergies, !isWide && [styles.across, styles.ruled]]}>
                    <AllergiesLink lines={2} />
                </View>
            )}
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
    panel: {
        maxWidth: '100%',
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: space.xl,
        paddingHorizontal: space.md,
        borderRadius: radius.control,
        backgroundColor: colors.card,
    },
    across: { width: '100%' },
    tool: {
        minHeight: size.tile,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
    },
    allergies: { minHeight: size.tile, maxWidth: '100%', justifyContent: 'center' },
    ruled: { borderTopWidth: 1, borderColor: colors.line },
}));

import { usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { makeStyles, Tappable, Text, useIsWide } from 'src/components/ui';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { SideScroller } from './SideScroller';

/** Each with the first parts of the folder's paths that belong to it. The first is its own. */
const SECTIONS = [
    { name: 'overview', roots: [''] },
    { name: 'agenda', roots: ['/agenda', '/tasks', '/doses'] },
    { name: 'treatment', roots: ['/treatment', '/medicines'] },
    { name: 'health', roots: ['/health', '/measurements'] },
    { name: 'training', roots: ['/training'] },
    { name: 'questionnaires', roots: ['/questionnaires'] },
    { name: 'messages', roots: ['/messages'] },
    { name: 'folder', roots: ['/folder', '/summary'] },
] as const;

export function SectionLinks(): ReactNode {
    const { t } = useTranslation('patients');
    const styles = useStyles();
    const router = useFolderRouter();
    const wide = useIsWide();
    const [, root = '', deeper] = /^\/patients\/[^/]+(\/[^/]+)?(.*)/.exec(usePathname()) ?? [];
    const current = SECTIONS.find(({ roots }) => roots.some((own) => own === root))?.name;

    const [starts, setStarts] = useState<Record<string, number>>({});

    // A form on a phone needs the room, and has a way back of its own.
    if (deeper && !wide) return null;

    const links = SECTIONS.map(({ name, roots: [own] }) => (
        <Tappable
            key={name}
            role="link"
            {...(Platform.OS === 'web'
                ? { 'aria-current': name === current && 'page' }
                : { 'aria-selected': name === current })}
            onLayout={({ nativeEvent: { layout } }) =>
                setStarts((known) => ({ ...known, [name]: layout.x }))
            }
            onPress={() => (own !== root || deeper) && router.push(own)}
            style={[styles.link, name === current && styles.current]}
        >
            <Text variant="label" color={name === current ? 'brand' : 'body'}>
                {t(`sections.${name}`)}
            </Text>
        </Tappable>
    ));
    return (
        <View role="navigation" aria-label={t('sectionsLabel')}>
            {wide ? (
                <View style={[styles.strip, styles.wrapping]}>{links}</View>
            ) : (
                <SideScroller showFrom={starts[current ?? ''] ?? 0}>
                    <View style={styles.strip}>{links}</View>
                </SideScroller>
            )}
        </View>
    );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
    strip: { flexDirection: 'row', paddingHorizontal: space.sm },
    wrapping: { flexWrap: 'wrap' },
    link: {
        minHeight: size.target,
        justifyContent: 'center',
        paddingHorizontal: space.md,
        borderBottomWidth: 3,
        borderColor: colors.card,
    },
    current: { borderColor: colors.brand },
}));

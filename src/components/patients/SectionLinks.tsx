import { usePathname } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';

import { size } from 'designs/space';
import { makeStyles, Tappable, Text, useIsWide } from 'src/components/ui';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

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

    const strip = useRef<ScrollView>(null);
    const [starts, setStarts] = useState<Record<string, number>>({});
    const start = starts[current ?? ''] ?? 0;
    useEffect(() => void strip.current?.scrollTo({ x: start - 2 * size.target }), [start, deeper]);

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
                <ScrollView ref={strip} horizontal contentContainerStyle={styles.strip}>
                    {links}
                </ScrollView>
            )}
        </View>
    );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
    strip: { paddingHorizontal: space.sm },
    wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
    link: {
        minHeight: size.target,
        justifyContent: 'center',
        paddingHorizontal: space.md,
        borderBottomWidth: 3,
        borderColor: colors.card,
    },
    current: { borderColor: colors.brand },
}));

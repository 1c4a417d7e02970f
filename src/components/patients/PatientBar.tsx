import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AllergiesLink } from 'src/components/allergies/AllergiesLink';
import { Button, Icon, IconButton, Inline, makeStyles, Text, useIsWide } from 'src/components/ui';
import { useLargeText } from 'src/components/ui/useWindow';
import { useFolder } from 'src/context/folder';

import { SectionLinks } from './SectionLinks';

interface Props {
    onClose: () => void;
}

export function PatientBar({ onClose }: Props): ReactNode {
    const { t } = useTranslation('patients');
    const styles = useStyles();
    const wide = useIsWide();
    const cramped = useLargeText() && !wide;
    const { top, left, right } = useSafeAreaInsets();
    const { displayName, birthYear } = useFolder().profile;
    const close = { label: t('allPatients'), onPress: onClose };
    const allergies = <AllergiesLink lines={1} />;

    return (
        <View
            role="banner"
            style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
        >
            <View style={wide && styles.lane}>
                <Inline style={[styles.identity, wide && styles.roomy]}>
                    {!cramped && <Icon name="person" color="brand" />}
                    <Inline grow wrap align="baseline" style={styles.words}>
                        <Text variant={cramped ? 'label' : 'strong'} color="ink" numberOfLines={2}>
                            {displayName || t('unnamed')}
                        </Text>
                        {!cramped && (
                            <Text variant="caption">{t('born', { year: birthYear })}</Text>
                        )}
                    </Inline>
                    {wide && <View style={styles.beside}>{allergies}</View>}
                    {wide ? (
                        <Button kind="link" compact icon="people-outline" {...close} />
                    ) : (
                        <IconButton icon="close" {...close} />
                    )}
                </Inline>
                {!wide && <View style={styles.below}>{allergies}</View>}
                <SectionLinks />
            </View>
        </View>
    );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
    bar: { backgroundColor: colors.card },
    identity: { paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.xs },
    lane: {
        width: '100%',
        maxWidth: size.page,
        alignSelf: 'center',
        paddingHorizontal: space.gutter,
    },
    beside: { maxWidth: '45%', marginRight: space.lg },
    below: { marginTop: -space.sm, paddingHorizontal: space.gutter },
    roomy: { paddingRight: space.gutter },
    words: { rowGap: space.none, paddingVertical: space.xs },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, IconButton, Inline, makeStyles, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';

import { SectionLinks } from './SectionLinks';

interface Props {
    onClose: () => void;
}

export function PatientBar({ onClose }: Props): ReactNode {
    const { t } = useTranslation('patients');
    const styles = useStyles();
    const { top, left, right } = useSafeAreaInsets();
    const { displayName, birthYear } = useFolder().profile;

    return (
        <View
            role="banner"
            style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
        >
            <Inline style={styles.identity}>
                <Icon name="person" color="brand" />
                <Inline grow wrap align="baseline" style={styles.words}>
                    <Text variant="strong" numberOfLines={2}>
                        {displayName || t('unnamed')}
                    </Text>
                    <Text variant="caption">{t('born', { year: birthYear })}</Text>
                </Inline>
                <IconButton icon="close" label={t('allPatients')} onPress={onClose} />
            </Inline>
            <SectionLinks />
        </View>
    );
}

const useStyles = makeStyles(({ colors, space }) => ({
    bar: { backgroundColor: colors.card },
    identity: { paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.xs },
    words: { rowGap: space.none, paddingVertical: space.xs },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Brand } from 'src/components/navigation/Brand';
import { Column, Inline, makeStyles, Text, useIsWide } from 'src/components/ui';

interface Props {
    children: ReactNode;
}

/** In a wide window, the name and what it is for stand beside the form. */
export function AuthFrame({ children }: Props): ReactNode {
    const { t } = useTranslation('auth');
    const styles = useStyles();
    const wide = useIsWide();
    return (
        <Inline grow gap="none" align="stretch">
            {wide && (
                <Column role="banner" gap="xl" style={[styles.panel, styles.lowered]}>
                    <View style={styles.disc} />
                    <Brand on="row" />
                    <Column gap="sm">
                        <Text variant="figure">{t('tagline')}</Text>
                        <Text>{t('purpose')}</Text>
                    </Column>
                </Column>
            )}
            <Column grow style={wide && styles.lowered}>
                {children}
            </Column>
        </Inline>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    panel: {
        width: '38%',
        paddingHorizontal: 2 * space.xxl,
        overflow: 'hidden',
        backgroundColor: colors.row,
    },
    lowered: { paddingTop: 2 * space.xxl },
    disc: {
        position: 'absolute',
        left: '-50%',
        top: '62%',
        width: '140%',
        aspectRatio: 1,
        borderRadius: radius.round,
        borderWidth: 72,
        borderColor: colors.brandTint,
        backgroundColor: colors.corner,
    },
}));

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, makeStyles, Text } from 'src/components/ui';
import type { KeptPicture } from 'src/features/labels/useKeptPictures';

interface Props {
    title: string;
    picture: KeptPicture;
    large?: boolean;
}

export function CaptionedPicture({ title, picture, large }: Props): ReactNode {
    const { t } = useTranslation('labels');
    const styles = useStyles();
    const { uri, kind, caption, unavailable } = picture;
    const frame = [styles.frame, large ? styles.large : styles.small];
    return (
        <Column gap="xs">
            {uri ? (
                <Image
                    source={{ uri }}
                    accessibilityLabel={title}
                    contentFit="contain"
                    cachePolicy="memory"
                    style={[frame, styles.paper]}
                />
            ) : (
                <Column align="center" justify="center" style={frame}>
                    {unavailable && (
                        <Text variant="caption" align="center">
                            {t('pictures.unavailable')}
                        </Text>
                    )}
                </Column>
            )}
            <Text variant="label">{t(`pictures.${kind}`)}</Text>
            {caption ? <Text variant="caption">{caption}</Text> : null}
        </Column>
    );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
    frame: { width: '100%', borderRadius: radius.control, backgroundColor: colors.page },
    small: { height: 3 * size.tile },
    large: { aspectRatio: 1 },
    paper: { backgroundColor: colors.paper },
}));

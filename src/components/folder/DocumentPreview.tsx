import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PreparedDocument } from 'src/services/documents/documents';

import { Banner, makeStyles } from '../ui';

export interface PreviewProps extends PreparedDocument {
    title: string;
}

export function DocumentPreview({ fileUri, title }: PreviewProps): ReactNode {
    const { t } = useTranslation('folder');
    const styles = useStyles();
    const [failed, setFailed] = useState(false);
    if (failed) return <Banner tone="warning" message={t('summary.noPreview')} />;
    return (
        <View role="document" aria-label={title} style={styles.frame}>
            <Pdf source={{ uri: fileUri }} onError={() => setFailed(true)} style={styles.pages} />
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius }) => ({
    frame: { flex: 1, overflow: 'hidden', borderRadius: radius.control },
    pages: { flex: 1, backgroundColor: colors.line },
}));

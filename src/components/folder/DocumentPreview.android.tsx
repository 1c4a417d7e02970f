import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';

import { makeStyles } from '../ui';
import type { PreviewProps } from './DocumentPreview';

/**
 * Shows the page that the PDF was printed from. On Android, react-native-pdf frees a document that
 * it is still drawing when its screen closes, and that ends the whole app.
 */
export function DocumentPreview({ html, title }: PreviewProps): ReactNode {
    return (
        <View role="document" aria-label={title} style={useStyles().frame}>
            <WebView
                source={{ html }}
                originWhitelist={['about:*']}
                javaScriptEnabled={false}
                incognito
            />
        </View>
    );
}

const useStyles = makeStyles(({ radius }) => ({
    frame: { flex: 1, overflow: 'hidden', borderRadius: radius.control },
}));

import type { ReactNode } from 'react';

import { useTheme } from '../ui';
import type { PreviewProps } from './DocumentPreview';

export function DocumentPreview({ html, title }: PreviewProps): ReactNode {
    const { colors, radius } = useTheme();
    return (
        <iframe
            title={title}
            srcDoc={html}
            sandbox=""
            style={{
                flex: 1,
                minHeight: 0,
                border: 0,
                borderRadius: radius.control,
                background: colors.paper,
            }}
        />
    );
}

import type { CSSProperties } from 'react';

import { fontOf, useTheme } from '../theme';

/** The same box as `useBoxStyles`, in CSS, for the browser's own controls. */
export function useBrowserBox(invalid: boolean): CSSProperties {
    const { colors, radius, size, space } = useTheme();
    const { fontFamily, fontSize } = fontOf('body');
    return {
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.control,
        paddingLeft: space.lg,
        paddingRight: space.sm,
        border: `1px solid ${invalid ? colors.danger : colors.border}`,
        borderRadius: radius.control,
        background: colors.row,
        color: colors.ink,
        fontFamily,
        fontSize,
        textOverflow: 'ellipsis',
    };
}

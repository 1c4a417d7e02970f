import { Platform, useWindowDimensions } from 'react-native';

import { size } from 'designs/space';

import { POINTS_PER_REM } from './theme';

/** Whether the window has room for the side bar, and for lists and charts side by side. */
export function useIsWide(): boolean {
    return useWindowDimensions().width >= size.wideFrom;
}

const browserTextScale =
    Platform.OS === 'web'
        ? parseFloat(getComputedStyle(document.documentElement).fontSize) / POINTS_PER_REM
        : undefined;

/** The reader's text size: 2 at 200%. */
export function useTextScale(): number {
    const { fontScale } = useWindowDimensions();
    return browserTextScale ?? fontScale;
}

/** Whether text is so large for the window that it needs every bit of the width. */
export function useLargeText(): boolean {
    return useWindowDimensions().width / useTextScale() < 280;
}

/** Whether few lines of text fit from top to bottom, as with large text or a phone on its side. */
export function useShortWindow(): boolean {
    return useWindowDimensions().height / useTextScale() < 480;
}

import { type RefObject, useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';

/**
 * Does what loading a page does in a browser: names the tab, and starts keyboards and screen
 * readers at the title. Give the ref to the view that holds the title.
 */
export function usePageArrival(tabTitle: string, inFront: boolean): RefObject<View | null> {
    const header = useRef<View>(null);
    const arrived = inFront && Platform.OS === 'web';

    useEffect(() => {
        if (arrived) document.title = tabTitle;
    }, [arrived, tabTitle]);

    useEffect(() => {
        if (!arrived || !(header.current instanceof HTMLElement)) return;
        // A field that focused itself keeps the focus, and so does a link that is still in view.
        const { activeElement: existing, body } = document;
        if (existing !== body && existing?.getClientRects().length) return;
        const title = header.current.querySelector('h1');
        title?.setAttribute('tabindex', '-1');
        title?.focus({ preventScroll: true });
    }, [arrived]);
    return header;
}

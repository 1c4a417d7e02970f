import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say what has just appeared. A browser goes by the role instead. */
export function useAnnouncement(words: string | undefined): void {
    useEffect(() => {
        if (words) AccessibilityInfo.announceForAccessibility(words);
    }, [words]);
}

import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether VoiceOver or TalkBack is on. A browser cannot tell, and always says yes. */
export function useScreenReader(): boolean {
    const [on, setOn] = useState(false);
    useEffect(() => {
        void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
        const changes = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
        return () => changes.remove();
    }, []);
    return on;
}

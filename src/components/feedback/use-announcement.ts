import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new `message` through the screen reader. `aria-live` does nothing on iOS. */
export function useAnnouncement(message: string): void {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}

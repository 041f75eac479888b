import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` each time that it changes. iOS has no live regions. */
export function useChangeAnnouncement(message: string | undefined): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessage.current) AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [message]);
}

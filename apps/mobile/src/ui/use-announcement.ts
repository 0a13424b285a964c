import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` out in VoiceOver and TalkBack. Browsers use the alert and status roles. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

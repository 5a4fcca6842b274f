import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack read `text` when it changes. Only a browser does so for role="alert". */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

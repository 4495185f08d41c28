import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Tells VoiceOver of a text when it appears or changes. Android and browsers follow `aria-live`, which iOS lacks. */
export function useAnnounced(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}

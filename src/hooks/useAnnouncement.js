import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has VoiceOver or TalkBack read `text` when it appears or changes. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

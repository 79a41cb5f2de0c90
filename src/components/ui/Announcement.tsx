import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

export interface AnnouncementProps {
  text: string;
  /** Also speaks the first `text`, not only its changes. */
  isSpokenOnMount: boolean;
}

/** Stands in for a live region, which iOS lacks and React Native's `Text` ignores on Android. */
export function Announcement({ text, isSpokenOnMount }: AnnouncementProps): null {
  const previousText = useRef(isSpokenOnMount ? null : text);

  useEffect(() => {
    if (text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);

  return null;
}

import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` on mount and after each change, unless its screen is covered. */
export function useAnnouncement(text: string, { isSilentOnMount = false } = {}): void {
  const navigation = use(NavigationContext);
  const previousTextRef = useRef(isSilentOnMount ? text : null);

  useEffect(() => {
    if (text === previousTextRef.current) return;
    previousTextRef.current = text;
    if (navigation?.isFocused()) AccessibilityInfo.announceForAccessibility(text);
  }, [navigation, text]);
}

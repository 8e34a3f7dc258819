import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { NavigationContext } from '@react-navigation/native';

// Longer than the interval between the steps of a drag, or between keystrokes.
const DEBOUNCE_DELAY_MS = 500;

/**
 * Has the screen reader say `text` after it changes. It replaces live regions,
 * which React Native implements on Android only. Nothing is announced on mount,
 * for an empty `text` or from a covered screen.
 *
 * @param {*} [repeatKey] a new value announces an unchanged `text` again
 */
export function useAnnouncement(text, repeatKey) {
  // Undefined outside the navigator, where useNavigation throws.
  const navigation = useContext(NavigationContext);
  const previousRef = useRef({ text, repeatKey });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { text, repeatKey };
    if (!text || (text === previous.text && repeatKey === previous.repeatKey)) {
      return undefined;
    }
    const timeout = setTimeout(() => {
      if (!navigation || navigation.isFocused()) {
        // Without `queue`, VoiceOver cuts off the value of the control in use.
        AccessibilityInfo.announceForAccessibilityWithOptions(text, {
          queue: true,
        });
      }
    }, DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [navigation, repeatKey, text]);
}

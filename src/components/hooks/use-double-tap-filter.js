import { createContext, useContext, useId } from 'react';

// Android's double-tap timeout of 300 ms, plus the length of the second touch.
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Holds a ref to the app's last accepted press, `{ controlId, timestamp }`. */
export const LastPressContext = createContext({ current: null });

/**
 * Returns `acceptPress(event)`, which is false for the second press of a double
 * tap. That press can land on whatever replaced the first control, so the last
 * press is shared by all controls. `isRepeatable` exempts presses on one control.
 */
export function useDoubleTapFilter({ isRepeatable = false } = {}) {
  const lastPressRef = useContext(LastPressContext);
  const controlId = useId();

  return event => {
    // The time of the touch: a slow render can delay its handler.
    const timestamp = event.nativeEvent?.timestamp;
    const lastPress = lastPressRef.current;
    // A screen reader's or keyboard's press has no timestamp, and is accepted.
    const isDoubleTap =
      lastPress !== null &&
      timestamp - lastPress.timestamp < DOUBLE_TAP_INTERVAL_MS &&
      !(isRepeatable && lastPress.controlId === controlId);
    if (!isDoubleTap) {
      lastPressRef.current = { controlId, timestamp };
    }
    return !isDoubleTap;
  };
}

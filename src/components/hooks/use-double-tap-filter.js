import { createContext, useContext, useId } from 'react';

// Android's double-tap timeout of 300 ms, plus the length of the second touch.
const DOUBLE_TAP_INTERVAL_MS = 400;
// Presses further apart than this, in points, are aimed at different controls.
const DOUBLE_TAP_DISTANCE = 44;

/** Holds a ref to the app's last accepted press, `{ controlId, timestamp, pageX, pageY }`. */
export const LastPressContext = createContext({ current: null });

function areDistant(first, second) {
  return (
    Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) >
    DOUBLE_TAP_DISTANCE
  );
}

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
    const { timestamp, pageX, pageY } = event.nativeEvent ?? {};
    const press = { controlId, timestamp, pageX, pageY };
    const lastPress = lastPressRef.current;
    // A screen reader's or keyboard's press has no timestamp, and is accepted.
    const isDoubleTap =
      lastPress !== null &&
      timestamp - lastPress.timestamp < DOUBLE_TAP_INTERVAL_MS &&
      !areDistant(press, lastPress) &&
      !(isRepeatable && lastPress.controlId === controlId);
    if (!isDoubleTap) {
      lastPressRef.current = press;
    }
    return !isDoubleTap;
  };
}
